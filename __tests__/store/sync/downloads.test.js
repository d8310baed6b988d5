import { doc, serverTimestamp, writeBatch } from 'firebase/firestore';

import { DOWNLOAD_PAGE_SIZE, fetchChanges } from '../../../services/sessions/sessionDownloads';
import {
  selectAllSessions,
  selectHasDownloadedSessions,
} from '../../../store/sessions/sessionSelectors';
import { HOUR_MS, SECOND_MS } from '../../../utils/dates';
import { deleteDocument } from '../../support/admin';
import { createAccount, createStoredSession } from '../../support/fixtures';
import { createLocalAssignment } from '../../support/sync/sessionActions';
import { corruptRecord } from '../../support/sync/storageFaults';
import { getStorageKey } from '../../support/sync/storedRecords';
import { createSyncDevice, launchSyncDevice } from '../../support/sync/syncDevice';
import { waitUntil } from '../../support/waitUntil';

let account;

function createSessionUpdatedAgo(durationMs) {
  return createStoredSession(account, { updatedAt: new Date(Date.now() - durationMs) });
}

function expectSessionCount(device, sessionCount) {
  return waitUntil(() => expect(device.select(selectAllSessions)).toHaveLength(sessionCount));
}

/** Writes the tombstones in one batch, so that they share one timestamp. */
function writeTombstones(sessionIds) {
  const { firestore } = account.firebase;
  const batch = writeBatch(firestore);
  for (const sessionId of sessionIds) {
    const reference = doc(firestore, 'users', account.id, 'deletedSessions', sessionId);
    batch.set(reference, { deletedAt: serverTimestamp() });
  }
  return batch.commit();
}

function createSessionIds(idCount) {
  return Array.from({ length: idCount }, (_, index) => `deleted-${index}`);
}

/** Resolves to the records that device's next launch reads from feedName. */
async function fetchNextDownload(device, feedName) {
  await device.kill();
  const cursors = JSON.parse(device.storage.items.get(getStorageKey(account.id, 'cursors')));
  const context = { firestore: account.firebase.firestore, userId: account.id };
  return (await fetchChanges(context, feedName, cursors[feedName])).records;
}

beforeEach(async () => {
  account = await createAccount({ hasProfile: false });
});

test('a new device downloads the history and keeps it for an offline launch', async () => {
  const session = await createStoredSession(account, { assignment: createLocalAssignment() });
  const device = await launchSyncDevice(account);

  await device.goOffline();
  await device.relaunch();

  expect(device.select(selectAllSessions)).toEqual([{ ...session, syncState: 'synced' }]);
  expect(device.select(selectHasDownloadedSessions)).toBe(true);
});

test('a reconnect downloads what changed', async () => {
  const device = await launchSyncDevice(account);
  await device.goOffline();
  await device.relaunch();
  await createStoredSession(account);

  await device.goOnline();

  await expectSessionCount(device, 1);
});

test('a change arrives while the app stays open', async () => {
  const device = await launchSyncDevice(account);

  await createStoredSession(account);

  await expectSessionCount(device, 1);
});

test('a return to the foreground downloads what the listener missed', async () => {
  await createSessionUpdatedAgo(0);
  const device = await launchSyncDevice(account);
  await createSessionUpdatedAgo(30 * SECOND_MS);

  device.appState.setState('active');

  await expectSessionCount(device, 2);
});

test('a later launch reads only the newest of the sessions that it has', async () => {
  const [newestSession] = await Promise.all(
    [1, 2, 3].map((hourCount) => createSessionUpdatedAgo(hourCount * HOUR_MS)),
  );
  const device = await launchSyncDevice(account);

  expect(await fetchNextDownload(device, 'sessions')).toEqual([newestSession]);
});

test('a later launch reads at most 6 records of a batch that it has', async () => {
  await writeTombstones(createSessionIds(20));
  const device = await launchSyncDevice(account);

  expect(await fetchNextDownload(device, 'tombstones')).toHaveLength(6);
});

test('a write that commits after a newer one is still downloaded', async () => {
  await createSessionUpdatedAgo(0);
  const device = await launchSyncDevice(account);
  await device.kill();
  await createSessionUpdatedAgo(30 * SECOND_MS);

  await device.launch();

  await expectSessionCount(device, 2);
});

test('paging skips no record of a batch that is larger than a page', async () => {
  const { id } = await createStoredSession(account, { id: `last-${account.id}` });
  const device = await launchSyncDevice(account);
  await device.kill();
  await deleteDocument(`sessions/${id}`);
  await writeTombstones([...createSessionIds(DOWNLOAD_PAGE_SIZE), id]);

  await device.launch();

  await expectSessionCount(device, 0);
});

test('a page that could not be stored is downloaded again at the next launch', async () => {
  await Promise.all([HOUR_MS, 2 * HOUR_MS].map(createSessionUpdatedAgo));
  const device = createSyncDevice(account);
  jest.spyOn(device.storage, 'multiSet').mockRejectedValueOnce(new Error('disk is full'));
  await device.launch();
  await waitUntil(() => device.select(selectHasDownloadedSessions));

  await device.relaunch();

  await expectSessionCount(device, 2);
});

test.each(['session', 'workout'])('a corrupt %s record is downloaded again', async (prefix) => {
  const session = await createStoredSession(account, {
    assignment: createLocalAssignment(),
    updatedAt: new Date(Date.now() - HOUR_MS),
  });
  await createSessionUpdatedAgo(0);
  const device = await launchSyncDevice(account);
  await device.kill();
  corruptRecord(device, `${prefix}:${session.id}`);

  await device.launch();

  await device.waitForSessions((sessions) =>
    expect(sessions).toContainEqual({ ...session, syncState: 'synced' }),
  );
});

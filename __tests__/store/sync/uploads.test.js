import { MAX_SESSION_ENTRIES } from '../../../functions/domain/limits';
import { finishLiveSession } from '../../../store/liveSession/lifecycleThunks';
import { selectAllSessions, selectSessionById } from '../../../store/sessions/sessionSelectors';
import { deleteSession } from '../../../store/sessions/sessionThunks';
import { selectRejectedSessionIds } from '../../../store/sync/syncSlice';
import { HOUR_MS } from '../../../utils/dates';
import { readCollection, readDocument } from '../../support/admin';
import { createAccount } from '../../support/fixtures';
import { waitForStorage } from '../../support/sync/localStore';
import { denyUpload, expectServerSessions } from '../../support/sync/serverSessions';
import { logShots, saveFreeSession, startFreeSession } from '../../support/sync/sessionActions';
import { corruptRecord, fillStorage } from '../../support/sync/storageFaults';
import { launchSyncDevice } from '../../support/sync/syncDevice';
import { waitUntil } from '../../support/waitUntil';

const TOTALS = { attempts: 3, makes: 2 };
const LARGEST_UPLOAD_TIMEOUT_MS = 75_000;

let account;
let device;

beforeEach(async () => {
  account = await createAccount({ hasProfile: false });
  device = await launchSyncDevice(account);
});

test('fifty sessions saved offline upload in order', async () => {
  await device.goOffline();
  const sessionIds = Array.from({ length: 50 }, () => saveFreeSession(device, [true]));
  await device.relaunch();

  await device.goOnline();

  for (const sessionId of sessionIds) {
    await waitUntil(() => device.select(selectSessionById, sessionId).syncState === 'synced');
  }
  const sessions = await readCollection('sessions', { userId: account.id });
  sessions.sort((first, second) => first.updatedAt - second.updatedAt);
  expect(sessions.map((session) => session.id)).toEqual(sessionIds);
});

test('a session at the entry limit uploads every shot', async () => {
  const sessionId = saveFreeSession(device, Array(MAX_SESSION_ENTRIES).fill(true));

  await waitUntil(() => device.select(selectSessionById, sessionId).syncState === 'synced', {
    timeoutMs: LARGEST_UPLOAD_TIMEOUT_MS,
  });

  await expectServerSessions(account, { [sessionId]: { attempts: 2000, makes: 2000 } });
});

test('a live session with a corrupt entry uploads its other entries', async () => {
  const sessionId = startFreeSession(device, [true, false, true]);
  await device.kill();
  corruptRecord(device, `entry:${sessionId}:1`);
  await device.launch();

  device.dispatch(finishLiveSession());

  await device.waitForUploads();
  await expectServerSessions(account, { [sessionId]: { attempts: 2, makes: 2 } });
});

test('a session from a clock that is a day fast uploads', async () => {
  device.clock.advance(24 * HOUR_MS);

  const sessionId = saveFreeSession(device);

  await device.waitForUploads();
  await expectServerSessions(account, { [sessionId]: TOTALS });
});

test('a session deleted while its upload is pending ends with only a tombstone', async () => {
  await device.setFirestoreReachable(false);
  const sessionId = saveFreeSession(device);
  await waitForStorage();
  device.dispatch(deleteSession(sessionId));

  await device.setFirestoreReachable(true);

  await device.waitForUploads();
  await expectServerSessions(account, {});
  expect(await readDocument(`users/${account.id}/deletedSessions/${sessionId}`)).not.toBeNull();
  expect(device.select(selectAllSessions)).toEqual([]);
});

test('a session uploaded from full storage is downloaded whole at the next launch', async () => {
  const id = startFreeSession(device, [true]);
  await waitForStorage();
  const freeStorage = fillStorage(device.storage);
  logShots(device, [false, true]);
  device.dispatch(finishLiveSession());
  await device.waitForUploads();
  freeStorage();

  await device.relaunch();

  await device.waitForSessions((sessions) => expect(sessions).toMatchObject([{ id, ...TOTALS }]));
  await expectServerSessions(account, { [id]: TOTALS });
});

test('a launch on full storage stays signed in and uploads', async () => {
  await device.goOffline();
  const sessionId = saveFreeSession(device);
  await device.kill();
  await device.goOnline();
  fillStorage(device.storage);

  await device.launch();

  await device.waitForUploads();
  await expectServerSessions(account, { [sessionId]: TOTALS });
});

describe('a rejected upload', () => {
  let rejectedId;
  let laterId;
  let allowUpload;

  beforeEach(async () => {
    await device.goOffline();
    rejectedId = saveFreeSession(device);
    laterId = saveFreeSession(device);
    allowUpload = await denyUpload(account, rejectedId);
    await device.goOnline();
    await waitUntil(() => device.select(selectRejectedSessionIds).includes(rejectedId));
  });

  test('does not block a later session', async () => {
    await waitUntil(() =>
      expect(device.select(selectSessionById, laterId).syncState).toBe('synced'),
    );
  });

  test('is sent again at the next launch', async () => {
    await allowUpload();

    await device.relaunch();

    await device.waitForUploads();
    await expectServerSessions(account, { [rejectedId]: TOTALS, [laterId]: TOTALS });
  });
});

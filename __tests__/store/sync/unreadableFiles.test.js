import { selectAllSessions } from '../../../store/sessions/sessionSelectors';
import { selectHasCorruptRecord } from '../../../store/sync/syncSlice';
import { HOUR_MS } from '../../../utils/dates';
import { createAccount, createStoredSession } from '../../support/fixtures';
import { readServerTotals } from '../../support/sync/serverSessions';
import { saveFreeSession, startFreeSession } from '../../support/sync/sessionActions';
import {
  corruptValueFile,
  getHistoryPageKeys,
  rejectHistoryPageReads,
} from '../../support/sync/storageFaults';
import { getStorageKey } from '../../support/sync/storedRecords';
import { launchSyncDevice } from '../../support/sync/syncDevice';

const RESULTS = [true, false];
const TOTALS = { attempts: 2, makes: 1 };

let account;
let device;

async function expectUpload(sessionId) {
  await device.waitForUploads();
  expect((await readServerTotals(account))[sessionId]).toEqual({ session: TOTALS, shots: TOTALS });
}

beforeEach(async () => {
  account = await createAccount({ hasProfile: false });
  // The stored cursor passes the older session, so only a full download reads it again.
  await createStoredSession(account, { updatedAt: new Date(Date.now() - HOUR_MS) });
  await createStoredSession(account);
  device = await launchSyncDevice(account);
  await device.goOffline();
});

describe('an unreadable history page', () => {
  beforeEach(async () => {
    corruptValueFile(device.storage, getHistoryPageKeys(device.storage)[0]);
    await device.relaunch();
  });

  test('is reported', () => {
    expect(device.select(selectHasCorruptRecord)).toBe(true);
  });

  test('is downloaded again, also after another launch', async () => {
    await device.relaunch();

    await device.goOnline();

    await device.waitForSessions((sessions) => expect(sessions).toHaveLength(2));
  });
});

test('an intact history page outlasts a launch that cannot read it', async () => {
  const restoreReads = rejectHistoryPageReads(device.storage);
  await device.relaunch();
  restoreReads();

  await device.relaunch();

  expect(device.select(selectAllSessions)).toHaveLength(2);
});

test('a session uploads although every read of the history fails', async () => {
  const sessionId = saveFreeSession(device, RESULTS);
  rejectHistoryPageReads(device.storage);
  await device.relaunch();

  await device.goOnline();

  await expectUpload(sessionId);
});

test.each(['draft', 'draftBackup'])(
  'a live session whose %s is unreadable is saved as finished',
  async (prefix) => {
    const sessionId = startFreeSession(device, RESULTS);
    corruptValueFile(device.storage, getStorageKey(account.id, `${prefix}:${sessionId}`));

    await device.relaunch();

    expect(device.select(selectAllSessions)[0]).toMatchObject({ id: sessionId, ...TOTALS });
  },
);

test('a session whose queue item is unreadable uploads at the next launch', async () => {
  const sessionId = saveFreeSession(device, RESULTS);
  corruptValueFile(device.storage, getStorageKey(account.id, `queue:${sessionId}`));
  await device.relaunch();
  await device.goOnline();

  await device.relaunch();

  await expectUpload(sessionId);
});

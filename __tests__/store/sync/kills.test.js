import { discardLiveSession, finishLiveSession } from '../../../store/liveSession/lifecycleThunks';
import { selectLiveTotals } from '../../../store/liveSession/liveSessionSelectors';
import { selectAllSessions } from '../../../store/sessions/sessionSelectors';
import { deleteSession } from '../../../store/sessions/sessionThunks';
import { selectQueue } from '../../../store/sync/syncSlice';
import { createAccount } from '../../support/fixtures';
import { startEmulatorProxy } from '../../support/sync/emulatorProxy';
import { launchLocalStore, waitForStorage } from '../../support/sync/localStore';
import { expectServerSessions, readServerTotals } from '../../support/sync/serverSessions';
import { saveFreeSession, startFreeSession } from '../../support/sync/sessionActions';
import { interruptStorageAfter } from '../../support/sync/storageFaults';
import { getUnsyncedKeys } from '../../support/sync/storedRecords';
import { launchSyncDevice } from '../../support/sync/syncDevice';
import { waitUntil } from '../../support/waitUntil';

const RESULTS = [true, false];
const TOTALS = { attempts: 2, makes: 1 };

/** Dispatches action and kills device after keyCount changed keys. Resolves to whether any remained. */
async function killAfterKeyChanges(device, keyCount, action) {
  await waitForStorage();
  const interruption = interruptStorageAfter(device.storage, keyCount);
  device.dispatch(action);
  await waitUntil(() => interruption.isInterrupted || device.select(selectQueue).length === 0);
  await device.kill();
  interruption.restore();
  return interruption.isInterrupted;
}

/**
 * Runs scenario once for each storage change of an action and its upload, on a new account.
 * scenario calls killAndRelaunch(action). Resolves to the number of kill points.
 */
async function runAtEachKillPoint(scenario) {
  for (let keyCount = 0; ; keyCount += 1) {
    const account = await createAccount({ hasProfile: false });
    const device = await launchSyncDevice(account);
    let isInterrupted = false;
    async function killAndRelaunch(action) {
      isInterrupted = await killAfterKeyChanges(device, keyCount, action);
      await device.launch();
    }

    await scenario({ account, device, killAndRelaunch });
    if (!isInterrupted) return keyCount;
  }
}

async function expectSettledSessions(account, device, totalsById) {
  await device.waitForUploads();
  await expectServerSessions(account, totalsById);
  expect(device.select(selectAllSessions)).toMatchObject(
    Object.entries(totalsById).map(([id, totals]) => ({ id, ...totals, syncState: 'synced' })),
  );
  expect(getUnsyncedKeys(device.storage)).toEqual([]);
}

test('a kill between any two storage writes of Finish saves the session once, whole', async () => {
  const killPointCount = await runAtEachKillPoint(async ({ account, device, killAndRelaunch }) => {
    const sessionId = startFreeSession(device, RESULTS);

    await killAndRelaunch(finishLiveSession());

    device.dispatch(finishLiveSession());
    await expectSettledSessions(account, device, { [sessionId]: TOTALS });
  });

  expect(killPointCount).toBeGreaterThanOrEqual(7);
});

test('a kill between any two storage writes of a delete never brings the session back', async () => {
  let survivalCount = 0;
  await runAtEachKillPoint(async ({ account, device, killAndRelaunch }) => {
    const sessionId = saveFreeSession(device, RESULTS);
    await device.waitForUploads();

    await killAndRelaunch(deleteSession(sessionId));

    const isListed = device.select(selectAllSessions).length > 0;
    if (isListed) survivalCount += 1;
    await expectSettledSessions(account, device, isListed ? { [sessionId]: TOTALS } : {});
  });

  // Only the kill before the first write leaves the session.
  expect(survivalCount).toBe(1);
});

test('a kill between any two storage writes of an unsynced delete leaves all shots or none', async () => {
  let survivalCount = 0;
  await runAtEachKillPoint(async ({ account, device, killAndRelaunch }) => {
    device.network.setConnected(false);
    const sessionId = saveFreeSession(device, RESULTS);

    await killAndRelaunch((dispatch) => {
      dispatch(deleteSession(sessionId));
      device.network.setConnected(true);
    });

    const isListed = device.select(selectAllSessions).length > 0;
    if (isListed) survivalCount += 1;
    await expectSettledSessions(account, device, isListed ? { [sessionId]: TOTALS } : {});
  });

  expect(survivalCount).toBe(1);
});

test('a kill between any two storage writes of a discard leaves all entries or none', async () => {
  const restoredAttempts = new Set();
  await runAtEachKillPoint(async ({ account, device, killAndRelaunch }) => {
    startFreeSession(device, RESULTS);

    await killAndRelaunch(discardLiveSession());

    restoredAttempts.add(device.select(selectLiveTotals).attempts);
    device.dispatch(discardLiveSession());
    await expectSettledSessions(account, device, {});
  });

  expect([...restoredAttempts]).toEqual([2, 0]);
});

test('a kill after the server commit, before "synced" is stored, duplicates nothing', async () => {
  const account = await createAccount({ hasProfile: false });
  const device = await launchSyncDevice(account);
  const sessionId = startFreeSession(device, RESULTS);
  // Finish itself changes two keys: the queue item and the live record.
  await killAfterKeyChanges(device, 2, finishLiveSession());
  await expectServerSessions(account, { [sessionId]: TOTALS });
  expect((await launchLocalStore(device)).select(selectQueue)).toHaveLength(1);

  await device.launch();

  await expectSettledSessions(account, device, { [sessionId]: TOTALS });
});

describe('an upload that stops between two batches of shots', () => {
  let account;
  let proxy;
  let device;
  let sessionId;

  beforeEach(async () => {
    account = await createAccount({ hasProfile: false });
    proxy = await startEmulatorProxy();
    device = await launchSyncDevice(account, proxy.hosts);
    // A batch of 50 shots is about 13 KB.
    proxy.dropPacketsAfter(20_000);
    sessionId = saveFreeSession(device, Array(100).fill(true));
    await waitUntil(proxy.isDropping);
  });

  test('leaves the session local', async () => {
    await waitUntil(async () =>
      expect((await readServerTotals(account))[sessionId].shots.attempts).toBe(50),
    );

    expect(device.select(selectAllSessions)).toMatchObject([{ syncState: 'local' }]);
  });

  test('completes after a kill, with each shot once', async () => {
    proxy.refuseConnections();
    await device.kill();
    proxy.restoreConnections();

    await device.launch();

    await expectSettledSessions(account, device, { [sessionId]: { attempts: 100, makes: 100 } });
  });
});

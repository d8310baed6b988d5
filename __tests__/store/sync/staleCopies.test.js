import { discardLiveSession, finishLiveSession } from '../../../store/liveSession/lifecycleThunks';
import { selectLiveSessionId } from '../../../store/liveSession/liveSessionSelectors';
import { getReplacementId } from '../../../store/sessions/replacementId';
import { selectAllSessions } from '../../../store/sessions/sessionSelectors';
import { deleteSession } from '../../../store/sessions/sessionThunks';
import { HOUR_MS } from '../../../utils/dates';
import { readDocument } from '../../support/admin';
import { createAccount } from '../../support/fixtures';
import { waitForStorage } from '../../support/sync/localStore';
import { expectServerSessions, readServerTotals } from '../../support/sync/serverSessions';
import {
  createLocalAssignment,
  logShots,
  startAssignment,
  startFreeSession,
} from '../../support/sync/sessionActions';
import { rejectWritesAndRemovals } from '../../support/sync/storageFaults';
import { getStorageKey } from '../../support/sync/storedRecords';
import { launchSyncDevice } from '../../support/sync/syncDevice';
import { waitUntil } from '../../support/waitUntil';

const TOTALS = { attempts: 3, makes: 2 };

let account;
let device;

async function uploadWithOneStoredEntry() {
  logShots(device, [true]);
  await waitForStorage();
  const freeStorage = rejectWritesAndRemovals(device.storage);
  logShots(device, [false, true]);
  device.dispatch(finishLiveSession());
  await device.waitForUploads();
  await device.kill();
  freeStorage();
}

beforeEach(async () => {
  account = await createAccount({ hasProfile: false });
  device = await launchSyncDevice(account);
});

describe('a session that uploaded while storage held only its first entry', () => {
  let id;

  beforeEach(async () => {
    id = startFreeSession(device, []);
    await uploadWithOneStoredEntry();
  });

  test.each([
    ['finished', finishLiveSession],
    ['discarded', discardLiveSession],
  ])('stays whole when its stale copy is %s', async (description, createAction) => {
    await device.launch();

    device.dispatch(createAction());

    await device.waitForUploads();
    await expectServerSessions(account, { [id]: TOTALS });
    expect(device.select(selectAllSessions)).toMatchObject([{ id, ...TOTALS }]);
  });

  test('stays whole when its stale copy is finished offline, before another relaunch', async () => {
    await device.goOffline();
    await device.launch();
    device.dispatch(finishLiveSession());
    await device.relaunch();

    await device.goOnline();

    await device.waitForUploads();
    await expectServerSessions(account, { [id]: TOTALS });
  });

  test('stays whole when its stale copy is finished and deleted', async () => {
    await device.launch();

    device.dispatch(deleteSession(device.dispatch(finishLiveSession())));

    await device.waitForUploads();
    await expectServerSessions(account, { [id]: TOTALS });
  });

  test('loses no shot that is added to its stale copy at two launches', async () => {
    rejectWritesAndRemovals(device.storage);

    for (const shotCount of [2, 5]) {
      device.clock.advance(HOUR_MS);
      await device.launch();
      logShots(device, Array(shotCount).fill(true));
      device.dispatch(finishLiveSession());
      await device.waitForUploads();
      await device.kill();
    }

    const serverTotals = Object.values(await readServerTotals(account));
    expect(serverTotals.map(({ shots }) => shots.attempts).sort()).toEqual([2, 3, 5]);
  });

  test('stays whole when its stale copy is recovered as an orphaned draft', async () => {
    await device.storage.removeItem(getStorageKey(account.id, 'live'));

    await device.launch();

    await device.waitForUploads();
    await expectServerSessions(account, { [id]: TOTALS });
  });

  test('gives the shots that are added to its stale copy a session of their own', async () => {
    await device.launch();
    device.clock.set(Date.now() + 24 * HOUR_MS);
    logShots(device, [false, false]);

    device.dispatch(finishLiveSession());

    await device.waitForUploads();
    const newId = `${account.id}-${device.clock.now()}`;
    await expectServerSessions(account, { [id]: TOTALS, [newId]: { attempts: 2, makes: 0 } });
    expect((await readDocument(`sessions/${newId}`)).startedAt).toBe(device.clock.now());
  });
});

test('a session that uploaded under a new id stays whole when its stale copy moves there', async () => {
  const id = startAssignment(device, createLocalAssignment());
  const newId = getReplacementId(id);
  const waitForMove = () => waitUntil(() => device.select(selectLiveSessionId) === newId);
  logShots(device, [true]);
  await device.waitForUploads();
  const freeStorage = rejectWritesAndRemovals(device.storage);
  (await launchSyncDevice(account)).dispatch(deleteSession(id));
  await waitForMove();
  logShots(device, [false, true]);
  device.dispatch(finishLiveSession());
  await device.waitForUploads();
  await device.kill();
  freeStorage();
  await device.launch();
  await waitForMove();

  device.dispatch(finishLiveSession());

  await device.waitForUploads();
  await expectServerSessions(account, { [newId]: TOTALS });
});

describe('the stale copy of an assigned session that another device deleted', () => {
  let id;

  async function finishAndUpload() {
    device.dispatch(finishLiveSession());
    await device.relaunch();
    await device.goOnline();
    await device.waitForUploads();
  }

  beforeEach(async () => {
    id = startAssignment(device, createLocalAssignment());
    await uploadWithOneStoredEntry();
    const otherDevice = await launchSyncDevice(account);
    otherDevice.dispatch(deleteSession(id));
    await otherDevice.waitForUploads();
    await device.goOffline();
    await device.launch();
  });

  test('does not bring it back', async () => {
    await finishAndUpload();

    await expectServerSessions(account, {});
  });

  test('is saved if shots were added to it', async () => {
    logShots(device, [false]);

    await finishAndUpload();

    await expectServerSessions(account, { [getReplacementId(id)]: { attempts: 2, makes: 1 } });
  });
});

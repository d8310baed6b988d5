// A session that is restored after a kill must not be mistaken for a stale copy.
import { writeSession, writeShots } from '../../../services/sessions/sessionUploads';
import { finishLiveSession } from '../../../store/liveSession/lifecycleThunks';
import { logSet, undoLastEntry } from '../../../store/liveSession/loggingThunks';
import { deleteSession, keepUnfinishedSession } from '../../../store/sessions/sessionThunks';
import { selectQueue, selectRejectedSessionIds } from '../../../store/sync/syncSlice';
import { createAccount, createStoredSession } from '../../support/fixtures';
import { expectServerSessions, readServerTotals } from '../../support/sync/serverSessions';
import {
  createLocalAssignment,
  logShots,
  startAssignment,
  startFreeSession,
} from '../../support/sync/sessionActions';
import { corruptRecord } from '../../support/sync/storageFaults';
import { launchSyncDevice } from '../../support/sync/syncDevice';
import { waitUntil } from '../../support/waitUntil';

const TOTALS = { attempts: 3, makes: 2 };

let account;
let device;

beforeEach(async () => {
  account = await createAccount({ hasProfile: false });
  device = await launchSyncDevice(account);
});

test('replaces the checkpoint that another device kept', async () => {
  const id = startAssignment(device, createLocalAssignment());
  device.dispatch(logSet({ attempts: 10, makes: 4 }));
  await device.waitForUploads();
  const otherDevice = await launchSyncDevice(account);
  otherDevice.dispatch(keepUnfinishedSession(id));
  await otherDevice.waitForUploads();
  device.dispatch(undoLastEntry());
  device.dispatch(logSet(TOTALS));
  await device.relaunch();

  device.dispatch(finishLiveSession());

  await device.waitForUploads();
  await expectServerSessions(account, { [id]: TOTALS });
});

test('is deleted together with its earlier checkpoint', async () => {
  startAssignment(device, createLocalAssignment());
  logShots(device, [true]);
  await device.relaunch();
  await device.waitForUploads();
  logShots(device, [true]);

  device.dispatch(deleteSession(device.dispatch(finishLiveSession())));

  await device.waitForUploads();
  await expectServerSessions(account, {});
});

test('is marked as rejected when the rules deny reading its id', async () => {
  const id = startFreeSession(device, [true]);
  await createStoredSession(await createAccount(), { id });
  await device.relaunch();

  device.dispatch(finishLiveSession());

  await waitUntil(() => expect(device.select(selectRejectedSessionIds)).toEqual([id]));
});

describe('after a kill that interrupted its upload at the first shot', () => {
  let id;

  beforeEach(async () => {
    id = startFreeSession(device, [true, false, true]);
    await device.goOffline();
    await device.relaunch();
    device.dispatch(finishLiveSession());
    const [{ session, entries }] = device.select(selectQueue);
    await device.kill();
    const context = { firestore: account.firebase.firestore, userId: account.id };
    await writeSession(context, session);
    await writeShots(context, id, entries.slice(0, 1));
  });

  test('uploads every entry but a corrupt one', async () => {
    corruptRecord(device, `entry:${id}:1`);
    await device.launch();

    await device.goOnline();

    await device.waitForUploads();
    expect((await readServerTotals(account))[id].shots).toEqual({ attempts: 2, makes: 2 });
  });

  test('can be deleted', async () => {
    await device.launch();
    device.dispatch(deleteSession(id));

    await device.goOnline();

    await device.waitForUploads();
    await expectServerSessions(account, {});
  });
});

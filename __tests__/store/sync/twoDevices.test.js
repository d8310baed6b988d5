import { finishLiveSession } from '../../../store/liveSession/lifecycleThunks';
import { selectLiveSessionId } from '../../../store/liveSession/liveSessionSelectors';
import { logSet } from '../../../store/liveSession/loggingThunks';
import { getReplacementId } from '../../../store/sessions/replacementId';
import { selectAllSessions } from '../../../store/sessions/sessionSelectors';
import { deleteSession, keepUnfinishedSession } from '../../../store/sessions/sessionThunks';
import { selectRejectedSessionIds } from '../../../store/sync/syncSlice';
import { readDocument } from '../../support/admin';
import { createAccount } from '../../support/fixtures';
import { waitForStorage } from '../../support/sync/localStore';
import { expectServerSessions } from '../../support/sync/serverSessions';
import {
  createLocalAssignment,
  saveFreeSession,
  startAssignment,
} from '../../support/sync/sessionActions';
import { interruptStorageAfter } from '../../support/sync/storageFaults';
import { launchSyncDevice } from '../../support/sync/syncDevice';
import { waitUntil } from '../../support/waitUntil';

let account;
let firstDevice;
let secondDevice;

function expectSessionIds(device, sessionIds) {
  return device.waitForSessions((sessions) =>
    expect(new Set(sessions.map((session) => session.id))).toEqual(new Set(sessionIds)),
  );
}

async function dispatchAndUpload(device, action) {
  const result = device.dispatch(action);
  await device.waitForUploads();
  return result;
}

beforeEach(async () => {
  account = await createAccount({ hasProfile: false });
  [firstDevice, secondDevice] = await Promise.all([
    launchSyncDevice(account),
    launchSyncDevice(account),
  ]);
});

test('sessions logged at the same time reach both devices', async () => {
  const sessionIds = [saveFreeSession(firstDevice), saveFreeSession(secondDevice)];

  await expectSessionIds(firstDevice, sessionIds);
  await expectSessionIds(secondDevice, sessionIds);
});

test('sessions logged at the same time keep their own shots', async () => {
  const firstId = saveFreeSession(firstDevice, [true, true]);
  const secondId = saveFreeSession(secondDevice, [false]);

  await Promise.all([firstDevice.waitForUploads(), secondDevice.waitForUploads()]);

  await expectServerSessions(account, {
    [firstId]: { attempts: 2, makes: 2 },
    [secondId]: { attempts: 1, makes: 0 },
  });
});

test('a session deleted on one device leaves the storage of the other', async () => {
  const sessionId = saveFreeSession(firstDevice);
  await expectSessionIds(secondDevice, [sessionId]);

  firstDevice.dispatch(deleteSession(sessionId));

  await expectSessionIds(secondDevice, []);
  await secondDevice.goOffline();
  await secondDevice.relaunch();
  expect(secondDevice.select(selectAllSessions)).toEqual([]);
});

test('a late retry does not bring back a session that the other device deleted', async () => {
  await firstDevice.goOffline();
  const sessionId = saveFreeSession(firstDevice);
  await waitForStorage();
  const interruption = interruptStorageAfter(firstDevice.storage, 0);
  await firstDevice.goOnline();
  await expectSessionIds(secondDevice, [sessionId]);
  await firstDevice.kill();
  interruption.restore();
  await dispatchAndUpload(secondDevice, deleteSession(sessionId));

  await firstDevice.launch();

  await firstDevice.waitForUploads();
  await expectServerSessions(account, {});
  expect(firstDevice.select(selectAllSessions)).toEqual([]);
});

describe('a session that is live on one device and unfinished on the other', () => {
  const FINAL_TOTALS = { attempts: 22, makes: 9 };
  const logSecondSet = () => logSet({ attempts: 12, makes: 5 });
  let sessionId;

  beforeEach(async () => {
    sessionId = startAssignment(firstDevice, createLocalAssignment());
    await dispatchAndUpload(firstDevice, logSet({ attempts: 10, makes: 4 }));
    await expectSessionIds(secondDevice, [sessionId]);
  });

  test('Keep finishes it at its last checkpoint', async () => {
    const checkpoint = await readDocument(`sessions/${sessionId}`);

    await dispatchAndUpload(secondDevice, keepUnfinishedSession(sessionId));

    expect(await readDocument(`sessions/${sessionId}`)).toMatchObject({
      attempts: 10,
      endedAt: checkpoint.updatedAt,
    });
  });

  test('shots logged after Keep are saved', async () => {
    await dispatchAndUpload(secondDevice, keepUnfinishedSession(sessionId));

    await dispatchAndUpload(firstDevice, logSecondSet());
    expect(firstDevice.select(selectRejectedSessionIds)).toEqual([]);
    await dispatchAndUpload(firstDevice, finishLiveSession());

    await expectServerSessions(account, { [sessionId]: FINAL_TOTALS });
  });

  test('a Keep that uploads after Finish overwrites nothing', async () => {
    await secondDevice.goOffline();
    secondDevice.dispatch(keepUnfinishedSession(sessionId));
    firstDevice.dispatch(logSecondSet());
    await dispatchAndUpload(firstDevice, finishLiveSession());

    await secondDevice.goOnline();

    await secondDevice.waitForUploads();
    await secondDevice.waitForSessions((sessions) =>
      expect(sessions).toMatchObject([FINAL_TOTALS]),
    );
    await expectServerSessions(account, { [sessionId]: FINAL_TOTALS });
  });

  test('deleting it loses no shot of the live session', async () => {
    await dispatchAndUpload(secondDevice, deleteSession(sessionId));

    firstDevice.dispatch(logSecondSet());
    await waitUntil(() => firstDevice.select(selectLiveSessionId) !== sessionId);
    await firstDevice.relaunch();
    const savedId = await dispatchAndUpload(firstDevice, finishLiveSession());

    await expectServerSessions(account, { [savedId]: FINAL_TOTALS });
  });

  describe('once it is finished offline', () => {
    beforeEach(async () => {
      await firstDevice.goOffline();
      firstDevice.dispatch(logSecondSet());
      firstDevice.dispatch(finishLiveSession());
    });

    test.each([
      ['a delete', [deleteSession]],
      ['Keep and a delete', [keepUnfinishedSession, deleteSession]],
    ])('it uploads whole after %s of the checkpoint', async (description, createActions) => {
      for (const createAction of createActions) {
        await dispatchAndUpload(secondDevice, createAction(sessionId));
      }

      await firstDevice.goOnline();

      await firstDevice.waitForUploads();
      await expectServerSessions(account, { [getReplacementId(sessionId)]: FINAL_TOTALS });
    });

    test('a delete of the checkpoint that uploads after it is canceled', async () => {
      await secondDevice.goOffline();
      secondDevice.dispatch(deleteSession(sessionId));
      await secondDevice.relaunch();
      await firstDevice.goOnline();
      await firstDevice.waitForUploads();

      await secondDevice.goOnline();

      await secondDevice.waitForUploads();
      expect(secondDevice.select(selectAllSessions)).toMatchObject([FINAL_TOTALS]);
      await expectServerSessions(account, { [sessionId]: FINAL_TOTALS });
    });
  });

  test('a delete that covers every shot also removes a finished copy that is queued', async () => {
    await firstDevice.goOffline();
    firstDevice.dispatch(finishLiveSession());
    await dispatchAndUpload(secondDevice, deleteSession(sessionId));

    await firstDevice.goOnline();

    await firstDevice.waitForUploads();
    await expectServerSessions(account, {});
  });
});

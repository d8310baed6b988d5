import { signInWithCredential, signOut } from 'firebase/auth';

import { selectLiveTotals } from '../../../store/liveSession/liveSessionSelectors';
import {
  selectAllSessions,
  selectHasDownloadedSessions,
} from '../../../store/sessions/sessionSelectors';
import { selectQueue, selectRejectedSessionIds } from '../../../store/sync/syncSlice';
import {
  startSync,
  stopSyncAndClearSyncedSessions,
  stopSyncAndClearUserStorage,
} from '../../../store/sync/syncThunks';
import { uploadItem } from '../../../store/sync/uploadItem';
import { createGoogleCredential } from '../../support/firebaseClient';
import { createAccount, createStoredSession } from '../../support/fixtures';
import { launchLocalStore, waitForStorage } from '../../support/sync/localStore';
import { expectServerSessions } from '../../support/sync/serverSessions';
import {
  createLocalAssignment,
  saveFreeSession,
  startFreeSession,
} from '../../support/sync/sessionActions';
import { getStorageKey, getUnsyncedKeys } from '../../support/sync/storedRecords';
import { launchSyncDevice } from '../../support/sync/syncDevice';
import { waitUntil } from '../../support/waitUntil';

const TOTALS = { attempts: 3, makes: 2 };

let account;
let device;

function signInAs({ identity }) {
  return signInWithCredential(device.dependencies.firebase.auth, createGoogleCredential(identity));
}

function getUserKeys() {
  return [...device.storage.items.keys()].filter((key) =>
    key.startsWith(getStorageKey(account.id, '')),
  );
}

beforeEach(async () => {
  account = await createAccount({ hasProfile: false });
});

describe("when Firebase Auth does not report the store's user", () => {
  beforeEach(async () => {
    device = await launchSyncDevice(account);
  });

  test('a session waits, and uploads at the next sign-in', async () => {
    await signOut(device.dependencies.firebase.auth);
    const sessionId = saveFreeSession(device);
    await expectServerSessions(account, {});

    await signInAs(account);

    await device.waitForUploads();
    await expectServerSessions(account, { [sessionId]: TOTALS });
  });

  test("a pending write is sent only with its own user's credentials", async () => {
    const otherAccount = await createAccount({ hasProfile: false });
    await device.setFirestoreReachable(false);
    const sessionId = saveFreeSession(device);
    await waitForStorage();
    await signInAs(otherAccount);
    await device.setFirestoreReachable(true);
    await expectServerSessions(account, {});

    await signInAs(account);

    await device.waitForUploads();
    await expectServerSessions(account, { [sessionId]: TOTALS });
    await expectServerSessions(otherAccount, {});
  });

  test('a denied write is retried instead of marked as rejected', async () => {
    await signOut(device.dependencies.firebase.auth);
    saveFreeSession(device);
    const [item] = device.select(selectQueue);

    const upload = device.dispatch(uploadItem(item, new AbortController().signal));

    await expect(upload).rejects.toMatchObject({ code: 'permission-denied' });
    expect(device.select(selectQueue)).toEqual([item]);
    expect(device.select(selectRejectedSessionIds)).toEqual([]);
  });
});

describe('with a synced session and an unsynced one', () => {
  let unsyncedId;

  beforeEach(async () => {
    await createStoredSession(account, { assignment: createLocalAssignment() });
    device = await launchSyncDevice(account);
    await device.goOffline();
    unsyncedId = saveFreeSession(device);
  });

  test('sign-out removes every record of synced data', async () => {
    await device.dispatch(stopSyncAndClearSyncedSessions());

    expect(getUserKeys()).toEqual(getUnsyncedKeys(device.storage));
    expect((await launchLocalStore(device)).select(selectHasDownloadedSessions)).toBe(false);
  });

  test('sign-out keeps unsynced work', async () => {
    startFreeSession(device, [true]);

    await device.dispatch(stopSyncAndClearSyncedSessions());

    const store = await launchLocalStore(device);
    expect(store.select(selectAllSessions)).toMatchObject([{ id: unsyncedId, ...TOTALS }]);
    expect(store.select(selectLiveTotals)).toEqual({ attempts: 1, makes: 1 });
  });

  test('the history is stored again when sync restarts after a failed sign-out', async () => {
    const sessions = device.select(selectAllSessions);
    await device.dispatch(stopSyncAndClearSyncedSessions());

    await device.dispatch(startSync());
    await device.goOnline();

    await waitUntil(() => device.select(selectHasDownloadedSessions));
    await device.kill();
    expect((await launchLocalStore(device)).select(selectAllSessions)).toMatchObject(
      sessions.map(({ id, workout }) => ({ id, workout })),
    );
  });

  test('account deletion removes every key of the user', async () => {
    await device.dispatch(stopSyncAndClearUserStorage());

    expect(getUserKeys()).toEqual([]);
  });
});

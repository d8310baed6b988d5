import { signOut } from 'firebase/auth';

import { signIn } from '../../../services/authService';
import { selectAccountStatus } from '../../../store/account/accountSlice';
import { signOutUser } from '../../../store/account/accountThunks';
import { selectAllSessions } from '../../../store/sessions/sessionSelectors';
import { readDocument } from '../../support/admin';
import { createGoogleCredential } from '../../support/firebaseClient';
import { createAccount, createStoredSession } from '../../support/fixtures';
import { saveFreeSession } from '../../support/sync/sessionActions';
import { listUserKeys } from '../../support/sync/storedRecords';
import { launchDeviceWithProfile } from '../../support/sync/syncDevice';

let account;
let device;

beforeEach(async () => {
  account = await createAccount();
  await createStoredSession(account);
  device = await launchDeviceWithProfile(account);
});

test('ends the sessions of Firebase and of the provider', async () => {
  await device.dispatch(signOutUser());

  expect(device.dependencies.firebase.auth.currentUser).toBeNull();
  expect(device.signInProvider.signOut).toHaveBeenCalledTimes(1);
});

test("signs out when the provider's sign-out fails", async () => {
  device.signInProvider.signOut.mockRejectedValue(new Error('Play services are unavailable'));

  await device.dispatch(signOutUser());

  expect(device.dependencies.firebase.auth.currentUser).toBeNull();
});

test('leaves no data of a user whose sessions are all synced', async () => {
  expect(await listUserKeys(device)).toContain('cache:profile');

  await device.dispatch(signOutUser());

  expect(await listUserKeys(device)).toEqual([]);
});

test('deletes exported files', async () => {
  await device.shareSheet.shareFile({ fileName: 'sessions.csv' });

  await device.dispatch(signOutUser());

  expect(device.shareSheet.sharedFiles).toEqual([]);
});

test('uploads an unsynced session at the next sign-in', async () => {
  await device.goOffline();
  const sessionId = saveFreeSession(device);
  await device.dispatch(signOutUser());

  await device.relaunch();
  await device.goOnline();
  await signIn(device.dependencies.firebase.auth, createGoogleCredential(account.identity));
  await device.waitForUploads();

  expect(await readDocument(`sessions/${sessionId}`)).toMatchObject({ attempts: 3, makes: 2 });
});

test('stays signed in and usable when the caches cannot be cleared', async () => {
  jest.spyOn(device.storage, 'getAllKeys').mockRejectedValueOnce(new Error('disk I/O error'));

  await expect(device.dispatch(signOutUser())).rejects.toThrow('disk I/O error');

  expect(device.select(selectAccountStatus)).toBe('active');
  expect(device.dependencies.firebase.auth.currentUser.uid).toBe(account.id);
});

test('clears nothing when Firebase signs out unasked', async () => {
  await signOut(device.dependencies.firebase.auth);

  await device.relaunch();

  expect(device.select(selectAllSessions)).toHaveLength(1);
});

/** @cloud-functions */
import { revokeProviderAccess } from '../../../services/authService';
import { completePendingDeletion } from '../../../services/pendingDeletionStorage';
import { selectAccountStatus } from '../../../store/account/accountSlice';
import { deleteAccount, postponeDeletion } from '../../../store/account/accountThunks';
import { stopSync } from '../../../store/sync/syncThunks';
import { hasAuthUser } from '../../support/admin';
import { dropNextRequest, dropNextResponse } from '../../support/callableFaults';
import { createAccount } from '../../support/fixtures';
import { saveFreeSession, startFreeSession } from '../../support/sync/sessionActions';
import { listUserKeys } from '../../support/sync/storedRecords';
import { launchDeviceWithProfile } from '../../support/sync/syncDevice';

let device;

beforeEach(async () => {
  device = await launchDeviceWithProfile(await createAccount());
});

test('removes live and unsynced sessions from the device too', async () => {
  device.dispatch(stopSync());
  saveFreeSession(device);
  startFreeSession(device, [true]);

  await device.dispatch(deleteAccount());

  expect(await listUserKeys(device)).toEqual([]);
});

test('deletes exported files', async () => {
  await device.shareSheet.shareFile({ fileName: 'sessions.csv' });

  await device.dispatch(deleteAccount());

  expect(device.shareSheet.sharedFiles).toEqual([]);
});

test('refuses at once while offline', async () => {
  await device.goOffline();

  await expect(device.dispatch(deleteAccount())).rejects.toMatchObject({
    details: { reason: 'offline' },
  });
  expect(device.select(selectAccountStatus)).toBe('active');
});

describe("the provider's token", () => {
  test('is revoked while the Auth user still exists', async () => {
    device.signInProvider.revokeAccess.mockImplementation(() => hasAuthUser(device.userId));

    await device.dispatch(deleteAccount());

    expect(await device.signInProvider.revokeAccess.mock.results[0].value).toBe(true);
  });

  test('does not block the deletion when its revocation fails', async () => {
    device.signInProvider.revokeAccess.mockRejectedValue(new Error('The user canceled'));

    await device.dispatch(deleteAccount());

    expect(await hasAuthUser(device.userId)).toBe(false);
  });

  test('is awaited for at most a minute', async () => {
    jest.useFakeTimers();
    const revocation = revokeProviderAccess({}, { revokeAccess: () => new Promise(() => {}) });

    jest.advanceTimersByTime(60_000);
    jest.useRealTimers();

    await expect(revocation).resolves.toBeUndefined();
  });
});

describe('an interrupted deletion', () => {
  test('is reported again after a relaunch', async () => {
    dropNextRequest('deleteAccount');
    await device.dispatch(deleteAccount());

    await device.relaunch();

    expect(device.select(selectAccountStatus)).toBe('deletionInterrupted');
  });

  test('finishes on retry when only the response was lost', async () => {
    dropNextResponse('deleteAccount');
    expect(await device.dispatch(deleteAccount())).toBe(false);

    expect(await device.dispatch(deleteAccount())).toBe(true);
  });

  test('removes nothing at a later sign-out once it is postponed', async () => {
    dropNextRequest('deleteAccount');
    await device.dispatch(deleteAccount());

    await device.dispatch(postponeDeletion());
    await completePendingDeletion(device.storage);

    expect(await listUserKeys(device)).toContain('cache:profile');
  });
});

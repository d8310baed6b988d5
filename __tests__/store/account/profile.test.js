import { PROFILE_SUBSCRIPTION, saveProfile, selectProfile } from '../../../store/account/profile';
import { retainSubscription } from '../../../store/subscriptions/subscriptionThunks';
import { readDocument } from '../../support/admin';
import { createAccount } from '../../support/fixtures';
import { waitForStorage } from '../../support/sync/localStore';
import { fillStorage } from '../../support/sync/storageFaults';
import { launchDeviceWithProfile } from '../../support/sync/syncDevice';

const PROFILE_FIELDS = { displayName: 'Maya O.', email: null };

test('creates a profile with sharing off', async () => {
  const device = await launchDeviceWithProfile(await createAccount({ hasProfile: false }));

  await device.dispatch(saveProfile(PROFILE_FIELDS));

  expect(await readDocument(`users/${device.userId}`)).toEqual({
    id: device.userId,
    ...PROFILE_FIELDS,
    shareFreeSessions: false,
    createdAt: expect.any(Number),
  });
});

test('keeps the other fields of an existing profile', async () => {
  const device = await launchDeviceWithProfile(await createAccount({ shareFreeSessions: true }));
  const earlierProfile = await readDocument(`users/${device.userId}`);

  await device.dispatch(saveProfile(PROFILE_FIELDS));

  expect(await readDocument(`users/${device.userId}`)).toEqual({
    ...earlierProfile,
    ...PROFILE_FIELDS,
  });
});

test('shows a confirmed change while the listener is disconnected', async () => {
  const device = await launchDeviceWithProfile(await createAccount());
  await device.setFirestoreReachable(false);

  await device.dispatch(saveProfile({ shareFreeSessions: true }));

  expect(device.select(selectProfile).shareFreeSessions).toBe(true);
});

test('has a profile for an offline launch after a change that could not be stored', async () => {
  const device = await launchDeviceWithProfile(await createAccount());
  fillStorage(device.storage);
  await device.dispatch(saveProfile(PROFILE_FIELDS));
  await device.goOffline();

  await device.relaunch();
  device.dispatch(retainSubscription(PROFILE_SUBSCRIPTION));
  await waitForStorage();

  expect(device.select(selectProfile)).toMatchObject({ id: device.userId });
});

test('fails a save that has no answer after 20 seconds', async () => {
  const device = await launchDeviceWithProfile(await createAccount());
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

  const save = device.dispatch(saveProfile({ shareFreeSessions: true }));
  jest.advanceTimersByTime(20_000);
  jest.useRealTimers();

  await expect(save).rejects.toThrow('did not settle within 20000 ms');
});

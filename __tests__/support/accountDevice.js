import { createUserStorage } from '../../services/userStorage';
import { PROFILE_SUBSCRIPTION, selectProfile } from '../../store/account/profile';
import { retainSubscription } from '../../store/subscriptions/subscriptionThunks';
import { waitForStorage } from './sync/localStore';
import { launchSyncDevice } from './sync/syncDevice';
import { waitUntil } from './waitUntil';

/** Launches a device without screens, and resolves when the server has answered for its profile. */
export async function launchDeviceWithProfile(account) {
  const device = await launchSyncDevice(account);
  device.dispatch(retainSubscription(PROFILE_SUBSCRIPTION));
  await waitUntil(() => device.select(selectProfile) !== undefined);
  return device;
}

/** Resolves to the keys that storage holds for userId, without their prefix. */
export async function listUserKeys({ storage, userId }) {
  await waitForStorage();
  return createUserStorage(storage, userId).getAllKeys();
}

import { PROFILE_SUBSCRIPTION, selectProfile } from '../../../store/account/profile';
import { createUserStore } from '../../../store/createUserStore';
import {
  selectAllSessions,
  selectHasDownloadedSessions,
  selectSessionsStatus,
} from '../../../store/sessions/sessionSelectors';
import { startUserServices } from '../../../store/startUserServices';
import { retainSubscription } from '../../../store/subscriptions/subscriptionThunks';
import { selectQueue } from '../../../store/sync/syncSlice';
import { createDevice } from '../device';
import { testTeardown } from '../teardown';
import { waitUntil } from '../waitUntil';
import { waitForStorage } from './localStore';

/** A device that runs the real store and its background work, without screens. Not launched yet. */
export function createSyncDevice(account, options) {
  const device = createDevice(account, options);
  let store = null;
  let stopServices = null;
  testTeardown.addCallback(() => stopServices?.());

  return Object.assign(device, {
    userId: account.id,
    dispatch: (action) => store.dispatch(action),
    select: (selector, ...values) => selector(store.getState(), ...values),

    /** Resolves when the live session and the history have been read from storage. */
    async launch() {
      store = createUserStore(await device.start(), account.id);
      stopServices = store.dispatch(startUserServices());
      await waitForStorage();
      await waitUntil(() => device.select(selectSessionsStatus) !== 'loading');
    },

    async kill() {
      await waitForStorage();
      device.dependencies.storage.close();
      stopServices();
      await device.stop();
    },

    async relaunch() {
      await device.kill();
      await device.launch();
    },

    waitForUploads: () => waitUntil(() => device.select(selectQueue).length === 0),

    /** Polls check(sessions). */
    waitForSessions: (check) => waitUntil(() => check(device.select(selectAllSessions))),
  });
}

/** Launches a new device, and resolves when its first download has completed. */
export async function launchSyncDevice(account, options) {
  const device = createSyncDevice(account, options);
  await device.launch();
  await waitUntil(() => device.select(selectHasDownloadedSessions));
  return device;
}

/** Launches a new device, and resolves when the server has answered for its profile. */
export async function launchDeviceWithProfile(account) {
  const device = await launchSyncDevice(account);
  device.dispatch(retainSubscription(PROFILE_SUBSCRIPTION));
  await waitUntil(() => device.select(selectProfile) !== undefined);
  return device;
}

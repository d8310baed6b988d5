import { signInWithCredential } from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import {
  createFakeClipboard,
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeShareSheet,
  createFakeSplashScreen,
} from './fakes/recorders';
import { createFakeSignInProvider } from './fakes/signInProvider';
import { createMemoryStorage, openStorageConnection } from './fakes/storage';
import { createFakeAppState, createFakeClock, createFakeNetwork } from './fakes/system';
import {
  closeFirebaseClient,
  createFirebaseClient,
  createGoogleCredential,
  createIdentity,
} from './firebaseClient';
import { runningClients } from './firestoreStreams';
import { testTeardown } from './teardown';

/**
 * A phone without a screen, usable without React Native. Its fakes last for the whole test, and
 * each start() is a new app process with its own Firebase client. account, if given, is signed in.
 * hosts, `{ authHost, firestoreHost }` as host:port, routes the client through a proxy.
 */
export function createDevice(account, hosts) {
  const appName = randomUUID();
  const storage = createMemoryStorage();
  const fakes = {
    signInProvider: createFakeSignInProvider(account?.identity ?? createIdentity()),
    network: createFakeNetwork(),
    appState: createFakeAppState(),
    clock: createFakeClock(),
    createId: () => randomUUID(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    clipboard: createFakeClipboard(),
    shareSheet: createFakeShareSheet(),
    splashScreen: createFakeSplashScreen(),
  };
  let isFirstStart = true;
  let isFirestoreReachable = true;

  const device = {
    ...fakes,
    storage,
    /** The running process's dependencies, or null while stopped. */
    dependencies: null,

    async start() {
      const storageConnection = openStorageConnection(storage);
      const firebase = createFirebaseClient({ appName, storage: storageConnection, ...hosts });
      device.dependencies = { ...fakes, firebase, storage: storageConnection };
      fakes.splashScreen.isVisible = true;

      if (account && isFirstStart) {
        await signInWithCredential(firebase.auth, createGoogleCredential(account.identity));
      }
      isFirstStart = false;
      if (!isFirestoreReachable) await disableNetwork(firebase.firestore);
      runningClients.add(firebase);
      return device.dependencies;
    },

    /** Ends the process: storage accepts no more writes, and pending Firestore writes are lost. */
    async stop() {
      if (!device.dependencies) return;
      const { firebase, storage: storageConnection } = device.dependencies;
      device.dependencies = null;
      runningClients.delete(firebase);
      storageConnection.close();
      await closeFirebaseClient(firebase);
    },

    /** Cuts or restores Firestore without telling the app, as packet loss does. */
    async setFirestoreReachable(isReachable) {
      if (isReachable === isFirestoreReachable) return;
      isFirestoreReachable = isReachable;
      if (!device.dependencies) return;
      const { firestore } = device.dependencies.firebase;
      await (isReachable ? enableNetwork(firestore) : disableNetwork(firestore));
    },

    async goOffline() {
      await device.setFirestoreReachable(false);
      fakes.network.setConnected(false);
    },

    async goOnline() {
      await device.setFirestoreReachable(true);
      fakes.network.setConnected(true);
    },
  };

  testTeardown.addCallback(device.stop);
  return device;
}

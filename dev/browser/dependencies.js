import { browserSessionPersistence, signInWithCredential } from 'firebase/auth';
import { AppState, Clipboard } from 'react-native';

import { createEmulatorFirebase } from '../emulatorFirebase';
import { devSignInProvider } from '../signIn/devSignInProvider';
import { createEmulatorCredential } from '../signIn/emulatorCredential';
import { createId } from './createId';
import { DatePicker } from './DatePicker';
import { network } from './network';
import { PhoneShell } from './PhoneShell';
import { shareSheet } from './ShareSheet';
import { tabStorage } from './tabStorage';

// Auth and storage both use sessionStorage, so each browser tab acts as a separate phone.
export const dependencies = {
  firebase: createEmulatorFirebase({
    host: window.location.hostname,
    persistence: browserSessionPersistence,
  }),
  signInProvider: devSignInProvider,
  storage: tabStorage,
  network,
  appState: AppState,
  clock: { now: () => Date.now() },
  createId,
  haptics: { play: async () => {} },
  keepAwake: { activate: async () => {}, deactivate: async () => {} },
  clipboard: {
    setString: (text) => Clipboard.setString(text),
    getString: () => navigator.clipboard.readText(),
  },
  shareSheet,
  splashScreen: { hide: () => {} },
  DatePicker,
  SafeAreaProvider: PhoneShell,
};

// dev/automation/pageControls.mjs defines this hook to sign in and to inject faults.
window.onDependenciesCreated?.({
  dependencies,
  signIn: (email) =>
    signInWithCredential(dependencies.firebase.auth, createEmulatorCredential(email)),
});

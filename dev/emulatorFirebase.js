import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import firebaseConfig from '../firebase.json';
import { PROJECT_ID } from './project.mjs';

/** Returns the `firebase` dependency, connected to the emulators on host. */
export function createEmulatorFirebase({ host, persistence }) {
  const { emulators } = firebaseConfig;
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' });
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app);

  connectAuthEmulator(auth, `http://${host}:${emulators.auth.port}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, emulators.firestore.port);
  connectFunctionsEmulator(functions, host, emulators.functions.port);
  return { auth, firestore, functions };
}

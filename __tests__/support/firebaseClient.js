import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getReactNativePersistence,
  GoogleAuthProvider,
  initializeAuth,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, terminate } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { randomUUID } from 'node:crypto';

import { createAuthStorage } from '../../services/authStorage';
import { createMemoryStorage } from './fakes/storage';

export const PROJECT_ID = process.env.GCLOUD_PROJECT;
export const AUTH_EMULATOR_URL = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`;
export const FIRESTORE_ADDRESS = parseAddress(process.env.FIRESTORE_EMULATOR_HOST);
const FUNCTIONS_ADDRESS = parseAddress(process.env.FUNCTIONS_EMULATOR_HOST);

function parseAddress(address) {
  const { hostname, port } = new URL(`http://${address}`);
  return [hostname, Number(port)];
}

/**
 * Returns a new `{ auth, firestore, functions }` on the emulators. Auth persists its user in
 * storage, under a key that contains appName.
 */
export function createFirebaseClient({
  appName = randomUUID(),
  storage = createMemoryStorage(),
  authHost = process.env.FIREBASE_AUTH_EMULATOR_HOST,
  firestoreHost = process.env.FIRESTORE_EMULATOR_HOST,
} = {}) {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'test-api-key' }, appName);

  const auth = initializeAuth(app, {
    persistence: getReactNativePersistence(createAuthStorage(storage)),
  });
  connectAuthEmulator(auth, `http://${authHost}`, { disableWarnings: true });

  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, ...parseAddress(firestoreHost));

  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, ...FUNCTIONS_ADDRESS);

  return { auth, firestore, functions };
}

export async function closeFirebaseClient({ firestore }) {
  await terminate(firestore);
  await deleteApp(firestore.app);
}

/** Returns a Google identity that no other test has. */
export function createIdentity(displayName = null) {
  const subject = randomUUID();
  return { subject, email: `${subject}@example.com`, displayName };
}

/** The Auth emulator accepts plain JSON claims in place of a signed Google ID token. */
export function createGoogleCredential({ subject, email }) {
  return GoogleAuthProvider.credential(
    JSON.stringify({ sub: subject, email, email_verified: true }),
  );
}

import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  setDoc,
  Timestamp,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore/lite';

import { AUTH_EMULATOR_URL, FIRESTORE_ADDRESS, PROJECT_ID } from './firebaseClient';
import { FUNCTIONS_PROJECT_ID } from './jest/projectIds';

// The emulators give this token admin access, so it bypasses the security rules.
const ADMIN_TOKEN = 'owner';
const MAX_REQUEST_ATTEMPTS = 3;

// Firestore Lite has no cache and no open connection, and it loads much faster than firebase-admin.
const firestore = getFirestore(initializeApp({ projectId: PROJECT_ID }, 'admin'));
connectFirestoreEmulator(firestore, ...FIRESTORE_ADDRESS, { mockUserToken: ADMIN_TOKEN });

/**
 * The emulator occasionally answers a valid request with HTTP 500, which has the code 'unknown'.
 * The full SDK retries that and Firestore Lite does not. sendRequest must be safe to repeat.
 */
async function retryServerError(sendRequest) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await sendRequest();
    } catch (error) {
      if (error.code !== 'unknown' || attemptCount === MAX_REQUEST_ATTEMPTS) throw error;
    }
  }
}

function convertToRecord(snapshot) {
  const fields = Object.entries(snapshot.data()).map(([name, value]) => [
    name,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  // fetch creates its arrays outside Jest's sandbox, and Firestore refuses to write those back.
  return JSON.parse(JSON.stringify({ id: snapshot.id, ...Object.fromEntries(fields) }));
}

/** Resolves to the record at path, with times in epoch milliseconds, or null if there is none. */
export async function readDocument(path) {
  const snapshot = await retryServerError(() => getDoc(doc(firestore, path)));
  return snapshot.exists() ? convertToRecord(snapshot) : null;
}

/** Resolves to the records at path whose fields equal those of filters, such as `{ userId }`. */
export async function readCollection(path, filters = {}) {
  const constraints = Object.entries(filters).map(([name, value]) => where(name, '==', value));
  const snapshot = await retryServerError(() =>
    getDocs(query(collection(firestore, path), ...constraints)),
  );
  return snapshot.docs.map(convertToRecord);
}

/** A Date in fields is stored as a Timestamp. */
export function writeDocument(path, fields) {
  return retryServerError(() => setDoc(doc(firestore, path), fields));
}

/** Writes a list of `[path, fields]` in one batch. */
export function writeDocuments(entries) {
  return retryServerError(() => {
    const batch = writeBatch(firestore);
    for (const [path, fields] of entries) batch.set(doc(firestore, path), fields);
    return batch.commit();
  });
}

export function updateDocument(path, fields) {
  return retryServerError(() => updateDoc(doc(firestore, path), fields));
}

export function deleteDocument(path) {
  return retryServerError(() => deleteDoc(doc(firestore, path)));
}

/** The Auth emulator keeps the users of every project's clients in its default project. */
async function sendAccountsRequest(methodName, request) {
  const response = await fetch(
    `${AUTH_EMULATOR_URL}/identitytoolkit.googleapis.com/v1/projects/${FUNCTIONS_PROJECT_ID}/accounts:${methodName}`,
    {
      method: 'POST',
      headers: { Authorization: `Bearer ${ADMIN_TOKEN}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(request),
    },
  );
  if (!response.ok) throw new Error(`accounts:${methodName} returned ${response.status}`);
  return response.json();
}

export async function hasAuthUser(userId) {
  const { users = [] } = await sendAccountsRequest('lookup', { localId: [userId] });
  return users.length > 0;
}

/** Auth refuses to refresh a disabled user's ID token. */
export function setAuthUserDisabled(userId, isDisabled) {
  return sendAccountsRequest('update', { localId: userId, disableUser: isDisabled });
}

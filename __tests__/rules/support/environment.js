import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  initializeFirestore,
  setLogLevel,
  writeBatch,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

/** Loads firestore.rules into an empty project that only this test file uses, so no trigger fires. */
export function setUpRulesEnvironment() {
  const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
  // withSecurityRulesDisabled would open a new connection for every call.
  const adminFirestore = initializeFirestore(initializeApp({ projectId }, projectId), {});
  const clients = new Map();
  let testEnvironment;

  beforeAll(async () => {
    setLogLevel('silent');
    const rules = readFileSync('firestore.rules', 'utf8');
    testEnvironment = await initializeTestEnvironment({ projectId, firestore: { rules } });
    const { host, port } = testEnvironment.emulators.firestore;
    connectFirestoreEmulator(adminFirestore, host, port, { mockUserToken: 'owner' });
  });

  afterAll(() => Promise.all([testEnvironment.cleanup(), deleteApp(adminFirestore.app)]));

  /** Returns a client signed in as userId, or signed out if userId is null. */
  function getFirestore(userId) {
    if (!clients.has(userId)) {
      const context = userId
        ? testEnvironment.authenticatedContext(userId)
        : testEnvironment.unauthenticatedContext();
      clients.set(userId, context.firestore());
    }
    return clients.get(userId);
  }

  /** Writes `{ path: fields }` with the rules off. Null fields delete the document. */
  function seedDocuments(documents) {
    const batch = writeBatch(adminFirestore);
    for (const [path, fields] of Object.entries(documents)) {
      if (fields) batch.set(doc(adminFirestore, path), fields);
      else batch.delete(doc(adminFirestore, path));
    }
    return batch.commit();
  }

  return { getFirestore, seedDocuments };
}

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import { findMissingIndexes } from '../../rules/support/indexes';
import { retryClosedTransactions } from './closedTransactions';

// Each test file gets an empty project that the Functions emulator does not watch.
const projectId = `demo-handlers-${randomUUID().slice(0, 8)}`;
const app = initializeApp({ projectId });

export const auth = getAuth(app);
export const firestore = getFirestore(app);
retryClosedTransactions(firestore);

afterAll(async () => {
  await firestore.terminate();
  await deleteApp(app);
  const missingIndexes = await findMissingIndexes(projectId);
  if (missingIndexes.length > 0) {
    throw new Error(`firestore.indexes.json lacks:\n${missingIndexes.join('\n')}`);
  }
});

function convertToRecord(snapshot) {
  const fields = Object.entries(snapshot.data()).map(([name, value]) => [
    name,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  return { id: snapshot.id, ...Object.fromEntries(fields) };
}

export async function readDocument(path) {
  const snapshot = await firestore.doc(path).get();
  return snapshot.exists ? convertToRecord(snapshot) : null;
}

export function readMembership(team, userId) {
  return readDocument(`memberships/${team.id}_${userId}`);
}

export function readProgress(assignment, userId) {
  return readDocument(`progress/${assignment.id}_${userId}`);
}

/** Resolves to the team's events, oldest first. */
export async function readEvents(team) {
  const snapshot = await firestore.collection(`teams/${team.id}/events`).orderBy('createdAt').get();
  return snapshot.docs.map(convertToRecord);
}

export async function readEventTypes(team) {
  return (await readEvents(team)).map((event) => event.type);
}

const SUBCOLLECTION_IDS = ['coaches', 'deletedSessions', 'events', 'shots'];

/** Resolves to the paths of all documents that contain text in their path or their fields. */
export async function findPathsContaining(text) {
  const queries = [
    ...(await firestore.listCollections()),
    ...SUBCOLLECTION_IDS.map((collectionId) => firestore.collectionGroup(collectionId)),
  ];
  const snapshots = await Promise.all(queries.map((query) => query.get()));
  return snapshots
    .flatMap((snapshot) => snapshot.docs)
    .filter((snapshot) => JSON.stringify([snapshot.ref.path, snapshot.data()]).includes(text))
    .map((snapshot) => snapshot.ref.path);
}

/** Writes count documents in one batch. createEntry(index) returns `[path, fields]`. */
export async function writeDocuments(count, createEntry) {
  const batch = firestore.batch();
  for (let index = 0; index < count; index += 1) {
    const [path, fields] = createEntry(index);
    batch.set(firestore.doc(path), fields);
  }
  await batch.commit();
}

import {
  doc,
  getDocFromServer,
  runTransaction,
  serverTimestamp,
  setDoc,
  Timestamp,
  writeBatch,
} from 'firebase/firestore';

import { convertDocument } from '../firestoreListeners';

const SHOT_ID_LENGTH = 4;

const TRANSIENT_ERROR_CODES = [
  'aborted',
  'cancelled',
  'deadline-exceeded',
  'internal',
  'resource-exhausted',
  'unauthenticated',
  'unavailable',
  'unknown',
];

function getTombstoneReference(firestore, userId, sessionId) {
  return doc(firestore, 'users', userId, 'deletedSessions', sessionId);
}

export function isTransientError(error) {
  return TRANSIENT_ERROR_CODES.includes(error.code);
}

/** Writes a finished session, or a checkpoint when session.endedAt is null. */
export function writeSession({ firestore, userId }, session) {
  return setDoc(doc(firestore, 'sessions', session.id), {
    userId,
    teamId: session.teamId,
    assignmentId: session.assignmentId,
    workout: session.workout,
    startedAt: Timestamp.fromMillis(session.startedAt),
    endedAt: session.endedAt === null ? null : Timestamp.fromMillis(session.endedAt),
    updatedAt: serverTimestamp(),
    attempts: session.attempts,
    makes: session.makes,
    zoneTotals: session.zoneTotals,
    drillTotals: session.drillTotals,
    shared: session.shared,
  });
}

/** Writes entries in one batch. A shot's id is its entry's index, so a repeat adds nothing. */
export function writeShots({ firestore, userId }, sessionId, entries) {
  const batch = writeBatch(firestore);
  // Shots name no owner. This reserves sessionId until a deleted session's shots are gone.
  batch.set(doc(firestore, 'sessionOwners', sessionId), { userId });
  for (const { index, zoneId, drillId, attempts, makes, mode, loggedAt } of entries) {
    const shotId = String(index).padStart(SHOT_ID_LENGTH, '0');
    batch.set(doc(firestore, 'sessions', sessionId, 'shots', shotId), {
      zoneId,
      drillId,
      attempts,
      makes,
      mode,
      loggedAt: Timestamp.fromMillis(loggedAt),
    });
  }
  return batch.commit();
}

/** Sets only endedAt, and only on an open session: the device that logged it may have newer totals. */
export function endOpenSession({ firestore }, { id, endedAt }) {
  const reference = doc(firestore, 'sessions', id);
  return runTransaction(firestore, async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (snapshot.get('endedAt') !== null) return;
    transaction.update(reference, {
      endedAt: Timestamp.fromMillis(Math.max(endedAt, snapshot.get('startedAt').toMillis())),
      updatedAt: serverTimestamp(),
    });
  });
}

export function writeDeletion({ firestore, userId }, sessionId) {
  return writeBatch(firestore)
    .delete(doc(firestore, 'sessions', sessionId))
    .set(getTombstoneReference(firestore, userId, sessionId), { deletedAt: serverTimestamp() })
    .commit();
}

/** Deletes the session if it still has seenAttempts. Otherwise resolves to its newer version. */
export function deleteUnchangedSession({ firestore, userId }, sessionId, seenAttempts) {
  const reference = doc(firestore, 'sessions', sessionId);
  return runTransaction(firestore, async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (!snapshot.exists()) return null;
    if (snapshot.get('attempts') !== seenAttempts) return convertDocument(snapshot);

    transaction.delete(reference);
    transaction.set(getTombstoneReference(firestore, userId, sessionId), {
      deletedAt: serverTimestamp(),
      attempts: seenAttempts,
    });
    return null;
  });
}

/** Resolves to the tombstone of sessionId, or null. */
export async function fetchTombstone({ firestore, userId }, sessionId) {
  const snapshot = await getDocFromServer(getTombstoneReference(firestore, userId, sessionId));
  return snapshot.exists() ? convertDocument(snapshot) : null;
}

import { doc, runTransaction, serverTimestamp } from 'firebase/firestore';

import { rejectAfterTimeout } from '../utils/timeout';
import { convertDocument, subscribeToDocument } from './firestoreListeners';

// Profiles are written in transactions. A plain write never rejects offline: it stays pending and
// commits later, after the user has been told that it failed.
const TRANSACTION_OPTIONS = { maxAttempts: 2 };
// On a silent network, the SDK waits for a transaction's request without limit.
const WRITE_TIMEOUT_MS = 20_000;

export function subscribeToProfile({ firestore, userId }, observer) {
  return subscribeToDocument(doc(firestore, 'users', userId), observer);
}

/**
 * Applies changes to userId's profile, and creates the profile if it does not exist. Resolves to
 * the saved profile. A new one lacks createdAt, which the server sets.
 */
export function writeProfile(firestore, userId, changes) {
  const reference = doc(firestore, 'users', userId);
  let isAbandoned = false;

  async function applyChanges(transaction) {
    const snapshot = await transaction.get(reference);
    if (isAbandoned) throw new Error('The profile write timed out before its commit');

    if (snapshot.exists()) {
      transaction.update(reference, changes);
      return { ...convertDocument(snapshot), ...changes };
    }

    const fields = { shareFreeSessions: false, ...changes };
    transaction.set(reference, { ...fields, createdAt: serverTimestamp() });
    return { id: userId, ...fields };
  }

  const write = runTransaction(firestore, applyChanges, TRANSACTION_OPTIONS);
  return rejectAfterTimeout(write, WRITE_TIMEOUT_MS).finally(() => {
    isAbandoned = true;
  });
}

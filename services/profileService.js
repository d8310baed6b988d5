import { doc, runTransaction, serverTimestamp } from 'firebase/firestore';

import { convertDocument, subscribeToDocument } from './firestoreListeners';

// Profiles are written in transactions. A plain write never rejects offline: it stays pending and
// commits later, after the user has been told that it failed. A transaction's request times out
// after 15 s, so two attempts end in about the time that a callable does.
const TRANSACTION_OPTIONS = { maxAttempts: 2 };

export function subscribeToProfile({ firestore, userId }, observer) {
  return subscribeToDocument(doc(firestore, 'users', userId), observer);
}

/**
 * Applies changes to userId's profile, and creates the profile if it does not exist. Resolves to
 * the saved profile. A new one lacks createdAt, which the server sets.
 */
export function writeProfile(firestore, userId, changes) {
  const reference = doc(firestore, 'users', userId);

  async function applyChanges(transaction) {
    const snapshot = await transaction.get(reference);
    if (snapshot.exists()) {
      transaction.update(reference, changes);
      return { ...convertDocument(snapshot), ...changes };
    }

    const fields = { shareFreeSessions: false, ...changes };
    transaction.set(reference, { ...fields, createdAt: serverTimestamp() });
    return { id: userId, ...fields };
  }

  return runTransaction(firestore, applyChanges, TRANSACTION_OPTIONS);
}

import { doc, runTransaction, serverTimestamp } from 'firebase/firestore';

import { subscribeToDocument } from './firestoreListeners';

// Profiles are written in transactions. A plain write never rejects offline: it stays pending and
// commits later, after the user has been told that it failed.
const TRANSACTION_OPTIONS = { maxAttempts: 2 };

export function subscribeToProfile({ firestore, userId }, observer) {
  return subscribeToDocument(doc(firestore, 'users', userId), observer);
}

/** Applies changes to userId's profile, and creates the profile if it does not exist. */
export async function writeProfile(firestore, userId, changes) {
  const reference = doc(firestore, 'users', userId);
  await runTransaction(
    firestore,
    async (transaction) => {
      const snapshot = await transaction.get(reference);
      if (snapshot.exists()) transaction.update(reference, changes);
      else
        transaction.set(reference, {
          createdAt: serverTimestamp(),
          shareFreeSessions: false,
          ...changes,
        });
    },
    TRANSACTION_OPTIONS,
  );
}

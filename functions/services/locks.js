import { FieldValue } from 'firebase-admin/firestore';

// A query inside a transaction locks more than its results (in the emulator, the whole collection),
// so transactions that query and write the same collection abort each other. The frequent ones lock
// a single document instead: they read it, run their queries outside the transaction, and write it.
// - The team document guards the team's players and its assignments.
// - membershipLocks/{userId} guards the number of the user's memberships.

/** Makes the transaction conflict with every other that has read lockReference. */
export function writeLock({ transaction }, lockReference) {
  transaction.set(lockReference, { revision: FieldValue.increment(1) }, { merge: true });
}

/** Reads and locks the documents of references, which can be empty. */
export async function readDocuments({ transaction }, references) {
  return references.length > 0 ? transaction.getAll(...references) : [];
}

import { getDeletedAccountReference, getUserReference } from './references.js';
import { createRefusal } from './refusals.js';

// A whole team can join within seconds, and each join locks the team. The default is 5 attempts.
const TRANSACTION_OPTIONS = { maxAttempts: 8 };

export async function isAccountDeleted({ firestore, transaction }, userId) {
  const marker = await transaction.get(getDeletedAccountReference(firestore, userId));
  return marker.exists;
}

/**
 * Runs operation({ ...context, transaction }) for the caller context.userId.
 * The deletion marker is read in the same transaction, so nothing commits after deleteAccount starts.
 */
export function runCallerTransaction(context, operation) {
  return context.firestore.runTransaction(async (transaction) => {
    const scope = { ...context, transaction };
    if (await isAccountDeleted(scope, context.userId)) {
      throw createRefusal('account-deleted', `The account of userId ${context.userId} is deleted`);
    }
    return operation(scope);
  }, TRANSACTION_OPTIONS);
}

export async function readCallerProfile({ firestore, transaction, userId }) {
  const profile = await transaction.get(getUserReference(firestore, userId));
  if (!profile.exists) throw createRefusal('profile-missing', `userId ${userId} has no profile`);
  return profile.data();
}

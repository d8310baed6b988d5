import { Timestamp } from 'firebase-admin/firestore';

import { removePlayerPage } from '../services/memberships.js';
import { deleteMatchingDocuments, processPages } from '../services/pagination.js';
import {
  getDeletedAccountReference,
  getFailedLookupsReference,
  getMembershipLockReference,
  getUserReference,
  queryByUser,
} from '../services/references.js';
import { deleteShots } from '../services/sessions.js';
import { deleteTeamDocuments } from '../services/teams.js';
import { deleteDocuments, setDocument } from '../services/writes.js';

async function deleteMembership(firestore, membership) {
  const { teamId, userId, role } = membership.data();
  if (role === 'coach') {
    await deleteTeamDocuments(firestore, { teamId, coachId: userId });
    return;
  }

  const removal = { teamId, playerId: userId, removedAt: null };
  await processPages(() =>
    firestore.runTransaction((transaction) =>
      removePlayerPage({ firestore, transaction }, removal),
    ),
  );
  await deleteDocuments(firestore, [membership.ref]);
}

async function deleteAuthUser(auth, userId) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

/**
 * The marker comes first: it stops all other writes for userId, whose ID token stays valid for up to
 * an hour. The Auth user goes last, so the user can repeat an interrupted call.
 */
export async function deleteAccount({ firestore, auth, userId, now }) {
  const marker = { deletedAt: Timestamp.fromMillis(now) };
  await setDocument(firestore, getDeletedAccountReference(firestore, userId), marker);

  const memberships = await queryByUser(firestore, 'memberships', userId).get();
  for (const membership of memberships.docs) await deleteMembership(firestore, membership);

  await deleteMatchingDocuments(queryByUser(firestore, 'sessions', userId), deleteShots);
  await deleteMatchingDocuments(queryByUser(firestore, 'sessionOwners', userId));

  const userReference = getUserReference(firestore, userId);
  await deleteMatchingDocuments(userReference.collection('deletedSessions'));
  await deleteDocuments(firestore, [
    getFailedLookupsReference(firestore, userId),
    getMembershipLockReference(firestore, userId),
    userReference,
  ]);
  await deleteAuthUser(auth, userId);
}

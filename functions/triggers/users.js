import { isAccountDeleted } from '../services/accounts.js';
import { readActiveMemberships } from '../services/memberships.js';
import {
  getEventsReference,
  getUserReference,
  queryActiveMemberships,
} from '../services/references.js';
import { deleteDocuments } from '../services/writes.js';

/** Returns the ids of the teams that userId plays on and shares no free sessions with. */
async function copyProfileToMemberships(scope, userId) {
  const { firestore, transaction } = scope;
  const profile = await transaction.get(getUserReference(firestore, userId));
  if (!profile.exists || (await isAccountDeleted(scope, userId))) return [];

  const { displayName, shareFreeSessions } = profile.data();
  const memberships = await readActiveMemberships(scope, queryActiveMemberships(firestore, userId));
  for (const membership of memberships) {
    const isCurrent =
      membership.get('displayName') === displayName &&
      membership.get('shareFreeSessions') === shareFreeSessions;
    if (!isCurrent) transaction.update(membership.ref, { displayName, shareFreeSessions });
  }

  if (shareFreeSessions) return [];
  return memberships
    .filter((membership) => membership.get('role') === 'player')
    .map((membership) => membership.get('teamId'));
}

async function deleteFreeSessionEvents(firestore, teamId, userId) {
  const events = await getEventsReference(firestore, teamId)
    .where('userId', '==', userId)
    .where('type', '==', 'sessionSaved')
    .select('payload.assignmentId')
    .get();
  // Firestore cannot query for a missing field.
  const freeEvents = events.docs.filter((event) => !event.get('payload.assignmentId'));
  const references = freeEvents.map((event) => event.ref);
  if (references.length > 0) await deleteDocuments(firestore, references);
}

/** Applies userId's current profile to their teams. It is safe to repeat, in any order. */
export async function handleUserWrite({ firestore }, { userId }) {
  const unsharedTeamIds = await firestore.runTransaction((transaction) =>
    copyProfileToMemberships({ firestore, transaction }, userId),
  );
  for (const teamId of unsharedTeamIds) await deleteFreeSessionEvents(firestore, teamId, userId);
}

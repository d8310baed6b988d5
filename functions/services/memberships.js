import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { MAX_USER_MEMBERSHIPS } from '../domain/limits.js';
import { readDocuments, writeLock } from './locks.js';
import { isFullPage, selectPage } from './pagination.js';
import {
  getCoachLinkReference,
  getEventsReference,
  getMembershipLockReference,
  getMembershipReference,
  getProgressReference,
  getTeamReference,
  queryActiveMemberships,
  queryByTeam,
} from './references.js';
import { createRefusal } from './refusals.js';

/** Reads and locks the memberships that match query, without any that has ended in the meantime. */
export async function readActiveMemberships(scope, query) {
  const { docs } = await query.select().get();
  const references = docs.map(({ ref }) => ref);
  const memberships = await readDocuments(scope, references);
  return memberships.filter((membership) => membership.get('status') === 'active');
}

export async function assertBelowMembershipLimit({ firestore, transaction, userId }) {
  await transaction.get(getMembershipLockReference(firestore, userId));
  const aggregate = await queryActiveMemberships(firestore, userId).count().get();
  const { count } = aggregate.data();
  if (count >= MAX_USER_MEMBERSHIPS) {
    throw createRefusal('too-many-teams', `userId ${userId} has ${count} active memberships`);
  }
}

export function writeMembership(scope, { team, role, profile }) {
  const { firestore, transaction, userId, now } = scope;
  writeLock(scope, getMembershipLockReference(firestore, userId));
  transaction.set(getMembershipReference(firestore, team.id, userId), {
    teamId: team.id,
    userId,
    role,
    status: 'active',
    joinedAt: Timestamp.fromMillis(now),
    removedAt: null,
    displayName: profile.displayName,
    teamName: team.name,
    shareFreeSessions: profile.shareFreeSessions,
  });
}

export function addTeamToCoachLink({ firestore, transaction, userId }, team) {
  transaction.set(
    getCoachLinkReference(firestore, userId, team.coachId),
    { teamIds: FieldValue.arrayUnion(team.id) },
    { merge: true },
  );
}

/** The rules test only that the link exists, so it is deleted with its last team. */
export function removeTeamFromCoachLink({ transaction }, coachLink, teamId) {
  const teamIds = (coachLink.get('teamIds') ?? []).filter((id) => id !== teamId);
  if (teamIds.length > 0) transaction.update(coachLink.ref, { teamIds });
  else transaction.delete(coachLink.ref);
}

/**
 * Deletes one page of playerId's events, progress and assignee ids, and returns whether a page remains.
 * The membership ends together with the last page. A former player therefore never has data left
 * in the team, and after an interruption the player is still listed and can be removed again.
 */
export async function removePlayerPage(scope, { teamId, playerId, removedAt }) {
  const { firestore, transaction } = scope;
  const [team, membership] = await transaction.getAll(
    getTeamReference(firestore, teamId),
    getMembershipReference(firestore, teamId, playerId),
  );
  if (!membership.exists) return false;
  if (membership.get('role') === 'coach') {
    throw createRefusal('coach-cannot-leave', `userId ${playerId} coaches teamId ${teamId}`);
  }

  const eventsQuery = getEventsReference(firestore, teamId).where('userId', '==', playerId);
  const teamAssignments = queryByTeam(firestore, 'assignments', teamId);
  const assignmentsQuery = teamAssignments.where('assigneeIds', 'array-contains', playerId);
  const events = await transaction.get(selectPage(eventsQuery));
  const assignments = await transaction.get(selectPage(assignmentsQuery));
  const coachLink = await transaction.get(
    getCoachLinkReference(firestore, playerId, team.get('coachId')),
  );

  events.forEach((event) => transaction.delete(event.ref));
  assignments.forEach((assignment) => {
    transaction.update(assignment.ref, { assigneeIds: FieldValue.arrayRemove(playerId) });
    transaction.delete(getProgressReference(firestore, assignment.id, playerId));
  });
  // readEnrollments restores only these assignments if the player rejoins.
  if (!assignments.empty) {
    transaction.update(membership.ref, {
      formerAssignmentIds: FieldValue.arrayUnion(...assignments.docs.map(({ id }) => id)),
    });
  }
  if (isFullPage(events) || isFullPage(assignments)) return true;

  writeLock(scope, team.ref);
  removeTeamFromCoachLink(scope, coachLink, teamId);
  transaction.update(membership.ref, {
    status: 'removed',
    // A repeated request must neither clear nor postpone an earlier removal by the coach.
    removedAt: membership.get('removedAt') ?? removedAt,
    shareFreeSessions: false,
  });
  return false;
}

import { readDocuments } from './locks.js';
import { removeTeamFromCoachLink } from './memberships.js';
import { deleteMatchingDocuments } from './pagination.js';
import {
  getCoachLinkReference,
  getEventsReference,
  getJoinCodeReference,
  getMembershipReference,
  getTeamReference,
  queryActivePlayers,
  queryByTeam,
} from './references.js';
import { createRefusal } from './refusals.js';
import { deleteDocuments } from './writes.js';

/** Returns the team, or null if it does not exist. Refuses a caller who is not its coach. */
export async function findCoachedTeam({ firestore, transaction, userId }, teamId) {
  const team = await transaction.get(getTeamReference(firestore, teamId));
  if (!team.exists) return null;
  if (team.get('coachId') !== userId) {
    throw createRefusal('not-coach', `userId ${userId} does not coach teamId ${teamId}`);
  }
  return { id: team.id, ...team.data() };
}

export function assertTeamExists(team, teamId) {
  if (!team || team.isDeleting) {
    throw createRefusal('team-not-found', `teamId ${teamId} does not exist`);
  }
}

// Without a code and without players, no join and no trigger can write to the team again.
async function closeTeam(scope, teamId) {
  const { firestore, transaction } = scope;
  const team = await transaction.get(getTeamReference(firestore, teamId));
  if (!team.exists || team.get('isDeleting')) return;

  const players = await queryActivePlayers(firestore, teamId).get();
  const coachLinks = await readDocuments(
    scope,
    players.docs.map((player) =>
      getCoachLinkReference(firestore, player.get('userId'), team.get('coachId')),
    ),
  );

  transaction.update(team.ref, { isDeleting: true });
  transaction.delete(getJoinCodeReference(firestore, team.get('joinCode')));
  players.forEach((player) => transaction.update(player.ref, { status: 'removed' }));
  coachLinks.forEach((coachLink) => removeTeamFromCoachLink(scope, coachLink, teamId));
}

/** Deletes the team and its coach's membership last, so the coach can repeat an interrupted call. */
export async function deleteTeamDocuments(firestore, { teamId, coachId }) {
  await firestore.runTransaction((transaction) => closeTeam({ firestore, transaction }, teamId));

  // deleteAccount finds progress through assignments, and those through memberships. In this order
  // it still finds all of a player's documents after an interruption.
  const queries = [
    getEventsReference(firestore, teamId),
    queryByTeam(firestore, 'workouts', teamId),
    queryByTeam(firestore, 'progress', teamId),
    queryByTeam(firestore, 'assignments', teamId),
    queryByTeam(firestore, 'memberships', teamId).where('role', '==', 'player'),
  ];
  for (const query of queries) await deleteMatchingDocuments(query);

  await deleteDocuments(firestore, [
    getMembershipReference(firestore, teamId, coachId),
    getTeamReference(firestore, teamId),
  ]);
}

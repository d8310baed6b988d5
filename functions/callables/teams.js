import { Timestamp } from 'firebase-admin/firestore';

import { createTeamRequestSchema, teamRequestSchema } from '../domain/requestSchemas.js';
import { readCallerProfile, runCallerTransaction } from '../services/accounts.js';
import { deriveId } from '../services/ids.js';
import { reserveJoinCode } from '../services/joinCodes.js';
import { assertBelowMembershipLimit, writeMembership } from '../services/memberships.js';
import { getJoinCodeReference, getTeamReference } from '../services/references.js';
import { parseRequest } from '../services/refusals.js';
import { assertTeamExists, deleteTeamDocuments, findCoachedTeam } from '../services/teams.js';

export async function createTeam(context, request) {
  const { name, requestId } = parseRequest(createTeamRequestSchema, request);
  const { firestore, userId, now } = context;
  // With userId in the id, another user who sends the same requestId gets a team of their own.
  const teamId = deriveId('team', userId, requestId);

  return runCallerTransaction(context, async (scope) => {
    const existingTeam = await findCoachedTeam(scope, teamId);
    if (existingTeam) {
      assertTeamExists(existingTeam, teamId);
      return { teamId, joinCode: existingTeam.joinCode, name: existingTeam.name };
    }

    const profile = await readCallerProfile(scope);
    await assertBelowMembershipLimit(scope);

    const joinCode = await reserveJoinCode(scope, teamId);
    scope.transaction.create(getTeamReference(firestore, teamId), {
      name,
      joinCode,
      coachId: userId,
      createdAt: Timestamp.fromMillis(now),
    });
    writeMembership(scope, { team: { id: teamId, name }, role: 'coach', profile });
    return { teamId, joinCode, name };
  });
}

export async function regenerateCode(context, request) {
  const { teamId } = parseRequest(teamRequestSchema, request);
  const { firestore } = context;

  return runCallerTransaction(context, async (scope) => {
    const team = await findCoachedTeam(scope, teamId);
    assertTeamExists(team, teamId);

    const joinCode = await reserveJoinCode(scope, teamId);
    scope.transaction.delete(getJoinCodeReference(firestore, team.joinCode));
    scope.transaction.update(getTeamReference(firestore, teamId), { joinCode });
    return { joinCode };
  });
}

export async function deleteTeam(context, request) {
  const { teamId } = parseRequest(teamRequestSchema, request);
  const team = await runCallerTransaction(context, (scope) => findCoachedTeam(scope, teamId));
  if (team) await deleteTeamDocuments(context.firestore, { teamId, coachId: team.coachId });
}

import { Timestamp } from 'firebase-admin/firestore';

import { MAX_TEAM_PLAYERS } from '../domain/limits.js';
import {
  codeRequestSchema,
  removePlayerRequestSchema,
  teamRequestSchema,
} from '../domain/requestSchemas.js';
import { readCallerProfile, runCallerTransaction } from '../services/accounts.js';
import { readEnrollments, writeEnrollment } from '../services/enrollment.js';
import { writeEvent } from '../services/events.js';
import { runCodeTransaction } from '../services/joinCodes.js';
import { writeLock } from '../services/locks.js';
import {
  addTeamToCoachLink,
  assertBelowMembershipLimit,
  removePlayerPage,
  writeMembership,
} from '../services/memberships.js';
import { processPages } from '../services/pagination.js';
import {
  getMembershipReference,
  getTeamReference,
  queryActivePlayers,
} from '../services/references.js';
import { createRefusal, parseRequest } from '../services/refusals.js';
import { assertTeamExists, findCoachedTeam } from '../services/teams.js';

/** The SDK runs a transaction again when its commit's outcome is unknown, even if it succeeded. */
function isJoinedByThisCall({ now }, membership) {
  return (
    membership.get('role') === 'player' &&
    membership.get('status') === 'active' &&
    membership.get('joinedAt').toMillis() === now
  );
}

function assertCanJoin(team, membership) {
  const userId = membership.get('userId');
  if (membership.get('status') === 'active') {
    throw createRefusal('already-member', `userId ${userId} has an active membership`);
  }

  const removedAt = membership.get('removedAt');
  if (removedAt && team.codeCreatedAt.toMillis() <= removedAt.toMillis()) {
    throw createRefusal('removed', `code was created before the removal of userId ${userId}`);
  }
}

async function assertBelowPlayerLimit({ firestore }, teamId) {
  const aggregate = await queryActivePlayers(firestore, teamId).count().get();
  const { count } = aggregate.data();
  if (count >= MAX_TEAM_PLAYERS) {
    throw createRefusal('team-full', `The team has ${count} active players`);
  }
}

export async function lookupCode(context, request) {
  const { code } = parseRequest(codeRequestSchema, request);
  return runCodeTransaction(context, code, (scope, team) => ({ teamName: team.name }));
}

export async function joinTeam(context, request) {
  const { code } = parseRequest(codeRequestSchema, request);
  const { firestore, userId } = context;

  return runCodeTransaction(context, code, async (scope, team) => {
    const profile = await readCallerProfile(scope);
    const membership = await scope.transaction.get(
      getMembershipReference(firestore, team.id, userId),
    );
    if (isJoinedByThisCall(scope, membership)) return { teamId: team.id };

    assertCanJoin(team, membership);
    await assertBelowMembershipLimit(scope);
    await assertBelowPlayerLimit(scope, team.id);
    const formerAssignmentIds = membership.get('formerAssignmentIds') ?? [];
    const enrollments = await readEnrollments(scope, { teamId: team.id, formerAssignmentIds });

    writeLock(scope, getTeamReference(firestore, team.id));
    writeMembership(scope, { team, role: 'player', profile });
    addTeamToCoachLink(scope, team);
    writeEvent(scope, { teamId: team.id, userId, type: 'joined', subjectId: team.id }, {});
    enrollments.forEach((enrollment) => writeEnrollment(scope, enrollment));
    return { teamId: team.id };
  });
}

export async function leaveTeam(context, request) {
  const { teamId } = parseRequest(teamRequestSchema, request);
  // removedAt stays null, so the player can rejoin with the same code.
  const removal = { teamId, playerId: context.userId, removedAt: null };

  await processPages(() =>
    runCallerTransaction(context, (scope) => removePlayerPage(scope, removal)),
  );
}

export async function removePlayer(context, request) {
  const { teamId, userId: playerId } = parseRequest(removePlayerRequestSchema, request);
  const removal = { teamId, playerId, removedAt: Timestamp.fromMillis(context.now) };

  await processPages(() =>
    runCallerTransaction(context, async (scope) => {
      assertTeamExists(await findCoachedTeam(scope, teamId), teamId);
      return removePlayerPage(scope, removal);
    }),
  );
}

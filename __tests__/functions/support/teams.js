import { randomUUID } from 'node:crypto';

import * as accounts from '../../../functions/callables/accounts';
import * as assignments from '../../../functions/callables/assignments';
import * as memberships from '../../../functions/callables/memberships';
import * as teams from '../../../functions/callables/teams';
import { auth, firestore, readDocument, writeDocuments } from './database';

const HANDLERS = { ...accounts, ...assignments, ...memberships, ...teams };

export const DRILL = {
  id: 'corners',
  name: 'Corners',
  zoneIds: [9, 13],
  repTarget: 20,
  makeTarget: null,
};

/** Calls the handler of the callable functionName directly, as userId, at the server time `now`. */
export function callHandler(userId, functionName, request, now = Date.now()) {
  return HANDLERS[functionName]({ firestore, auth, userId, now }, request);
}

export async function expectRefusal(response, reason) {
  await expect(response).rejects.toMatchObject({ details: { reason } });
}

export async function createUser(fields) {
  const userId = randomUUID();
  await firestore.doc(`users/${userId}`).set({
    displayName: 'Maya Chen',
    email: 'maya@example.com',
    createdAt: new Date(),
    shareFreeSessions: false,
    ...fields,
  });
  return userId;
}

/** Resolves to `{ id, joinCode, coachId }`. The coach is a new user by default. */
export async function createTeam(existingCoachId) {
  const coachId = existingCoachId ?? (await createUser());
  const request = { name: 'EAGLES', requestId: randomUUID() };
  const { teamId, joinCode } = await callHandler(coachId, 'createTeam', request);
  return { id: teamId, joinCode, coachId };
}

export function joinTeam(userId, team, now) {
  return callHandler(userId, 'joinTeam', { code: team.joinCode }, now);
}

export function leaveTeam(userId, team) {
  return callHandler(userId, 'leaveTeam', { teamId: team.id });
}

export function removePlayer(userId, team) {
  return callHandler(team.coachId, 'removePlayer', { teamId: team.id, userId });
}

export function deleteTeam(team) {
  return callHandler(team.coachId, 'deleteTeam', { teamId: team.id });
}

/** Resolves to team with its new joinCode. */
export async function regenerateCode(team) {
  const { joinCode } = await callHandler(team.coachId, 'regenerateCode', { teamId: team.id });
  return { ...team, joinCode };
}

export async function createPlayer(team, profileFields) {
  const userId = await createUser(profileFields);
  await joinTeam(userId, team);
  return userId;
}

/** Writes count active player memberships, each with a new teamId and userId unless fields has one. */
export function seedMemberships(count, fields) {
  return writeDocuments(count, () => {
    const defaults = {
      teamId: randomUUID(),
      userId: randomUUID(),
      role: 'player',
      status: 'active',
    };
    const membership = { ...defaults, ...fields };
    return [`memberships/${membership.teamId}_${membership.userId}`, membership];
  });
}

export function createAssignmentRequest(team, fields) {
  return {
    teamId: team.id,
    name: 'Corner work',
    drills: [DRILL],
    assigneeIds: null,
    dueDate: null,
    requestId: randomUUID(),
    ...fields,
  };
}

export async function createAssignment(team, fields, now) {
  const request = createAssignmentRequest(team, fields);
  const { assignmentId } = await callHandler(team.coachId, 'createAssignment', request, now);
  return readDocument(`assignments/${assignmentId}`);
}

export function deleteAssignment(team, assignment) {
  return callHandler(team.coachId, 'deleteAssignment', { assignmentId: assignment.id });
}

/** Resolves to a new `{ team, playerId, assignment }`, with DRILL assigned to all players. */
export async function createAssignedPlayer(profileFields) {
  const team = await createTeam();
  const playerId = await createPlayer(team, profileFields);
  return { team, playerId, assignment: await createAssignment(team) };
}

import { signInWithCredential } from 'firebase/auth';
import { serverTimestamp } from 'firebase/firestore/lite';
import { randomUUID } from 'node:crypto';

import { sumTotals } from '../../functions/domain/totals';
import { callFunction } from '../../services/callableService';
import { readDocument, writeDocument, writeDocuments } from './admin';
import {
  closeFirebaseClient,
  createFirebaseClient,
  createGoogleCredential,
  createIdentity,
  PROJECT_ID,
} from './firebaseClient';
import { FUNCTIONS_PROJECT_ID } from './jest/projectIds';
import { fileTeardown } from './teardown';
import { waitUntil } from './waitUntil';

const SESSION_DURATION_MS = 60_000;
// The first call of a function waits for the emulator to start a worker.
const CALL_TIMEOUT_MS = 80_000;

function assertCloudFunctionsRun() {
  if (PROJECT_ID === FUNCTIONS_PROJECT_ID) return;
  throw new Error(
    `Project ${PROJECT_ID} runs no Cloud Functions. Start the test file with /** @cloud-functions */`,
  );
}

/**
 * Creates a user that no other test has. account.firebase is a client signed in as that user, and
 * account.callFunction(name, request) calls a Cloud Function with it.
 */
export async function createAccount({
  displayName = 'Maya Chen',
  shareFreeSessions = false,
  hasProfile = true,
} = {}) {
  const identity = createIdentity(displayName);
  const firebase = createFirebaseClient();
  fileTeardown.addCallback(() => closeFirebaseClient(firebase));

  const { user } = await signInWithCredential(firebase.auth, createGoogleCredential(identity));
  const profile = { displayName, email: identity.email, shareFreeSessions };
  if (hasProfile) await writeDocument(`users/${user.uid}`, { ...profile, createdAt: new Date() });

  return {
    id: user.uid,
    ...profile,
    hasProfile,
    identity,
    firebase,
    callFunction(name, request) {
      assertCloudFunctionsRun();
      return callFunction(firebase.functions, name, request, CALL_TIMEOUT_MS);
    },
  };
}

export async function joinTeam(player, team) {
  await player.callFunction('joinTeam', { code: team.joinCode });
}

/** Resolves to `{ id, name, joinCode, coach }`. */
export async function createTeam(coach, { name = 'Eastside Hawks' } = {}) {
  const request = { name, requestId: randomUUID() };
  const { teamId, joinCode } = await coach.callFunction('createTeam', request);
  return { id: teamId, name, joinCode, coach };
}

/** Creates an account that has joined team. */
export async function createPlayer(team, accountOptions) {
  const player = await createAccount(accountOptions);
  await joinTeam(player, team);
  return player;
}

/** Resolves to `{ team, player }`. The player is Maya Chen, and team.coach is the coach's account. */
export async function createTeamWithPlayer(playerOptions) {
  const team = await createTeam(await createAccount({ displayName: 'Coach Rivera' }));
  return { team, player: await createPlayer(team, playerOptions) };
}

/** Writes an active player's membership for each of fieldsList. teamId and userId default to new ids. */
export function writeMemberships(fieldsList) {
  const entries = fieldsList.map(({ teamId = randomUUID(), userId = randomUUID(), ...fields }) => [
    `memberships/${teamId}_${userId}`,
    { teamId, userId, role: 'player', status: 'active', ...fields },
  ]);
  return writeDocuments(entries);
}

export function createDrill(fields) {
  return {
    id: randomUUID(),
    name: 'Corner threes',
    zoneIds: [9, 13],
    repTarget: 20,
    makeTarget: null,
    ...fields,
  };
}

/** Resolves to the assignment's record. By default it gives all players one drill and no due date. */
export async function createAssignment(team, fields) {
  const { assignmentId } = await team.coach.callFunction('createAssignment', {
    teamId: team.id,
    name: 'Corner work',
    drills: [createDrill()],
    assigneeIds: null,
    dueDate: null,
    requestId: randomUUID(),
    ...fields,
  });
  return readDocument(`assignments/${assignmentId}`);
}

/**
 * Writes a session of account to Firestore, without shots, and resolves to its record. With an
 * assignment, drillTotals defaults to all attempts on the first drill. endedAt null leaves it open.
 */
export async function createStoredSession(
  account,
  {
    id = randomUUID(),
    assignment = null,
    zoneTotals = { 11: { attempts: 10, makes: 5 } },
    startedAt = Date.now() - SESSION_DURATION_MS,
    endedAt = startedAt + SESSION_DURATION_MS,
    ...fields
  } = {},
) {
  const totals = sumTotals(Object.values(zoneTotals));
  await writeDocument(`sessions/${id}`, {
    userId: account.id,
    teamId: assignment?.teamId ?? null,
    assignmentId: assignment?.id ?? null,
    workout: assignment?.workout ?? null,
    startedAt: new Date(startedAt),
    endedAt: endedAt === null ? null : new Date(endedAt),
    updatedAt: serverTimestamp(),
    ...totals,
    zoneTotals,
    drillTotals: assignment ? { [assignment.workout.drills[0].id]: totals } : {},
    shared: account.shareFreeSessions,
    ...fields,
  });
  return readDocument(`sessions/${id}`);
}

export function waitForProgress(player, assignment, expectedFields) {
  const path = `progress/${assignment.id}_${player.id}`;
  return waitUntil(async () => expect(await readDocument(path)).toMatchObject(expectedFields));
}

/** Stores a session on assignment's first drill, and resolves when the trigger has counted it. */
export async function recordProgress(
  player,
  assignment,
  { attempts = 20, makes = 9, ...fields } = {},
) {
  const zoneTotals = { 9: { attempts, makes } };
  const session = await createStoredSession(player, { assignment, zoneTotals, ...fields });
  await waitForProgress(player, assignment, { sessionId: session.id });
}

import { firestore } from '../support/database';
import {
  callHandler,
  createAssignedPlayer,
  createAssignmentRequest,
  createTeam,
  expectRefusal,
} from '../support/teams';

const COACH_FUNCTIONS = [
  'regenerateCode',
  'removePlayer',
  'deleteTeam',
  'createAssignment',
  'deleteAssignment',
];
const ALL_FUNCTIONS = [...COACH_FUNCTIONS, 'createTeam', 'lookupCode', 'joinTeam', 'leaveTeam'];

/** Resolves to a team and one request that is valid for every callable. */
async function createTeamAndRequest() {
  const { team, playerId, assignment } = await createAssignedPlayer();
  const fields = { code: team.joinCode, userId: playerId, assignmentId: assignment.id };
  return { team, playerId, request: createAssignmentRequest(team, fields) };
}

describe('only the coach manages a team', () => {
  let request, playerId, otherTeam;

  beforeAll(async () => {
    ({ request, playerId } = await createTeamAndRequest());
    otherTeam = await createTeam();
  });

  test.each(COACH_FUNCTIONS)('%s refuses a player', async (functionName) => {
    await expectRefusal(callHandler(playerId, functionName, request), 'not-coach');
  });

  test.each(COACH_FUNCTIONS)("%s refuses another team's coach", async (functionName) => {
    await expectRefusal(callHandler(otherTeam.coachId, functionName, request), 'not-coach');
  });
});

describe('once account deletion has started', () => {
  let request, team;

  beforeAll(async () => {
    ({ request, team } = await createTeamAndRequest());
    await firestore.doc(`deletedAccounts/${team.coachId}`).set({});
  });

  test.each(ALL_FUNCTIONS)('%s refuses the account', async (functionName) => {
    await expectRefusal(callHandler(team.coachId, functionName, request), 'account-deleted');
  });
});

describe('request validation', () => {
  test.each(ALL_FUNCTIONS)('%s refuses a missing request', async (functionName) => {
    await expectRefusal(callHandler('user', functionName, null), 'invalid-request');
  });

  test.each([
    ['createTeam', { name: '    ', requestId: 'request' }],
    ['createTeam', { name: 'a'.repeat(41), requestId: 'request' }],
    ['joinTeam', { code: 234567 }],
    ['deleteTeam', { teamId: 'team/events/event' }],
    ['removePlayer', { teamId: 'team', userId: '..' }],
    ['deleteAssignment', { assignmentId: '__name__' }],
  ])('%s refuses %j', async (functionName, request) => {
    await expectRefusal(callHandler('user', functionName, request), 'invalid-request');
  });
});

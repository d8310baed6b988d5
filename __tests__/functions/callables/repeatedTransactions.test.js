// The SDK runs a transaction again when its commit's outcome is unknown, even if it succeeded.
import { MAX_FAILED_CODE_LOOKUPS } from '../../../functions/domain/limits';
import { setDocument } from '../../../functions/services/writes';
import { failCommitResponses } from '../support/commitFaults';
import { firestore, readDocument } from '../support/database';
import { createTeam, createUser, expectRefusal, joinTeam, regenerateCode } from '../support/teams';

const UNKNOWN_TEAM = { joinCode: 'WRONG' };

let team;
let userId;

beforeEach(async () => {
  team = await createTeam();
  userId = await createUser();
  failCommitResponses();
});

test('joinTeam does not refuse the membership that it created', async () => {
  expect(await joinTeam(userId, team)).toEqual({ teamId: team.id });
});

test('createTeam creates one team', async () => {
  await createTeam(userId);

  const teams = await firestore.collection('teams').where('coachId', '==', userId).get();
  expect(teams.size).toBe(1);
});

test('regenerateCode leaves only the code that it returns', async () => {
  const { joinCode } = await regenerateCode(team);

  const codes = await firestore.collection('joinCodes').where('teamId', '==', team.id).get();
  expect(codes.docs.map(({ id }) => id)).toEqual([joinCode]);
});

test('a wrong code counts once toward the rate limit', async () => {
  await expectRefusal(joinTeam(userId, UNKNOWN_TEAM), 'not-found');

  expect((await readDocument(`failedCodeLookups/${userId}`)).failureTimes).toHaveLength(1);
});

test('the last wrong code within the rate limit is not refused as rate-limited', async () => {
  const failureTimes = Array(MAX_FAILED_CODE_LOOKUPS - 1).fill(new Date());
  await setDocument(firestore, firestore.doc(`failedCodeLookups/${userId}`), { failureTimes });

  await expectRefusal(joinTeam(userId, UNKNOWN_TEAM), 'not-found');
});

import { readProgress } from '../support/database';
import { uploadSession } from '../support/sessions';
import {
  createAssignment,
  createPlayer,
  createTeam,
  expectRefusal,
  joinTeam,
  leaveTeam,
  regenerateCode,
  removePlayer,
} from '../support/teams';

let team, playerId;

beforeEach(async () => {
  team = await createTeam();
  playerId = await createPlayer(team);
});

test('a player who left can use the same code', async () => {
  await leaveTeam(playerId, team);

  expect(await joinTeam(playerId, team)).toEqual({ teamId: team.id });
});

test('a removed player cannot use a code from before the removal', async () => {
  await removePlayer(playerId, team);

  await expectRefusal(joinTeam(playerId, team), 'removed');
});

test('a removed player cannot clear the removal by leaving', async () => {
  await removePlayer(playerId, team);
  await leaveTeam(playerId, team);

  await expectRefusal(joinTeam(playerId, team), 'removed');
});

test('a removal counts even if the player left just before it', async () => {
  await leaveTeam(playerId, team);
  await removePlayer(playerId, team);

  await expectRefusal(joinTeam(playerId, team), 'removed');
});

test('a removed player can use a code generated after the removal', async () => {
  await removePlayer(playerId, team);

  expect(await joinTeam(playerId, await regenerateCode(team))).toEqual({ teamId: team.id });
});

test('a player who leaves and rejoins keeps completed work', async () => {
  const assignment = await createAssignment(team, { assigneeIds: [playerId] });
  await uploadSession(playerId, { assignment });
  const progress = await readProgress(assignment, playerId);

  await leaveTeam(playerId, team);
  await joinTeam(playerId, team);

  expect(await readProgress(assignment, playerId)).toEqual({ ...progress, state: 'completed' });
});

test('work that uploads after the player left counts once they rejoin', async () => {
  const assignment = await createAssignment(team, { assigneeIds: [playerId] });
  await leaveTeam(playerId, team);
  await uploadSession(playerId, { assignment });

  await joinTeam(playerId, team);

  expect(await readProgress(assignment, playerId)).toMatchObject({ state: 'completed' });
});

test("a session that names a teammate's assignment does not enroll the player in it", async () => {
  const assignment = await createAssignment(team, { assigneeIds: [await createPlayer(team)] });
  await uploadSession(playerId, { assignment });

  await leaveTeam(playerId, team);
  await joinTeam(playerId, team);

  expect(await readProgress(assignment, playerId)).toBeNull();
});

test("a session that names another team's assignment does not enroll the player in it", async () => {
  const otherAssignment = await createAssignment(await createTeam());
  await uploadSession(playerId, { assignment: otherAssignment, teamId: team.id });

  await leaveTeam(playerId, team);
  await joinTeam(playerId, team);

  expect(await readProgress(otherAssignment, playerId)).toBeNull();
});

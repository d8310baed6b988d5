import { findPathsContaining, readDocument, readProgress } from '../support/database';
import { uploadSession } from '../support/sessions';
import {
  callHandler,
  createAssignedPlayer,
  createAssignment,
  createAssignmentRequest,
  createPlayer,
  createTeam,
  createUser,
  deleteAssignment,
  DRILL,
  expectRefusal,
  joinTeam,
  leaveTeam,
  seedMemberships,
} from '../support/teams';

function createDrills(count, fields) {
  return Array.from({ length: count }, (_, index) => ({
    ...DRILL,
    id: `drill-${index}`,
    ...fields,
  }));
}

describe('createAssignment', () => {
  let team, playerId, teammateId;

  beforeAll(async () => {
    team = await createTeam();
    playerId = await createPlayer(team);
    teammateId = await createPlayer(team);
  });

  function requestAssignment(fields) {
    return callHandler(team.coachId, 'createAssignment', createAssignmentRequest(team, fields));
  }

  test('assigns every active player, and not the coach, when assigneeIds is null', async () => {
    const assignment = await createAssignment(team);

    expect(assignment.assigneeIds.sort()).toEqual([playerId, teammateId].sort());
  });

  test('creates notStarted progress for an assignee', async () => {
    const assignment = await createAssignment(team, { dueDate: '2027-01-08' }, 1000);

    expect(await readProgress(assignment, playerId)).toEqual({
      id: `${assignment.id}_${playerId}`,
      assignmentId: assignment.id,
      teamId: team.id,
      userId: playerId,
      state: 'notStarted',
      sessionId: null,
      completedAt: null,
      drillTotals: {},
      dueDate: '2027-01-08',
      assignedAt: 1000,
      lastCheckpointAt: null,
    });
  });

  test('creates no progress for a player outside the subset', async () => {
    const assignment = await createAssignment(team, { assigneeIds: [playerId] });

    expect(await readProgress(assignment, teammateId)).toBeNull();
  });

  test('stores the workout that the assignment copies', async () => {
    const { workoutId, workout } = await createAssignment(team);

    expect(workout).toEqual({ id: workoutId, name: 'Corner work', drills: [DRILL] });
    expect(await readDocument(`workouts/${workoutId}`)).toMatchObject(workout);
  });

  test('gives different drills a different workout id', async () => {
    const first = await createAssignment(team);
    const second = await createAssignment(team, { drills: [{ ...DRILL, repTarget: 21 }] });

    expect(second.workoutId).not.toBe(first.workoutId);
  });

  test('returns the first assignment for a repeated requestId', async () => {
    const first = await createAssignment(team, { requestId: 'repeated' });

    expect(await createAssignment(team, { requestId: 'repeated' })).toEqual(first);
  });

  test('responds with the stored fields', async () => {
    const fields = {
      name: 'Corners',
      drills: [DRILL],
      assigneeIds: [playerId],
      dueDate: '2027-01-08',
    };

    expect(await requestAssignment(fields)).toEqual({
      assignmentId: expect.any(String),
      ...fields,
    });
  });

  test('responds with null assigneeIds for all players', async () => {
    expect(await requestAssignment({ assigneeIds: null })).toMatchObject({ assigneeIds: null });
  });

  test('returns the first response for a repeated requestId with other fields', async () => {
    const first = await requestAssignment({ requestId: 'edited' });

    const second = await requestAssignment({
      requestId: 'edited',
      name: 'Edited',
      drills: createDrills(2),
      assigneeIds: [playerId],
      dueDate: '2027-01-08',
    });

    expect(second).toEqual(first);
  });

  test('does not reset progress for a repeated requestId', async () => {
    const assignment = await createAssignment(team, { requestId: 'late-retry' });
    await uploadSession(playerId, { assignment });

    await createAssignment(team, { requestId: 'late-retry' });

    expect(await readProgress(assignment, playerId)).toMatchObject({ state: 'completed' });
  });

  test('gives another coach with the same requestId a different assignment', async () => {
    const first = await createAssignment(team, { requestId: 'shared' });

    const second = await createAssignment(await createTeam(), { requestId: 'shared' });

    expect(second.id).not.toBe(first.id);
  });

  test('accepts 100 players, 20 drills and 40-character names', async () => {
    const fullTeam = await createTeam();
    await seedMemberships(100, { teamId: fullTeam.id });
    const name = '🏀'.repeat(40);

    const assignment = await createAssignment(fullTeam, {
      name,
      drills: createDrills(20, { name }),
    });

    expect(assignment.assigneeIds).toHaveLength(100);
  });

  test.each([
    ['a 41-character workout name', { name: 'a'.repeat(41) }],
    ['a 41-character drill name', { drills: createDrills(1, { name: 'a'.repeat(41) }) }],
    ['21 drills', { drills: createDrills(21) }],
    ['an empty subset', { assigneeIds: [] }],
    ['a dueDate that is not in the calendar', { dueDate: '2027-02-30' }],
    ['a dueDate with a time', { dueDate: '2027-01-08T00:00:00Z' }],
  ])('refuses %s', async (description, fields) => {
    await expectRefusal(createAssignment(team, fields), 'invalid-request');
  });

  test('refuses an assignee who has left', async () => {
    const formerPlayerId = await createPlayer(team);
    await leaveTeam(formerPlayerId, team);
    const assigneeIds = [playerId, formerPlayerId];

    await expectRefusal(createAssignment(team, { assigneeIds }), 'assignee-not-member');
  });

  test('refuses a team that does not exist', async () => {
    await expectRefusal(createAssignment({ ...team, id: 'missing' }), 'team-not-found');
  });
});

describe('a later joiner', () => {
  const CREATION_TIME = Date.parse('2027-01-01T12:00:00Z');

  test.each([
    ['2027-01-20', '2027-01-20T23:59:59Z', true],
    ['2027-01-20', '2027-01-21T00:00:00Z', false],
    [null, '2027-01-08T12:00:00Z', true],
    [null, '2027-01-08T12:00:01Z', false],
  ])('with dueDate %s, joining at %s, is assigned: %s', async (dueDate, joinTime, expected) => {
    const team = await createTeam();
    const { id } = await createAssignment(team, { dueDate }, CREATION_TIME);
    const userId = await createUser();

    await joinTeam(userId, team, Date.parse(joinTime));

    const { assigneeIds } = await readDocument(`assignments/${id}`);
    expect(assigneeIds.includes(userId)).toBe(expected);
  });

  test('does not receive an assignment for a subset', async () => {
    const team = await createTeam();
    const assignment = await createAssignment(team, { assigneeIds: [await createPlayer(team)] });

    expect(await readProgress(assignment, await createPlayer(team))).toBeNull();
  });

  test('receives an assignment that is created during the join', async () => {
    const team = await createTeam();
    const userId = await createUser();

    const [assignment] = await Promise.all([createAssignment(team), joinTeam(userId, team)]);

    expect(await readProgress(assignment, userId)).toMatchObject({ state: 'notStarted' });
  });
});

describe('deleteAssignment', () => {
  test("deletes its progress and events, and keeps the player's session", async () => {
    const { team, playerId, assignment } = await createAssignedPlayer();
    const { sessionId } = await uploadSession(playerId, { assignment });

    await deleteAssignment(team, assignment);

    expect(await findPathsContaining(assignment.id)).toEqual([`sessions/${sessionId}`]);
  });

  test('keeps a workout that another assignment uses', async () => {
    const team = await createTeam();
    const { workoutId } = await createAssignment(team);

    await deleteAssignment(team, await createAssignment(team));

    expect(await readDocument(`workouts/${workoutId}`)).not.toBeNull();
  });

  test('deletes the workout with its last assignment', async () => {
    const team = await createTeam();
    const assignment = await createAssignment(team);

    await deleteAssignment(team, assignment);

    expect(await readDocument(`workouts/${assignment.workoutId}`)).toBeNull();
  });

  test('succeeds for an assignment that is already deleted', async () => {
    await expect(deleteAssignment(await createTeam(), { id: 'deleted' })).resolves.toBeUndefined();
  });
});

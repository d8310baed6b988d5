import { PAGE_SIZE } from '../../../functions/services/pagination';
import { repeatWithInterruptions } from '../support/commitFaults';
import {
  findPathsContaining,
  readDocument,
  readEvents,
  readMembership,
  writeDocuments,
} from '../support/database';
import { uploadSession } from '../support/sessions';
import {
  createAssignedPlayer,
  createPlayer,
  createTeam,
  createUser,
  expectRefusal,
  joinTeam,
  leaveTeam,
  removePlayer,
  seedMemberships,
} from '../support/teams';

describe('joinTeam', () => {
  test('creates a membership without the e-mail address', async () => {
    const team = await createTeam();
    const userId = await createUser({ shareFreeSessions: true });

    await joinTeam(userId, team, 1000);

    expect(await readMembership(team, userId)).toEqual({
      id: `${team.id}_${userId}`,
      teamId: team.id,
      userId,
      role: 'player',
      status: 'active',
      joinedAt: 1000,
      removedAt: null,
      displayName: 'Maya Chen',
      teamName: 'EAGLES',
      shareFreeSessions: true,
    });
  });

  test('creates one "joined" event for a double tap', async () => {
    const team = await createTeam();
    const userId = await createUser();

    await Promise.allSettled([joinTeam(userId, team), joinTeam(userId, team)]);

    expect(await readEvents(team)).toMatchObject([{ type: 'joined', userId }]);
  });

  test('refuses an active player', async () => {
    const team = await createTeam();

    await expectRefusal(joinTeam(await createPlayer(team), team), 'already-member');
  });

  test("refuses the team's coach", async () => {
    const team = await createTeam();

    await expectRefusal(joinTeam(team.coachId, team), 'already-member');
  });

  test('allows the 100th active player and refuses the 101st', async () => {
    const team = await createTeam();
    await seedMemberships(99, { teamId: team.id });
    await seedMemberships(1, { teamId: team.id, status: 'removed' });
    await createPlayer(team);

    await expectRefusal(createPlayer(team), 'team-full');
  });

  test('accepts only one of two simultaneous joins to a team of 99', async () => {
    const team = await createTeam();
    await seedMemberships(99, { teamId: team.id });

    const results = await Promise.allSettled([createPlayer(team), createPlayer(team)]);

    expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('allows the 20th active membership and refuses the 21st', async () => {
    const userId = await createUser();
    await seedMemberships(19, { userId });
    await seedMemberships(1, { userId, status: 'removed' });
    await joinTeam(userId, await createTeam());

    await expectRefusal(joinTeam(userId, await createTeam()), 'too-many-teams');
  });
});

describe.each([
  ['leaveTeam', leaveTeam],
  ['removePlayer', removePlayer],
])('%s', (functionName, endMembership) => {
  test("deletes the player's progress, assignee ids, events and coach link", async () => {
    const { team, playerId, assignment } = await createAssignedPlayer();
    const { sessionId } = await uploadSession(playerId, { assignment });

    await endMembership(playerId, team);

    expect((await findPathsContaining(playerId)).sort()).toEqual([
      `membershipLocks/${playerId}`,
      `memberships/${team.id}_${playerId}`,
      `sessions/${sessionId}`,
      `users/${playerId}`,
    ]);
  });

  test("keeps a teammate's documents", async () => {
    const { team, playerId } = await createAssignedPlayer();
    const teammateId = await createPlayer(team);
    const expectedPaths = await findPathsContaining(teammateId);

    await endMembership(playerId, team);

    expect(await findPathsContaining(teammateId)).toEqual(expectedPaths);
  });

  test("keeps the coach link for the same coach's other team", async () => {
    const team = await createTeam();
    const otherTeam = await createTeam(team.coachId);
    const playerId = await createPlayer(team);
    await joinTeam(playerId, otherTeam);

    await endMembership(playerId, team);

    const coachLink = await readDocument(`users/${playerId}/coaches/${team.coachId}`);
    expect(coachLink.teamIds).toEqual([otherTeam.id]);
  });

  test('writes nothing for a user who never joined', async () => {
    const team = await createTeam();

    await endMembership('non-member', team);

    expect(await readMembership(team, 'non-member')).toBeNull();
  });

  test("refuses to end the coach's membership", async () => {
    const team = await createTeam();

    await expectRefusal(endMembership(team.coachId, team), 'coach-cannot-leave');
  });
});

test('an interrupted removal of more than one page of events finishes when repeated', async () => {
  const team = await createTeam();
  const userId = await createPlayer(team);
  const event = { userId, createdAt: new Date() };
  await writeDocuments(PAGE_SIZE, (index) => [`teams/${team.id}/events/${index}`, event]);

  expect(await repeatWithInterruptions(() => removePlayer(userId, team))).toBe(2);

  expect(await readEvents(team)).toEqual([]);
  expect(await readMembership(team, userId)).toMatchObject({ status: 'removed' });
});

import { Query, Transaction } from 'firebase-admin/firestore';

import { PAGE_SIZE } from '../../../functions/services/pagination';
import {
  findPathsContaining,
  readDocument,
  readEvents,
  readProgress,
  writeDocuments,
} from '../support/database';
import {
  deleteSession,
  deliverChange,
  uploadSession,
  writeSession,
  writeShots,
} from '../support/sessions';
import {
  createAssignedPlayer,
  createAssignment,
  createPlayer,
  createTeam,
  createUser,
  deleteAssignment,
  deleteTeam,
  DRILL,
  joinTeam,
  removePlayer,
  seedMemberships,
} from '../support/teams';

describe('a session produces no progress and no event', () => {
  let team, playerId, assignment;

  async function expectNoResults({ sessionId }) {
    expect(await findPathsContaining(sessionId)).toEqual([`sessions/${sessionId}`]);
  }

  beforeEach(async () => {
    ({ team, playerId, assignment } = await createAssignedPlayer({ shareFreeSessions: true }));
  });

  test('when the assignment is deleted in mid-session', async () => {
    const { sessionId } = await uploadSession(playerId, { assignment, endedAt: null });
    await deleteAssignment(team, assignment);

    await expectNoResults(await uploadSession(playerId, { id: sessionId, assignment }));
  });

  test('when the team is deleted', async () => {
    await deleteTeam(team);

    await expectNoResults(await uploadSession(playerId, { assignment }));
  });

  test('when the player was removed', async () => {
    await removePlayer(playerId, team);

    await expectNoResults(await uploadSession(playerId, { assignment }));
  });

  test('when the player is removed while the trigger runs', async () => {
    const change = await writeSession(playerId, { assignment });

    await Promise.all([deliverChange(change), removePlayer(playerId, team)]);

    await expectNoResults(change);
  });

  test('when the player is not an assignee', async () => {
    const subsetAssignment = await createAssignment(team, { assigneeIds: [playerId] });
    const teammateId = await createPlayer(team);

    await expectNoResults(await uploadSession(teammateId, { assignment: subsetAssignment }));
  });

  test("when its teamId is not the assignment's team", async () => {
    const otherTeam = await createTeam();
    await joinTeam(playerId, otherTeam);

    await expectNoResults(await uploadSession(playerId, { assignment, teamId: otherTeam.id }));
  });

  test('when its assignmentId is not a legal document id', async () => {
    await expectNoResults(await uploadSession(playerId, { assignment, assignmentId: '__name__' }));
  });
});

test('the deletion of a session that does not exist is ignored', async () => {
  await expect(deliverChange({ sessionId: 'missing' })).resolves.toBeUndefined();
});

describe('shots', () => {
  test('a late deletion keeps the shots of a session that was uploaded again', async () => {
    const { sessionId, after } = await uploadSession(await createUser());
    await writeShots({ sessionId, after }, 1);

    await deliverChange({ sessionId, before: after });

    expect(await readDocument(`sessions/${sessionId}/shots/0`)).not.toBeNull();
  });

  test('deleting a session deletes every page of its shots and its reservation', async () => {
    const change = await uploadSession(await createUser());
    await writeShots(change, PAGE_SIZE + 1);

    await deleteSession(change);

    expect(await findPathsContaining(change.sessionId)).toEqual([]);
  });
});

describe('in a team of 100', () => {
  async function createFullTeam() {
    const team = await createTeam();
    await seedMemberships(100, { teamId: team.id });
    return { team, assignment: await createAssignment(team) };
  }

  async function countTriggerReads(userId, assignment) {
    const spies = [
      jest.spyOn(Transaction.prototype, 'get'),
      jest.spyOn(Transaction.prototype, 'getAll'),
      jest.spyOn(Query.prototype, 'get'),
    ];
    await uploadSession(userId, { assignment });
    const results = spies.flatMap((spy) => spy.mock.results);
    spies.forEach((spy) => spy.mockRestore());

    const snapshots = await Promise.all(results.map((result) => result.value));
    return snapshots.flatMap((snapshot) => snapshot.docs ?? snapshot).length;
  }

  test('the trigger reads 9 documents, however many unlinked sessions exist', async () => {
    const { team, assignment } = await createFullTeam();
    const [userId] = assignment.assigneeIds;
    const unlinkedSession = { userId, teamId: team.id, assignmentId: 'earlier' };
    await writeDocuments(30, (index) => [`sessions/unlinked-${index}`, unlinkedSession]);

    expect(await countTriggerReads(userId, assignment)).toBe(9);
  });

  test('everyone finishing at once gives exact totals and each event once', async () => {
    const { team, assignment } = await createFullTeam();
    const { assigneeIds } = assignment;
    const attemptCounts = assigneeIds.map((userId, index) => DRILL.repTarget + index);
    const changes = await Promise.all(
      assigneeIds.map((userId, index) =>
        writeSession(userId, { assignment, attempts: attemptCounts[index] }),
      ),
    );

    await Promise.all(changes.map(deliverChange));

    const progress = await Promise.all(assigneeIds.map((id) => readProgress(assignment, id)));
    expect(progress.map(({ drillTotals }) => drillTotals[DRILL.id].attempts)).toEqual(
      attemptCounts,
    );
    expect(await readEvents(team)).toHaveLength(3 * assigneeIds.length);
  });
});

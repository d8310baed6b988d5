import { failCommitResponses, repeatWithInterruptions } from '../support/commitFaults';
import { auth, findPathsContaining, firestore, readDocument } from '../support/database';
import { deliverChange, uploadSession, writeSession, writeShots } from '../support/sessions';
import {
  callHandler,
  createAssignedPlayer,
  createAssignment,
  createPlayer,
  createTeam,
  createUser,
  deleteTeam,
  expectRefusal,
  joinTeam,
  removePlayer,
} from '../support/teams';

describe('deleteTeam', () => {
  async function createTeamWithHistory() {
    const { team, playerId, assignment } = await createAssignedPlayer();
    const { sessionId } = await uploadSession(playerId, { assignment });
    await removePlayer(await createPlayer(team), team);
    return { team, sessionId };
  }

  test("deletes everything about the team except its players' sessions", async () => {
    const { team, sessionId } = await createTeamWithHistory();

    await deleteTeam(team);

    expect(await findPathsContaining(team.id)).toEqual([`sessions/${sessionId}`]);
  });

  test('finishes when called again after an interruption', async () => {
    const { team, sessionId } = await createTeamWithHistory();

    expect(await repeatWithInterruptions(() => deleteTeam(team))).toBeGreaterThan(3);

    expect(await findPathsContaining(team.id)).toEqual([`sessions/${sessionId}`]);
  });

  test('succeeds for a team that is already deleted', async () => {
    await expect(deleteTeam({ id: 'deleted', coachId: 'coach' })).resolves.toBeUndefined();
  });

  test('leaves nothing of a player who joins during the deletion', async () => {
    const team = await createTeam();
    const userId = await createUser();

    await Promise.allSettled([joinTeam(userId, team), deleteTeam(team)]);

    expect(await findPathsContaining(team.id)).toEqual([]);
  });
});

describe('deleteAccount', () => {
  /** The user plays on one team, was removed from another and coaches a third. */
  async function createUserWithHistory() {
    const { playerId: userId, assignment } = await createAssignedPlayer({
      shareFreeSessions: true,
    });
    await uploadSession(userId);
    await writeShots(await uploadSession(userId, { id: `session-of-${userId}`, assignment }), 1);
    await firestore.doc(`users/${userId}/deletedSessions/old`).set({ deletedAt: new Date() });
    await expectRefusal(joinTeam(userId, { joinCode: 'WRONG' }), 'not-found');

    const formerTeam = await createTeam();
    await joinTeam(userId, formerTeam);
    await removePlayer(userId, formerTeam);

    const coachedTeam = await createTeam(userId);
    await createPlayer(coachedTeam);
    await createAssignment(coachedTeam);
    return userId;
  }

  test('leaves no document that names the user except the deletion marker', async () => {
    const userId = await createUserWithHistory();

    await callHandler(userId, 'deleteAccount');

    expect(await findPathsContaining(userId)).toEqual([`deletedAccounts/${userId}`]);
  });

  test('finishes when called again after an interruption', async () => {
    const userId = await createUserWithHistory();
    const deleteAccount = () => callHandler(userId, 'deleteAccount');

    expect(await repeatWithInterruptions(deleteAccount)).toBeGreaterThan(3);

    expect(await findPathsContaining(userId)).toEqual([`deletedAccounts/${userId}`]);
  });

  test('finishes in one call when each commit first reports a transient error', async () => {
    const { coachId: userId } = await createTeam();
    await uploadSession(userId);
    failCommitResponses();

    await callHandler(userId, 'deleteAccount');

    expect(await findPathsContaining(userId)).toEqual([`deletedAccounts/${userId}`]);
  });

  test('keeps the Auth user when it is interrupted', async () => {
    const { uid } = await auth.createUser({ uid: await createUser() });
    await createTeam(uid);
    jest.spyOn(firestore, 'runTransaction').mockRejectedValueOnce(new Error('Injected failure'));

    await expect(callHandler(uid, 'deleteAccount')).rejects.toThrow('Injected failure');

    expect(await auth.getUser(uid)).toMatchObject({ uid });
  });

  test("keeps the sessions of a deleted coach's players", async () => {
    const { team, playerId, assignment } = await createAssignedPlayer();
    const { sessionId } = await uploadSession(playerId, { assignment });

    await callHandler(team.coachId, 'deleteAccount');

    expect(await readDocument(`sessions/${sessionId}`)).toMatchObject({ userId: playerId });
  });

  test('the session trigger writes nothing once the marker exists', async () => {
    const { playerId, assignment } = await createAssignedPlayer();
    const change = await writeSession(playerId, { assignment });
    await firestore.doc(`deletedAccounts/${playerId}`).set({});

    await deliverChange(change);

    expect(await findPathsContaining(change.sessionId)).toEqual([`sessions/${change.sessionId}`]);
  });
});

import { handleUserWrite } from '../../../functions/triggers/users';
import { firestore, readEvents, readEventTypes, readMembership } from '../support/database';
import { deleteSession, deliverChange, uploadSession, writeSession } from '../support/sessions';
import { createAssignment, createPlayer, createTeam, joinTeam, leaveTeam } from '../support/teams';

let team, userId;

async function updateProfile(changes) {
  await firestore.doc(`users/${userId}`).update(changes);
  await handleUserWrite({ firestore }, { userId });
}

beforeEach(async () => {
  team = await createTeam();
  userId = await createPlayer(team, { shareFreeSessions: true });
});

describe('a free session', () => {
  test('gets an event in each team that the user plays on', async () => {
    const otherTeam = await createTeam();
    await joinTeam(userId, otherTeam);

    const { sessionId } = await uploadSession(userId, { attempts: 3, makes: 2 });

    const payload = { sessionId, attempts: 3, makes: 2 };
    const expectedEvents = [{ type: 'joined' }, { type: 'sessionSaved', userId, payload }];
    expect(await readEvents(team)).toMatchObject(expectedEvents);
    expect(await readEvents(otherTeam)).toMatchObject(expectedEvents);
  });

  test('gets no event in a team that the user coaches', async () => {
    const coachedTeam = await createTeam(userId);

    await uploadSession(userId);

    expect(await readEvents(coachedTeam)).toEqual([]);
  });

  test('gets no event in a team that the user has left', async () => {
    await leaveTeam(userId, team);

    await uploadSession(userId);

    expect(await readEvents(team)).toEqual([]);
  });

  test('gets no event once the profile says not to share, whatever its copies say', async () => {
    await firestore.doc(`users/${userId}`).update({ shareFreeSessions: false });

    await uploadSession(userId, { shared: true });

    expect(await readEventTypes(team)).toEqual(['joined']);
  });

  test('loses its event when it is deleted', async () => {
    await deleteSession(await uploadSession(userId));

    expect(await readEventTypes(team)).toEqual(['joined']);
  });
});

test("sharing does not put one team's assigned session in another team's feed", async () => {
  const otherTeam = await createTeam();
  await joinTeam(userId, otherTeam);

  await uploadSession(userId, { assignment: await createAssignment(otherTeam) });

  expect(await readEventTypes(team)).toEqual(['joined']);
});

describe('turning sharing off', () => {
  test('deletes the events of free sessions only', async () => {
    await uploadSession(userId, { assignment: await createAssignment(team) });
    const expectedEvents = await readEvents(team);
    await uploadSession(userId);

    await updateProfile({ shareFreeSessions: false });

    expect(await readEvents(team)).toEqual(expectedEvents);
  });

  test('leaves no event of a session whose trigger runs at the same time', async () => {
    const change = await writeSession(userId);

    await Promise.all([deliverChange(change), updateProfile({ shareFreeSessions: false })]);

    expect(await readEventTypes(team)).toEqual(['joined']);
  });
});

describe('a profile change', () => {
  test('reaches an active membership', async () => {
    const changes = { displayName: 'Maya 🏀', shareFreeSessions: false };

    await updateProfile(changes);

    expect(await readMembership(team, userId)).toMatchObject(changes);
  });

  test('does not reach a former coach', async () => {
    await leaveTeam(userId, team);

    await updateProfile({ displayName: 'New name' });

    expect(await readMembership(team, userId)).toMatchObject({ displayName: 'Maya Chen' });
  });

  test('keeps the events of free sessions while sharing stays on', async () => {
    await uploadSession(userId);

    await updateProfile({ displayName: 'New name' });

    expect(await readEventTypes(team)).toEqual(['joined', 'sessionSaved']);
  });
});

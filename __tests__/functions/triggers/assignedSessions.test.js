import { Query } from 'firebase-admin/firestore';

import { readEvents, readEventTypes, readProgress } from '../support/database';
import { deleteSession, deliverChange, uploadSession, writeSession } from '../support/sessions';
import { createAssignedPlayer, DRILL } from '../support/teams';

let team, playerId, assignment;

function uploadAssignedSession(fields) {
  return uploadSession(playerId, { assignment, ...fields });
}

async function expectProgress(fields) {
  expect(await readProgress(assignment, playerId)).toEqual(expect.objectContaining(fields));
}

beforeEach(async () => {
  ({ team, playerId, assignment } = await createAssignedPlayer());
});

describe('progress', () => {
  test('the first checkpoint starts the assignment', async () => {
    const updatedAt = new Date(1000);

    const { sessionId } = await uploadAssignedSession({ attempts: 1, endedAt: null, updatedAt });

    await expectProgress({ state: 'inProgress', sessionId, lastCheckpointAt: 1000 });
    expect(await readEventTypes(team)).toEqual(['joined', 'started']);
  });

  test('two sessions of 10 complete a target of 20', async () => {
    await uploadAssignedSession({ attempts: 10, makes: 4 });

    const { sessionId } = await uploadAssignedSession({ attempts: 10, makes: 7 });

    const drillTotals = { [DRILL.id]: { attempts: 20, makes: 11 } };
    await expectProgress({ state: 'completed', sessionId, drillTotals });
  });

  test('finishing after a checkpoint counts each shot once', async () => {
    const { sessionId } = await uploadAssignedSession({ attempts: 10, endedAt: null });

    await uploadAssignedSession({ id: sessionId, attempts: 12 });

    const drillTotals = { [DRILL.id]: { attempts: 12, makes: 0 } };
    await expectProgress({ state: 'inProgress', drillTotals, lastCheckpointAt: null });
  });

  test('discarding after the first shot returns to not started', async () => {
    await deleteSession(await uploadAssignedSession({ attempts: 1, endedAt: null }));

    await expectProgress({ state: 'notStarted', sessionId: null, drillTotals: {} });
    expect(await readEventTypes(team)).toEqual(['joined']);
  });

  test('undoing the completing shot reverts completion', async () => {
    const { sessionId } = await uploadAssignedSession({ attempts: 20, endedAt: null });

    await uploadAssignedSession({ id: sessionId, attempts: 19, endedAt: null });

    await expectProgress({ state: 'inProgress', completedAt: null });
    expect(await readEventTypes(team)).toEqual(['joined', 'started']);
  });

  test('deleting the completing session reverts completion', async () => {
    const { sessionId } = await uploadAssignedSession({ attempts: 10 });

    await deleteSession(await uploadAssignedSession({ attempts: 10 }));

    await expectProgress({ state: 'inProgress', completedAt: null, sessionId });
    expect(await readEventTypes(team)).toEqual(['joined', 'started', 'sessionSaved']);
  });

  test.each([
    ['endedAt for a late upload', new Date(1000), 1000],
    ['the upload time for an open session', null, 5000],
    ['the upload time for a fast device clock', new Date(9000), 5000],
  ])('completedAt is %s', async (description, endedAt, completedAt) => {
    await uploadAssignedSession({ endedAt, updatedAt: new Date(5000) });

    await expectProgress({ completedAt });
  });

  test.each([
    ['text', { [DRILL.id]: { attempts: '20', makes: 0 } }],
    ['null', { [DRILL.id]: null }],
    ['negative makes', { [DRILL.id]: { attempts: 20, makes: -1 } }],
    ['more attempts than the session', { [DRILL.id]: { attempts: 21, makes: 0 } }],
    ['a drill of another workout', { other: { attempts: 20, makes: 0 } }],
  ])('drillTotals with %s count as no drill work', async (description, drillTotals) => {
    await uploadAssignedSession({ attempts: 20, drillTotals });

    await expectProgress({ state: 'inProgress', drillTotals: {} });
  });

  test("the session's own copy of the workout cannot lower the target", async () => {
    const workout = { ...assignment.workout, drills: [{ ...DRILL, repTarget: 1 }] };

    await uploadAssignedSession({ attempts: 1, workout });

    await expectProgress({ state: 'inProgress' });
  });
});

describe('events', () => {
  test('one complete upload creates started, completed and sessionSaved, in order', async () => {
    const { sessionId } = await uploadAssignedSession({ attempts: 25, makes: 9 });

    const workoutFields = { assignmentId: assignment.id, workoutName: 'Corner work' };
    const payload = { ...workoutFields, sessionId, attempts: 25, makes: 9 };
    expect(await readEvents(team)).toMatchObject([
      { type: 'joined' },
      { type: 'started', userId: playerId, payload: workoutFields },
      { type: 'completed', userId: playerId, payload },
      { type: 'sessionSaved', userId: playerId, payload },
    ]);
  });

  test('a session after completion adds only its sessionSaved event', async () => {
    await uploadAssignedSession();
    const earlierEvents = (await readEvents(team)).map(({ id, createdAt }) => ({ id, createdAt }));

    await uploadAssignedSession();

    expect(await readEvents(team)).toMatchObject([...earlierEvents, { type: 'sessionSaved' }]);
  });
});

describe('delivery', () => {
  test('a second delivery changes nothing', async () => {
    const readResults = () => Promise.all([readProgress(assignment, playerId), readEvents(team)]);
    const change = await uploadAssignedSession();
    const expectedResults = await readResults();

    await deliverChange(change);

    expect(await readResults()).toEqual(expectedResults);
  });

  test('a checkpoint delivered after the finish does not revert completion', async () => {
    const checkpoint = await writeSession(playerId, { assignment, attempts: 1, endedAt: null });
    await uploadAssignedSession({ id: checkpoint.sessionId, attempts: 20 });

    await deliverChange(checkpoint);

    await expectProgress({ state: 'completed', lastCheckpointAt: null });
  });

  test('a slow delivery does not lose a session that is uploaded while it runs', async () => {
    const change = await uploadAssignedSession({ attempts: 5 });
    const querySpy = jest.spyOn(Query.prototype, 'get').mockImplementation(async function () {
      querySpy.mockRestore();
      const staleSnapshot = await this.get();
      await uploadAssignedSession({ attempts: 7 });
      return staleSnapshot;
    });

    await deliverChange(change);

    await expectProgress({ drillTotals: { [DRILL.id]: { attempts: 12, makes: 0 } } });
  });

  test('an upload delivered after the deletion restores nothing', async () => {
    const upload = await writeSession(playerId, { assignment });
    await deleteSession(upload);

    await deliverChange(upload);

    await expectProgress({ state: 'notStarted' });
    expect(await readEventTypes(team)).toEqual(['joined']);
  });
});

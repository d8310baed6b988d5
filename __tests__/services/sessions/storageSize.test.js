import { randomUUID } from 'node:crypto';

import { MAX_SESSION_ENTRIES, MAX_WORKOUT_DRILLS } from '../../../functions/domain/limits';
import { ZONE_IDS } from '../../../functions/domain/zones';
import { selectAllSessions } from '../../../store/sessions/sessionSelectors';
import { applyRemoteDeletions, applyRemoteSessions } from '../../../store/sync/remoteChanges';
import { createRemoteSession, receiveSession } from '../../support/sync/downloadedSessions';
import { launchLocalStore, waitForStorage } from '../../support/sync/localStore';
import {
  createLocalAssignment,
  logShots,
  startAssignment,
} from '../../support/sync/sessionActions';

const { workout: WORKOUT } = createLocalAssignment();

let store;

function countBytes(pairs) {
  return pairs.reduce((byteCount, [key, value]) => byteCount + Buffer.byteLength(key + value), 0);
}

function getWorkoutKeys() {
  return [...store.storage.items.values()].join('\n').match(/^workout:\S+/gm) ?? [];
}

function createTotalsMap(keys) {
  return Object.fromEntries(keys.map((key) => [key, { attempts: 25, makes: 12 }]));
}

/** Returns an assigned session in all 14 zones, whose 4-drill workout no other session has. */
function createUniqueAssignedSession() {
  const { workout } = createLocalAssignment(
    Array.from({ length: 4 }, () => ({ id: randomUUID() })),
  );
  return createRemoteSession({
    teamId: randomUUID(),
    assignmentId: randomUUID(),
    workout: { ...workout, id: randomUUID() },
    zoneTotals: createTotalsMap(ZONE_IDS),
    drillTotals: createTotalsMap(workout.drills.map((drill) => drill.id)),
  });
}

beforeEach(async () => {
  store = await launchLocalStore();
});

test('entry 2,000 of the largest workout writes under 1 KB', async () => {
  const drillFields = Array(MAX_WORKOUT_DRILLS).fill({ name: '🏀'.repeat(40), zoneIds: ZONE_IDS });
  startAssignment(store, createLocalAssignment(drillFields));
  logShots(store, Array(MAX_SESSION_ENTRIES - 1).fill(true));
  await waitForStorage();
  const setItem = jest.spyOn(store.storage.items, 'set');

  logShots(store, [true]);
  await waitForStorage();

  expect(setItem).toHaveBeenCalled();
  expect(countBytes(setItem.mock.calls)).toBeLessThan(1000);
});

test('3,000 assigned sessions, each with its own workout, fit in 3 MB', async () => {
  const sessions = Array.from({ length: 3000 }, createUniqueAssignedSession);
  await store.dispatch(applyRemoteSessions(sessions));

  store = await launchLocalStore(store);

  expect(store.select(selectAllSessions)).toHaveLength(3000);
  expect(countBytes([...store.storage.items])).toBeLessThan(3_000_000);
});

test('3,000 sessions add under 2 KB to the file that iOS rewrites at each write', async () => {
  const maxInlineLength = 1024;
  await store.dispatch(
    applyRemoteSessions(Array.from({ length: 3000 }, () => createRemoteSession())),
  );

  const manifestPairs = [...store.storage.items].map(([key, value]) => [
    key,
    value.length <= maxInlineLength ? value : '',
  ]);

  expect(countBytes(manifestPairs)).toBeLessThan(2000);
});

test('a deletion across pages leaves every other session', async () => {
  const sessions = Array.from({ length: 450 }, () => createRemoteSession());
  const sessionIds = sessions.map((session) => session.id);
  await store.dispatch(applyRemoteSessions(sessions));
  await store.dispatch(applyRemoteDeletions(sessionIds.slice(0, 250)));

  store = await launchLocalStore(store);

  const storedIds = store.select(selectAllSessions).map((session) => session.id);
  expect(storedIds.sort()).toEqual(sessionIds.slice(250).sort());
});

test('a workout name with line separators is stored whole', async () => {
  const workout = { ...WORKOUT, name: 'One\nsession:two \u2028three' };
  await receiveSession(store, { workout });

  store = await launchLocalStore(store);

  expect(store.select(selectAllSessions)).toMatchObject([{ workout }]);
});

describe('equal workouts with different ids', () => {
  beforeEach(async () => {
    await receiveSession(store, { workout: { ...WORKOUT, id: 'monday' } });
    store = await launchLocalStore(store);
    await receiveSession(store, { workout: { ...WORKOUT, id: 'tuesday' } });

    store = await launchLocalStore(store);
  });

  test('keep their ids', () => {
    const workoutIds = store.select(selectAllSessions).map((session) => session.workout.id);
    expect(workoutIds.sort()).toEqual(['monday', 'tuesday']);
  });

  test('are stored once', () => {
    expect(getWorkoutKeys()).toHaveLength(1);
  });
});

test('keeps a shared workout after its first session is deleted', async () => {
  const firstId = await receiveSession(store, { workout: WORKOUT });
  await receiveSession(store, { workout: WORKOUT });
  await store.dispatch(applyRemoteDeletions([firstId]));

  store = await launchLocalStore(store);

  expect(store.select(selectAllSessions)).toMatchObject([{ workout: WORKOUT }]);
});

test('removes a workout at the launch after its last session is deleted', async () => {
  const sessionId = await receiveSession(store, { workout: WORKOUT });
  await store.dispatch(applyRemoteDeletions([sessionId]));

  store = await launchLocalStore(store);

  expect(getWorkoutKeys()).toEqual([]);
});

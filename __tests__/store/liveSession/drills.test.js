import { finishLiveSession } from '../../../store/liveSession/lifecycleThunks';
import {
  selectCurrentDrill,
  selectLastEntry,
  selectSelectedZoneId,
  selectWorkoutDrillTotals,
} from '../../../store/liveSession/liveSessionSelectors';
import {
  chooseDrill,
  chooseZone,
  logSet,
  undoLastEntry,
} from '../../../store/liveSession/loggingThunks';
import { selectSessionById } from '../../../store/sessions/sessionSelectors';
import { loadSessions } from '../../../store/sessions/sessionThunks';
import { createLocalStore, launchLocalStore, waitForStorage } from '../../support/sync/localStore';
import { createLocalAssignment, startAssignment } from '../../support/sync/sessionActions';

const ASSIGNMENT = createLocalAssignment([
  { zoneIds: [9, 13] },
  { zoneIds: [4, 6] },
  { zoneIds: [8] },
]);

let store;

function logAttempts(attempts) {
  return store.dispatch(logSet({ attempts, makes: 1 })).outcome;
}

beforeEach(async () => {
  store = await launchLocalStore();
  startAssignment(store, ASSIGNMENT);
});

describe('drill attribution', () => {
  test("preselects the first drill's first zone", () => {
    expect(store.select(selectSelectedZoneId)).toBe(9);
  });

  test("logs a shot in another drill's zone as off target, with no drill", () => {
    store.dispatch(chooseZone(4));

    expect(logAttempts(5)).toBe('offTarget');
    expect(store.select(selectLastEntry)).toMatchObject({ zoneId: 4, drillId: null });
  });

  test('counts a shot only toward the current one of two drills with the same name and zones', () => {
    startAssignment(store, createLocalAssignment([{}, {}]));

    logAttempts(20);
    logAttempts(3);

    expect(store.select(selectWorkoutDrillTotals)).toEqual({
      'drill-1': { attempts: 20, makes: 1 },
      'drill-2': { attempts: 3, makes: 1 },
    });
  });

  test('keeps a set of 25 whole on a drill with a target of 20', () => {
    startAssignment(store, createLocalAssignment([{}, {}]));

    logAttempts(25);

    expect(store.select(selectWorkoutDrillTotals)).toEqual({
      'drill-1': { attempts: 25, makes: 1 },
    });
  });
});

describe('automatic advance', () => {
  test('stays on a drill one attempt below its target', () => {
    expect(logAttempts(19)).toBe('logged');
    expect(store.select(selectCurrentDrill).id).toBe('drill-1');
  });

  test('moves to the next drill and its first zone at the target', () => {
    expect(logAttempts(20)).toBe('drillCompleted');
    expect(store.select(selectCurrentDrill).id).toBe('drill-2');
    expect(store.select(selectSelectedZoneId)).toBe(4);
  });

  test('continues after a drill that the player picked', () => {
    store.dispatch(chooseDrill('drill-2'));

    logAttempts(20);

    expect(store.select(selectCurrentDrill).id).toBe('drill-3');
  });

  test('wraps around to a skipped drill', () => {
    logAttempts(20);
    store.dispatch(chooseDrill('drill-3'));

    logAttempts(20);

    expect(store.select(selectCurrentDrill).id).toBe('drill-2');
  });

  test('stays on a completed drill that the player picked', () => {
    logAttempts(20);
    store.dispatch(chooseDrill('drill-1'));

    logAttempts(5);

    expect(store.select(selectCurrentDrill).id).toBe('drill-1');
  });

  test('reports the completed workout once', () => {
    const outcomes = [20, 20, 20, 5].map(logAttempts);

    expect(outcomes).toEqual(['drillCompleted', 'drillCompleted', 'workoutCompleted', 'logged']);
  });

  test('Undo across a drill boundary restores the previous drill and zone', () => {
    store.dispatch(chooseZone(13));
    logAttempts(20);

    store.dispatch(undoLastEntry());

    expect(store.select(selectCurrentDrill).id).toBe('drill-1');
    expect(store.select(selectSelectedZoneId)).toBe(13);
  });
});

describe('a resumed assignment', () => {
  beforeEach(() => {
    logAttempts(20);
    logAttempts(12);
    store.dispatch(finishLiveSession());
  });

  test('opens on the first incomplete drill', () => {
    startAssignment(store, ASSIGNMENT);

    expect(store.select(selectCurrentDrill).id).toBe('drill-2');
  });

  test("counts an unsynced earlier session toward the drill's target", () => {
    startAssignment(store, ASSIGNMENT);

    expect(logAttempts(8)).toBe('drillCompleted');
  });

  test('saves only its own shots', () => {
    const sessionId = startAssignment(store, ASSIGNMENT);
    logAttempts(8);

    store.dispatch(finishLiveSession());

    expect(store.select(selectSessionById, sessionId).drillTotals).toEqual({
      'drill-2': { attempts: 8, makes: 1 },
    });
  });

  test('ignores the sessions of another assignment of the same workout', () => {
    startAssignment(store, { ...ASSIGNMENT, id: 'assignment-2' });

    expect(store.select(selectWorkoutDrillTotals)).toEqual({});
  });

  test('gains the earlier totals when it starts before the history has loaded', async () => {
    await waitForStorage();
    store = createLocalStore(store);
    startAssignment(store, ASSIGNMENT);

    await store.dispatch(loadSessions());

    expect(store.select(selectWorkoutDrillTotals)['drill-2'].attempts).toBe(12);
    expect(store.select(selectCurrentDrill).id).toBe('drill-2');
  });
});

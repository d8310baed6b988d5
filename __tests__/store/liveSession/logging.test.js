import { MAX_SESSION_ENTRIES } from '../../../functions/domain/limits';
import { finishLiveSession, startLiveSession } from '../../../store/liveSession/lifecycleThunks';
import {
  selectLiveSessionId,
  selectLiveTotals,
  selectLiveZoneTotals,
  selectMakeStreak,
  selectLastSetAttempts,
} from '../../../store/liveSession/liveSessionSelectors';
import {
  chooseZone,
  logSet,
  logShot,
  undoLastEntry,
} from '../../../store/liveSession/loggingThunks';
import { selectAllSessions } from '../../../store/sessions/sessionSelectors';
import { launchLocalStore } from '../../support/sync/localStore';
import { logShots, startFreeSession } from '../../support/sync/sessionActions';

let store;

beforeEach(async () => {
  store = await launchLocalStore();
  startFreeSession(store);
});

describe('logging', () => {
  test('counts repeated shots in the selected zone', () => {
    logShots(store, [true, false, true]);

    expect(store.select(selectLiveZoneTotals)).toEqual({ 11: { attempts: 3, makes: 2 } });
  });

  test('refuses a shot before a zone is selected', () => {
    store.dispatch(startLiveSession());

    expect(store.dispatch(logShot(true))).toEqual({ isLogged: false, outcome: 'noZone' });
  });

  test.each([
    [1, 0],
    [100, 100],
  ])('accepts a set of %d attempts and %d makes', (attempts, makes) => {
    store.dispatch(logSet({ attempts, makes }));

    expect(store.select(selectLiveTotals)).toEqual({ attempts, makes });
  });

  test.each([
    [0, 0],
    [101, 5],
    [10, 12],
    [10, -1],
    [2.5, 1],
    [NaN, 0],
  ])('refuses a set of %d attempts and %d makes', (attempts, makes) => {
    expect(store.dispatch(logSet({ attempts, makes })).outcome).toBe('invalidCounts');
    expect(store.select(selectLiveTotals)).toEqual({ attempts: 0, makes: 0 });
  });

  test('accepts 2,000 entries and refuses the next', () => {
    logShots(store, Array(MAX_SESSION_ENTRIES).fill(true));

    expect(store.dispatch(logShot(true)).outcome).toBe('limitReached');
    expect(store.select(selectLiveTotals)).toEqual({ attempts: 2000, makes: 2000 });
  });

  test("remembers the last set's attempts after Finish and a relaunch", async () => {
    store.dispatch(logSet({ attempts: 25, makes: 9 }));
    store.dispatch(finishLiveSession());

    const relaunchedStore = await launchLocalStore(store);

    expect(relaunchedStore.select(selectLastSetAttempts)).toBe(25);
  });
});

describe('Undo', () => {
  test('removes only the most recent entry', () => {
    logShots(store, [true, false]);
    store.dispatch(chooseZone(4));
    store.dispatch(logSet({ attempts: 10, makes: 7 }));

    store.dispatch(undoLastEntry());

    expect(store.select(selectLiveZoneTotals)).toEqual({ 11: { attempts: 2, makes: 1 } });
  });

  test('returns null when there is no entry', () => {
    expect(store.dispatch(undoLastEntry())).toBeNull();
  });
});

describe('the make streak', () => {
  test('counts the makes since the last miss', () => {
    logShots(store, [true, false, true, true]);

    expect(store.select(selectMakeStreak)).toBe(2);
  });

  test('returns when the miss that ended it is undone', () => {
    logShots(store, [true, true, true, false]);

    store.dispatch(undoLastEntry());

    expect(store.select(selectMakeStreak)).toBe(3);
  });

  test('ends at a set', () => {
    logShots(store, [true, true]);

    store.dispatch(logSet({ attempts: 1, makes: 1 }));

    expect(store.select(selectMakeStreak)).toBe(0);
  });
});

describe('starting and finishing', () => {
  test('Finish lists the session as local at once', () => {
    logShots(store, [true, false, true]);

    const id = store.dispatch(finishLiveSession());

    expect(store.select(selectAllSessions)).toMatchObject([
      { id, attempts: 3, makes: 2, syncState: 'local' },
    ]);
  });

  test('a second Finish saves nothing', () => {
    logShots(store, [true]);
    store.dispatch(finishLiveSession());

    expect(store.dispatch(finishLiveSession())).toBeNull();
    expect(store.select(selectAllSessions)).toHaveLength(1);
  });

  test('Finish without an entry saves nothing', () => {
    expect(store.dispatch(finishLiveSession())).toBeNull();
    expect(store.select(selectAllSessions)).toEqual([]);
  });

  test('a shot after Finish is refused', () => {
    logShots(store, [true]);
    store.dispatch(finishLiveSession());

    expect(store.dispatch(logShot(true)).isLogged).toBe(false);
  });

  test('starting again keeps a live session that has entries', () => {
    logShots(store, [true]);
    const sessionId = store.select(selectLiveSessionId);

    store.dispatch(startLiveSession());

    expect(store.select(selectLiveSessionId)).toBe(sessionId);
  });
});

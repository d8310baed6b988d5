import { MAX_SESSION_ENTRIES } from '../../../functions/domain/limits';
import {
  discardLiveSession,
  finishLiveSession,
  restoreLiveSession,
} from '../../../store/liveSession/lifecycleThunks';
import {
  selectLiveSession,
  selectLiveTotals,
  selectWorkoutDrillTotals,
} from '../../../store/liveSession/liveSessionSelectors';
import {
  chooseDrill,
  chooseMode,
  chooseZone,
  logSet,
  undoLastEntry,
} from '../../../store/liveSession/loggingThunks';
import { selectAllSessions } from '../../../store/sessions/sessionSelectors';
import { createLocalStore, launchLocalStore, waitForStorage } from '../../support/sync/localStore';
import {
  createLocalAssignment,
  logShots,
  startAssignment,
  startFreeSession,
} from '../../support/sync/sessionActions';
import { getUnsyncedKeys } from '../../support/sync/storedRecords';

const ASSIGNMENT = createLocalAssignment([{}, { zoneIds: [4, 6] }]);

let store;

beforeEach(async () => {
  store = await launchLocalStore();
});

test('restores the entries, drill, zone and mode after a kill', async () => {
  startAssignment(store, ASSIGNMENT);
  logShots(store, [false, true, true]);
  store.dispatch(chooseDrill('drill-2'));
  store.dispatch(chooseMode('set'));
  store.dispatch(logSet({ attempts: 10, makes: 4 }));
  store.dispatch(chooseZone(6));

  const relaunchedStore = await launchLocalStore(store);

  expect(relaunchedStore.select(selectLiveSession)).toEqual(store.select(selectLiveSession));
});

test('restores a session at the entry limit', async () => {
  startFreeSession(store, Array(MAX_SESSION_ENTRIES).fill(true));

  store = await launchLocalStore(store);

  expect(store.select(selectLiveTotals)).toEqual({ attempts: 2000, makes: 2000 });
});

test('does not restore an undone entry', async () => {
  startFreeSession(store, [true, false, true]);
  store.dispatch(undoLastEntry());

  store = await launchLocalStore(store);

  expect(store.select(selectLiveTotals)).toEqual({ attempts: 2, makes: 1 });
});

test('does not list the restored session in the history', async () => {
  startFreeSession(store, [true]);

  store = await launchLocalStore(store);

  expect(store.select(selectAllSessions)).toEqual([]);
});

test('does not bring back a discarded session', async () => {
  startFreeSession(store, [true]);
  store.dispatch(discardLiveSession());

  store = await launchLocalStore(store);

  expect(store.select(selectLiveSession)).toBeNull();
  expect(store.select(selectAllSessions)).toEqual([]);
});

test('forgets a session that never had an entry', async () => {
  startFreeSession(store);

  store = await launchLocalStore(store);

  expect(store.select(selectLiveSession)).toBeNull();
  expect(getUnsyncedKeys(store.storage)).toEqual([]);
});

test('restores earlier totals without listing the history', async () => {
  startAssignment(store, ASSIGNMENT);
  logShots(store, [true, true]);
  store.dispatch(finishLiveSession());
  startAssignment(store, ASSIGNMENT);
  logShots(store, [false]);
  await waitForStorage();
  const getAllKeys = jest.spyOn(store.storage, 'getAllKeys');

  store = createLocalStore(store);
  await store.dispatch(restoreLiveSession());

  expect(store.select(selectWorkoutDrillTotals)).toEqual({ 'drill-1': { attempts: 3, makes: 2 } });
  expect(getAllKeys).not.toHaveBeenCalled();
});

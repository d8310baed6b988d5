import { finishLiveSession } from '../../../store/liveSession/lifecycleThunks';
import { selectLiveTotals } from '../../../store/liveSession/liveSessionSelectors';
import { undoLastEntry } from '../../../store/liveSession/loggingThunks';
import { selectAllSessions } from '../../../store/sessions/sessionSelectors';
import { selectHasWriteFailure } from '../../../store/sync/syncSlice';
import { launchLocalStore, waitForStorage } from '../../support/sync/localStore';
import { logShots, startFreeSession } from '../../support/sync/sessionActions';
import { fillStorage } from '../../support/sync/storageFaults';

let store;
let freeStorage;

async function logAndStoreShots(results) {
  logShots(store, results);
  await waitForStorage();
}

beforeEach(async () => {
  store = await launchLocalStore();
  startFreeSession(store);
  await logAndStoreShots([true]);
  freeStorage = fillStorage(store.storage);
});

test('reports the failure and keeps counting', async () => {
  await logAndStoreShots([true, false]);

  expect(store.select(selectHasWriteFailure)).toBe(true);
  expect(store.select(selectLiveTotals)).toEqual({ attempts: 3, makes: 2 });
});

test('stops reporting the failure after a write succeeds', async () => {
  await logAndStoreShots([true]);
  freeStorage();

  await logAndStoreShots([true]);

  expect(store.select(selectHasWriteFailure)).toBe(false);
});

test('stores the failed entries once there is space', async () => {
  await logAndStoreShots([true, false]);
  freeStorage();
  await logAndStoreShots([true]);

  store = await launchLocalStore(store);

  expect(store.select(selectLiveTotals)).toEqual({ attempts: 4, makes: 3 });
});

test('does not store a failed entry that was undone', async () => {
  await logAndStoreShots([true, true]);
  store.dispatch(undoLastEntry());
  store.dispatch(undoLastEntry());
  await waitForStorage();
  freeStorage();
  await logAndStoreShots([false]);

  store = await launchLocalStore(store);

  expect(store.select(selectLiveTotals)).toEqual({ attempts: 2, makes: 1 });
});

test('removes an undone entry although nothing can be stored', async () => {
  store.dispatch(undoLastEntry());

  store = await launchLocalStore(store);

  expect(store.select(selectLiveTotals)).toEqual({ attempts: 0, makes: 0 });
});

test('recovers a session from its stored entries when Finish could not be stored', async () => {
  const id = store.dispatch(finishLiveSession());

  store = await launchLocalStore(store);

  expect(store.select(selectAllSessions)).toMatchObject([{ id, attempts: 1, syncState: 'local' }]);
});

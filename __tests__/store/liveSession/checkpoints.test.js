import {
  discardLiveSession,
  finishLiveSession,
  startLiveSession,
} from '../../../store/liveSession/lifecycleThunks';
import { logSet, logShot, undoLastEntry } from '../../../store/liveSession/loggingThunks';
import { deleteSession } from '../../../store/sessions/sessionThunks';
import { selectQueue, selectRejectedSessionIds } from '../../../store/sync/syncSlice';
import { launchLocalStore, waitForStorage } from '../../support/sync/localStore';
import {
  createLocalAssignment,
  logShots,
  startAssignment,
} from '../../support/sync/sessionActions';

const ASSIGNMENT = createLocalAssignment([{ repTarget: 15 }]);

let store;

function getCheckpointAttempts() {
  return store.select(selectQueue)[0].session.attempts;
}

beforeEach(async () => {
  store = await launchLocalStore();
  startAssignment(store, ASSIGNMENT);
});

test('queues a checkpoint at the first entry, each multiple of 10 and the rep target', () => {
  const checkpointAttempts = new Set();
  for (let shotIndex = 0; shotIndex < 25; shotIndex += 1) {
    store.dispatch(logShot(true));
    checkpointAttempts.add(getCheckpointAttempts());
  }

  expect([...checkpointAttempts]).toEqual([1, 10, 15, 20]);
});

test('queues a checkpoint when a set passes a multiple of 10', () => {
  store.dispatch(logSet({ attempts: 7, makes: 0 }));
  store.dispatch(logSet({ attempts: 5, makes: 0 }));

  expect(getCheckpointAttempts()).toBe(12);
});

test('queues a checkpoint when a rep target is undone', () => {
  logShots(store, Array(15).fill(true));

  store.dispatch(undoLastEntry());

  expect(getCheckpointAttempts()).toBe(14);
});

test('queues an empty checkpoint when the only entry is undone', () => {
  logShots(store, [true]);

  store.dispatch(undoLastEntry());

  expect(getCheckpointAttempts()).toBe(0);
});

test('queues the current totals at a relaunch', async () => {
  logShots(store, [true, true, true]);

  store = await launchLocalStore(store);

  expect(getCheckpointAttempts()).toBe(3);
});

test('queues no checkpoint for a built-in workout', () => {
  store.dispatch(startLiveSession({ workout: ASSIGNMENT.workout }));

  logShots(store, Array(15).fill(true));

  expect(store.select(selectQueue)).toEqual([]);
});

test('Finish replaces a waiting checkpoint', () => {
  logShots(store, [true]);

  store.dispatch(finishLiveSession());

  expect(store.select(selectQueue)).toMatchObject([{ type: 'finish' }]);
});

test('a delete replaces a waiting Finish', () => {
  logShots(store, [true]);

  store.dispatch(deleteSession(store.dispatch(finishLiveSession())));

  expect(store.select(selectQueue)).toMatchObject([{ type: 'delete' }]);
});

test('leaving before any entry queues nothing', () => {
  store.dispatch(discardLiveSession());

  expect(store.select(selectQueue)).toEqual([]);
});

test('taps and checkpoints change no state that other screens select', async () => {
  const selectHistory = (state) => state.sessions;
  const history = store.select(selectHistory);
  const rejectedSessionIds = store.select(selectRejectedSessionIds);

  logShots(store, Array(20).fill(true));
  await waitForStorage();

  expect(store.select(selectHistory)).toBe(history);
  expect(store.select(selectRejectedSessionIds)).toBe(rejectedSessionIds);
});

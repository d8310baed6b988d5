import { finishLiveSession } from '../../../store/liveSession/lifecycleThunks';
import { getReplacementId } from '../../../store/sessions/replacementId';
import { selectAllSessions } from '../../../store/sessions/sessionSelectors';
import { applyTombstones, resolveDeletedItem } from '../../../store/sync/deletionConflicts';
import { selectQueueItem } from '../../../store/sync/syncSlice';
import { launchLocalStore, waitForStorage } from '../../support/sync/localStore';
import {
  createLocalAssignment,
  logShots,
  startAssignment,
} from '../../support/sync/sessionActions';
import { interruptStorageAfter } from '../../support/sync/storageFaults';

const RESULTS = [true, false];

function readStoredEntries(store, sessionId) {
  return store.dispatch((dispatch, getState, { unsyncedStorage }) =>
    unsyncedStorage.readEntries(sessionId, RESULTS.length),
  );
}

/** Passes the tombstone of the first checkpoint to store, as a download and a rejected upload do. */
async function receiveTombstone(store, sessionId) {
  const tombstone = { id: sessionId, attempts: 1 };
  store.dispatch(applyTombstones([tombstone]));
  const item = store.select(selectQueueItem, sessionId);
  if (item) {
    store.dispatch(resolveDeletedItem(item, await readStoredEntries(store, sessionId), tombstone));
  }
  await waitForStorage();
}

test.each([
  ['live', false],
  ['finished', true],
])(
  'a kill while a %s session moves to a new id leaves one whole copy',
  async (description, isFinished) => {
    let isInterrupted = true;
    for (let keyCount = 0; isInterrupted; keyCount += 1) {
      const killedStore = await launchLocalStore();
      const sessionId = startAssignment(killedStore, createLocalAssignment());
      logShots(killedStore, RESULTS);
      if (isFinished) killedStore.dispatch(finishLiveSession());
      await waitForStorage();
      const interruption = interruptStorageAfter(killedStore.storage, keyCount);
      await receiveTombstone(killedStore, sessionId);
      interruption.restore();
      isInterrupted = interruption.isInterrupted;

      const store = await launchLocalStore(killedStore);
      await receiveTombstone(store, sessionId);
      store.dispatch(finishLiveSession());

      const id = getReplacementId(sessionId);
      expect(store.select(selectAllSessions)).toMatchObject([{ id, attempts: 2 }]);
      expect(await readStoredEntries(store, id)).toHaveLength(2);
    }
  },
);

test.each([
  ['session-1', 'session-1-copy1'],
  ['session-1-copy9', 'session-1-copy10'],
])('the replacement id of %s is %s', (sessionId, expectedId) => {
  expect(getReplacementId(sessionId)).toBe(expectedId);
});

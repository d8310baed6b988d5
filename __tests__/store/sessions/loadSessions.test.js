import { selectLiveTotals } from '../../../store/liveSession/liveSessionSelectors';
import {
  selectAllSessions,
  selectSessionsStatus,
  selectUnsyncedSessionCount,
} from '../../../store/sessions/sessionSelectors';
import { deleteSession, loadSessions } from '../../../store/sessions/sessionThunks';
import { selectQueue } from '../../../store/sync/syncSlice';
import { HOUR_MS } from '../../../utils/dates';
import { createLocalStore, launchLocalStore, waitForStorage } from '../../support/sync/localStore';
import { saveFreeSession, startFreeSession } from '../../support/sync/sessionActions';
import { rejectWritesAndRemovals } from '../../support/sync/storageFaults';

let store;

const getListedIds = () => store.select(selectAllSessions).map((session) => session.id);
const getQueuedIds = () => store.select(selectQueue).map((item) => item.sessionId);

function saveSessionAfter(durationMs) {
  store.clock.advance(durationMs);
  return saveFreeSession(store);
}

beforeEach(async () => {
  store = await launchLocalStore();
});

test('lists unsynced sessions newest first after a relaunch', async () => {
  const sessionIds = [HOUR_MS, HOUR_MS, HOUR_MS].map(saveSessionAfter);

  store = await launchLocalStore(store);

  expect(getListedIds()).toEqual(sessionIds.reverse());
  expect(store.select(selectUnsyncedSessionCount)).toBe(3);
});

test('keeps the upload order when the clock was set back between sessions', async () => {
  const sessionIds = [0, -HOUR_MS, -HOUR_MS].map(saveSessionAfter);
  await waitForStorage();
  jest
    .spyOn(store.storage, 'getAllKeys')
    .mockResolvedValue([...store.storage.items.keys()].reverse());

  store = await launchLocalStore(store);

  expect(getQueuedIds()).toEqual(sessionIds);
});

test('does not list a session whose delete is still queued', async () => {
  store.dispatch(deleteSession(saveFreeSession(store)));

  store = await launchLocalStore(store);

  expect(getListedIds()).toEqual([]);
});

test('queues a session finished before the load behind the stored ones', async () => {
  const storedId = saveFreeSession(store);
  store = createLocalStore(store);
  const newId = saveFreeSession(store);
  await waitForStorage();

  await store.dispatch(loadSessions());

  expect(getQueuedIds()).toEqual([storedId, newId]);
});

test('leaves the records of a session started before the load', async () => {
  store = createLocalStore(store);
  startFreeSession(store, [true, false]);
  await waitForStorage();

  await store.dispatch(loadSessions());

  store = await launchLocalStore(store);
  expect(store.select(selectLiveTotals)).toEqual({ attempts: 2, makes: 1 });
});

test('a repeated load keeps a delete that could not be stored', async () => {
  const sessionId = saveFreeSession(store);
  store = await launchLocalStore(store);
  rejectWritesAndRemovals(store.storage);
  store.dispatch(deleteSession(sessionId));

  await store.dispatch(loadSessions());

  expect(store.select(selectQueue)).toMatchObject([{ type: 'delete', sessionId }]);
  expect(getListedIds()).toEqual([]);
});

describe('after a failed read', () => {
  let sessionId;

  beforeEach(async () => {
    sessionId = saveFreeSession(store);
    jest.spyOn(store.storage, 'getAllKeys').mockRejectedValueOnce(new Error('disk I/O error'));
    store = await launchLocalStore(store);
  });

  test('reports the failure', () => {
    expect(store.select(selectSessionsStatus)).toBe('error');
  });

  test('loads everything on a retry', async () => {
    await store.dispatch(loadSessions());

    expect(getListedIds()).toEqual([sessionId]);
  });
});

test("reads none of another user's records", async () => {
  saveFreeSession(store);
  startFreeSession(store, [true]);

  store = await launchLocalStore({ ...store, userId: 'other-user' });

  expect(getQueuedIds()).toEqual([]);
  expect(store.select(selectLiveTotals).attempts).toBe(0);
});

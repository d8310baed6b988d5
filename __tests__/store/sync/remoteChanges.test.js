import {
  selectAllSessions,
  selectFinishedSessions,
} from '../../../store/sessions/sessionSelectors';
import { deleteSession } from '../../../store/sessions/sessionThunks';
import { applyRemoteDeletions } from '../../../store/sync/remoteChanges';
import { receiveSession } from '../../support/sync/downloadedSessions';
import { launchLocalStore } from '../../support/sync/localStore';
import { saveFreeSession, startFreeSession } from '../../support/sync/sessionActions';
import { rejectHistoryPageWrites } from '../../support/sync/storageFaults';

let store;

beforeEach(async () => {
  store = await launchLocalStore();
});

test('a queued session overrides its download', async () => {
  const id = saveFreeSession(store);

  await receiveSession(store, { id });

  expect(store.select(selectAllSessions)).toMatchObject([{ attempts: 3, syncState: 'local' }]);
});

test('a queued delete overrides a download', async () => {
  const id = await receiveSession(store, { updatedAt: 1 });
  store.dispatch(deleteSession(id));

  await receiveSession(store, { id, updatedAt: 2 });

  expect(store.select(selectAllSessions)).toEqual([]);
});

test('a tombstone overrides a page that arrives after it', async () => {
  await store.dispatch(applyRemoteDeletions(['session-1']));

  await receiveSession(store, { id: 'session-1' });

  expect(store.select(selectAllSessions)).toEqual([]);
});

test('a confirmed delete lasts when its history page cannot be rewritten', async () => {
  const otherId = await receiveSession(store);
  const deletedId = await receiveSession(store);
  rejectHistoryPageWrites(store.storage);
  store.dispatch(deleteSession(deletedId));

  await store.dispatch(applyRemoteDeletions([deletedId]));

  store = await launchLocalStore(store);
  expect(store.select(selectAllSessions)).toMatchObject([{ id: otherId }]);
});

test.each([
  ['an older version', { updatedAt: 1 }],
  ['the same version', { updatedAt: 2 }],
  ['a checkpoint', { updatedAt: 3, endedAt: null }],
])('%s of a finished session leaves the history unchanged', async (description, fields) => {
  const id = await receiveSession(store, { updatedAt: 2 });
  const sessions = store.select(selectAllSessions);

  await receiveSession(store, { id, ...fields });

  expect(store.select(selectAllSessions)).toBe(sessions);
});

test("the live session's checkpoint is not listed, even after a relaunch", async () => {
  const id = startFreeSession(store, [true]);

  await receiveSession(store, { id, endedAt: null });

  expect(store.select(selectAllSessions)).toEqual([]);
  expect((await launchLocalStore(store)).select(selectAllSessions)).toEqual([]);
});

test("another device's open session is listed, but not counted in statistics", async () => {
  await receiveSession(store, { endedAt: null });

  expect(store.select(selectAllSessions)).toHaveLength(1);
  expect(store.select(selectFinishedSessions)).toEqual([]);
});

test('an empty checkpoint is not listed', async () => {
  await receiveSession(store, { endedAt: null, attempts: 0, makes: 0, zoneTotals: {} });

  expect(store.select(selectAllSessions)).toEqual([]);
});

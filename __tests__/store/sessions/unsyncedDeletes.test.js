import { discardLiveSession } from '../../../store/liveSession/lifecycleThunks';
import { selectAllSessions } from '../../../store/sessions/sessionSelectors';
import { deleteSession } from '../../../store/sessions/sessionThunks';
import { launchLocalStore, waitForStorage } from '../../support/sync/localStore';
import { saveFreeSession, startFreeSession } from '../../support/sync/sessionActions';
import { corruptRecord, fillStorage } from '../../support/sync/storageFaults';

describe.each([
  ['a discarded session', startFreeSession, discardLiveSession],
  ['a deleted unsynced session', saveFreeSession, deleteSession],
])('%s', (description, createSession, createDeleteAction) => {
  let store;
  let sessionId;

  beforeEach(async () => {
    store = await launchLocalStore();
    sessionId = createSession(store, [true, false]);
    await waitForStorage();
  });

  test('stays deleted when storage is too full for its delete item', async () => {
    fillStorage(store.storage);
    store.dispatch(createDeleteAction(sessionId));

    store = await launchLocalStore(store);

    expect(store.select(selectAllSessions)).toEqual([]);
  });

  test('stays deleted when its delete item is corrupt', async () => {
    store.dispatch(createDeleteAction(sessionId));
    await waitForStorage();
    corruptRecord(store, `queue:${sessionId}`);

    store = await launchLocalStore(store);

    expect(store.select(selectAllSessions)).toEqual([]);
  });
});

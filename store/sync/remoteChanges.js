import { refreshEarlierDrillTotals, replaceLiveSessionId } from '../liveSession/lifecycleThunks';
import { selectLiveSessionId } from '../liveSession/liveSessionSelectors';
import { selectSessionById } from '../sessions/sessionSelectors';
import { sessionsDeleted, sessionsSaved } from '../sessions/sessionsSlice';
import { itemsRemoved, selectIsSessionDeleted, selectQueueItem } from './syncSlice';

function shouldAcceptSession(state, remoteSession) {
  const { id, endedAt, updatedAt } = remoteSession;
  if (selectIsSessionDeleted(state, id)) return false;
  if (selectQueueItem(state, id)?.type === 'finish') return false;

  const localSession = selectSessionById(state, id);
  if (!localSession) return true;
  if (localSession.endedAt !== null && endedAt === null) return false;
  return localSession.updatedAt === null || localSession.updatedAt < updatedAt;
}

/** Merges downloaded sessions into the history. The thunk resolves when their write has settled. */
export function applyRemoteSessions(remoteSessions) {
  return async (dispatch, getState, { historyStorage, unsyncedStorage }) => {
    const state = getState();
    const sessions = remoteSessions
      .filter((session) => shouldAcceptSession(state, session))
      .map((session) => ({ ...session, syncState: 'synced' }));
    if (sessions.length === 0) return;

    // The live session's checkpoint is stored but not listed.
    const write = historyStorage.saveSessions(sessions);
    const listedSessions = sessions.filter(({ id }) => id !== selectLiveSessionId(state));
    if (listedSessions.length > 0) {
      // The server's version replaces a 'keep' item or a canceled 'delete' item.
      const items = listedSessions.flatMap(({ id }) => selectQueueItem(state, id) ?? []);
      if (items.length > 0) unsyncedStorage.removeSessions(items);
      dispatch(itemsRemoved(items.map((item) => item.sessionId)));
      dispatch(sessionsSaved(listedSessions));
      dispatch(refreshEarlierDrillTotals());
    }
    await write;
  };
}

/** Removes sessions that the server has deleted. The thunk resolves when their removal has settled. */
export function applyRemoteDeletions(sessionIds) {
  return async (dispatch, getState, { historyStorage, unsyncedStorage }) => {
    if (sessionIds.length === 0) return;
    if (sessionIds.includes(selectLiveSessionId(getState()))) dispatch(replaceLiveSessionId());

    const items = sessionIds.flatMap((id) => selectQueueItem(getState(), id) ?? []);
    const removal = historyStorage.removeSessions(sessionIds);
    unsyncedStorage.removeSessions(items.filter((item) => item.type !== 'delete'));
    dispatch(sessionsDeleted(sessionIds));
    dispatch(itemsRemoved(items.map((item) => item.sessionId)));
    dispatch(refreshEarlierDrillTotals());

    // While a history page still holds a session, its stored delete item hides it at a launch.
    const deleteItems = items.filter((item) => item.type === 'delete');
    if (await removal) unsyncedStorage.removeSessions(deleteItems);
  };
}

import { refreshEarlierDrillTotals, saveFinishedSession } from '../liveSession/lifecycleThunks';
import { createLiveSession } from '../liveSession/liveSessionModel';
import { selectLiveSessionId } from '../liveSession/liveSessionSelectors';
import { applyItemsToHistory, enqueueItem } from '../sync/queueThunks';
import { queueRestored, selectIsSessionDeleted, selectQueueItem } from '../sync/syncSlice';
import { selectSessionById } from './sessionSelectors';
import { sessionsLoaded, sessionsLoadFailed, sessionsLoading } from './sessionsSlice';

async function readStoredQueue({ userStorage, unsyncedStorage }) {
  return unsyncedStorage.readQueue(await userStorage.getAllKeys());
}

async function readStoredHistory({ historyStorage }) {
  const sessions = await historyStorage.readSessions();
  const cursors = await historyStorage.readCursors();
  return { sessions, hasDownloaded: cursors?.hasDownloaded ?? false };
}

/** Returns whether sessionId is listed, live, or deleted since launch. */
export function isSessionIdUsed(state, sessionId) {
  return (
    selectSessionById(state, sessionId) !== undefined ||
    selectIsSessionDeleted(state, sessionId) ||
    selectLiveSessionId(state) === sessionId
  );
}

/** Skips the sessions that the store holds, because after a failed write it is newer than storage. */
function restoreQueue({ items, orphanedDrafts }) {
  return (dispatch, getState) => {
    const state = getState();
    const newItems = items.filter((item) => !isSessionIdUsed(state, item.sessionId));
    dispatch(queueRestored(newItems));
    dispatch(applyItemsToHistory(newItems));
    for (const { draft, entries } of orphanedDrafts) {
      if (isSessionIdUsed(state, draft.id)) continue;
      dispatch(saveFinishedSession(createLiveSession(draft, entries), entries.at(-1).loggedAt));
    }
  };
}

/** Reads the history and the upload queue from the device. Dispatch it again after a failure. */
export function loadSessions() {
  return async (dispatch, getState, services) => {
    dispatch(sessionsLoading());
    const queue = await readStoredQueue(services).catch(() => null);
    const history = await readStoredHistory(services).catch(() => null);
    // Unsynced sessions must upload even if the history stays unreadable.
    if (queue) dispatch(restoreQueue(queue));
    if (!queue || !history) {
      dispatch(sessionsLoadFailed());
      return;
    }

    const state = getState();
    const sessions = history.sessions.filter((session) => !isSessionIdUsed(state, session.id));
    dispatch(sessionsLoaded({ sessions, hasDownloaded: history.hasDownloaded }));
    dispatch(refreshEarlierDrillTotals());
  };
}

export function deleteSession(sessionId) {
  return (dispatch, getState) => {
    const session = selectSessionById(getState(), sessionId);
    if (!session) return;

    // A downloaded assigned session can be a checkpoint that another device has logged past.
    const item = selectQueueItem(getState(), sessionId);
    const canBeOutdated = session.assignmentId !== null && item?.type !== 'finish';
    const { entryCount, isRestored } = item ?? {};
    const seenAttempts = canBeOutdated || isRestored ? session.attempts : undefined;
    dispatch(enqueueItem({ type: 'delete', sessionId, entryCount, seenAttempts, isRestored }));
  };
}

/** Finishes an "Unfinished" session at the time of its last checkpoint. */
export function keepUnfinishedSession(sessionId) {
  return (dispatch, getState) => {
    const session = selectSessionById(getState(), sessionId);
    if (session?.endedAt !== null) return;
    const endedAt = Math.max(session.startedAt, session.updatedAt);
    dispatch(enqueueItem({ type: 'keep', sessionId, session: { ...session, endedAt } }));
  };
}

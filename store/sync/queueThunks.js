import { sessionsDeleted, sessionsSaved } from '../sessions/sessionsSlice';
import { itemQueued, selectQueue } from './syncSlice';

/** Shows the effect of queue items in the history before the server confirms them. */
export function applyItemsToHistory(items) {
  return (dispatch, getState, { userId }) => {
    const deletedIds = items.filter((item) => item.type === 'delete').map((item) => item.sessionId);
    const sessions = items
      .filter((item) => item.type !== 'delete')
      .map((item) => ({ ...item.session, userId, updatedAt: null, syncState: 'local' }));

    if (deletedIds.length > 0) dispatch(sessionsDeleted(deletedIds));
    if (sessions.length > 0) dispatch(sessionsSaved(sessions));
  };
}

/**
 * Queues a write, replacing any other for the same sessionId. type is one of:
 * - 'checkpoint': session holds the live totals. It is not stored, because a launch queues a new one.
 * - 'finish': session is finished. entries are held in memory too, in case storing them failed.
 * - 'keep': session is an unfinished session with its new endedAt.
 * - 'delete': with seenAttempts, it applies only if the server's session has that many attempts.
 *
 * entryCount is the number of entry keys that the session has on this device. isRestored says that
 * the session was rebuilt from stored entries, so it can be a stale copy, and hasNewEntries that
 * more were logged since.
 */
export function enqueueItem({ entryCount = 0, ...fields }) {
  return (dispatch, getState, { clock, unsyncedStorage }) => {
    const lastSequence = selectQueue(getState()).at(-1)?.sequence ?? 0;
    const sequence = Math.max(lastSequence + 1, clock.now());
    const item = { ...fields, sequence, entryCount };

    if (item.type !== 'checkpoint') {
      if (item.type === 'delete') unsyncedStorage.saveDeleteItem(item);
      else unsyncedStorage.saveQueueItem(item);
      dispatch(applyItemsToHistory([item]));
    }
    dispatch(itemQueued(item));
  };
}

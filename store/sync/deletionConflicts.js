// A delete covers only the shots that its device had downloaded. These functions keep a session
// that another device has logged past, whichever of the two writes reaches the server first.

import { getReplacementId } from '../sessions/replacementId';
import { isSessionIdUsed } from '../sessions/sessionThunks';
import { enqueueItem } from './queueThunks';
import { applyRemoteDeletions, applyRemoteSessions } from './remoteChanges';
import { selectQueueItem, sessionDeletionCanceled } from './syncSlice';

/** Returns whether tombstone is for an earlier checkpoint of a finished session in the queue. */
function isTombstoneOutdated(state, tombstone) {
  const item = selectQueueItem(state, tombstone.id);
  if (item?.type !== 'finish' || tombstone.attempts === undefined) return false;
  // A stale copy holds only the first shots of the version that was deleted.
  if (item.isRestored && !item.hasNewEntries) return tombstone.attempts < item.session.attempts;
  return tombstone.attempts !== item.session.attempts;
}

/** Applies downloaded tombstones. An outdated one is left to resolveDeletedItem. */
export function applyTombstones(tombstones) {
  return (dispatch, getState) => {
    const currentTombstones = tombstones.filter(
      (tombstone) => !isTombstoneOutdated(getState(), tombstone),
    );
    return dispatch(applyRemoteDeletions(currentTombstones.map(({ id }) => id)));
  };
}

/** Removes the item that tombstone blocks. If tombstone is outdated, it is queued under a new id. */
export function resolveDeletedItem(item, entries, tombstone) {
  return (dispatch, getState, { unsyncedStorage }) => {
    const sessionId = getReplacementId(item.sessionId);
    if (isTombstoneOutdated(getState(), tombstone) && !isSessionIdUsed(getState(), sessionId)) {
      const session = { ...item.session, id: sessionId };
      unsyncedStorage.saveSessionCopy(session, entries, item.sessionId);
      dispatch(enqueueItem({ ...item, sessionId, session, entries }));
    }
    dispatch(applyRemoteDeletions([item.sessionId]));
  };
}

/** Replaces a queued delete with newerSession, the version that the server holds. */
export function cancelSessionDeletion(newerSession) {
  return (dispatch) => {
    dispatch(sessionDeletionCanceled(newerSession.id));
    dispatch(applyRemoteSessions([newerSession]));
  };
}

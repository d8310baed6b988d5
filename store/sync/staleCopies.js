// Storage that rejects writes and removals keeps the first entries of a session that uploads from
// memory. The next launch restores that stale copy, which must not replace the server's version.

import { sumTotals } from '../../functions/domain/totals.js';
import { saveFinishedSession } from '../liveSession/lifecycleThunks';
import { createLiveSession } from '../liveSession/liveSessionModel';
import { applyRemoteSessions } from './remoteChanges';
import { itemsRemoved, selectQueueItem, sessionDeletionCanceled } from './syncSlice';

/** Returns whether sending item would remove shots from uploadedSession. */
export function isStaleCopy(item, entries, uploadedSession) {
  if (item.type === 'delete') return item.seenAttempts !== uploadedSession.attempts;

  const { endedAt, attempts } = item.session;
  const isOwnUpload = endedAt === uploadedSession.endedAt && attempts === uploadedSession.attempts;
  if (isOwnUpload) return false;

  const totals = sumTotals(entries.filter((entry) => entry.loggedAt <= uploadedSession.endedAt));
  return totals.attempts !== uploadedSession.attempts || totals.makes !== uploadedSession.makes;
}

/** Saves entries, which belong to session, as a separate session. */
function splitSession(session, entries) {
  return (dispatch, getState, { userId, unsyncedStorage }) => {
    // The id follows from the entries, so repeating an interrupted split creates no second session.
    const startedAt = entries[0].loggedAt;
    const id = `${userId}-${startedAt}`;
    if (selectQueueItem(getState(), id)) return;

    const draft = { ...session, id, startedAt, earlierDrillTotals: {} };
    unsyncedStorage.saveSessionCopy(draft, entries, session.id);
    dispatch(saveFinishedSession(createLiveSession(draft, entries), session.endedAt));
  };
}

/** Replaces item with uploadedSession. Entries logged after that session ended become a new one. */
export function resolveStaleCopy(item, entries, uploadedSession) {
  return (dispatch, getState, { unsyncedStorage }) => {
    const laterEntries = entries.filter((entry) => entry.loggedAt > uploadedSession.endedAt);
    if (item.type === 'finish' && laterEntries.length > 0) {
      dispatch(splitSession(item.session, laterEntries));
    }

    dispatch(itemsRemoved([item.sessionId]));
    dispatch(sessionDeletionCanceled(item.sessionId));
    dispatch(applyRemoteSessions([uploadedSession]));
    unsyncedStorage.removeSessions([item]);
  };
}

import { getDrillTotals } from '../../functions/domain/progress.js';
import { shotCountsSchema } from '../../functions/domain/schemas.js';
import { sumDrillTotals } from '../../functions/domain/totals.js';
import { readCache } from '../../services/cacheStorage';
import { getReplacementId } from '../sessions/replacementId';
import { selectAssignmentSessions } from '../sessions/sessionSelectors';
import { enqueueItem } from '../sync/queueThunks';
import { corruptRecordFound } from '../sync/syncSlice';
import { enqueueCheckpoint, selectIsSharing } from './checkpoints';
import { getEntries, getEntryCount, summarizeSession } from './liveSessionModel';
import { selectLastEntry, selectLiveSession } from './liveSessionSelectors';
import {
  earlierDrillTotalsChanged,
  liveSessionClosed,
  liveSessionIdChanged,
  liveSessionRestored,
  liveSessionStarted,
} from './liveSessionSlice';
import { SET_ATTEMPTS_CACHE_KEY } from './loggingThunks';
import { calculateEndTime } from './sessionTimes';

/** Keeps only the fields that a session document may hold. */
function copyWorkout(workout) {
  const drills = workout.drills.map(({ id, name, zoneIds, repTarget, makeTarget = null }) => ({
    id,
    name,
    zoneIds: [...zoneIds],
    repTarget,
    makeTarget,
  }));
  return { id: workout.id, name: workout.name, drills };
}

function sumEarlierDrillTotals(state, assignmentId) {
  const sessions = selectAssignmentSessions(state, assignmentId);
  return sumDrillTotals(sessions);
}

function hasSameDrillTotals(drills, firstDrillTotals, secondDrillTotals) {
  return drills.every((drill) => {
    const first = getDrillTotals(drill, firstDrillTotals);
    const second = getDrillTotals(drill, secondDrillTotals);
    return first.attempts === second.attempts && first.makes === second.makes;
  });
}

function closeLiveSession() {
  return (dispatch, getState, { unsyncedStorage }) => {
    dispatch(liveSessionClosed());
    unsyncedStorage.closeLiveSession();
  };
}

/** Starts a session. A live session that has entries is never replaced: it stays live instead. */
export function startLiveSession({ workout = null, assignmentId = null, teamId = null } = {}) {
  return (dispatch, getState, { clock, createId, unsyncedStorage }) => {
    if (selectLastEntry(getState())) return;
    dispatch(discardLiveSession());

    const draft = {
      id: createId(),
      teamId,
      assignmentId,
      workout: workout && copyWorkout(workout),
      startedAt: clock.now(),
      earlierDrillTotals: sumEarlierDrillTotals(getState(), assignmentId),
    };
    dispatch(liveSessionStarted(draft));
    unsyncedStorage.saveDraft(draft);
  };
}

/** Adds liveSession to the history as a local session that ended at endedAt, and queues its upload. */
export function saveFinishedSession(liveSession, endedAt) {
  return (dispatch, getState, { unsyncedStorage }) => {
    dispatch(
      enqueueItem({
        type: 'finish',
        sessionId: liveSession.id,
        session: summarizeSession(liveSession, { endedAt, shared: selectIsSharing(getState()) }),
        entryCount: getEntryCount(liveSession),
        entries: getEntries(liveSession),
        isRestored: unsyncedStorage.isSessionRestored(liveSession.id),
        hasNewEntries: unsyncedStorage.hasNewEntries(liveSession.id),
      }),
    );
  };
}

/** The thunk returns the saved session's id, or null when no live session has an entry. */
export function finishLiveSession() {
  return (dispatch, getState, { clock }) => {
    const session = selectLiveSession(getState());
    const lastEntry = selectLastEntry(getState());
    if (!lastEntry) return null;

    dispatch(saveFinishedSession(session, calculateEndTime(lastEntry.loggedAt, clock.now())));
    dispatch(closeLiveSession());
    return session.id;
  };
}

/** Drops the live session, if there is one, and deletes its checkpoint. */
export function discardLiveSession() {
  return (dispatch, getState, { unsyncedStorage }) => {
    const session = selectLiveSession(getState());
    if (!session) return;

    const target = { sessionId: session.id, entryCount: getEntryCount(session) };
    const isRestored = unsyncedStorage.isSessionRestored(session.id);
    if (session.hasLogged) dispatch(enqueueItem({ type: 'delete', ...target, isRestored }));
    else unsyncedStorage.removeSessions([target]);
    dispatch(closeLiveSession());
  };
}

export function restoreLiveSession() {
  return async (dispatch, getState, { unsyncedStorage, userStorage }) => {
    const [storedSession, cachedAttempts] = await Promise.all([
      unsyncedStorage.readLiveSession().catch(() => {
        dispatch(corruptRecordFound());
        return null;
      }),
      readCache(userStorage, SET_ATTEMPTS_CACHE_KEY),
    ]);
    const lastSetAttempts = shotCountsSchema.shape.attempts.safeParse(cachedAttempts).data;
    dispatch(liveSessionRestored({ storedSession, lastSetAttempts }));
    dispatch(enqueueCheckpoint());
  };
}

/** Recounts the other sessions of the live session's assignment, after the history has changed. */
export function refreshEarlierDrillTotals() {
  return (dispatch, getState, { unsyncedStorage }) => {
    const session = selectLiveSession(getState());
    if (!session?.assignmentId) return;

    const drillTotals = sumEarlierDrillTotals(getState(), session.assignmentId);
    if (hasSameDrillTotals(session.workout.drills, drillTotals, session.earlierDrillTotals)) return;
    dispatch(earlierDrillTotalsChanged(drillTotals));
    unsyncedStorage.saveDraft(selectLiveSession(getState()));
  };
}

/** Moves the live session to a new id, because the server refuses an id that another device deleted. */
export function replaceLiveSessionId() {
  return (dispatch, getState, { unsyncedStorage }) => {
    const oldSession = selectLiveSession(getState());
    dispatch(liveSessionIdChanged(getReplacementId(oldSession.id)));

    const session = selectLiveSession(getState());
    const entryCount = getEntryCount(session);
    unsyncedStorage.saveLiveSession(session, getEntries(session), oldSession.id);
    unsyncedStorage.removeSessions([{ sessionId: oldSession.id, entryCount }]);
    dispatch(enqueueCheckpoint());
  };
}

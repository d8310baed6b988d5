import { isDrillComplete } from '../../functions/domain/progress.js';
import { selectProfile } from '../account/profile';
import { enqueueItem } from '../sync/queueThunks';
import { findDrill, summarizeSession } from './liveSessionModel';
import {
  selectLiveSession,
  selectLiveTotals,
  selectWorkoutDrillTotals,
} from './liveSessionSelectors';

const CHECKPOINT_ATTEMPT_INTERVAL = 10;

export function selectIsSharing(state) {
  return selectProfile(state)?.shareFreeSessions ?? false;
}

/** Returns -1 for an empty session, so that the first entry also starts a new interval. */
function selectIntervalIndex(state) {
  const { attempts } = selectLiveTotals(state);
  return attempts === 0 ? -1 : Math.floor(attempts / CHECKPOINT_ATTEMPT_INTERVAL);
}

/** Returns whether logging or undoing entry moved its drill across the rep target. */
export function hasCrossedRepTarget(previousState, state, entry) {
  const drill = findDrill(selectLiveSession(state), entry.drillId);
  return (
    drill !== null &&
    isDrillComplete(drill, selectWorkoutDrillTotals(previousState)) !==
      isDrillComplete(drill, selectWorkoutDrillTotals(state))
  );
}

export function isCheckpointDue(previousState, state, entry) {
  return (
    selectIntervalIndex(previousState) !== selectIntervalIndex(state) ||
    hasCrossedRepTarget(previousState, state, entry)
  );
}

/** Queues the live session's totals for the coach. Does nothing for a free session. */
export function enqueueCheckpoint() {
  return (dispatch, getState) => {
    const liveSession = selectLiveSession(getState());
    if (!liveSession?.assignmentId || !liveSession.hasLogged) return;

    const shared = selectIsSharing(getState());
    const session = summarizeSession(liveSession, { endedAt: null, shared });
    dispatch(enqueueItem({ type: 'checkpoint', sessionId: session.id, session }));
  };
}

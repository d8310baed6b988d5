import { MAX_SESSION_ENTRIES } from '../../functions/domain/limits.js';
import { isWorkoutComplete } from '../../functions/domain/progress.js';
import { shotCountsSchema } from '../../functions/domain/schemas.js';
import { writeCache } from '../../services/cacheStorage';
import { enqueueCheckpoint, hasCrossedRepTarget, isCheckpointDue } from './checkpoints';
import {
  selectCurrentDrill,
  selectEntryCount,
  selectLastEntry,
  selectLiveSession,
  selectLiveWorkout,
  selectSelectedZoneId,
  selectWorkoutDrillTotals,
} from './liveSessionSelectors';
import {
  drillChosen,
  drillCompleted,
  entryLogged,
  entryUndone,
  modeChosen,
  zoneChosen,
} from './liveSessionSlice';
import { calculateEntryTime } from './sessionTimes';

export const SET_ATTEMPTS_CACHE_KEY = 'setAttempts';

function changeSelection(action) {
  return (dispatch, getState, { unsyncedStorage }) => {
    if (!selectLiveSession(getState())) return;
    dispatch(action);
    const session = selectLiveSession(getState());
    if (session.hasLogged) unsyncedStorage.saveSelection(session);
  };
}

export const chooseZone = (zoneId) => changeSelection(zoneChosen(zoneId));
export const chooseMode = (mode) => changeSelection(modeChosen(mode));
export const chooseDrill = (drillId) => changeSelection(drillChosen(drillId));

function findRefusal(state, counts) {
  if (selectSelectedZoneId(state) === null) return 'noZone';
  if (selectEntryCount(state) >= MAX_SESSION_ENTRIES) return 'limitReached';
  return shotCountsSchema.safeParse(counts).success ? null : 'invalidCounts';
}

function createEntry(state, mode, { attempts, makes }, now) {
  const zoneId = selectSelectedZoneId(state);
  const drill = selectCurrentDrill(state);
  return {
    index: selectEntryCount(state),
    zoneId,
    drillId: drill?.zoneIds.includes(zoneId) ? drill.id : null,
    attempts,
    makes,
    mode,
    loggedAt: calculateEntryTime(selectLastEntry(state), now),
  };
}

function getOutcome(state, entry, isDrillCompleted) {
  const workout = selectLiveWorkout(state);
  if (workout && entry.drillId === null) return 'offTarget';
  if (!isDrillCompleted) return 'logged';
  const isLastDrill = isWorkoutComplete(workout.drills, selectWorkoutDrillTotals(state));
  return isLastDrill ? 'workoutCompleted' : 'drillCompleted';
}

/**
 * Logs an entry in the selected zone. The thunk returns `{ isLogged, outcome }`. outcome is
 * 'logged', 'offTarget', 'drillCompleted' or 'workoutCompleted' when isLogged is true, and
 * otherwise 'noZone', 'limitReached' or 'invalidCounts'.
 */
function logEntry(mode, counts) {
  return (dispatch, getState, { clock, unsyncedStorage, userStorage }) => {
    const previousState = getState();
    const refusal = findRefusal(previousState, counts);
    if (refusal) return { isLogged: false, outcome: refusal };

    const entry = createEntry(previousState, mode, counts, clock.now());
    dispatch(entryLogged(entry));
    const isDrillCompleted = hasCrossedRepTarget(previousState, getState(), entry);
    if (isDrillCompleted) dispatch(drillCompleted());

    unsyncedStorage.saveEntry(selectLiveSession(getState()), entry);
    if (mode === 'set') writeCache(userStorage, SET_ATTEMPTS_CACHE_KEY, entry.attempts);
    if (isCheckpointDue(previousState, getState(), entry)) dispatch(enqueueCheckpoint());
    return { isLogged: true, outcome: getOutcome(getState(), entry, isDrillCompleted) };
  };
}

export const logShot = (isMake) => logEntry('single', { attempts: 1, makes: isMake ? 1 : 0 });
export const logSet = (counts) => logEntry('set', counts);

/** The thunk returns the removed entry, or null when there is none. */
export function undoLastEntry() {
  return (dispatch, getState, { unsyncedStorage }) => {
    const previousState = getState();
    const entry = selectLastEntry(previousState);
    if (!entry) return null;

    dispatch(entryUndone());
    unsyncedStorage.removeEntry(selectLiveSession(getState()), entry.index);
    if (isCheckpointDue(previousState, getState(), entry)) dispatch(enqueueCheckpoint());
    return entry;
  };
}

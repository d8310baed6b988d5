import { shallowEqual, useSelector } from 'react-redux';

import {
  selectCurrentDrill,
  selectLastEntry,
  selectLiveStartedAt,
  selectLiveTotals,
  selectLiveWorkout,
  selectLiveZoneTotals,
  selectMakeStreak,
  selectMode,
  selectSelectedZoneId,
  selectLastSetAttempts,
  selectWorkoutDrillTotals,
} from '../../store/liveSession/liveSessionSelectors';

function selectDisplayedSession(state) {
  return {
    startedAt: selectLiveStartedAt(state),
    totals: selectLiveTotals(state),
    zoneTotals: selectLiveZoneTotals(state),
    selectedZoneId: selectSelectedZoneId(state),
    mode: selectMode(state),
    lastSetAttempts: selectLastSetAttempts(state),
    lastEntry: selectLastEntry(state),
    makeStreak: selectMakeStreak(state),
    workout: selectLiveWorkout(state),
    currentDrill: selectCurrentDrill(state),
    drillTotals: selectWorkoutDrillTotals(state),
  };
}

/** Returns what Live Session shows. drillTotals include the assignment's earlier sessions. */
export function useLiveSession() {
  return useSelector(selectDisplayedSession, shallowEqual);
}

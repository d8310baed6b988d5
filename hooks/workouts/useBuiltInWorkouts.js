import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { BUILT_IN_WORKOUTS } from '../../constants/builtInWorkouts';
import { selectAllSessions, selectSessionsStatus } from '../../store/sessions/sessionSelectors';
import { findBestResult, listWorkoutResults } from '../../utils/workouts/workoutResults';

/** Each of items is `{ workout, lastResult, bestResult }`. A missing result is null. */
export function useBuiltInWorkouts() {
  const sessions = useSelector(selectAllSessions);
  const items = useMemo(
    () =>
      BUILT_IN_WORKOUTS.map((workout) => {
        const results = listWorkoutResults(sessions, workout.id);
        return { workout, lastResult: results[0] ?? null, bestResult: findBestResult(results) };
      }),
    [sessions],
  );
  return { items, isHistoryLoaded: useSelector(selectSessionsStatus) === 'ready' };
}

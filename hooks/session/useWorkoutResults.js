import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { BUILT_IN_WORKOUTS } from '../../constants/builtInWorkouts';
import { selectAllSessions, selectSessionsStatus } from '../../store/sessions/sessionSelectors';
import {
  calculateSessionResult,
  findBeatenRecord,
  findBestResult,
  listWorkoutResults,
} from '../../utils/session/workoutResults';

const NO_OUTCOME = { result: null, beatenRecord: null };

/** Returns `{ result, beatenRecord }` for session's workout. Both are null without a workout. */
export function useWorkoutOutcome(session) {
  const sessions = useSelector(selectAllSessions);
  return useMemo(() => {
    if (!session?.workout) return NO_OUTCOME;
    return {
      result: calculateSessionResult(sessions, session),
      beatenRecord: findBeatenRecord(sessions, session),
    };
  }, [sessions, session]);
}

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

import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectAllSessions } from '../../store/sessions/sessionSelectors';
import { calculateSessionResult, findExceededBest } from '../../utils/workouts/workoutResults';

const NO_OUTCOME = { result: null, previousBest: null };

/** Returns `{ result, previousBest }` for session's workout. Both are null without a workout. */
export function useWorkoutOutcome(session) {
  const sessions = useSelector(selectAllSessions);
  return useMemo(() => {
    if (!session?.workout) return NO_OUTCOME;
    return {
      result: calculateSessionResult(sessions, session),
      previousBest: findExceededBest(sessions, session),
    };
  }, [sessions, session]);
}

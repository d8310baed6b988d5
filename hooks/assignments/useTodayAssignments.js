import { pickTodayAssignments } from '../../utils/assignments/playerAssignments';
import { usePendingAssignments } from './usePendingAssignments';

/** Returns the data props of TodayAssignments. assignments is undefined until known. */
export function useTodayAssignments() {
  const { assignments, isPlayer, today, status, retry } = usePendingAssignments();
  return {
    assignments: assignments && pickTodayAssignments(assignments, today),
    isPlayer,
    today,
    status,
    onRetry: retry,
  };
}

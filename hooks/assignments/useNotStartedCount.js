import { usePendingAssignments } from './usePendingAssignments';

/** Returns the number of the user's active assignments that have no shots yet. */
export function useNotStartedCount() {
  const { assignments = [] } = usePendingAssignments();
  return assignments.filter((assignment) => assignment.state === 'notStarted').length;
}

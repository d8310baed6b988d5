import { isExpired } from '../../functions/domain/assignments.js';
import { usePlayerAssignments } from './usePlayerAssignments';

/** Like usePlayerAssignments, without those that have expired or that this device has completed. */
export function usePendingAssignments() {
  const { assignments, today, ...result } = usePlayerAssignments();
  const isPending = ({ state, dueDate }) => state !== 'completed' && !isExpired(dueDate, today);
  return { assignments: assignments?.filter(isPending), today, ...result };
}

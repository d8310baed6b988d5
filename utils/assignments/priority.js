import { isDueToday, isOverdue } from '../../functions/domain/assignments.js';

function getPriorityRank({ dueDate }, today) {
  if (isDueToday(dueDate, today)) return 0;
  if (isOverdue(dueDate, today)) return 1;
  return dueDate === null ? 2 : 3;
}

function getDistanceFromToday({ dueDate }, today) {
  return Math.abs(Date.parse(dueDate ?? today) - Date.parse(today));
}

/**
 * Returns assignments in the order: due today, overdue, undated, upcoming. Within a group, the
 * dueDate nearest to today comes first, then the newest.
 */
export function sortByPriority(assignments, today) {
  return [...assignments].sort(
    (first, second) =>
      getPriorityRank(first, today) - getPriorityRank(second, today) ||
      getDistanceFromToday(first, today) - getDistanceFromToday(second, today) ||
      second.createdAt - first.createdAt,
  );
}

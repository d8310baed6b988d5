import dayjs from 'dayjs';

import { isOverdue } from '../../functions/domain/assignments.js';
import { addDays, formatDate } from '../dates';

export const STATE_LABELS = {
  notStarted: 'Not started',
  inProgress: 'In progress',
  completed: 'Completed',
};

/** Formats dueDate as "Due today", "Due Fri, Jan 8", "Was due yesterday" or "No due date". */
export function formatDueDate(dueDate, today) {
  if (dueDate === null) return 'No due date';
  if (dueDate === today) return 'Due today';
  if (dueDate === addDays(today, 1)) return 'Due tomorrow';
  if (dueDate === addDays(today, -1)) return 'Was due yesterday';
  return `${isOverdue(dueDate, today) ? 'Was due' : 'Due'} ${formatDate(dueDate, today)}`;
}

/** Formats dueDate for a pill: "Overdue", "Due today", "Due Mon" within a week, then "Due Jan 15". */
export function formatShortDueDate(dueDate, today) {
  if (isOverdue(dueDate, today)) return 'Overdue';
  if (dueDate === today) return 'Due today';
  return `Due ${dayjs(dueDate).format(dueDate < addDays(today, 7) ? 'ddd' : 'MMM D')}`;
}

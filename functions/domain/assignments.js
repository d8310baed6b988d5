// Dates are YYYY-MM-DD strings, so they compare as strings. dueDate can be null.
// `today` is the user's local date, and times are in epoch milliseconds.
const DAY_MS = 24 * 60 * 60 * 1000;
const INACTIVE_OVERDUE_DAYS = 14;
const UNDATED_ENROLLMENT_DAYS = 7;

export function getUtcDate(time) {
  return new Date(time).toISOString().slice(0, 10);
}

export function isDueToday(dueDate, today) {
  return dueDate === today;
}

export function isOverdue(dueDate, today) {
  return dueDate !== null && dueDate < today;
}

/** completedDate is the local date of progress.completedAt. */
export function isLate(dueDate, completedDate) {
  return isOverdue(dueDate, completedDate);
}

/** Returns the earliest dueDate that is less than 14 days overdue. */
export function getEarliestActiveDueDate(today) {
  return getUtcDate(Date.parse(today) - (INACTIVE_OVERDUE_DAYS - 1) * DAY_MS);
}

/** Returns whether dueDate is at least 14 days overdue. */
export function isExpired(dueDate, today) {
  return isOverdue(dueDate, getEarliestActiveDueDate(today));
}

/** An assignment without assignees stays active, since later joiners can still receive it. */
export function isAssignmentActive({ dueDate, assigneeCount, completedCount }, today) {
  const isCompletedByAll = assigneeCount > 0 && completedCount >= assigneeCount;
  return !isCompletedByAll && !isExpired(dueDate, today);
}

/** Returns the earliest createdAt of an undated assignment that a player joining at `now` receives. */
export function getEarliestEnrollmentTime(now) {
  return now - UNDATED_ENROLLMENT_DAYS * DAY_MS;
}

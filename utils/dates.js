import dayjs from 'dayjs';

// A date is a local calendar day as YYYY-MM-DD, so dates compare as strings.
// A time is in epoch milliseconds.
const DATE_FORMAT = 'YYYY-MM-DD';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAYS_PER_WEEK = 7;

export function getLocalDate(time) {
  return dayjs(time).format(DATE_FORMAT);
}

export function getDayStartTime(date) {
  return dayjs(date).valueOf();
}

export function addDays(date, dayCount) {
  return dayjs(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Returns the Monday of the week that contains date. */
export function getWeekStartDate(date) {
  const daysSinceMonday = (dayjs(date).day() + 6) % 7;
  return addDays(date, -daysSinceMonday);
}

/** Returns the start time of the last dayCount local days, today included. */
export function getPeriodStartTime(today, dayCount) {
  return getDayStartTime(addDays(today, 1 - dayCount));
}

/** Formats date as "Thu, Jan 7", with the year when it is not today's year. */
export function formatDate(date, today) {
  const isCurrentYear = dayjs(date).isSame(today, 'year');
  return dayjs(date).format(isCurrentYear ? 'ddd, MMM D' : 'MMM D, YYYY');
}

/** Formats date as "Today", "Yesterday" or "Tomorrow" where one applies, otherwise as formatDate does. */
export function formatRelativeDate(date, today) {
  if (date === today) return 'Today';
  if (date === addDays(today, -1)) return 'Yesterday';
  if (date === addDays(today, 1)) return 'Tomorrow';
  return formatDate(date, today);
}

export function formatTimeOfDay(time) {
  return dayjs(time).format('h:mm A');
}

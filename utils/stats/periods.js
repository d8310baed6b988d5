import { addDays, getDayStartTime, getPeriodStartTime } from '../dates';

/** dayCount is the number of local calendar days, today included, or null for no limit. */
export const PERIODS = {
  allTime: { id: 'allTime', label: 'All time', dayCount: null },
  last7Days: { id: 'last7Days', label: '7 days', dayCount: 7 },
  last30Days: { id: 'last30Days', label: '30 days', dayCount: 30 },
};

/** Returns the `{ startTime }` from which to query the sessions of period. */
export function getPeriodRange({ dayCount }, today) {
  return { startTime: dayCount === null ? 0 : getPeriodStartTime(today, dayCount) };
}

/** Returns the sessions that started in the dayCount local days that begin with startDate. */
export function filterSessionsByDays(sessions, startDate, dayCount) {
  const startTime = getDayStartTime(startDate);
  const endTime = getDayStartTime(addDays(startDate, dayCount));
  return sessions.filter(({ startedAt }) => startedAt >= startTime && startedAt < endTime);
}

/** Returns the sessions that started in period, which is a value of PERIODS. */
export function filterSessionsByPeriod(sessions, period, today) {
  const { dayCount } = period;
  if (dayCount === null) return sessions;
  return filterSessionsByDays(sessions, addDays(today, 1 - dayCount), dayCount);
}

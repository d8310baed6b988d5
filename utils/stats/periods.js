import { addDays, getDayStartTime, getPeriodStartTime } from '../dates';

/** dayCount is the number of local calendar days, today included, or null for no limit. */
export const PERIODS = {
  allTime: { id: 'allTime', label: 'All time', dayCount: null },
  last7Days: { id: 'last7Days', label: '7 days', dayCount: 7 },
  last30Days: { id: 'last30Days', label: '30 days', dayCount: 30 },
};

/** Returns the sessions whose startedAt is at or after startTime, and before endTime. */
export function filterSessionsByTime(sessions, startTime, endTime) {
  return sessions.filter(({ startedAt }) => startedAt >= startTime && startedAt < endTime);
}

/** Returns the sessions that started in period, which is a value of PERIODS. */
export function filterSessionsByPeriod(sessions, period, today) {
  if (period.dayCount === null) return sessions;
  const startTime = getPeriodStartTime(today, period.dayCount);
  return filterSessionsByTime(sessions, startTime, getDayStartTime(addDays(today, 1)));
}

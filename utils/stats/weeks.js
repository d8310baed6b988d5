import { subtractTotals, sumTotals } from '../../functions/domain/totals.js';
import { addDays, DAYS_PER_WEEK, getWeekStartDate } from '../dates';
import { MIN_SAMPLE_ATTEMPTS } from '../heatScale';
import { calculatePercentageChange } from './percentages';
import { filterSessionsByDays } from './periods';

const TREND_WEEK_COUNT = 8;

/** Returns `{ date, attempts }` for each day of today's week, Monday first. */
export function calculateDailyAttempts(sessions, today) {
  const weekStartDate = getWeekStartDate(today);
  const weekSessions = filterSessionsByDays(sessions, weekStartDate, DAYS_PER_WEEK);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    const date = addDays(weekStartDate, index);
    return { date, attempts: sumTotals(filterSessionsByDays(weekSessions, date, 1)).attempts };
  });
}

/**
 * Returns `{ startDate, totals }` for each of the last TREND_WEEK_COUNT weeks, ending with today's.
 * getTotals(session) returns the part of a session to count.
 */
export function calculateWeeklyTotals(sessions, today, getTotals = (session) => session) {
  const dayCount = TREND_WEEK_COUNT * DAYS_PER_WEEK;
  const firstDate = addDays(getWeekStartDate(today), DAYS_PER_WEEK - dayCount);
  const recentSessions = filterSessionsByDays(sessions, firstDate, dayCount);
  return Array.from({ length: TREND_WEEK_COUNT }, (_, index) => {
    const startDate = addDays(firstDate, index * DAYS_PER_WEEK);
    const weekSessions = filterSessionsByDays(recentSessions, startDate, DAYS_PER_WEEK);
    return { startDate, totals: sumTotals(weekSessions.map(getTotals)) };
  });
}

/**
 * Returns `{ change, weekCount }` between the first and the last of weeks that are not a low sample,
 * or null without two such weeks. weekCount includes both.
 */
export function calculateTrend(weeks) {
  const hasSample = (week) => week.totals.attempts >= MIN_SAMPLE_ATTEMPTS;
  const firstIndex = weeks.findIndex(hasSample);
  const lastIndex = weeks.findLastIndex(hasSample);
  if (firstIndex === lastIndex) return null;
  return {
    change: calculatePercentageChange(weeks[firstIndex].totals, weeks[lastIndex].totals),
    weekCount: lastIndex - firstIndex + 1,
  };
}

/**
 * Returns the percentage points by which this week's sessions moved the overall FG%, or null unless
 * there are attempts both in this week and outside it.
 */
export function calculateWeekChange(sessions, today) {
  const overallTotals = sumTotals(sessions);
  const weekTotals = sumTotals(
    filterSessionsByDays(sessions, getWeekStartDate(today), DAYS_PER_WEEK),
  );
  const earlierTotals = subtractTotals(overallTotals, weekTotals);
  if (weekTotals.attempts === 0 || earlierTotals.attempts === 0) return null;
  return calculatePercentageChange(earlierTotals, overallTotals);
}

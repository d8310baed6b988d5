import {
  calculateDailyAttempts,
  calculateTrend,
  calculateWeekChange,
  calculateWeeklyTotals,
} from '../../../utils/stats/weeks';
import { createSessionRecord } from '../../support/sessionRecords';
import { setTimeZone } from '../../support/timeZone';

const FRIDAY = '2027-01-08';

describe('calculateDailyAttempts', () => {
  const getAttempts = (sessions, today) =>
    calculateDailyAttempts(sessions, today).map((day) => day.attempts);

  test("adds each day's attempts from Monday to Sunday", () => {
    const sessions = [
      createSessionRecord('2027-01-03T18:00Z', { attempts: 999 }),
      createSessionRecord('2027-01-04T07:00Z', { attempts: 30 }),
      createSessionRecord('2027-01-04T18:00Z', { attempts: 50 }),
      createSessionRecord('2027-01-07T18:00Z', { attempts: 100 }),
    ];

    expect(getAttempts(sessions, FRIDAY)).toEqual([80, 0, 0, 100, 0, 0, 0]);
  });

  test('counts a session that crosses midnight on the local day it started', () => {
    setTimeZone('America/Los_Angeles');
    const sessions = [createSessionRecord('2027-01-05T23:50-08:00')];

    expect(getAttempts(sessions, FRIDAY)).toEqual([0, 10, 0, 0, 0, 0, 0]);
  });

  test('keeps the last hour of a 25-hour Sunday in its week', () => {
    setTimeZone('America/Los_Angeles');
    const sessions = [createSessionRecord('2026-11-01T23:30-08:00')];

    expect(getAttempts(sessions, '2026-11-01')).toEqual([0, 0, 0, 0, 0, 0, 10]);
  });
});

describe('calculateWeeklyTotals', () => {
  test("covers the eight weeks that end with today's", () => {
    const startDates = calculateWeeklyTotals([], FRIDAY).map((week) => week.startDate);

    expect(startDates).toEqual([
      '2026-11-16',
      '2026-11-23',
      '2026-11-30',
      '2026-12-07',
      '2026-12-14',
      '2026-12-21',
      '2026-12-28',
      '2027-01-04',
    ]);
  });

  test("adds a week's counts instead of averaging its percentages", () => {
    const sessions = [
      createSessionRecord('2027-01-04T18:00Z', { makes: 1, attempts: 1 }),
      createSessionRecord('2027-01-06T18:00Z', { makes: 19, attempts: 99 }),
    ];

    expect(calculateWeeklyTotals(sessions, FRIDAY)[7].totals).toEqual({ makes: 20, attempts: 100 });
  });

  test('starts a week at local midnight on the Monday after daylight saving begins', () => {
    setTimeZone('America/Los_Angeles');
    const sessions = [
      createSessionRecord('2027-03-14T23:59-07:00', { attempts: 20 }),
      createSessionRecord('2027-03-15T00:00-07:00', { attempts: 30 }),
    ];

    const weeks = calculateWeeklyTotals(sessions, '2027-03-16');

    expect(weeks.map((week) => week.totals.attempts)).toEqual([0, 0, 0, 0, 0, 0, 20, 30]);
  });
});

describe('calculateTrend', () => {
  const createWeeks = (...counts) =>
    counts.map(([makes, attempts]) => ({ totals: { makes, attempts } }));

  test('compares the first and the last week with shots', () => {
    const weeks = createWeeks([0, 0], [9, 20], [0, 0], [2, 6], [0, 0]);

    // 33.3% - 45.0%
    expect(calculateTrend(weeks)).toEqual({ change: -11.7, weekCount: 3 });
  });

  test('does not compare with a week of under 5 attempts', () => {
    expect(calculateTrend(createWeeks([4, 4], [9, 20]))).toBeNull();
  });

  test('returns null without shots', () => {
    expect(calculateTrend(createWeeks([0, 0], [0, 0]))).toBeNull();
  });
});

describe('calculateWeekChange', () => {
  const lastWeekSession = createSessionRecord('2027-01-03T18:00Z', { makes: 40, attempts: 100 });
  const thisWeekSession = createSessionRecord('2027-01-04T18:00Z', { makes: 30, attempts: 50 });

  test('returns how far this week moved the overall percentage', () => {
    // 70/150 is 46.7%, up from 40.0%.
    expect(calculateWeekChange([thisWeekSession, lastWeekSession], FRIDAY)).toBe(6.7);
  });

  test('returns null without shots this week', () => {
    expect(calculateWeekChange([lastWeekSession], FRIDAY)).toBeNull();
  });

  test('returns null in the first week of shooting', () => {
    expect(calculateWeekChange([thisWeekSession], FRIDAY)).toBeNull();
  });
});

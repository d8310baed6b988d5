import { filterSessionsByPeriod, PERIODS } from '../../../utils/stats/periods';
import { createSessionRecord } from '../../support/sessionRecords';
import { setTimeZone } from '../../support/timeZone';

function isInPeriod(startTime, period, today) {
  return filterSessionsByPeriod([createSessionRecord(startTime)], period, today).length === 1;
}

test('all time keeps a session of any age', () => {
  expect(isInPeriod('2016-05-01T10:00Z', PERIODS.allTime, '2027-01-08')).toBe(true);
});

test.each([
  ['2027-01-01T23:59:59.999+13:00', false],
  ['2027-01-02T00:00+13:00', true],
  ['2027-01-08T23:59:59.999+13:00', true],
  ['2027-01-09T00:00+13:00', false],
])('7 days to 8 January in Auckland contain a start at %s: %s', (startTime, expected) => {
  setTimeZone('Pacific/Auckland');

  expect(isInPeriod(startTime, PERIODS.last7Days, '2027-01-08')).toBe(expected);
});

test.each([
  ['2026-12-09T23:59Z', false],
  ['2026-12-10T00:00Z', true],
])('30 days to 8 January contain a start at %s: %s', (startTime, expected) => {
  expect(isInPeriod(startTime, PERIODS.last30Days, '2027-01-08')).toBe(expected);
});

test('7 days that include a 23-hour day do not reach into an eighth', () => {
  setTimeZone('America/Los_Angeles');

  expect(isInPeriod('2027-03-09T23:30-08:00', PERIODS.last7Days, '2027-03-16')).toBe(false);
});

test('7 days that include a 25-hour day keep their first hour', () => {
  setTimeZone('America/Los_Angeles');

  expect(isInPeriod('2026-10-28T00:30-07:00', PERIODS.last7Days, '2026-11-03')).toBe(true);
});

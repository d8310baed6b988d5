import {
  addDays,
  formatDate,
  formatRelativeDate,
  formatTimeOfDay,
  getDayStartTime,
  getLocalDate,
  getPeriodStartTime,
  getWeekStartDate,
} from '../../utils/dates';
import { setTimeZone } from '../support/timeZone';

test.each([
  ['America/Los_Angeles', '2027-01-09T07:30Z', '2027-01-08'],
  ['Pacific/Auckland', '2027-01-07T11:30Z', '2027-01-08'],
])('getLocalDate in %s puts %s on %s', (timeZone, time, expectedDate) => {
  setTimeZone(timeZone);

  expect(getLocalDate(Date.parse(time))).toBe(expectedDate);
});

test('getDayStartTime returns local midnight', () => {
  setTimeZone('America/Los_Angeles');

  expect(getDayStartTime('2027-01-08')).toBe(Date.parse('2027-01-08T08:00Z'));
});

test('getDayStartTime returns 01:00 on a day whose midnight daylight saving skips', () => {
  setTimeZone('America/Santiago');

  expect(getDayStartTime('2024-09-08')).toBe(Date.parse('2024-09-08T01:00-03:00'));
});

test.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2026-11-01', 1, '2026-11-02'],
  ['2027-03-15', -1, '2027-03-14'],
])('addDays(%s, %i) is %s where daylight saving applies', (date, dayCount, expectedDate) => {
  setTimeZone('America/Los_Angeles');

  expect(addDays(date, dayCount)).toBe(expectedDate);
});

test.each([
  ['a Monday', '2027-01-04', '2027-01-04'],
  ['a Sunday', '2027-01-10', '2027-01-04'],
  ["New Year's Day", '2027-01-01', '2026-12-28'],
])('getWeekStartDate returns the Monday for %s', (description, date, expectedDate) => {
  expect(getWeekStartDate(date)).toBe(expectedDate);
});

test('getPeriodStartTime counts calendar days across a daylight-saving change', () => {
  setTimeZone('America/Los_Angeles');

  expect(getPeriodStartTime('2027-03-16', 7)).toBe(Date.parse('2027-03-10T00:00-08:00'));
});

test('formatDate gives the year of a date in another year', () => {
  expect(formatDate('2026-12-30', '2027-01-08')).toBe('Dec 30, 2026');
});

test.each([
  ['2027-01-08', 'Today'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-05', 'Tue, Jan 5'],
])('formatRelativeDate formats %s as "%s" on 8 January', (date, expectedText) => {
  expect(formatRelativeDate(date, '2027-01-08')).toBe(expectedText);
});

test('formatTimeOfDay uses the local 12-hour clock', () => {
  setTimeZone('Asia/Kolkata');

  expect(formatTimeOfDay(Date.parse('2027-01-08T12:42Z'))).toBe('6:12 PM');
});

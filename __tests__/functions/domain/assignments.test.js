import {
  getEarliestActiveDueDate,
  isAssignmentActive,
  isDueToday,
  isLate,
  isOverdue,
} from '../../../functions/domain/assignments';
import { getLocalDate } from '../../../utils/dates';
import { setTimeZone } from '../../support/timeZone';

const DUE_DATE = '2027-01-08';

test.each([
  ['23:30', 'America/Los_Angeles', '2027-01-09T07:30:00Z'],
  ['00:30', 'Pacific/Auckland', '2027-01-07T11:30:00Z'],
])('an assignment is due today at %s in %s', (localTime, timeZone, utcTime) => {
  setTimeZone(timeZone);

  expect(isDueToday(DUE_DATE, getLocalDate(Date.parse(utcTime)))).toBe(true);
});

test.each([
  [DUE_DATE, '2027-01-08', false],
  [DUE_DATE, '2027-01-09', true],
  [null, '2027-01-09', false],
])('isOverdue(%s, %s) is %s', (dueDate, today, expected) => {
  expect(isOverdue(dueDate, today)).toBe(expected);
});

test.each([
  [DUE_DATE, '2027-01-08', false],
  [DUE_DATE, '2027-01-09', true],
  [null, '2027-01-09', false],
])('isLate(%s, %s) is %s', (dueDate, completedDate, expected) => {
  expect(isLate(dueDate, completedDate)).toBe(expected);
});

test('getEarliestActiveDueDate counts calendar days across a daylight-saving change', () => {
  setTimeZone('America/Los_Angeles');

  expect(getEarliestActiveDueDate('2027-03-20')).toBe('2027-03-07');
});

describe('isAssignmentActive', () => {
  const ASSIGNMENT = { dueDate: DUE_DATE, assigneeCount: 9, completedCount: 4 };

  test.each([
    [true, '13 days overdue', {}, '2027-01-21'],
    [false, '14 days overdue', {}, '2027-01-22'],
    [false, 'completed by everyone', { completedCount: 9 }, DUE_DATE],
    [true, 'undated and unfinished', { dueDate: null }, '2030-01-01'],
    [true, 'without assignees', { assigneeCount: 0, completedCount: 0 }, DUE_DATE],
  ])('is %s when %s', (expected, description, fields, today) => {
    expect(isAssignmentActive({ ...ASSIGNMENT, ...fields }, today)).toBe(expected);
  });
});

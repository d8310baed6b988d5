import { formatDueDate, formatShortDueDate } from '../../../utils/assignments/assignmentText';

const TODAY = '2027-01-08';

test.each([
  [null, 'No due date'],
  ['2027-01-08', 'Due today'],
  ['2027-01-09', 'Due tomorrow'],
  ['2027-01-11', 'Due Mon, Jan 11'],
  ['2027-01-07', 'Was due yesterday'],
  ['2026-12-30', 'Was due Dec 30, 2026'],
])('formatDueDate formats %s as "%s"', (dueDate, expected) => {
  expect(formatDueDate(dueDate, TODAY)).toBe(expected);
});

test.each([
  ['2027-01-07', 'Overdue'],
  ['2027-01-08', 'Due today'],
  ['2027-01-14', 'Due Thu'],
  ['2027-01-15', 'Due Jan 15'],
])('formatShortDueDate formats %s as "%s"', (dueDate, expected) => {
  expect(formatShortDueDate(dueDate, TODAY)).toBe(expected);
});

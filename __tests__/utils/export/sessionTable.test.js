import { createSessionTable } from '../../../utils/export/sessionTable';
import { createSessionRecord } from '../../support/sessionRecords';
import { setTimeZone } from '../../support/timeZone';

function exportSession(fields) {
  const { columns, rows } = createSessionTable([createSessionRecord('2027-01-09T02:30Z', fields)]);
  return Object.fromEntries(columns.map((column, index) => [column, rows[0][index]]));
}

test('exports the local start time and the duration', () => {
  setTimeZone('America/Los_Angeles');

  expect(exportSession()).toMatchObject({ Started: '2027-01-08 18:30', Minutes: 24 });
});

test('exports the totals of the session and of each zone', () => {
  const zoneTotals = { 9: { makes: 20, attempts: 60 }, 14: { makes: 3, attempts: 20 } };

  expect(exportSession({ zoneTotals })).toMatchObject({
    Makes: 23,
    Attempts: 80,
    'FG%': 28.8,
    'Left corner 3 makes': 20,
    'Left corner 3 attempts': 60,
    'Deep 3 attempts': 20,
    'Paint attempts': 0,
  });
});

test('exports an assigned workout with each of its drills', () => {
  const drills = [
    { id: 'a', name: 'Corners' },
    { id: 'b', name: 'Wings' },
  ];

  const row = exportSession({
    assignmentId: 'assignment-1',
    workout: { name: 'Threes', drills },
    drillTotals: { a: { makes: 5, attempts: 10 } },
  });

  expect(row).toMatchObject({
    Workout: 'Threes',
    Assigned: 'Yes',
    Drills: 'Corners (5/10); Wings (0/0)',
  });
});

test('marks an unfinished session and gives it no duration', () => {
  expect(exportSession({ endedAt: null })).toMatchObject({ Status: 'Unfinished', Minutes: null });
});

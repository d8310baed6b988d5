import { groupSessionsByMonth } from '../../../utils/stats/months';
import { createSessionRecord } from '../../support/sessionRecords';
import { setTimeZone } from '../../support/timeZone';

function countByMonth(...startTimes) {
  const sessions = startTimes.map((startTime) => createSessionRecord(startTime));
  return groupSessionsByMonth(sessions).map(({ title, data }) => [title, data.length]);
}

test('makes one section for each month and year that has sessions', () => {
  expect(countByMonth('2027-01-08T10:00Z', '2027-01-01T00:00Z', '2026-01-20T10:00Z')).toEqual([
    ['January 2027', 2],
    ['January 2026', 1],
  ]);
});

test('uses the local month', () => {
  setTimeZone('America/Los_Angeles');

  expect(countByMonth('2027-01-01T07:59Z')).toEqual([['December 2026', 1]]);
});

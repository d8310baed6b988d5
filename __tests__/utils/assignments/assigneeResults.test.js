import { createAssigneeResults } from '../../../utils/assignments/assigneeResults';
import { MINUTE_MS } from '../../../utils/dates';
import { setTimeZone } from '../../support/timeZone';

const NOW = Date.parse('2027-01-09T12:00:00Z');

function createProgress(userId, fields) {
  return {
    userId,
    state: 'inProgress',
    dueDate: '2027-01-08',
    completedAt: null,
    lastCheckpointAt: null,
    ...fields,
  };
}

function createResult(fields) {
  return createAssigneeResults([createProgress('maya', fields)], [{ userId: 'maya' }], NOW)[0];
}

test.each([
  [9, true],
  [10, false],
])('a checkpoint from %i minutes ago gives isShooting %s', (minuteCount, expected) => {
  expect(createResult({ lastCheckpointAt: NOW - minuteCount * MINUTE_MS }).isShooting).toBe(
    expected,
  );
});

test('a completed workout is not "shooting" while its session is still open', () => {
  expect(
    createResult({ state: 'completed', completedAt: NOW, lastCheckpointAt: NOW }).isShooting,
  ).toBe(false);
});

test.each([
  ['America/Los_Angeles', '2027-01-08T23:30:00-08:00', false],
  ['Pacific/Auckland', '2027-01-09T00:30:00+13:00', true],
])('in %s, completion at %s gives isLate %s', (timeZone, time, expected) => {
  setTimeZone(timeZone);

  expect(createResult({ state: 'completed', completedAt: Date.parse(time) }).isLate).toBe(expected);
});

test('orders results: shooting, in progress, completed, not started', () => {
  const records = [
    createProgress('notStarted', { state: 'notStarted' }),
    createProgress('completed', { state: 'completed', completedAt: NOW }),
    createProgress('inProgress'),
    createProgress('shooting', { lastCheckpointAt: NOW }),
  ];
  const players = records.map(({ userId }) => ({ userId }));

  const results = createAssigneeResults(records, players, NOW);

  expect(results.map((result) => result.playerId)).toEqual([
    'shooting',
    'inProgress',
    'completed',
    'notStarted',
  ]);
});

test('omits the progress of a player who has left the roster', () => {
  expect(createAssigneeResults([createProgress('maya')], [{ userId: 'dev' }], NOW)).toEqual([]);
});

import {
  createPlayerAssignments,
  groupAssignments,
  pickTodayAssignments,
} from '../../../utils/assignments/playerAssignments';

const TODAY = '2027-01-08';

function createRecord(state, attempts) {
  return {
    assignmentId: 'assignment-1',
    teamId: 'team-1',
    workout: { drills: [{ id: 'drill-1', repTarget: 20 }] },
    state,
    drillTotals: { 'drill-1': { attempts, makes: 0 } },
    completedAt: null,
  };
}

function createSession(attempts) {
  return {
    id: 'session-1',
    startedAt: 1000,
    endedAt: 2000,
    attempts,
    drillTotals: { 'drill-1': { attempts, makes: 0 } },
  };
}

function createAssignments({ sessions = [], ...options }) {
  return createPlayerAssignments({
    memberships: [{ teamId: 'team-1', teamName: 'Hawks' }],
    sessionsByAssignmentId: new Map([['assignment-1', sessions]]),
    hasWholeHistory: true,
    ...options,
  });
}

function createPendingAssignments(dueDates) {
  return dueDates.map((dueDate) => ({ dueDate, state: 'notStarted', createdAt: 0 }));
}

function listDueDates(assignments) {
  return assignments.map((assignment) => assignment.dueDate);
}

describe('createPlayerAssignments', () => {
  const records = [createRecord('inProgress', 10)];

  test('counts a checkpoint that the server already has once', () => {
    const [assignment] = createAssignments({ records, sessions: [createSession(14)] });

    expect(assignment.drillTotals['drill-1'].attempts).toBe(14);
  });

  test('completes an assignment from a session that the server does not have', () => {
    expect(createAssignments({ records, sessions: [createSession(20)] })).toMatchObject([
      { state: 'completed', completedAt: 2000 },
    ]);
  });

  test('returns to not started when the only session is deleted on the device', () => {
    expect(createAssignments({ records })).toMatchObject([{ state: 'notStarted' }]);
  });

  test("uses the server's progress until the history has downloaded", () => {
    expect(createAssignments({ records, hasWholeHistory: false })).toMatchObject([
      { state: 'inProgress' },
    ]);
  });

  test('prefers a partial history that is further along than the server', () => {
    const options = { records, sessions: [createSession(20)], hasWholeHistory: false };

    expect(createAssignments(options)).toMatchObject([{ state: 'completed' }]);
  });

  test('lists an assignment once when two queries return it', () => {
    expect(
      createAssignments({ records: [...records, createRecord('completed', 20)] }),
    ).toHaveLength(1);
  });

  test('omits the cached assignments of a team that the user has left', () => {
    expect(createAssignments({ records, memberships: [] })).toEqual([]);
  });
});

describe('pickTodayAssignments', () => {
  test('keeps everything that is due today', () => {
    expect(
      pickTodayAssignments(createPendingAssignments(Array(5).fill(TODAY)), TODAY),
    ).toHaveLength(5);
  });

  test('adds 3 others in the order overdue, undated, next due', () => {
    const assignments = createPendingAssignments([
      '2027-01-20',
      '2027-01-09',
      null,
      '2027-01-07',
      TODAY,
    ]);

    expect(listDueDates(pickTodayAssignments(assignments, TODAY))).toEqual([
      TODAY,
      '2027-01-07',
      null,
      '2027-01-09',
    ]);
  });
});

describe('groupAssignments', () => {
  test.each([
    [TODAY, 'pending'],
    [null, 'pending'],
    ['2027-01-07', 'overdue'],
    ['2026-12-26', 'overdue'],
    ['2026-12-25', 'expired'],
  ])('puts dueDate %s in %s only', (dueDate, groupName) => {
    const assignments = createPendingAssignments([dueDate]);
    const emptyGroups = { overdue: [], pending: [], expired: [], completed: [] };

    expect(groupAssignments(assignments, TODAY)).toEqual({
      ...emptyGroups,
      [groupName]: assignments,
    });
  });

  test('orders completed assignments by the latest completion', () => {
    const assignments = [1, 3, 2].map((completedAt) => ({ state: 'completed', completedAt }));

    const { completed } = groupAssignments(assignments, TODAY);

    expect(completed.map((assignment) => assignment.completedAt)).toEqual([3, 2, 1]);
  });
});

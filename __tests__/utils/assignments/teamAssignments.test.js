import {
  countCompletion,
  pickPastAssignments,
  summarizeAssignments,
} from '../../../utils/assignments/teamAssignments';

const TODAY = '2027-01-08';

function createAssignment(id, fields) {
  return { id, assigneeIds: ['maya', 'dev'], dueDate: TODAY, createdAt: 0, ...fields };
}

describe('summarizeAssignments', () => {
  const assignments = [
    createAssignment('partial'),
    createAssignment('completed'),
    createAssignment('expired', { dueDate: '2026-12-25' }),
  ];
  const pendingPlayerIds = { partial: ['dev'], expired: ['dev'] };

  test('keeps only assignments that are neither completed by all nor expired', () => {
    expect(summarizeAssignments(assignments, pendingPlayerIds, TODAY).assignments).toMatchObject([
      { id: 'partial', completedCount: 1, assigneeCount: 2 },
    ]);
  });

  test("counts an assignment completed by all in each player's totals", () => {
    const { countsByPlayerId } = summarizeAssignments(assignments, pendingPlayerIds, TODAY);

    expect(Object.fromEntries(countsByPlayerId)).toEqual({
      maya: { completedCount: 2, assignedCount: 2 },
      dev: { completedCount: 1, assignedCount: 2 },
    });
  });

  test('keeps the assignment of a team without players active', () => {
    const summary = summarizeAssignments(
      [createAssignment('first', { assigneeIds: [] })],
      {},
      TODAY,
    );

    expect(summary.assignments).toMatchObject([{ assigneeCount: 0 }]);
  });
});

test('pickPastAssignments corrects a count that was read before the last completion', () => {
  const assignments = [createAssignment('completed', { completedCount: 1 })];

  expect(pickPastAssignments(assignments, [], TODAY)).toMatchObject([
    { completedCount: 2, assigneeCount: 2 },
  ]);
});

test('countCompletion adds the assignees of several workouts', () => {
  const records = [
    { assignmentId: 'first', state: 'completed' },
    { assignmentId: 'first', state: 'inProgress' },
    { assignmentId: 'second', state: 'notStarted' },
  ];

  expect(countCompletion(records)).toEqual({
    workoutCount: 2,
    assignedCount: 3,
    completedCount: 1,
  });
});

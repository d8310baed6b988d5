import { BUILT_IN_WORKOUTS } from '../../../constants/builtInWorkouts';
import {
  createAssignmentRequests,
  createWorkoutFormSchema,
  createWorkoutFormValues,
} from '../../../utils/workoutBuilder/workoutForm';

const TODAY = '2027-01-08';
const VALUES = createWorkoutFormValues({ workout: BUILT_IN_WORKOUTS[0] });
const schema = createWorkoutFormSchema({ players: [{ userId: 'maya' }], today: TODAY });

test.each([
  ['name', '   ', 'Enter a workout name'],
  ['drills', [], 'Add at least one drill'],
  ['assigneeIds', [], 'Choose at least one player'],
  ['assigneeIds', ['former-player'], 'Choose at least one player'],
  ['schedule', { isRepeating: true, dueDates: [] }, 'Pick at least one day'],
  ['schedule', { isRepeating: false, dueDates: ['2027-01-07'] }, 'Pick today or a later day'],
])('refuses %s %j with "%s"', (field, value, message) => {
  const { error } = schema.safeParse({ ...VALUES, [field]: value });

  expect(error.issues).toMatchObject([{ path: [field], message }]);
});

test('drops a chosen player who has left the team', () => {
  expect(schema.parse({ ...VALUES, assigneeIds: ['maya', 'former-player'] }).assigneeIds).toEqual([
    'maya',
  ]);
});

test('keeps the chosen players while the roster is unknown', () => {
  const values = { ...VALUES, assigneeIds: ['maya'] };

  expect(createWorkoutFormSchema({ today: TODAY }).parse(values).assigneeIds).toEqual(['maya']);
});

test.each([
  [[], [null]],
  [
    [TODAY, '2027-01-11'],
    [TODAY, '2027-01-11'],
  ],
])('dueDates %j gives requests that are due %j', (dueDates, expected) => {
  const requests = createAssignmentRequests('team-1', { ...VALUES, schedule: { dueDates } });

  expect(requests.map((request) => request.dueDate)).toEqual(expected);
});

import { BUILT_IN_WORKOUTS } from '../../constants/builtInWorkouts';
import { drillsSchema, idSchema, workoutNameSchema } from '../../functions/domain/schemas';

test.each(BUILT_IN_WORKOUTS)('$name passes the rules for a workout', ({ id, name, drills }) => {
  expect(idSchema.parse(id)).toBe(id);
  expect(workoutNameSchema.parse(name)).toBe(name);
  expect(drillsSchema.parse(drills)).toEqual(drills);
});

test('gives each workout its own id', () => {
  expect(new Set(BUILT_IN_WORKOUTS.map(({ id }) => id)).size).toBe(BUILT_IN_WORKOUTS.length);
});

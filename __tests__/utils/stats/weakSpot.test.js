import { drillsSchema, idSchema, workoutNameSchema } from '../../../functions/domain/schemas';
import { ZONE_IDS } from '../../../functions/domain/zones';
import {
  createWeakSpotWorkout,
  createZoneWorkout,
  findMostAttemptedZone,
  findWeakSpot,
} from '../../../utils/stats/weakSpot';

const createTotals = (makes, attempts) => ({ makes, attempts });

test('a 45% two (0.90 points a shot) is weaker than a 36% three (1.08)', () => {
  expect(findWeakSpot({ 4: createTotals(45, 100), 11: createTotals(36, 100) })).toEqual({
    zoneId: 4,
    totals: createTotals(45, 100),
  });
});

test('a zone qualifies at 20 attempts and not at 19', () => {
  expect(findWeakSpot({ 4: createTotals(0, 19), 6: createTotals(10, 20) }).zoneId).toBe(6);
});

test('free throws are never the weak spot', () => {
  expect(findWeakSpot({ 8: createTotals(10, 100) })).toBeNull();
});

test('a tie goes to the zone with more attempts', () => {
  expect(findWeakSpot({ 4: createTotals(9, 20), 12: createTotals(12, 40) }).zoneId).toBe(12);
});

test('the zone closest to qualifying is the field-goal zone with the most attempts', () => {
  const zoneTotals = { 1: createTotals(3, 4), 8: createTotals(20, 30), 11: createTotals(6, 14) };

  expect(findMostAttemptedZone(zoneTotals).zoneId).toBe(11);
});

test('the weak spot workout is one 50-shot drill in the zone', () => {
  expect(createWeakSpotWorkout(12).drills).toEqual([
    { id: 'drill-1', name: 'Right wing 3', zoneIds: [12], repTarget: 50, makeTarget: null },
  ]);
});

describe('the workouts of all zones', () => {
  const workouts = ZONE_IDS.flatMap((id) => [createWeakSpotWorkout(id), createZoneWorkout(id)]);

  test('have distinct ids', () => {
    expect(new Set(workouts.map((workout) => workout.id)).size).toBe(28);
  });

  test('pass the schemas unchanged', () => {
    const parsedWorkouts = workouts.map(({ id, name, drills }) => ({
      id: idSchema.parse(id),
      name: workoutNameSchema.parse(name),
      drills: drillsSchema.parse(drills),
    }));

    expect(parsedWorkouts).toEqual(workouts);
  });
});

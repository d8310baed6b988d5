import { formatWorkoutProgress, formatZoneNumbers } from '../../../utils/workouts/workoutText';

test("formatWorkoutProgress does not count one drill's extra shots toward another", () => {
  const drills = [
    { id: 'first', repTarget: 20 },
    { id: 'second', repTarget: 10 },
  ];

  expect(formatWorkoutProgress(drills, { first: { attempts: 30, makes: 9 } })).toBe(
    '20 of 30 shots',
  );
});

test.each([
  [[8], 'Zone 8'],
  [[9, 13], 'Zones 9, 13'],
])('formatZoneNumbers formats %j as "%s"', (zoneIds, expectedText) => {
  expect(formatZoneNumbers(zoneIds)).toBe(expectedText);
});

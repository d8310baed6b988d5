import { createRequire } from 'node:module';

// Unlike import, require() loads an ES module from a package without "type" and does not warn.
const { BUILT_IN_WORKOUTS } = createRequire(import.meta.url)('../../constants/builtInWorkouts.js');

const ACCURACY_GAIN_PER_DAY = 0.0015;
const SESSIONS_PER_WORKOUT = 3;
// The remaining built-in workouts stay untried.
const FAVORITE_WORKOUTS = BUILT_IN_WORKOUTS.slice(0, 5);
const ZONE_ROUTINES = [
  [1, 2, 4, 5, 6, 10, 11, 12, 8, 8],
  [9, 10, 11, 12, 13, 11, 8],
  [1, 2, 3, 4, 5, 6, 7, 8],
  [1, 4, 6, 9, 13, 9, 13, 10, 12, 11, 8, 8],
  [2, 3, 7, 4, 6, 11],
];

/** Plans player's free sessions over the dayCount days before today. Accuracy improves slowly. */
export function planPracticeHistory(seeder, player, { dayCount, daysPerWeek, accuracyOffset = 0 }) {
  const dayOffsets = Array.from({ length: dayCount }, (_, index) => index - dayCount).filter(
    () => seeder.random.getInteger(1, 7) <= daysPerWeek,
  );

  return dayOffsets.map((dayOffset, index) => ({
    player,
    endedAt: seeder.getPracticeTime(dayOffset),
    accuracyOffset: accuracyOffset + (dayOffset + dayCount / 2) * ACCURACY_GAIN_PER_DAY,
    ...(index % SESSIONS_PER_WORKOUT === 1
      ? { workout: FAVORITE_WORKOUTS[index % FAVORITE_WORKOUTS.length] }
      : { zoneIds: ZONE_ROUTINES[index % ZONE_ROUTINES.length] }),
  }));
}

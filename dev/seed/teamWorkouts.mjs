/** The workouts that the seeded coaches assign. */
export const TEAM_WORKOUTS = {
  cornerThrees: {
    name: 'Corner Threes',
    drills: [
      { name: 'Catch and shoot', zoneIds: [9, 13], repTarget: 40, makeTarget: 20 },
      { name: 'Tired free throws', zoneIds: [8], repTarget: 20 },
    ],
  },
  elbowPullUps: {
    name: 'Elbow Pull-Ups',
    drills: [{ name: 'One-dribble pull-up', zoneIds: [4, 6], repTarget: 50, makeTarget: 25 }],
  },
  fiveSpotThrees: {
    name: 'Five-Spot Threes',
    drills: [
      { name: 'Corners', zoneIds: [9, 13], repTarget: 40, makeTarget: 16 },
      { name: 'Wings', zoneIds: [10, 12], repTarget: 40, makeTarget: 14 },
      { name: 'Top of the arc', zoneIds: [11], repTarget: 20, makeTarget: 8 },
    ],
  },
  formShooting: {
    name: 'Form Shooting',
    drills: [
      { name: 'One hand', zoneIds: [1], repTarget: 30, makeTarget: 24 },
      { name: 'Add the guide hand', zoneIds: [2], repTarget: 30 },
    ],
  },
  freeThrowRoutine: {
    name: 'Free Throw Routine',
    drills: [{ name: 'Same routine every time', zoneIds: [8], repTarget: 50, makeTarget: 40 }],
  },
  gameDayWarmUp: {
    name: 'Game Day Warm-Up',
    drills: [
      { name: 'Layups and floaters', zoneIds: [1, 2], repTarget: 20 },
      { name: 'Mid-range circuit', zoneIds: [3, 4, 5, 6, 7], repTarget: 25, makeTarget: 12 },
      { name: 'Rhythm threes', zoneIds: [10, 11, 12], repTarget: 30 },
    ],
  },
  baselineJumpers: {
    name: 'Baseline Jumpers',
    drills: [{ name: 'Short corner', zoneIds: [3, 7], repTarget: 60, makeTarget: 27 }],
  },
};

import { getZone } from '../functions/domain/zones.js';

function createWorkout({ drills, ...fields }) {
  return {
    ...fields,
    drills: drills.map((drill, index) => ({ id: `drill-${index + 1}`, ...drill })),
  };
}

/** Returns one drill for each of zoneIds, named after its zone. */
function createZoneDrills(zoneIds, targets) {
  return zoneIds.map((zoneId) => ({ name: getZone(zoneId).name, zoneIds: [zoneId], ...targets }));
}

/**
 * Each is `{ id, name, category, instruction, drills }`. Stored sessions and personal bests refer
 * to the id, so a workout whose name or drills change needs a new id.
 */
export const BUILT_IN_WORKOUTS = [
  {
    id: 'form-shooting',
    name: 'Form Shooting',
    category: 'Basics',
    instruction: 'Start close, keep your elbow under the ball and hold the follow-through.',
    drills: [
      { name: 'One hand at the rim', zoneIds: [1], repTarget: 20, makeTarget: 18 },
      { name: 'Add the guide hand', zoneIds: [1], repTarget: 20, makeTarget: 17 },
      { name: 'Two steps back', zoneIds: [2], repTarget: 20, makeTarget: 14 },
    ],
  },
  {
    id: 'free-throws',
    name: 'Free Throws',
    category: 'Basics',
    instruction: 'Use the same routine every time. Sprint the court before the last ten.',
    drills: [
      { name: 'Find your rhythm', zoneIds: [8], repTarget: 20, makeTarget: 15 },
      { name: 'Two at a time', zoneIds: [8], repTarget: 20, makeTarget: 14 },
      { name: 'Tired legs', zoneIds: [8], repTarget: 10, makeTarget: 7 },
    ],
  },
  {
    id: 'mikan-and-floaters',
    name: 'Mikan and Floaters',
    category: 'Basics',
    instruction: 'Alternate hands under the rim, then float it up off one foot from the lane.',
    drills: [
      { name: 'Mikan layups', zoneIds: [1], repTarget: 20, makeTarget: 18 },
      { name: 'Reverse Mikan', zoneIds: [1], repTarget: 20, makeTarget: 15 },
      { name: 'Floaters', zoneIds: [2], repTarget: 20, makeTarget: 10 },
    ],
  },
  {
    id: 'five-spot-mid-range',
    name: 'Five-Spot Mid-Range',
    category: 'Mid-range',
    instruction: 'Take ten from each spot, baseline to baseline. Set your feet before the catch.',
    drills: createZoneDrills([3, 4, 5, 6, 7], { repTarget: 10, makeTarget: 5 }),
  },
  {
    id: 'elbow-to-elbow',
    name: 'Elbow to Elbow',
    category: 'Mid-range',
    instruction: 'Shoot, rebound and run to the other elbow. Square up on the move.',
    drills: [
      { name: 'Catch and shoot', zoneIds: [4, 6], repTarget: 20, makeTarget: 10 },
      { name: 'One-dribble pull-ups', zoneIds: [4, 6], repTarget: 20, makeTarget: 8 },
    ],
  },
  {
    id: 'around-the-world',
    name: 'Around the World',
    category: 'Mid-range',
    instruction: 'Five shots a stop: go around inside the arc, then come back behind it.',
    drills: [
      ...createZoneDrills([3, 4, 5, 6, 7], { repTarget: 5, makeTarget: 3 }),
      ...createZoneDrills([13, 12, 11, 10, 9], { repTarget: 5, makeTarget: 2 }),
    ],
  },
  {
    id: 'five-spot-threes',
    name: 'Five-Spot Threes',
    category: 'Threes',
    instruction: 'Take twenty from each spot at game speed, with the same release on all of them.',
    drills: createZoneDrills([9, 10, 11, 12, 13], { repTarget: 20, makeTarget: 8 }),
  },
  {
    id: 'corner-threes',
    name: 'Corner Threes',
    category: 'Threes',
    instruction: 'Stay low with your hands ready, then run the baseline between shots.',
    drills: [
      ...createZoneDrills([9, 13], { repTarget: 20, makeTarget: 8 }),
      { name: 'Corner to corner', zoneIds: [9, 13], repTarget: 20, makeTarget: 7 },
    ],
  },
  {
    id: 'three-point-contest',
    name: 'Three-Point Contest',
    category: 'Threes',
    instruction: 'Five racks of five, corner to corner. Shoot as if the clock were running.',
    drills: createZoneDrills([9, 10, 11, 12, 13], { repTarget: 5, makeTarget: null }),
  },
].map(createWorkout);

export const WORKOUT_CATEGORIES = [...new Set(BUILT_IN_WORKOUTS.map(({ category }) => category))];

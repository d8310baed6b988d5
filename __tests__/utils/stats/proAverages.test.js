import { HEAT_COLORS } from '../../../constants/theme';
import { ZONE_IDS } from '../../../functions/domain/zones';
import {
  calculateProDifference,
  getProDifferenceColor,
  getProPercentage,
} from '../../../utils/stats/proAverages';

test('every zone has its NBA average', () => {
  expect(ZONE_IDS.map(getProPercentage)).toEqual([
    66.4, 44.4, 41.7, 41.7, 41.7, 41.7, 41.7, 78, 38.8, 35.3, 35.3, 35.3, 38.8, 32.2,
  ]);
});

test.each([
  ['a 38% three', 11, 38, 2.7],
  ['a 55% free throw', 8, 55, -23],
])('measures %s against its own average', (description, zoneId, makes, expectedDifference) => {
  expect(calculateProDifference(zoneId, { makes, attempts: 100 })).toBe(expectedDifference);
});

test.each([
  [-10.1, 0],
  [-10, 1],
  [-3.1, 1],
  [-3, 2],
  [2.9, 2],
  [3, 3],
  [9.9, 3],
  [10, 4],
])('puts a difference of %d in band %i', (difference, expectedIndex) => {
  expect(getProDifferenceColor(difference)).toBe(HEAT_COLORS[expectedIndex]);
});

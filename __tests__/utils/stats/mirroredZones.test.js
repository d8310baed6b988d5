import { ZONE_IDS } from '../../../functions/domain/zones';
import { describeMirroredZone, getMirroredZoneId } from '../../../utils/stats/mirroredZones';

test('pairs each left zone with its right zone, and no centre zone', () => {
  expect(ZONE_IDS.map(getMirroredZoneId)).toEqual([
    null,
    null,
    7,
    6,
    null,
    4,
    3,
    null,
    13,
    12,
    null,
    10,
    9,
    null,
  ]);
});

test.each([
  [11, 20, '15.0 better on that side'],
  [2, 6, '6.7 worse on that side'],
  [2, 5, 'Even on both sides'],
  [4, 4, 'Too few shots to compare'],
])('describes %i of %i against 4 of 10 as "%s"', (makes, attempts, expectedText) => {
  expect(describeMirroredZone({ makes: 4, attempts: 10 }, { makes, attempts })).toBe(expectedText);
});

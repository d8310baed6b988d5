import { EMPTY_TOTALS, sumTotals } from '../../functions/domain/totals.js';
import { getZone, ZONE_IDS } from '../../functions/domain/zones.js';
import { NO_VALUE } from '../format';

const POINTS_BY_REGION = { paint: 2, mid: 2, three: 3, ft: 1 };

function getZonePoints(zoneId) {
  return POINTS_BY_REGION[getZone(zoneId).region];
}

/** Returns the points scored per attempt in zoneId, unrounded, or null when attempts is 0. */
export function calculatePointsPerShot(zoneId, { makes, attempts }) {
  return attempts === 0 ? null : (getZonePoints(zoneId) * makes) / attempts;
}

/** Formats the points per shot in zoneId as "1.08", with halves rounded up. */
export function formatPointsPerShot(zoneId, { makes, attempts }) {
  if (attempts === 0) return NO_VALUE;
  // Multiply before dividing: (3 * 67 / 200).toFixed(2) returns "1.00", not "1.01".
  return (Math.round((getZonePoints(zoneId) * makes * 100) / attempts) / 100).toFixed(2);
}

/** Sums zoneTotals by the value of a make. */
export function calculateSplits(zoneTotals) {
  function sumZonesByPoints(points) {
    const zoneIds = ZONE_IDS.filter((zoneId) => getZonePoints(zoneId) === points);
    return sumTotals(zoneIds.map((zoneId) => zoneTotals[zoneId] ?? EMPTY_TOTALS));
  }

  return {
    twoPoint: sumZonesByPoints(2),
    threePoint: sumZonesByPoints(3),
    freeThrow: sumZonesByPoints(1),
  };
}

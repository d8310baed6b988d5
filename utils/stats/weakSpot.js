import { getZone, ZONES } from '../../functions/domain/zones.js';
import { calculatePointsPerShot } from './shotValues';

export const MIN_WEAK_SPOT_ATTEMPTS = 20;

const ZONE_REP_TARGET = 50;
const FIELD_GOAL_ZONES = ZONES.filter((zone) => zone.region !== 'ft');

/** Returns `{ zoneId, totals }` for each field-goal zone with attempts, most attempts first. */
function listAttemptedZones(zoneTotals) {
  return FIELD_GOAL_ZONES.map((zone) => ({ zoneId: zone.id, totals: zoneTotals[zone.id] }))
    .filter(({ totals }) => totals?.attempts > 0)
    .sort((first, second) => second.totals.attempts - first.totals.attempts);
}

/**
 * Returns `{ zoneId, totals }` of the field-goal zone with the fewest points per shot, among those
 * with at least MIN_WEAK_SPOT_ATTEMPTS, or null. A tie goes to the zone with more attempts.
 */
export function findWeakSpot(zoneTotals) {
  const candidates = listAttemptedZones(zoneTotals).filter(
    ({ totals }) => totals.attempts >= MIN_WEAK_SPOT_ATTEMPTS,
  );
  const values = candidates.map(({ zoneId, totals }) => calculatePointsPerShot(zoneId, totals));
  return candidates[values.indexOf(Math.min(...values))] ?? null;
}

/** Returns `{ zoneId, totals }` of the field-goal zone with the most attempts, or null. */
export function findMostAttemptedZone(zoneTotals) {
  return listAttemptedZones(zoneTotals)[0] ?? null;
}

/** Returns a workout of one 50-shot drill in zoneId. */
export function createZoneWorkout(zoneId) {
  const { name } = getZone(zoneId);
  return {
    id: `zone-practice-${zoneId}`,
    name: `${name} practice`,
    drills: [
      { id: 'drill-1', name, zoneIds: [zoneId], repTarget: ZONE_REP_TARGET, makeTarget: null },
    ],
  };
}

export function createWeakSpotWorkout(zoneId) {
  const { drills } = createZoneWorkout(zoneId);
  return { id: `weak-spot-${zoneId}`, name: `Weak spot: ${getZone(zoneId).name}`, drills };
}

import { MIN_SAMPLE_ATTEMPTS } from '../heatScale';
import { calculatePercentageChange } from './percentages';

const MIRRORED_ZONE_IDS = { 3: 7, 4: 6, 6: 4, 7: 3, 9: 13, 10: 12, 12: 10, 13: 9 };

/** Returns the id of the same zone on the other side of the court, or null for a center zone. */
export function getMirroredZoneId(zoneId) {
  return MIRRORED_ZONE_IDS[zoneId] ?? null;
}

/** Describes the FG% of mirroredTotals relative to that of totals. */
export function describeMirroredZone(totals, mirroredTotals) {
  if (Math.min(totals.attempts, mirroredTotals.attempts) < MIN_SAMPLE_ATTEMPTS) {
    return 'Too few shots to compare';
  }
  const change = calculatePercentageChange(totals, mirroredTotals);
  if (change === 0) return 'Even on both sides';
  return `${Math.abs(change).toFixed(1)} ${change > 0 ? 'better' : 'worse'} on that side`;
}

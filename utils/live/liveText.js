import { getZone } from '../../functions/domain/zones.js';
import { formatTotals } from '../format';

const MIN_SHOWN_STREAK = 2;

/** Formats entry as "make", "miss" or a set's "7/10". */
export function formatEntry(entry) {
  if (entry.mode === 'set') return formatTotals(entry);
  return entry.makes === 1 ? 'make' : 'miss';
}

/** Formats entry for a screen reader: "make, Top 3" or "7 of 10, Top 3". */
export function describeEntry(entry) {
  const result = entry.mode === 'set' ? `${entry.makes} of ${entry.attempts}` : formatEntry(entry);
  return `${result}, ${getZone(entry.zoneId).name}`;
}

/** Formats a run of makes as "3 in a row". Returns null for a run too short to show. */
export function formatStreak(makeStreak) {
  return makeStreak >= MIN_SHOWN_STREAK ? `${makeStreak} in a row` : null;
}

/** Returns the warning for shots in zoneId during drill, or null when they count toward it. */
export function getOffTargetWarning(drill, zoneId) {
  if (!drill || drill.zoneIds.includes(zoneId)) return null;
  return `${getZone(zoneId).name} doesn't count toward ${drill.name}`;
}

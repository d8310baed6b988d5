import { getZone } from '../../functions/domain/zones.js';
import { formatQuantity } from '../format';

const MAX_NAMED_ZONES = 2;

/** Formats totals against drill's rep target: "25 of 20 shots". */
export function formatDrillReps(drill, totals) {
  return `${totals.attempts} of ${formatQuantity(drill.repTarget, 'shot')}`;
}

/** Formats totals against drill's optional make target: "21 makes, target 20". */
export function formatDrillMakes(drill, totals) {
  const makes = formatQuantity(totals.makes, 'make');
  return drill.makeTarget === null ? makes : `${makes}, target ${drill.makeTarget}`;
}

/** Formats zoneIds as their names, or as a count when there are too many for one line. */
export function formatZoneNames(zoneIds) {
  if (zoneIds.length > MAX_NAMED_ZONES) return formatQuantity(zoneIds.length, 'zone');
  return zoneIds.map((zoneId) => getZone(zoneId).name).join(', ');
}

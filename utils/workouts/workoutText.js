import { countCompletedReps, sumRepTargets } from '../../functions/domain/progress.js';
import { getZone } from '../../functions/domain/zones.js';
import { formatCount, formatQuantity } from '../format';

/** Formats drills as "2 drills · 60 shots". */
export function formatWorkoutSize(drills) {
  return `${formatQuantity(drills.length, 'drill')} · ${formatQuantity(sumRepTargets(drills), 'shot')}`;
}

/** Formats progress as "22 of 60 shots". */
export function formatWorkoutProgress(drills, drillTotals) {
  const completedReps = formatCount(countCompletedReps(drills, drillTotals));
  return `${completedReps} of ${formatQuantity(sumRepTargets(drills), 'shot')}`;
}

/** Formats drill's targets as "40 shots · target 20 makes". */
export function formatDrillTargets({ repTarget, makeTarget }) {
  const shots = formatQuantity(repTarget, 'shot');
  return makeTarget === null ? shots : `${shots} · target ${formatQuantity(makeTarget, 'make')}`;
}

/** Formats totals against drill's rep target: "25 of 20 shots". */
export function formatDrillReps(drill, totals) {
  return `${totals.attempts} of ${formatQuantity(drill.repTarget, 'shot')}`;
}

/** Formats totals against drill's optional make target: "21 makes, target 20". */
export function formatDrillMakes(drill, totals) {
  const makes = formatQuantity(totals.makes, 'make');
  return drill.makeTarget === null ? makes : `${makes}, target ${drill.makeTarget}`;
}

/** Formats zoneIds as their names, or as a count when there are more than maxNameCount. */
export function formatZoneNames(zoneIds, maxNameCount = 2) {
  if (zoneIds.length > maxNameCount) return formatQuantity(zoneIds.length, 'zone');
  return zoneIds.map((zoneId) => getZone(zoneId).name).join(', ');
}

/** Formats zoneIds by the numbers on the court, where their names do not fit: "Zones 9, 13". */
export function formatZoneNumbers(zoneIds) {
  return `${zoneIds.length === 1 ? 'Zone' : 'Zones'} ${zoneIds.join(', ')}`;
}

import { z } from 'zod';

import { drillSchema } from '../../functions/domain/schemas.js';
import { getZone } from '../../functions/domain/zones.js';
import { parseCount } from '../live/setInput';

const DEFAULT_REP_TARGET = 20;

const NAMES_BY_ZONE_IDS = {
  '3,7': 'Baseline jumpers',
  '4,6': 'Elbow jumpers',
  '9,13': 'Corner threes',
  '10,12': 'Wing threes',
};
const NAMES_BY_REGION = { paint: 'Finishing', mid: 'Mid-range', three: 'Threes' };

/** Returns a default name for a drill in zoneIds (ascending), or an empty string for no zones. */
export function suggestDrillName(zoneIds) {
  const zones = zoneIds.map(getZone);
  if (zones.length === 0) return '';
  if (zones.length === 1) return zones[0].name;

  const { region } = zones[0];
  if (zones.some((zone) => zone.region !== region)) return `${zones.length}-spot shooting`;
  return NAMES_BY_ZONE_IDS[zoneIds.join()] ?? NAMES_BY_REGION[region];
}

const countTextSchema = z
  .string()
  .trim()
  .transform((text) => (text === '' ? null : parseCount(text)));

/** Parses the drill editor's values, whose targets are text, into a drill. */
export const drillFormSchema = z
  .looseObject({ repTarget: countTextSchema, makeTarget: countTextSchema })
  .pipe(drillSchema);

export function createDrillFormValues({ repTarget, makeTarget, ...fields }) {
  return { ...fields, repTarget: String(repTarget), makeTarget: String(makeTarget ?? '') };
}

// Ids depend only on the index, so identical workouts share one workout id on the server.
function getDrillId(index) {
  return `drill-${index + 1}`;
}

export function assignDrillIds(drills) {
  return drills.map((drill, index) => ({ ...drill, id: getDrillId(index) }));
}

/** Returns the blank drill to follow drills. It repeats the last drill's repTarget. */
export function createNextDrill(drills) {
  return {
    id: getDrillId(drills.length),
    name: '',
    zoneIds: [],
    repTarget: drills.at(-1)?.repTarget ?? DEFAULT_REP_TARGET,
    makeTarget: null,
  };
}

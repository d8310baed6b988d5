/** The 14 shooting zones, ordered by id. Left is the shooter's left when facing the basket. */
export const ZONES = [
  { id: 1, name: 'Restricted area', region: 'paint' },
  { id: 2, name: 'Paint', region: 'paint' },
  { id: 3, name: 'Left baseline', region: 'mid' },
  { id: 4, name: 'Left elbow', region: 'mid' },
  { id: 5, name: 'Top of key', region: 'mid' },
  { id: 6, name: 'Right elbow', region: 'mid' },
  { id: 7, name: 'Right baseline', region: 'mid' },
  { id: 8, name: 'Free throw', region: 'ft' },
  { id: 9, name: 'Left corner 3', region: 'three' },
  { id: 10, name: 'Left wing 3', region: 'three' },
  { id: 11, name: 'Top 3', region: 'three' },
  { id: 12, name: 'Right wing 3', region: 'three' },
  { id: 13, name: 'Right corner 3', region: 'three' },
  { id: 14, name: 'Deep 3', region: 'three' },
];

export const ZONE_IDS = ZONES.map((zone) => zone.id);

export function getZone(zoneId) {
  return ZONES[zoneId - 1];
}

const MIRRORED_ZONE_IDS = { 3: 7, 4: 6, 6: 4, 7: 3, 9: 13, 10: 12, 12: 10, 13: 9 };

/** Returns the id of the same zone on the other side of the court, or null for a centre zone. */
export function getMirroredZoneId(zoneId) {
  return MIRRORED_ZONE_IDS[zoneId] ?? null;
}

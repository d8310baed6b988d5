import { COLORS, COURT_COLORS } from '../../constants/theme';
import { getZone } from '../../functions/domain/zones.js';
import { toggleItem } from '../../utils/workoutBuilder/lists';
import { Court } from '../court/Court';

/** A court on which a tap adds or removes a zone. onChange receives the ids in ascending order. */
export function ZonePicker({ zoneIds, onChange }) {
  function getZoneAppearance(zoneId) {
    const isSelected = zoneIds.includes(zoneId);
    return {
      fill: isSelected ? COLORS.primary : COURT_COLORS.floorByRegion[getZone(zoneId).region],
      textColor: isSelected ? COLORS.textOnAccent : COLORS.textSecondary,
      headline: String(zoneId),
      icon: isSelected ? 'check-bold' : undefined,
      isSmall: true,
      isSelected,
      description: isSelected ? 'in this drill' : 'not in this drill',
    };
  }

  function toggleZone(zoneId) {
    onChange(toggleItem(zoneIds, zoneId).sort((first, second) => first - second));
  }

  return <Court variant="floor" getZoneAppearance={getZoneAppearance} onZonePress={toggleZone} />;
}

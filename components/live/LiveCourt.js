import { COLORS, COURT_COLORS } from '../../constants/theme';
import { EMPTY_TOTALS } from '../../functions/domain/totals.js';
import { getZone } from '../../functions/domain/zones.js';
import { describeTotals, formatTotals } from '../../utils/format';
import { Court } from '../court/Court';

function getZoneColors({ zoneId, isSelected, isTarget, hasShots }) {
  if (isSelected) return { fill: COLORS.primary, textColor: COLORS.textOnAccent };
  if (isTarget) {
    return { fill: COURT_COLORS.targetZone, textColor: COLORS.text, iconColor: COLORS.primary };
  }
  return {
    fill: COURT_COLORS.floorByRegion[getZone(zoneId).region],
    textColor: hasShots ? COLORS.text : COLORS.textSecondary,
  };
}

/** The court for logging: each zone's tally, the selected zone, and the current drill's zones. */
export function LiveCourt({ width, zoneTotals, selectedZoneId, targetZoneIds = [], onZonePress }) {
  function getZoneAppearance(zoneId) {
    const totals = zoneTotals[zoneId] ?? EMPTY_TOTALS;
    const hasShots = totals.attempts > 0;
    const isSelected = zoneId === selectedZoneId;
    const isTarget = targetZoneIds.includes(zoneId);
    return {
      ...getZoneColors({ zoneId, isSelected, isTarget, hasShots }),
      headline: hasShots ? formatTotals(totals) : String(zoneId),
      icon: isTarget ? 'bullseye' : undefined,
      isSmall: !hasShots,
      isSelected,
      description: `${describeTotals(totals)}${isTarget ? ', target zone' : ''}`,
    };
  }

  return (
    <Court
      variant="floor"
      width={width}
      getZoneAppearance={getZoneAppearance}
      onZonePress={onZonePress}
    />
  );
}

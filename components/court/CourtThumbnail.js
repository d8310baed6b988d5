import { memo } from 'react';

import { COLORS, COURT_COLORS, RADII } from '../../constants/theme';
import { getHeatColor } from '../../utils/heatScale';
import { CourtDrawing } from './CourtDrawing';

/**
 * A court without labels. It highlights zoneIds, or colors by FG% each zone of zoneTotals that has
 * at least minAttempts.
 */
export const CourtThumbnail = memo(function CourtThumbnail({
  width = 52,
  zoneIds,
  zoneTotals,
  minAttempts = 1,
}) {
  function getFill(zoneId) {
    if (zoneIds?.includes(zoneId)) return COLORS.primary;
    if (zoneTotals?.[zoneId]?.attempts >= minAttempts) return getHeatColor(zoneTotals[zoneId]).fill;
    return COURT_COLORS.emptyZone;
  }

  return <CourtDrawing width={width} getFill={getFill} borderRadius={RADII.thumbnail} />;
});

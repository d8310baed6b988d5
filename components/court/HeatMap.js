import { COLORS, COURT_COLORS } from '../../constants/theme';
import { calculateFieldGoalPercentage, EMPTY_TOTALS } from '../../functions/domain/totals.js';
import { describeTotals, formatTotals, NO_VALUE } from '../../utils/format';
import { getHeatColor, MIN_SAMPLE_ATTEMPTS } from '../../utils/heatScale';
import { formatDifference } from '../../utils/stats/percentages';
import { calculateProDifference, getProDifferenceColor } from '../../utils/stats/proAverages';
import { Court } from './Court';

const LOW_SAMPLE_LABEL = 'low sample';
const GREY_ZONE = { fill: COURT_COLORS.emptyZone, textColor: COLORS.textSecondary };

function getLowSampleAppearance(totals) {
  const hasShots = totals.attempts > 0;
  return {
    ...GREY_ZONE,
    headline: hasShots ? formatTotals(totals) : NO_VALUE,
    caption: LOW_SAMPLE_LABEL,
    description: `${hasShots ? `${totals.makes} of ${totals.attempts}` : 'no shots'}, ${LOW_SAMPLE_LABEL}`,
  };
}

function getProComparisonAppearance(zoneId, totals) {
  const difference = calculateProDifference(zoneId, totals);
  const color = getProDifferenceColor(difference);
  return {
    fill: color.fill,
    textColor: color.text,
    headline: formatDifference(difference),
    caption: formatTotals(totals),
    description: `${describeTotals(totals)}, ${formatDifference(difference)} vs. pros`,
  };
}

/**
 * The court with each zone's counts and FG%, or its distance from the NBA average.
 * One session's map sets isSingleSession, and gives FG% however few the attempts.
 */
export function HeatMap({
  zoneTotals,
  isSingleSession = false,
  isComparedWithPros = false,
  onZonePress,
}) {
  function getZoneAppearance(zoneId) {
    const totals = zoneTotals[zoneId] ?? EMPTY_TOTALS;
    if (!isSingleSession && totals.attempts < MIN_SAMPLE_ATTEMPTS) {
      return getLowSampleAppearance(totals);
    }

    const description = describeTotals(totals);
    if (totals.attempts === 0) {
      return { ...GREY_ZONE, headline: NO_VALUE, isSmall: true, description };
    }

    if (isComparedWithPros) return getProComparisonAppearance(zoneId, totals);

    const color = getHeatColor(totals);
    return {
      fill: color.fill,
      textColor: color.text,
      headline: calculateFieldGoalPercentage(totals).toFixed(1),
      suffix: '%',
      caption: formatTotals(totals),
      description,
    };
  }

  return <Court getZoneAppearance={getZoneAppearance} onZonePress={onZonePress} />;
}

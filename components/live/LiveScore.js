import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { getZone } from '../../functions/domain/zones.js';
import { describeTotals } from '../../utils/format';
import { ROW_HEIGHTS } from '../../utils/live/liveLayout';
import { AppText } from '../common/AppText';
import { Figure, PercentageFigure } from '../common/Figure';
import { Pill } from '../common/Pill';

/** Returns smaller FIGURE_SIZES keys as attempts gains digits, so that the score fits 360 points. */
function getFigureSizes(attempts) {
  if (attempts >= 10_000) return { count: 'md', percentage: 'md', compact: 'sm' };
  if (attempts >= 1000) return { count: 'lg', percentage: 'lg', compact: 'md' };
  if (attempts >= 100) return { count: 'xl', percentage: 'xl', compact: 'lg' };
  return { count: 'xxl', percentage: 'xl', compact: 'lg' };
}

function ScoreFigures({ totals, countSize, percentageSize, style, children }) {
  return (
    <View
      accessible
      aria-label={`Session total, ${describeTotals(totals)}`}
      style={[styles.figures, style]}
    >
      <Figure value={totals.makes} suffix={`/${totals.attempts}`} size={countSize} />
      {children}
      <PercentageFigure
        totals={totals}
        size={percentageSize}
        color={totals.attempts > 0 ? COLORS.primary : COLORS.textInactive}
      />
    </View>
  );
}

function ScoreStatus({ selectedZoneId, streakLabel }) {
  if (selectedZoneId === null) {
    return <Pill icon="gesture-tap" label="Tap a zone to start" color={COLORS.primary} />;
  }
  if (streakLabel) return <Pill icon="fire" label={streakLabel} color={COLORS.warning} />;
  return (
    <AppText variant="captionStrong" color={COLORS.textSecondary} numberOfLines={1}>
      {getZone(selectedZoneId).name}
    </AppText>
  );
}

/** The session's totals and FG%, around the run of makes or else the selected zone's name. */
export function LiveScore({ totals, selectedZoneId, streakLabel }) {
  const sizes = getFigureSizes(totals.attempts);
  return (
    <ScoreFigures
      totals={totals}
      countSize={sizes.count}
      percentageSize={sizes.percentage}
      style={styles.row}
    >
      <View style={styles.status}>
        <ScoreStatus selectedZoneId={selectedZoneId} streakLabel={streakLabel} />
      </View>
    </ScoreFigures>
  );
}

/** The score for the header of a short screen. */
export function CompactLiveScore({ totals }) {
  const size = getFigureSizes(totals.attempts).compact;
  return (
    <ScoreFigures totals={totals} countSize={size} percentageSize={size} style={styles.compact} />
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', alignItems: 'center' },
  row: { height: ROW_HEIGHTS.score },
  compact: { gap: SPACING.md },
  status: { flex: 1, alignItems: 'center', paddingTop: SPACING.xs },
});

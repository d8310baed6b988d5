import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { getZone } from '../../functions/domain/zones.js';
import { describeTotals } from '../../utils/format';
import { ROW_HEIGHTS } from '../../utils/live/liveLayout';
import { AppText } from '../common/AppText';
import { Figure, PercentageFigure } from '../common/Figure';
import { Pill } from '../common/Pill';

// From this many attempts on, the figures are one size smaller so that they fit a narrow screen.
const LONG_SCORE_ATTEMPTS = 1000;

function ScoreFigures({ totals, countSize, percentageSize, style, children }) {
  return (
    <View
      accessible
      aria-label={`Session total, ${describeTotals(totals)}`}
      style={[styles.figures, style]}
    >
      <Figure value={totals.makes} suffix={`/${totals.attempts}`} size={countSize} />
      {children}
      <PercentageFigure totals={totals} size={percentageSize} color={COLORS.primary} />
    </View>
  );
}

/** The session's totals and FG%, around the run of makes or else the selected zone's name. */
export function LiveScore({ totals, selectedZoneId, streakLabel }) {
  const isLong = totals.attempts >= LONG_SCORE_ATTEMPTS;
  return (
    <ScoreFigures
      totals={totals}
      countSize={isLong ? 'lg' : 'xxl'}
      percentageSize={isLong ? 'lg' : 'xl'}
      style={styles.row}
    >
      <View style={styles.status}>
        {streakLabel && <Pill icon="fire" label={streakLabel} color={COLORS.warning} />}
        {!streakLabel && selectedZoneId && (
          <AppText variant="captionStrong" color={COLORS.textSecondary} numberOfLines={1}>
            {getZone(selectedZoneId).name}
          </AppText>
        )}
      </View>
    </ScoreFigures>
  );
}

/** The score for the header of a short screen. */
export function CompactLiveScore({ totals }) {
  const size = totals.attempts >= LONG_SCORE_ATTEMPTS ? 'md' : 'lg';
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

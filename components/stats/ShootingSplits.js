import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { describeTotals, formatTotals } from '../../utils/format';
import { calculateSplits } from '../../utils/stats/shotValues';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { PercentageFigure } from '../common/Figure';

const SINGLE_LINE_PROPS = {
  color: COLORS.textSecondary,
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
};

function SplitTile({ label, totals }) {
  return (
    <Card accessible aria-label={`${label} split, ${describeTotals(totals)}`} style={styles.tile}>
      <AppText variant="overline" style={styles.label} {...SINGLE_LINE_PROPS}>
        {label}
      </AppText>
      <PercentageFigure totals={totals} />
      <AppText variant="caption" {...SINGLE_LINE_PROPS}>
        {formatTotals(totals)}
      </AppText>
    </Card>
  );
}

/** The 2-point, 3-point and free-throw totals of zoneTotals. */
export function ShootingSplits({ zoneTotals }) {
  const { twoPoint, threePoint, freeThrow } = calculateSplits(zoneTotals);
  return (
    <View style={styles.row}>
      <SplitTile label="2-point" totals={twoPoint} />
      <SplitTile label="3-point" totals={threePoint} />
      <SplitTile label="Free throw" totals={freeThrow} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  label: { letterSpacing: 0.2 },
  tile: { flex: 1, gap: 0, padding: SPACING.md, paddingRight: 0 },
});

import { StyleSheet, View } from 'react-native';

import { COLORS, SIZES, SPACING } from '../../constants/theme';
import { PRO_AVERAGES_CREDIT, PRO_BAND_LABELS } from '../../utils/stats/proAverages';
import { AppText } from '../common/AppText';
import { HeatLegend } from '../court/HeatLegend';
import { HeatMap } from '../court/HeatMap';
import { Toggle } from '../form/Toggle';

/** The heat map and its legend, with the switch that compares each zone with NBA averages. */
export function ComparableHeatMap({
  zoneTotals,
  isComparedWithPros,
  onComparisonChange,
  onZonePress,
}) {
  return (
    <View style={styles.container}>
      <HeatMap
        zoneTotals={zoneTotals}
        isComparedWithPros={isComparedWithPros}
        onZonePress={onZonePress}
      />
      <HeatLegend bandLabels={isComparedWithPros ? PRO_BAND_LABELS : undefined} />
      <View>
        <View style={styles.switchRow}>
          <View style={styles.switchText}>
            <AppText variant="bodyStrong">vs. pros</AppText>
            <AppText variant="caption" color={COLORS.textSecondary}>
              Your FG% minus the NBA average
            </AppText>
          </View>
          <Toggle
            accessibilityLabel="vs. pros"
            value={isComparedWithPros}
            onChange={onComparisonChange}
          />
        </View>
        {isComparedWithPros && (
          <AppText variant="micro" color={COLORS.textSecondary} style={styles.credit}>
            {PRO_AVERAGES_CREDIT}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  switchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
  },
  switchText: { flex: 1 },
  credit: { marginTop: SPACING.xs },
});

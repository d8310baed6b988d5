import { StyleSheet, View } from 'react-native';

import { COLORS, COURT_COLORS, HEAT_COLORS, RADII, SPACING } from '../../constants/theme';
import { HEAT_BAND_LABELS } from '../../utils/heatScale';
import { AppText } from '../common/AppText';

/** Explains a heat map's colors. bandLabels has one label for each of HEAT_COLORS. */
export function HeatLegend({ bandLabels = HEAT_BAND_LABELS }) {
  const items = [
    ...bandLabels.map((label, index) => ({ label, fill: HEAT_COLORS[index].fill })),
    { label: 'low sample', fill: COURT_COLORS.emptyZone },
  ];

  return (
    <View aria-hidden style={styles.row}>
      {items.map(({ label, fill }) => (
        <View key={label} style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: fill }]} />
          <AppText
            variant="micro"
            color={COLORS.textSecondary}
            align="center"
            allowFontScaling={false}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  item: { flexGrow: 1, minWidth: 44, gap: SPACING.xs },
  swatch: { height: 6, borderRadius: RADII.pill },
});

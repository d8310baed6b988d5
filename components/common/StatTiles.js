import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { Figure } from './Figure';

/** A row of figures. Each of tiles is `{ label, value, suffix?, color? }`. */
export function StatTiles({ tiles }) {
  return (
    <View style={styles.row}>
      {tiles.map(({ label, value, suffix = '', color }) => (
        <View key={label} accessible aria-label={`${label}: ${value}${suffix}`} style={styles.tile}>
          <Figure value={value} suffix={suffix} color={color} />
          <AppText
            variant="overline"
            color={COLORS.textSecondary}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  label: { marginRight: SPACING.xs, letterSpacing: 0.2 },
  tile: {
    flex: 1,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: COLORS.card,
  },
});

import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { CardList } from '../common/CardList';
import { Pulse } from '../common/Pulse';

/** The loading state: one card for each of blockHeights, then a list of rowCount rows. */
export function Skeleton({ blockHeights = [], rowCount = 0 }) {
  return (
    <Pulse accessible role="progressbar" aria-label="Loading" style={styles.container}>
      {blockHeights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
      {rowCount > 0 && (
        <CardList>
          {Array.from({ length: rowCount }, (_, index) => (
            <View key={index} style={styles.row}>
              <View style={styles.square} />
              <View style={styles.lines}>
                <View style={[styles.line, styles.title]} />
                <View style={[styles.line, styles.subtitle]} />
              </View>
            </View>
          ))}
        </CardList>
      )}
    </Pulse>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  block: { borderRadius: RADII.card, backgroundColor: COLORS.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  square: {
    width: SIZES.iconSquare,
    height: SIZES.iconSquare,
    borderRadius: RADII.control,
    backgroundColor: COLORS.control,
  },
  lines: { flex: 1, gap: SPACING.sm },
  line: { height: SPACING.md, borderRadius: RADII.pill, backgroundColor: COLORS.control },
  title: { width: '60%' },
  subtitle: { width: '35%' },
});

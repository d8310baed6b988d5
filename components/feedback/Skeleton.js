import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { CardList } from '../common/CardList';
import { Pulse } from '../common/Pulse';
import { CourtDrawing } from '../court/CourtDrawing';

const MIN_HEIGHT_WITH_LINES = 64;
const MIN_HEIGHT_WITH_BAR = 88;

function SkeletonLines() {
  return (
    <View style={styles.lines}>
      <View style={[styles.line, styles.title]} />
      <View style={[styles.line, styles.subtitle]} />
    </View>
  );
}

function SkeletonBlock({ height }) {
  const courtWidth = useWindowDimensions().width - 2 * SPACING.lg;
  if (height === 'court') return <CourtDrawing width={courtWidth} getFill={() => COLORS.card} />;

  return (
    <View style={[styles.block, { height }]}>
      {height >= MIN_HEIGHT_WITH_LINES && <SkeletonLines />}
      {height >= MIN_HEIGHT_WITH_BAR && <View style={[styles.line, styles.bar]} />}
    </View>
  );
}

/**
 * The loading state: one card for each of blockHeights, then a list of rowCount rows. The height
 * 'court' draws a blank court.
 */
export function Skeleton({ blockHeights = [], rowCount = 0 }) {
  return (
    <Pulse accessible role="progressbar" aria-label="Loading" style={styles.container}>
      {blockHeights.map((height, index) => (
        <SkeletonBlock key={index} height={height} />
      ))}
      {rowCount > 0 && (
        <CardList>
          {Array.from({ length: rowCount }, (_, index) => (
            <View key={index} style={styles.row}>
              <View style={styles.square} />
              <SkeletonLines />
            </View>
          ))}
        </CardList>
      )}
    </Pulse>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  block: { padding: SPACING.lg, borderRadius: RADII.card, backgroundColor: COLORS.card },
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
  bar: { height: 6 },
});

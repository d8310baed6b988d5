import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { getDrillTotals } from '../../functions/domain/progress.js';
import { AppText } from '../common/AppText';
import { PercentageFigure } from '../common/Figure';

// The window width that two columns need: paddings and figures, plus an average for each character.
const TWO_COLUMN_BASE_WIDTH = 170;
const TWO_COLUMN_CHARACTER_WIDTH = 12.5;

/** The FG% of each of drills, in two columns if the longest name fits, and otherwise in one. */
export function DrillPercentages({ drills, drillTotals }) {
  const { width, fontScale } = useWindowDimensions();
  const maxNameLength = Math.max(...drills.map((drill) => drill.name.length));
  const twoColumnWidth =
    TWO_COLUMN_BASE_WIDTH + maxNameLength * TWO_COLUMN_CHARACTER_WIDTH * fontScale;
  const hasTwoColumns = drills.length > 1 && width >= twoColumnWidth;

  return (
    <View style={styles.grid}>
      {drills.map((drill, index) => (
        <View
          key={drill.id}
          style={[
            styles.cell,
            hasTwoColumns && (index % 2 === 0 ? styles.leftCell : styles.rightCell),
          ]}
        >
          <AppText variant="caption" color={COLORS.textSecondary} style={styles.name}>
            {drill.name}
          </AppText>
          <PercentageFigure totals={getDrillTotals(drill, drillTotals)} size="sm" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: -SPACING.xs,
  },
  cell: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  leftCell: { width: '49%', justifyContent: 'flex-start' },
  rightCell: { width: '49%', justifyContent: 'flex-end' },
  name: { flexShrink: 1 },
});

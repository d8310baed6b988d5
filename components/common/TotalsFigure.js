import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/theme';
import { formatTotals } from '../../utils/format';
import { AppText } from './AppText';
import { PercentageFigure } from './Figure';

/** The FG% of totals above its makes and attempts, for the end of a row. */
export function TotalsFigure({ totals }) {
  return (
    <View style={styles.column}>
      <PercentageFigure totals={totals} />
      <AppText variant="caption" color={COLORS.textSecondary}>
        {formatTotals(totals)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end' },
});

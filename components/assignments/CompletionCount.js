import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Figure } from '../common/Figure';

/** Shows "4/9 done". */
export function CompletionCount({ completedCount, totalCount }) {
  const isComplete = totalCount > 0 && completedCount === totalCount;
  return (
    <View style={styles.row}>
      <Figure
        value={`${completedCount}/${totalCount}`}
        color={isComplete ? COLORS.success : COLORS.text}
      />
      <AppText variant="caption" color={COLORS.textSecondary}>
        done
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
});

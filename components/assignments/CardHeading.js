import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';

/** The first row of an assignment's or assignee's card. Unlike ListRow, it never truncates title. */
export function CardHeading({ leading, title, subtitle, trailing }) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color={COLORS.textSecondary}>
          {subtitle}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, marginRight: -SPACING.sm },
});

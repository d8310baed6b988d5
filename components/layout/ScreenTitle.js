import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { wrapAtSeparators } from '../../utils/lineBreaks';
import { AppText } from '../common/AppText';

const MAX_FULL_SIZE_LENGTH = 24;

export function ScreenTitle({ title, subtitle, trailing }) {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={title.length > MAX_FULL_SIZE_LENGTH ? 'longTitle' : 'title'}
        >
          {title}
        </AppText>
        {subtitle && <AppText color={COLORS.textSecondary}>{wrapAtSeparators(subtitle)}</AppText>}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.sm },
  text: { flex: 1 },
});

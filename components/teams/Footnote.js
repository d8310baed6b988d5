import { StyleSheet, View } from 'react-native';

import { COLORS, ICON_SIZES, SPACING } from '../../constants/theme';
import { preventOrphan } from '../../utils/lineBreaks';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function Footnote({ icon, text }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={ICON_SIZES.sm} color={COLORS.textSecondary} />
      <AppText variant="caption" color={COLORS.textSecondary} style={styles.text}>
        {preventOrphan(text)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});

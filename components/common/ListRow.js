import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Subtitle } from './Subtitle';

/** A title and subtitle between leading and trailing elements. badge follows the subtitle. */
export function ListRow({
  leading,
  title,
  titleColor,
  subtitle,
  badge,
  trailing,
  hasChevron = false,
  style,
  ...containerProps
}) {
  const Container = containerProps.onPress ? PressableScale : View;
  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {leading}
      <View style={styles.body}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        <View style={styles.details}>
          {subtitle ? <Subtitle text={subtitle} /> : null}
          {badge}
        </View>
      </View>
      {trailing}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" color={COLORS.textSecondary} />
        </View>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  body: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  chevron: { marginHorizontal: -SPACING.xs },
});

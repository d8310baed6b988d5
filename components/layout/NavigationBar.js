import { StyleSheet, View } from 'react-native';

import { ICON_SIZES, SIZES, SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

/** A screen's top bar. Pass onBack for a detail screen or onClose for a task, and onOpenMenu for options. */
export function NavigationBar({ title, onBack, onClose, onOpenMenu }) {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {onBack && (
          <IconButton
            icon="chevron-left"
            iconSize={ICON_SIZES.lg}
            accessibilityLabel="Back"
            onPress={onBack}
          />
        )}
        {onClose && (
          <IconButton
            icon="close"
            iconSize={ICON_SIZES.lg}
            accessibilityLabel="Close"
            onPress={onClose}
          />
        )}
      </View>
      {title && (
        <AppText
          role="heading"
          variant="bodyStrong"
          align="center"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={styles.side}>
        {onOpenMenu && (
          <IconButton
            icon="dots-horizontal"
            iconSize={ICON_SIZES.lg}
            accessibilityLabel="More options"
            onPress={onOpenMenu}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: SIZES.navigationBar,
    paddingHorizontal: SPACING.xs,
  },
  side: { width: SIZES.touchTarget },
  title: { flex: 1 },
});

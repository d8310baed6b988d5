import { Platform, StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';

/** badgeCount is the number of assignments not started. */
export function TabButton({ title, icon, badgeCount = 0, isSelected, onPress }) {
  const accessibilityLabel = badgeCount > 0 ? `${title}, ${badgeCount} not started` : title;
  return (
    <PressableScale
      role="tab"
      aria-label={accessibilityLabel}
      // iOS has no trait for the tab role, so VoiceOver would not name it.
      aria-valuetext={Platform.select({ ios: 'tab' })}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={icon} size={26} color={isSelected ? COLORS.primary : COLORS.textInactive} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <AppText variant="microStrong" color={COLORS.textOnAccent} allowFontScaling={false}>
              {badgeCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant="microStrong" color={isSelected ? COLORS.text : COLORS.textInactive}>
        {title}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2, minHeight: 50 },
  badge: {
    position: 'absolute',
    top: -SPACING.xs,
    right: -SPACING.md,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.primary,
  },
});

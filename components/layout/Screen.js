import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '../../constants/theme';

/** The padding of a screen's content, for the contentContainerStyle of a virtualized list. */
export const SCREEN_PADDING = {
  flexGrow: 1,
  paddingHorizontal: SPACING.lg,
  paddingBottom: SPACING.xl,
};

/**
 * The frame of every screen: safe areas, keyboard avoidance, and a fixed header and footer.
 * With isScrollable false, children fill the frame without padding.
 */
export function Screen({
  header,
  footer,
  backdrop,
  hasGradient = false,
  isScrollable = true,
  scrollViewRef,
  children,
}) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom },
      ]}
    >
      {hasGradient && (
        <LinearGradient
          colors={[COLORS.headerGradient, COLORS.background]}
          style={styles.gradient}
        />
      )}
      {backdrop}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.background },
  fill: { flex: 1 },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: 380 },
  content: { ...SCREEN_PADDING, gap: SPACING.md },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

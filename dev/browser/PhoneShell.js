import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayHost } from '../../components/overlay/Overlay';
import { PAPER_THEME } from '../../constants/libraryThemes';
import { COLORS, RADII, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { ShareSheet } from './ShareSheet';

const MIN_NOTCHED_PHONE_HEIGHT = 780;
const NOTCHED_PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const SMALL_PHONE_INSETS = { top: 24, right: 0, bottom: 16, left: 0 };

/** Supplies a phone's safe-area insets, and draws what its system would: the bars and the share sheet. */
export function PhoneShell({ children }) {
  const isNotched = useWindowDimensions().height >= MIN_NOTCHED_PHONE_HEIGHT;
  const insets = isNotched ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS;

  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={insets}>
        <PaperProvider theme={PAPER_THEME}>
          <OverlayHost>
            {children}
            <ShareSheet />
          </OverlayHost>
        </PaperProvider>
      </SafeAreaInsetsContext>
      <View aria-hidden style={[styles.statusBar, { height: insets.top }]}>
        <Text style={styles.time}>9:41</Text>
        <View style={styles.battery}>
          <View style={styles.batteryLevel} />
        </View>
      </View>
      <View style={[styles.homeIndicator, { bottom: insets.bottom / 4 }]} />
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  statusBar: {
    position: 'absolute',
    top: 0,
    left: SPACING.xxl,
    right: SPACING.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  time: { ...TYPOGRAPHY.captionStrong, color: COLORS.text },
  battery: {
    width: 24,
    height: 12,
    padding: 1,
    borderWidth: 1,
    borderColor: COLORS.textInactive,
    borderRadius: 4,
  },
  batteryLevel: { width: '80%', height: '100%', borderRadius: 2, backgroundColor: COLORS.text },
  homeIndicator: {
    position: 'absolute',
    alignSelf: 'center',
    width: 134,
    height: 5,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.text,
    pointerEvents: 'none',
  },
});

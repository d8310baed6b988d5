import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { OverlayHost } from './components/overlay/Overlay';
import { FONT_ASSETS } from './constants/fontAssets';
import { PAPER_THEME } from './constants/libraryThemes';
import { COLORS } from './constants/theme';
import { AuthProvider } from './contexts/AuthContext';
import { DependenciesContext } from './contexts/DependenciesContext';
import { ReducedMotionProvider } from './contexts/ReducedMotionContext';
import { ToastProvider } from './contexts/ToastContext';
import { RootNavigator } from './navigation/RootNavigator';

/** The whole app. DependenciesContext describes dependencies. */
export function App({ dependencies }) {
  const { SafeAreaProvider } = dependencies;
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  return (
    <DependenciesContext value={dependencies}>
      <GestureHandlerRootView style={styles.root}>
        <StatusBar style="light" />
        <SafeAreaProvider>
          <ReducedMotionProvider>
            <PaperProvider theme={PAPER_THEME}>
              <ToastProvider>
                <OverlayHost>
                  <AuthProvider>{(areFontsLoaded || fontError) && <RootNavigator />}</AuthProvider>
                </OverlayHost>
              </ToastProvider>
            </PaperProvider>
          </ReducedMotionProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DependenciesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.background },
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { NativeDatePicker } from '../components/datePicker/NativeDatePicker';
import { haptics } from '../services/platform/haptics';
import { keepAwake } from '../services/platform/keepAwake';
import { createNetwork } from '../services/platform/network';
import { createShareSheet } from '../services/platform/shareSheet';
import { createSplashScreen } from '../services/platform/splashScreen';

/** Returns every dependency of <App> except firebase and signInProvider. Call it once, at startup. */
export function createPhoneDependencies() {
  return {
    storage: AsyncStorage,
    network: createNetwork(),
    appState: AppState,
    clock: { now: () => Date.now() },
    createId: randomUUID,
    haptics,
    keepAwake,
    clipboard: Clipboard,
    shareSheet: createShareSheet(),
    splashScreen: createSplashScreen(),
    DatePicker: NativeDatePicker,
    SafeAreaProvider,
  };
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';

import { createPhoneDependencies } from '../../config/phoneDependencies';
import { createAuthStorage } from '../../services/authStorage';
import { createEmulatorFirebase } from '../emulatorFirebase';
import { devSignInProvider } from '../signIn/devSignInProvider';

export const dependencies = {
  ...createPhoneDependencies(),
  firebase: createEmulatorFirebase({
    // The emulators run on the computer that served the bundle.
    host: new URL(`http://${Constants.expoConfig.hostUri}`).hostname,
    persistence: getReactNativePersistence(createAuthStorage(AsyncStorage)),
  }),
  signInProvider: devSignInProvider,
};

import { render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { AppleAuthenticationButton } from 'expo-apple-authentication';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Platform } from 'react-native';

import { GoogleSignInButton } from '../../components/account/GoogleSignInButton';
import { readEnvironment } from '../../config/environment';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-splash-screen');

// No test here signs in, so Firebase sends no request.
const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-spotup',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'web-client-id',
};

beforeEach(() => {
  Object.assign(process.env, VARIABLES);
});

test("opens on Sign In with the platform's own button", async () => {
  jest.requireActual('../../index');
  const [RootComponent] = registerRootComponent.mock.lastCall;

  render(<RootComponent />);
  await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled());

  const ExpectedButton = Platform.select({
    ios: AppleAuthenticationButton,
    android: GoogleSignInButton,
  });
  expect(screen.UNSAFE_queryAllByType(ExpectedButton)).toHaveLength(1);
});

test.each(Object.keys(VARIABLES))('names %s when it is missing', (name) => {
  delete process.env[name];

  expect(readEnvironment).toThrow(name);
});

test('treats a blank variable as missing', () => {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = ' ';

  expect(readEnvironment).toThrow('EXPO_PUBLIC_FIREBASE_API_KEY');
});

import appConfig from '../app.json';
import { AppleSignInButton } from '../components/account/AppleSignInButton';
import { createAppleSignIn } from '../services/platform/appleSignIn';

export function createSignInProvider() {
  return { ...createAppleSignIn(appConfig.expo.ios.bundleIdentifier), Button: AppleSignInButton };
}

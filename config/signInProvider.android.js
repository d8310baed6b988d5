import { GoogleSignInButton } from '../components/account/GoogleSignInButton';
import { createGoogleSignIn } from '../services/platform/googleSignIn';

export function createSignInProvider({ googleWebClientId }) {
  return { ...createGoogleSignIn(googleWebClientId), Button: GoogleSignInButton };
}

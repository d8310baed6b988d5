import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { GoogleAuthProvider } from 'firebase/auth';

async function getCredential() {
  await GoogleSignin.hasPlayServices();
  const { type, data } = await GoogleSignin.signIn();
  if (type !== 'success') throw new Error(`Google sign-in returned the type "${type}"`);

  return { credential: GoogleAuthProvider.credential(data.idToken), displayName: data.user.name };
}

/** webClientId is the Firebase project's OAuth web client, which is the ID token's audience. */
export function createGoogleSignIn(webClientId) {
  GoogleSignin.configure({ webClientId });

  return {
    getCredential,
    // Without this, the next sign-in skips the account chooser.
    signOut: () => GoogleSignin.signOut(),
    revokeAccess: () => GoogleSignin.revokeAccess(),
  };
}

import { GoogleAuthProvider } from 'firebase/auth';

/** The Auth emulator accepts unsigned JSON claims in place of a Google ID token. */
export function createEmulatorCredential(email) {
  return GoogleAuthProvider.credential(JSON.stringify({ sub: email, email, email_verified: true }));
}

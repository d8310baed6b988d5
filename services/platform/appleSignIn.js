import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { OAuthProvider } from 'firebase/auth';

const PROVIDER_ID = 'apple.com';
const REVOCATION_TIMEOUT_MS = 10_000;

async function getCredential() {
  // Apple signs the nonce's hash, and Firebase compares that hash with the raw value.
  const rawNonce = randomUUID();
  const { identityToken, fullName } = await signInAsync({
    nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
  });

  return {
    credential: new OAuthProvider(PROVIDER_ID).credential({ idToken: identityToken, rawNonce }),
    // Apple gives the name only at the first sign-in.
    displayName: [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ') || null,
  };
}

/** An authorization code expires after 5 minutes, so this asks the user to confirm with Apple again. */
async function requestAuthorizationCode(firebaseUser) {
  const { user: appleUserId, authorizationCode } = await signInAsync();
  if (!firebaseUser.providerData.some(({ uid }) => uid === appleUserId)) {
    throw new Error("The device's Apple account is not the signed-in user's");
  }
  return authorizationCode;
}

// The SDK's revokeAccessToken accepts only an access token. This is the request of Firebase's iOS client.
async function revokeAuthorization({ config, currentUser }, bundleIdentifier) {
  const body = JSON.stringify({
    providerId: PROVIDER_ID,
    tokenType: 'CODE',
    token: await requestAuthorizationCode(currentUser),
    idToken: await currentUser.getIdToken(),
  });
  const url = `${config.apiScheme}://${config.apiHost}/v2/accounts:revokeToken?key=${config.apiKey}`;

  const abortController = new AbortController();
  const timeoutId = setTimeout(() => abortController.abort(), REVOCATION_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Ios-Bundle-Identifier': bundleIdentifier },
      body,
      signal: abortController.signal,
    });
    if (!response.ok) throw new Error(`accounts:revokeToken returned status ${response.status}`);
  } finally {
    clearTimeout(timeoutId);
  }
}

export function createAppleSignIn(bundleIdentifier) {
  return {
    getCredential,
    // Apple keeps no session in the app.
    signOut: async () => {},
    revokeAccess: (auth) => revokeAuthorization(auth, bundleIdentifier),
  };
}

import { createGoogleCredential } from '../firebaseClient';

/** Signs in as provider.identity, which a test can replace. Its functions are Jest mocks. */
export function createFakeSignInProvider(identity) {
  const provider = {
    identity,
    getCredential: jest.fn(async () => ({
      credential: createGoogleCredential(provider.identity),
      displayName: provider.identity.displayName,
    })),
    signOut: jest.fn(async () => {}),
    revokeAccess: jest.fn(async () => {}),
  };
  return provider;
}

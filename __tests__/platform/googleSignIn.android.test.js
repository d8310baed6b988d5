import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { createGoogleSignIn } from '../../services/platform/googleSignIn';

const WEB_CLIENT_ID = 'web-client-id';

test('requests an ID token for the web client', () => {
  const configure = jest.spyOn(GoogleSignin, 'configure');

  createGoogleSignIn(WEB_CLIENT_ID);

  expect(configure).toHaveBeenCalledWith({ webClientId: WEB_CLIENT_ID });
});

test("returns a Firebase credential and the Google account's name", async () => {
  const result = await createGoogleSignIn(WEB_CLIENT_ID).getCredential();

  expect(result).toMatchObject({
    credential: { providerId: 'google.com', idToken: 'mockIdToken' },
    displayName: 'mockFullName',
  });
});

test('rejects when the user cancels', async () => {
  jest.spyOn(GoogleSignin, 'signIn').mockResolvedValueOnce({ type: 'cancelled', data: null });

  await expect(createGoogleSignIn(WEB_CLIENT_ID).getCredential()).rejects.toThrow('cancelled');
});

test.each(['signOut', 'revokeAccess'])('passes %s on to Google', async (methodName) => {
  const googleMethod = jest.spyOn(GoogleSignin, methodName);

  await createGoogleSignIn(WEB_CLIENT_ID)[methodName]();

  expect(googleMethod).toHaveBeenCalledTimes(1);
});

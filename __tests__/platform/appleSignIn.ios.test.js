import { signInAsync } from 'expo-apple-authentication';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { createAppleSignIn } from '../../services/platform/appleSignIn';
import { testTeardown } from '../support/teardown';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
// The library's own mock returns empty values.
jest.mock('expo-crypto', () => {
  const nodeCrypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: () => nodeCrypto.randomUUID(),
    digestStringAsync: async (algorithm, data) =>
      nodeCrypto.createHash(algorithm).update(data).digest('hex'),
  };
});

const APPLE_RESPONSE = {
  user: 'apple-user-id',
  identityToken: 'apple-identity-token',
  authorizationCode: 'apple-authorization-code',
  fullName: { givenName: 'Maya', familyName: 'Chen' },
};

const appleSignIn = createAppleSignIn('com.spotup.app');

beforeEach(() => {
  signInAsync.mockResolvedValue(APPLE_RESPONSE);
});

describe('getCredential', () => {
  test("returns a Firebase credential with Apple's identity token", async () => {
    const { credential } = await appleSignIn.getCredential();

    expect(credential).toMatchObject({ providerId: 'apple.com', idToken: 'apple-identity-token' });
  });

  test("gives Apple the SHA-256 of the credential's nonce", async () => {
    const { credential } = await appleSignIn.getCredential();

    const expectedNonce = createHash('sha256').update(credential.toJSON().nonce).digest('hex');
    expect(signInAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce: expectedNonce }));
  });

  test('uses a new nonce for each sign-in', async () => {
    await appleSignIn.getCredential();
    await appleSignIn.getCredential();

    const [[firstRequest], [secondRequest]] = signInAsync.mock.calls;
    expect(secondRequest.nonce).not.toBe(firstRequest.nonce);
  });

  test.each([
    [{ givenName: 'Maya', familyName: 'Chen' }, 'Maya Chen'],
    [{ givenName: 'Maya', familyName: null }, 'Maya'],
    [{ givenName: null, familyName: null }, null],
    [null, null],
  ])('converts the full name %j to the display name %j', async (fullName, expectedName) => {
    signInAsync.mockResolvedValue({ ...APPLE_RESPONSE, fullName });

    expect((await appleSignIn.getCredential()).displayName).toBe(expectedName);
  });

  test('rejects when the user cancels', async () => {
    signInAsync.mockRejectedValue(new Error('ERR_REQUEST_CANCELED'));

    await expect(appleSignIn.getCredential()).rejects.toThrow('ERR_REQUEST_CANCELED');
  });
});

describe('revokeAccess', () => {
  /** The Auth emulator has no accounts:revokeToken, so a loopback server records the request. */
  async function startAuthServer({ statusCode = 200, appleUserId = APPLE_RESPONSE.user } = {}) {
    const requests = [];
    const server = createServer(async (request, response) => {
      const { method, url, headers } = request;
      requests.push({ method, url, headers, body: JSON.parse(await text(request)) });
      response.writeHead(statusCode, { Connection: 'close' }).end();
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    testTeardown.addCallback(() => server.close());

    const auth = {
      config: {
        apiScheme: 'http',
        apiHost: `127.0.0.1:${server.address().port}`,
        apiKey: 'api-key',
      },
      currentUser: { providerData: [{ uid: appleUserId }], getIdToken: async () => 'id-token' },
    };
    return { auth, requests };
  }

  test('posts a new authorization code with the token type CODE', async () => {
    const { auth, requests } = await startAuthServer();

    await appleSignIn.revokeAccess(auth);

    expect(requests).toMatchObject([
      {
        method: 'POST',
        url: '/v2/accounts:revokeToken?key=api-key',
        headers: { 'x-ios-bundle-identifier': 'com.spotup.app' },
        body: {
          providerId: 'apple.com',
          tokenType: 'CODE',
          token: 'apple-authorization-code',
          idToken: 'id-token',
        },
      },
    ]);
  });

  test('rejects when the server refuses', async () => {
    const { auth } = await startAuthServer({ statusCode: 400 });

    await expect(appleSignIn.revokeAccess(auth)).rejects.toThrow('status 400');
  });

  test('does not revoke a different Apple account', async () => {
    const { auth, requests } = await startAuthServer({ appleUserId: 'other-apple-user-id' });

    await expect(appleSignIn.revokeAccess(auth)).rejects.toThrow('not the signed-in user');
    expect(requests).toHaveLength(0);
  });
});

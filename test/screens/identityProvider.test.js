// The real expo-auth-session, with the system browser, native hashing and `fetch` mocked.
import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createIdentityProvider } from '../../adapters/identityProvider';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomBytes: (length) => Uint8Array.from(crypto.randomBytes(length)),
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding = 'hex' } = {}) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const ISSUER = 'https://id.example.com';
const RESPONSES = {
  [`${ISSUER}/.well-known/openid-configuration`]: {
    authorization_endpoint: `${ISSUER}/authorize`,
    token_endpoint: `${ISSUER}/token`,
  },
  [`${ISSUER}/token`]: { access_token: 'access-token', id_token: 'id-token' },
};

const provider = createIdentityProvider({ providerId: 'oidc.id', issuer: ISSUER, clientId: 'app' });

function hashText(text, encoding) {
  return createHash('sha256').update(text).digest(encoding);
}

function getAuthorizationParameter(name) {
  const [url] = openAuthSessionAsync.mock.lastCall;
  return new URL(url).searchParams.get(name);
}

function redirectWith(parameters) {
  openAuthSessionAsync.mockImplementation(async () => {
    const query = new URLSearchParams({ state: getAuthorizationParameter('state'), ...parameters });
    return { type: 'success', url: `showcart://oauth?${query}` };
  });
}

beforeEach(() => {
  globalThis.fetch = jest.fn(async (url) => ({ headers: new Map(), json: () => RESPONSES[url] }));
  redirectWith({ code: 'authorization-code' });
});

test('the ID token comes with the nonce whose hash the provider received', async () => {
  const { providerId, idToken, rawNonce } = await provider.requestToken();

  expect([providerId, idToken]).toEqual(['oidc.id', 'id-token']);
  expect(getAuthorizationParameter('nonce')).toBe(hashText(rawNonce, 'hex'));
});

test('the code is exchanged with the verifier of the PKCE challenge', async () => {
  await provider.requestToken();

  const body = new URLSearchParams(fetch.mock.lastCall[1].body);
  expect(body.get('code')).toBe('authorization-code');
  expect(hashText(body.get('code_verifier'), 'base64url')).toBe(
    getAuthorizationParameter('code_challenge'),
  );
});

test('closing the browser gives no token', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

  expect(await provider.requestToken()).toBeNull();
});

test("declining on the provider's page gives no token", async () => {
  redirectWith({ error: 'access_denied' });

  expect(await provider.requestToken()).toBeNull();
});

test('a redirect with another state is refused', async () => {
  redirectWith({ code: 'authorization-code', state: 'other' });

  await expect(provider.requestToken()).rejects.toMatchObject({ code: 'state_mismatch' });
});

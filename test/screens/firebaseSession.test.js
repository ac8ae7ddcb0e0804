// The real Auth and Functions SDKs over the real secure storage adapter, with `fetch` mocked.
import { keychain } from './support/nativeKeychain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteApp, getApp } from 'firebase/app';
import { createAdapters } from '../../adapters/createAdapters';
import { createDeviceAdapters } from '../../adapters/deviceAdapters';
import { connectFirebase } from '../../adapters/firebase';
import { readStoredText } from './support/storedText';

jest.mock('firebase/firestore', () => ({ getFirestore: jest.fn() }));

const FIREBASE_CONFIG = { apiKey: 'key', projectId: 'demo-showcart', appId: 'app' };
const REFRESH_TOKEN = 'the-refresh-token';
const UNAUTHENTICATED = [401, { error: { status: 'UNAUTHENTICATED' } }];

function buildIdToken(issuedAt) {
  const claims = JSON.stringify({ sub: 'mina', iat: issuedAt, exp: issuedAt + 3600 });
  return `header.${Buffer.from(claims).toString('base64url')}.signature`;
}

// Each maps a request to `[status, body]`, keyed by the last segment of the URL's path.
let endpoints;

async function respondFromEndpoints(url, request) {
  const [status, body] = endpoints[url.split('?')[0].split(/[/:]/).at(-1)](request);
  return { status, ok: status === 200, json: async () => body };
}

async function startApp() {
  const deviceAdapters = createDeviceAdapters();
  const firebase = connectFirebase(FIREBASE_CONFIG, deviceAdapters.authPersistence);
  await firebase.auth.authStateReady();
  return { ...createAdapters({ firebase, deviceAdapters }), auth: firebase.auth };
}

async function startSignedIn() {
  const app = await startApp();
  await app.authService.signInWithToken('custom-token');
  return app;
}

beforeEach(() => {
  const tokens = { idToken: buildIdToken(1), refreshToken: REFRESH_TOKEN, expiresIn: '3600' };
  const refreshedTokens = {
    access_token: buildIdToken(2),
    refresh_token: REFRESH_TOKEN,
    expires_in: '3600',
  };
  endpoints = {
    signInWithCustomToken: () => [200, tokens],
    lookup: () => [200, { users: [{ localId: 'mina' }] }],
    token: jest.fn(() => [200, refreshedTokens]),
    cancelOrder: jest.fn(() => [200, { result: 'cancelled' }]),
  };
  globalThis.fetch = respondFromEndpoints;
});

afterEach(() => deleteApp(getApp()));

test('the session outlives a restart with no token in AsyncStorage', async () => {
  await startSignedIn();

  await deleteApp(getApp());
  const { auth } = await startApp();

  expect(auth.currentUser.uid).toBe('mina');
  expect(await readStoredText()).not.toMatch(new RegExp(`${REFRESH_TOKEN}|${buildIdToken(1)}`));
});

test('a reinstall discards the session that the Keychain kept', async () => {
  await startSignedIn();

  await deleteApp(getApp());
  await AsyncStorage.clear();
  const { auth } = await startApp();

  expect(auth.currentUser).toBeNull();
  expect(keychain.items.size).toBe(0);
});

test('signing out empties the secure storage', async () => {
  const { authService } = await startSignedIn();

  await authService.signOut();

  expect(keychain.items.size).toBe(0);
});

test('a session that is not persisted stays signed in with no stored token', async () => {
  const { authService } = await startSignedIn();

  await authService.setSessionPersisted(false);

  expect(authService.getRefreshToken()).toBe(REFRESH_TOKEN);
  expect(keychain.items.size).toBe(0);
});

test('an expired token is refreshed once and the call retried', async () => {
  const { backend } = await startSignedIn();
  endpoints.cancelOrder.mockReturnValueOnce(UNAUTHENTICATED);

  expect(await backend.callFunction('cancelOrder')).toBe('cancelled');

  const headers = endpoints.cancelOrder.mock.calls.map(
    ([request]) => request.headers.Authorization,
  );
  expect(headers).toEqual([`Bearer ${buildIdToken(1)}`, `Bearer ${buildIdToken(2)}`]);
});

test('a second refusal signs out with no further refresh', async () => {
  const { auth, backend } = await startSignedIn();
  endpoints.cancelOrder.mockReturnValue(UNAUTHENTICATED);

  await expect(backend.callFunction('cancelOrder')).rejects.toThrow('UNAUTHENTICATED');

  expect(endpoints.token).toHaveBeenCalledTimes(1);
  expect(auth.currentUser).toBeNull();
});

test('a provider sign-in to an address that signs in by code gives that reason', async () => {
  const { authService } = await startApp();
  endpoints.signInWithIdp = () => [200, { needConfirmation: true }];

  const signIn = authService.signInWithProvider({ providerId: 'oidc.id', idToken: 'id-token' });

  await expect(signIn).rejects.toMatchObject({ details: { reason: 'hasCodeAccount' } });
});

describe.each([
  ['TOKEN_EXPIRED', 'UNAUTHENTICATED'],
  ['USER_DISABLED', 'ACCOUNT_DELETED'],
])('where the refresh token is refused with %s', (message, errorCode) => {
  beforeEach(() => endpoints.token.mockReturnValue([400, { error: { message } }]));

  test('a call signs out', async () => {
    const { auth, backend } = await startSignedIn();
    endpoints.cancelOrder.mockReturnValue(UNAUTHENTICATED);

    await expect(backend.callFunction('cancelOrder')).rejects.toThrow(errorCode);

    expect(auth.currentUser).toBeNull();
  });

  test(`a biometric sign-in fails with ${errorCode}`, async () => {
    const { authService } = await startApp();

    await expect(authService.signInWithRefreshToken(REFRESH_TOKEN)).rejects.toThrow(errorCode);
  });
});

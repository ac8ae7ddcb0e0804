import { keychain, PROMPT_ERRORS } from './support/nativeKeychain';
import { ErrorCode, ShopError } from '@showcart/domain';
import { act, screen } from '@testing-library/react-native';
import { navigationRef, openTab } from '@/navigation/navigationRef';
import { readStoredValue, writeStoredValue } from '@/services/deviceStorage';
import { SHOPPER_DOCUMENTS, USER, USER_ID } from './support/documents';
import { pressButton } from './support/purchase';
import { advanceTime, renderApp, signInWithCode } from './support/renderApp';
import { readStoredText } from './support/storedText';

const BIOMETRIC_BUTTON = 'Use fingerprint or face';

function renderMyPage(options) {
  const route = ['Tabs', { screen: 'MyPage' }];
  return renderApp({ documents: SHOPPER_DOCUMENTS, userId: USER_ID, route, ...options });
}

async function openMyPage() {
  await act(async () => openTab('MyPage'));
  await advanceTime(0);
}

/** Turns biometric sign-in on, then starts the app again with no Firebase session. */
async function restartWithBiometrics({ promptError = null, ...callables } = {}) {
  await renderMyPage();
  await pressButton('Turn on');
  await writeStoredValue('personal:recentSearches', ['anniversary gift']);
  await advanceTime(0);
  screen.unmount();

  keychain.promptError = promptError;
  const createBiometricToken = ({ idToken }) => ({ customToken: idToken });
  await renderApp({
    documents: { ...SHOPPER_DOCUMENTS, 'users/joon': { ...USER, name: 'Joon Park' } },
    callables: { createBiometricToken, ...callables },
  });
  await advanceTime(0);
}

test('turning it on leaves the protected token as the only stored session', async () => {
  const setSessionPersisted = jest.fn(async () => {});
  const backend = await renderMyPage({ adapters: { authService: { setSessionPersisted } } });

  await pressButton('Turn on');
  await advanceTime(0);

  expect(keychain.items.size).toBe(1);
  expect(setSessionPersisted).toHaveBeenLastCalledWith(false);
  expect(backend.getDocument(`users/${USER_ID}`).biometricEnabled).toBe(true);
});

test('refusing access leaves the shopper signed in with it off', async () => {
  const backend = await renderMyPage();
  keychain.promptError = PROMPT_ERRORS.androidCancelled;

  await pressButton('Turn on');

  expect(await screen.findByText(/^Biometric sign-in stays off/)).toBeOnTheScreen();
  expect(backend.getDocument(`users/${USER_ID}`).biometricEnabled).toBe(false);
});

test('it is not offered on a phone without biometrics', async () => {
  keychain.securityLevel = 0;

  await renderMyPage();

  await screen.findByText(USER.email);
  expect(screen.queryByText('Turn on')).toBeNull();
});

test('a declined offer is not repeated after a restart', async () => {
  await renderMyPage();
  await pressButton('Maybe later');
  screen.unmount();

  await renderMyPage();

  await screen.findByText(USER.email);
  expect(screen.queryByText('Turn on')).toBeNull();
});

test('a passed check at a cold start restores the account and its stored values', async () => {
  await restartWithBiometrics();

  await openMyPage();

  expect(await screen.findByText(USER.email)).toBeOnTheScreen();
  expect(await readStoredValue('personal:recentSearches')).toEqual(['anniversary gift']);
});

test('before the check passes, the app is a guest with no cached personal document', async () => {
  await restartWithBiometrics({ promptError: PROMPT_ERRORS.iosCancelled });

  await openMyPage();

  expect(screen.getByText('Welcome back')).toBeOnTheScreen();
  expect(screen.queryByText(/Mina/, { includeHiddenElements: true })).toBeNull();
  expect(await readStoredText()).not.toMatch(/Mina Han|Example-ro|4821/);
});

test('before the check passes, recent searches are hidden', async () => {
  await restartWithBiometrics({ promptError: PROMPT_ERRORS.iosCancelled });

  await act(async () => navigationRef.navigate('Search'));
  await advanceTime(0);

  expect(screen.queryByText('anniversary gift')).toBeNull();
});

test('the third failure falls back to a code', async () => {
  await restartWithBiometrics({ promptError: PROMPT_ERRORS.iosFailed });

  await pressButton(BIOMETRIC_BUTTON);
  await advanceTime(0);
  await pressButton(BIOMETRIC_BUTTON);
  await advanceTime(0);

  expect(screen.getByText(/failed too many times/)).toBeOnTheScreen();
  expect(screen.queryByText(BIOMETRIC_BUTTON)).toBeNull();
  expect(keychain.items.size).toBe(0);
});

test('after a fingerprint change the shopper signs in by code and turns it on again', async () => {
  await restartWithBiometrics({ promptError: PROMPT_ERRORS.androidKeyChanged });
  await screen.findByText(/on this phone have changed/);
  keychain.promptError = null;

  await signInWithCode();
  await openMyPage();
  await pressButton('Turn on');

  expect(await screen.findByText('Biometric sign-in is on')).toBeOnTheScreen();
});

test('the token of an account deleted elsewhere is discarded', async () => {
  const createBiometricToken = () => Promise.reject(new ShopError(ErrorCode.ACCOUNT_DELETED));

  await restartWithBiometrics({ createBiometricToken });

  expect(await screen.findByText(/^Your account has been deleted/)).toBeOnTheScreen();
  expect(keychain.items.size).toBe(0);
});

test("another shopper's sign-in removes the locked shopper's token and values", async () => {
  const verifySignInCode = () => ({ customToken: 'joon' });
  await restartWithBiometrics({ promptError: PROMPT_ERRORS.iosFailed, verifySignInCode });

  await signInWithCode();

  expect(keychain.items.size).toBe(0);
  expect(await readStoredText()).not.toContain('anniversary gift');
});

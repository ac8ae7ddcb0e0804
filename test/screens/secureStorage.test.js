import { keychain, PROMPT_ERRORS } from './support/nativeKeychain';
import { biometricStore } from '../../adapters/biometricStore';
import { secureStorage } from '../../adapters/secureStorage';

describe('secureStorage', () => {
  const FIREBASE_KEY = 'firebase:authUser:AIza-key_1:[DEFAULT]';
  const LONG_VALUE = '한민아😀'.repeat(700);

  test("stores a long multi-byte value under Firebase's key", async () => {
    await secureStorage.setItem(FIREBASE_KEY, LONG_VALUE);

    expect(await secureStorage.getItem(FIREBASE_KEY)).toBe(LONG_VALUE);
  });

  test('leaves no chunk behind after a replacement and a removal', async () => {
    await secureStorage.setItem(FIREBASE_KEY, LONG_VALUE);
    await secureStorage.setItem(FIREBASE_KEY, 'short');

    await secureStorage.removeItem(FIREBASE_KEY);

    expect(keychain.items.size).toBe(0);
  });

  test('keeps the old value when a write is interrupted', async () => {
    await secureStorage.setItem(FIREBASE_KEY, 'old');
    keychain.maxItemCount = keychain.items.size + 2;

    await expect(secureStorage.setItem(FIREBASE_KEY, LONG_VALUE)).rejects.toThrow('full');

    expect(await secureStorage.getItem(FIREBASE_KEY)).toBe('old');
  });

  test('reads a value with a missing chunk as null', async () => {
    await secureStorage.setItem(FIREBASE_KEY, LONG_VALUE);

    const [firstChunkKey] = keychain.items.keys();
    keychain.items.delete(firstChunkKey);

    expect(await secureStorage.getItem(FIREBASE_KEY)).toBeNull();
  });
});

describe('biometricStore', () => {
  const PROMPT = { promptMessage: 'Sign in', cancelLabel: 'Cancel' };

  test('binds the token to the enrolled biometrics', async () => {
    await biometricStore.saveToken('token', PROMPT);

    expect([...keychain.items.values()]).toMatchObject([
      { value: 'token', options: { requireAuthentication: true } },
    ]);
  });

  test('stores nothing when the prompt is refused', async () => {
    keychain.promptError = PROMPT_ERRORS.androidCancelled;

    expect(await biometricStore.saveToken('token', PROMPT)).toBe(false);
    expect(keychain.items.size).toBe(0);
  });

  test('reports an item that the system discarded as invalidated', async () => {
    expect(await biometricStore.readToken(PROMPT)).toEqual({ failure: 'invalidated' });
  });

  test.each([
    ['androidCancelled', 'cancelled'],
    ['iosCancelled', 'cancelled'],
    ['androidTimeout', 'failed'],
    ['iosFailed', 'failed'],
    ['androidLockout', 'lockedOut'],
    ['androidKeyChanged', 'invalidated'],
  ])('reports %s as %s', async (errorName, failure) => {
    await biometricStore.saveToken('token', PROMPT);
    keychain.promptError = PROMPT_ERRORS[errorName];

    expect(await biometricStore.readToken(PROMPT)).toEqual({ failure });
  });
});

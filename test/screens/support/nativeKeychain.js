// The native modules under expo-secure-store and expo-local-authentication, in memory. The
// packages' JavaScript runs unchanged. Import this before anything that imports them.

const MAX_VALUE_BYTES = 2048;
const BIOMETRIC_STRONG = 3;

/** `items` maps keys to `{ value, options }`. `promptError` is thrown by each biometric prompt. */
export const keychain = {};

function runPrompt({ requireAuthentication }) {
  if (requireAuthentication && keychain.promptError) throw new Error(keychain.promptError);
}

/** The messages of the exceptions in the packages' Kotlin and Swift sources. */
export const PROMPT_ERRORS = {
  androidCancelled: 'Could not Authenticate the user: User canceled the authentication. Cancel',
  androidTimeout: 'Could not Authenticate the user: Timeout. Try again',
  androidLockout: 'Could not Authenticate the user: Lockout. Too many attempts',
  androidKeyChanged: "Could not decrypt the value for key 'refreshToken'",
  iosCancelled: 'User canceled the operation.',
  iosFailed: 'Authentication failed. Provided passphrase/PIN is incorrect',
};

globalThis.expo.modules.ExpoSecureStore = {
  async getValueWithKeyAsync(key) {
    const item = keychain.items.get(key);
    if (item) runPrompt(item.options);
    return item?.value ?? null;
  },
  async setValueWithKeyAsync(value, key, options) {
    runPrompt(options);
    if (Buffer.byteLength(value) > MAX_VALUE_BYTES) throw new Error(`Value of ${key} is too large`);
    if (keychain.items.size >= keychain.maxItemCount) throw new Error('The keychain is full');
    keychain.items.set(key, { value, options });
  },
  async deleteValueWithKeyAsync(key) {
    keychain.items.delete(key);
  },
};

globalThis.expo.modules.ExpoLocalAuthentication = {
  getEnrolledLevelAsync: async () => keychain.securityLevel,
  authenticateAsync: async () => ({ success: !keychain.promptError }),
};

beforeEach(() => {
  Object.assign(keychain, {
    items: new Map(),
    maxItemCount: Infinity,
    promptError: null,
    securityLevel: BIOMETRIC_STRONG,
  });
});

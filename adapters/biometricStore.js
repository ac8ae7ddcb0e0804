// The refresh token behind a biometric check. The operating system binds the item to the enrolled
// biometrics and prompts on each read, so a new fingerprint or face makes it unreadable.
import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

const TOKEN_KEY = 'refreshToken';

const OPTIONS = {
  // An authenticated item cannot share its key pair with unauthenticated ones.
  keychainService: 'biometricSignIn',
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
};

// SecureStore gives the cause only in the native exception's message.
function classifyReadError({ message }) {
  if (/User canceled/.test(message)) return 'cancelled';
  if (/Lockout/.test(message)) return 'lockedOut';
  if (/Could not Authenticate|Authentication failed|interaction is not allowed/.test(message)) {
    return 'failed';
  }
  return 'invalidated';
}

async function confirmBiometrics({ promptMessage, cancelLabel }) {
  const options = { promptMessage, cancelLabel, disableDeviceFallback: true, fallbackLabel: '' };
  const { success } = await LocalAuthentication.authenticateAsync(options);
  return success;
}

function removeToken() {
  return SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS);
}

export const biometricStore = {
  async isAvailable() {
    const securityLevel = await LocalAuthentication.getEnrolledLevelAsync();
    return securityLevel === LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG;
  },

  /** Resolves to false if the shopper refuses access or does not pass the check. */
  async saveToken(refreshToken, prompt) {
    // Android prompts during the write. iOS does not, so it is asked first.
    if (Platform.OS === 'ios' && !(await confirmBiometrics(prompt))) return false;
    await removeToken();
    const options = { ...OPTIONS, authenticationPrompt: prompt.promptMessage };
    try {
      await SecureStore.setItemAsync(TOKEN_KEY, refreshToken, options);
      return true;
    } catch {
      return false;
    }
  },

  /** Resolves to `{ refreshToken }` or `{ failure }`: cancelled, failed, lockedOut, invalidated. */
  async readToken({ promptMessage }) {
    const options = { ...OPTIONS, authenticationPrompt: promptMessage };
    try {
      const refreshToken = await SecureStore.getItemAsync(TOKEN_KEY, options);
      return refreshToken ? { refreshToken } : { failure: 'invalidated' };
    } catch (error) {
      return { failure: classifyReadError(error) };
    }
  },

  removeToken,
};

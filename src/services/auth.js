// The signed-in session, over Firebase Authentication.
import { ErrorCode, ShopError } from '@showcart/domain';
import {
  beforeAuthStateChanged,
  inMemoryPersistence,
  OAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  setPersistence,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import { exchangeRefreshToken } from './secureToken';

const PROVIDER_REFUSAL_REASONS = {
  'auth/account-exists-with-different-credential': 'hasCodeAccount',
  'auth/user-mismatch': 'otherAccount',
};

function throwProviderError(error) {
  const reason = PROVIDER_REFUSAL_REASONS[error.code];
  throw reason ? new ShopError(ErrorCode.FORBIDDEN, { reason }) : error;
}

function buildCredential({ providerId, idToken, rawNonce }) {
  return new OAuthProvider(providerId).credential({ idToken, rawNonce });
}

export function createAuthService({ auth, authPersistence, backend, secureTokenUrl }) {
  function signInWithToken(customToken) {
    return signInWithCustomToken(auth, customToken);
  }

  async function signInThroughCallable(callableName, data) {
    const { customToken } = await backend.callFunction(callableName, data);
    await signInWithToken(customToken);
  }

  /** The SDK cannot sign in from a refresh token, so the server trades it for a custom token. */
  async function signInWithRefreshToken(refreshToken) {
    const tokenUrl = `${secureTokenUrl}?key=${auth.config.apiKey}`;
    const idToken = await exchangeRefreshToken(tokenUrl, refreshToken);
    await signInThroughCallable('createBiometricToken', { idToken });
  }

  async function signInWithProvider(providerToken) {
    // The rules refuse every read until the user document exists, so the session waits for it.
    const unsubscribe = beforeAuthStateChanged(auth, async (user) => {
      await backend.callFunction('completeProviderSignIn', { idToken: await user.getIdToken() });
    });
    try {
      await signInWithCredential(auth, buildCredential(providerToken)).catch(throwProviderError);
    } finally {
      unsubscribe();
    }
  }

  return {
    watchUserId: (onChange) => onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null)),
    requestSignInCode: (request) => backend.callFunction('requestSignInCode', request),
    signInWithCode: (request) => signInThroughCallable('verifySignInCode', request),
    signInWithToken,
    signInWithRefreshToken,
    signInWithProvider,
    reSignInWithProvider: (providerToken) =>
      reauthenticateWithCredential(auth.currentUser, buildCredential(providerToken)).catch(
        throwProviderError,
      ),
    isProviderLinked: () =>
      auth.currentUser?.providerData.some(({ providerId }) => providerId.startsWith('oidc.')),
    getRefreshToken: () => auth.currentUser.refreshToken,
    /** The SDK signs out if the server refuses the refresh. */
    refreshIdToken: async () => auth.currentUser?.getIdToken(true),
    /** A session that is not persisted ends with the process. */
    setSessionPersisted: (isPersisted) =>
      setPersistence(auth, isPersisted ? authPersistence : inMemoryPersistence),
    signOut: () => signOut(auth),
    requestDeletion: (proof) => backend.callFunction('requestDeletion', proof),
  };
}

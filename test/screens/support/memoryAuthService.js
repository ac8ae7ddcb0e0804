// The interface of src/services/auth.js without Firebase. Every token is a user id.

export function createMemoryAuthService({ backend, userId: initialUserId }) {
  const listeners = new Set();
  let userId = initialUserId;

  async function setUserId(nextUserId) {
    if (nextUserId === userId) return;
    userId = nextUserId;
    listeners.forEach((listener) => listener(userId));
  }

  async function signInThroughCallable(callableName, data) {
    const { customToken } = await backend.callFunction(callableName, data);
    await setUserId(customToken);
  }

  return {
    watchUserId(onChange) {
      listeners.add(onChange);
      onChange(userId);
      return () => listeners.delete(onChange);
    },
    requestSignInCode: (request) => backend.callFunction('requestSignInCode', request),
    signInWithCode: (request) => signInThroughCallable('verifySignInCode', request),
    signInWithToken: setUserId,
    signInWithRefreshToken: (idToken) => signInThroughCallable('createBiometricToken', { idToken }),
    isProviderLinked: () => false,
    getRefreshToken: () => userId,
    setSessionPersisted: async () => {},
    signOut: () => setUserId(null),
  };
}

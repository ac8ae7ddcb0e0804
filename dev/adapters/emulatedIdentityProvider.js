// A provider with one identity. The Auth emulator accepts unsigned JSON claims as an ID token.

const CLAIMS = { sub: 'hana', email: 'hana@example.com', email_verified: true };

export const emulatedIdentityProvider = {
  name: 'Demo ID',
  requestToken: async () => ({ providerId: 'oidc.demo', idToken: JSON.stringify(CLAIMS) }),
};

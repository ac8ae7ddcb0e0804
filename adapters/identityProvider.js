// An OpenID Connect provider, through the authorisation code flow with PKCE in the system browser.
import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  makeRedirectUri,
  Prompt,
} from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { createRandomId } from '@/services/ids';

export function createIdentityProvider({ name, providerId, issuer, clientId }) {
  /** Resolves to `{ providerId, idToken, rawNonce }`, or null if the shopper backs out. */
  async function requestToken() {
    const discovery = await fetchDiscoveryAsync(issuer);
    const redirectUri = makeRedirectUri({ path: 'oauth' });
    const rawNonce = createRandomId();
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes: ['openid', 'email'],
      // Without it the browser's cookie alone would count as a re-sign-in.
      prompt: Prompt.Login,
      // Firebase compares the token's nonce with the SHA-256 hash of rawNonce.
      extraParams: { nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce) },
    });

    const result = await request.promptAsync(discovery);
    if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
    if (result.type !== 'success') return null;

    const extraParams = { code_verifier: request.codeVerifier };
    const tokenRequest = { clientId, redirectUri, code: result.params.code, extraParams };
    const { idToken } = await exchangeCodeAsync(tokenRequest, discovery);
    return { providerId, idToken, rawNonce };
  }

  return { name, requestToken };
}

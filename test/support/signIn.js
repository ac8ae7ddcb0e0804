// Signs in to a test server as the app does, down to the Auth emulator's ID tokens.
import { randomUUID } from 'node:crypto';
import { getAddresses } from '../../dev/stack/environment.js';
import { readSignInCode } from './outbox.js';

/** Every test shares the outbox, so each needs an address of its own. */
export function createUniqueEmail() {
  return `shopper-${randomUUID()}@example.com`;
}

/** Resolves to the code that reached the outbox. */
export async function requestCode(server, destination) {
  await server.callAs(null, 'requestSignInCode', { destination });
  return readSignInCode(destination);
}

export function verifyCode(server, destination, code) {
  return server.callAs(null, 'verifySignInCode', { destination, code });
}

/** Resolves to a caller for `callAs`: `{ id, claims, idToken }`. */
async function callAuthEmulator(server, method, fields) {
  const url = `${getAddresses().urls.auth}/identitytoolkit.googleapis.com/v1/accounts:${method}`;
  const response = await fetch(url, {
    method: 'POST',
    // "owner" is the emulator's admin token. Only an admin request may name its project.
    headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
    body: JSON.stringify({ ...fields, targetProjectId: server.projectId }),
  });
  const { idToken, error } = await response.json();
  if (!response.ok) throw new Error(`${method} failed: ${error.message}`);
  const claims = await server.auth.verifyIdToken(idToken);
  return { id: claims.uid, claims, idToken };
}

export function signInWithCustomToken(server, { customToken }) {
  return callAuthEmulator(server, 'signInWithCustomToken', { token: customToken });
}

export function signInWithProvider(server, providerClaims) {
  const credential = { providerId: 'oidc.demo', id_token: JSON.stringify(providerClaims) };
  const postBody = new URLSearchParams(credential).toString();
  return callAuthEmulator(server, 'signInWithIdp', { requestUri: 'http://localhost', postBody });
}

export async function signInWithCode(server, destination) {
  const code = await requestCode(server, destination);
  return signInWithCustomToken(server, await verifyCode(server, destination, code));
}

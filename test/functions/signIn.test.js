import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildUser } from '@showcart/domain';
import { createShopper } from '../../dev/fixtures/accounts.js';
import { TEST_PIN } from '../../dev/shop/testLogins.js';
import {
  createUniqueEmail,
  signInWithCode,
  signInWithCustomToken,
  signInWithProvider,
} from '../support/signIn.js';
import { createTestServer } from '../support/testServer.js';

const NEW_PIN = '730514';

async function readUser(server, { id }) {
  return (await server.db.doc(`users/${id}`).get()).data();
}

async function signInWithBiometrics(server, { idToken }) {
  const response = await server.callAs(null, 'createBiometricToken', { idToken });
  return signInWithCustomToken(server, response);
}

async function createProviderAccount(server, providerClaims) {
  const caller = await signInWithProvider(server, { sub: 'hana', ...providerClaims });
  await server.callAs(null, 'completeProviderSignIn', { idToken: caller.idToken });
  return caller;
}

test('a first sign-in creates the user document', async (testContext) => {
  const server = createTestServer(testContext);
  const email = createUniqueEmail();

  const caller = await signInWithCode(server, email);

  const expectedUser = buildUser({ userId: caller.id, email, now: server.getNow() });
  assert.deepEqual(await readUser(server, caller), expectedUser);
});

for (const [first, second] of [
  ['spelling@example.com', ' Spelling@EXAMPLE.com '],
  ['010-2345-2001', '+82 010 2345 2001'],
]) {
  test(`"${first}" and "${second}" are one account`, async (testContext) => {
    const server = createTestServer(testContext);

    const firstCaller = await signInWithCode(server, first);
    const secondCaller = await signInWithCode(server, second);

    assert.equal(secondCaller.id, firstCaller.id);
  });
}

test('the phone typed into a profile does not sign in to it', async (testContext) => {
  const server = createTestServer(testContext);
  const shopper = await createShopper(server, { phone: '+821023452002' });

  const caller = await signInWithCode(server, shopper.phone);

  assert.notEqual(caller.id, shopper.id);
});

test('an unproved address on a sign-in record does not sign in to it', async (testContext) => {
  const server = createTestServer(testContext);
  const email = createUniqueEmail();
  const providerCaller = await createProviderAccount(server, { email, email_verified: false });

  const caller = await signInWithCode(server, email);

  assert.notEqual(caller.id, providerCaller.id);
});

test("a provider's verified address also signs in by code", async (testContext) => {
  const server = createTestServer(testContext);
  const email = createUniqueEmail();
  const providerCaller = await createProviderAccount(server, { email, email_verified: true });

  const caller = await signInWithCode(server, email);

  assert.equal(caller.id, providerCaller.id);
});

test('a later provider sign-in leaves the user document unchanged', async (testContext) => {
  const server = createTestServer(testContext);
  const caller = await createProviderAccount(server);
  await server.db.doc(`users/${caller.id}`).update({ pointsBalance: 1000 });

  await createProviderAccount(server);

  assert.equal((await readUser(server, caller)).pointsBalance, 1000);
});

test('a provider sign-in can reset the PIN', async (testContext) => {
  const server = createTestServer(testContext);
  const caller = await createProviderAccount(server);
  await server.callAs(caller, 'setPin', { pin: TEST_PIN });

  await assert.doesNotReject(server.callAs(caller, 'setPin', { pin: NEW_PIN }));
});

/** The caller after it has linked another identity to its account and signed in with it. */
function switchIdentity({ id, claims }, providerId) {
  const firebase = { sign_in_provider: providerId, identities: { [providerId]: ['other'] } };
  return { id, claims: { auth_time: claims.auth_time, firebase } };
}

const ACCOUNT_CREATORS = {
  code: (server) => signInWithCode(server, createUniqueEmail()),
  provider: createProviderAccount,
};

for (const [kind, createAccount] of Object.entries(ACCOUNT_CREATORS)) {
  test(`an identity linked later to a ${kind} account cannot reset the PIN`, async (testContext) => {
    const server = createTestServer(testContext);
    const caller = await createAccount(server);
    await server.callAs(caller, 'setPin', { pin: TEST_PIN });

    for (const providerId of ['password', 'phone', 'oidc.demo']) {
      const reset = server.callAs(switchIdentity(caller, providerId), 'setPin', { pin: NEW_PIN });
      await assert.rejects(reset, { code: 'RE_SIGN_IN_REQUIRED' }, providerId);
    }
  });
}

test('a biometric sign-in opens the same account', async (testContext) => {
  const server = createTestServer(testContext);
  const codeCaller = await signInWithCode(server, createUniqueEmail());

  const biometricCaller = await signInWithBiometrics(server, codeCaller);

  assert.equal(biometricCaller.id, codeCaller.id);
});

for (const [callableName, data] of [
  ['setPin', { pin: NEW_PIN }],
  ['requestDeletion', {}],
]) {
  test(`a biometric sign-in does not replace the PIN in ${callableName}`, async (testContext) => {
    const server = createTestServer(testContext);
    const codeCaller = await signInWithCode(server, createUniqueEmail());
    await server.callAs(codeCaller, 'setPin', { pin: TEST_PIN });

    const caller = await signInWithBiometrics(server, codeCaller);

    await assert.rejects(server.callAs(caller, callableName, data), {
      code: 'RE_SIGN_IN_REQUIRED',
    });
  });
}

for (const callableName of ['createBiometricToken', 'completeProviderSignIn']) {
  test(`${callableName} refuses a malformed ID token`, async (testContext) => {
    const server = createTestServer(testContext);

    await assert.rejects(server.callAs(null, callableName, { idToken: 'x' }), {
      code: 'UNAUTHENTICATED',
    });
  });

  test(`${callableName} refuses a token issued before a deletion`, async (testContext) => {
    const server = createTestServer(testContext);
    const caller = await createProviderAccount(server);

    await server.callAs(caller, 'requestDeletion');

    await assert.rejects(server.callAs(null, callableName, { idToken: caller.idToken }), {
      code: 'ACCOUNT_DELETED',
    });
  });
}

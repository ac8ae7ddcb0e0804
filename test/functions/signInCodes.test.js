import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@showcart/domain';
import { countBy, range } from 'es-toolkit';
import { createShopper } from '../../dev/fixtures/accounts.js';
import { buildDevServerConfig } from '../../dev/stack/devClients.js';
import { createSmsClient } from '../../functions/adapters/smsClient.js';
import { readQuery } from '../../functions/core/documents.js';
import { readLatestMessage } from '../support/outbox.js';
import { createUniqueEmail, requestCode, verifyCode } from '../support/signIn.js';
import { createTestServer } from '../support/testServer.js';

const PHONE = '010-2345-1001';

async function createSentCode(testContext) {
  const server = createTestServer(testContext);
  const email = createUniqueEmail();
  const code = await requestCode(server, email);
  const wrongCode = code === '000000' ? '000001' : '000000';
  return { server, email, code, wrongCode, submitCode: (text) => verifyCode(server, email, text) };
}

test('a code works once', async (testContext) => {
  const { code, submitCode } = await createSentCode(testContext);

  await submitCode(code);

  await assert.rejects(submitCode(code), { code: 'CODE_EXPIRED' });
});

test('a code works until the last millisecond of five minutes', async (testContext) => {
  const { server, code, submitCode } = await createSentCode(testContext);

  server.advanceClock(5 * MINUTE_MS - 1);

  assert.ok((await submitCode(code)).customToken);
});

test('a code expires at five minutes', async (testContext) => {
  const { server, code, submitCode } = await createSentCode(testContext);

  server.advanceClock(5 * MINUTE_MS);

  await assert.rejects(submitCode(code), { code: 'CODE_EXPIRED' });
});

test('the fifth try can still succeed', async (testContext) => {
  const { code, wrongCode, submitCode } = await createSentCode(testContext);

  for (const guess of Array(4).fill(wrongCode)) {
    await assert.rejects(submitCode(guess), { code: 'CODE_WRONG' });
  }

  assert.ok((await submitCode(code)).customToken);
});

test('parallel wrong guesses use up the five tries', async (testContext) => {
  const { code, wrongCode, submitCode } = await createSentCode(testContext);

  const results = await Promise.allSettled(range(7).map(() => submitCode(wrongCode)));

  const errorCounts = countBy(results, ({ reason }) => reason.code);
  assert.deepEqual(errorCounts, { CODE_WRONG: 4, CODE_EXPIRED: 3 });
  await assert.rejects(submitCode(code), { code: 'CODE_EXPIRED' });
});

test('a code works only for its own destination', async (testContext) => {
  const { server, code } = await createSentCode(testContext);

  await assert.rejects(verifyCode(server, createUniqueEmail(), code), { code: 'CODE_EXPIRED' });
});

test('the database holds neither the code nor its destination', async (testContext) => {
  const { server, code, email } = await createSentCode(testContext);

  const collections = await server.db.listCollections();
  const text = JSON.stringify(await Promise.all(collections.map((query) => readQuery(query))));

  assert.match(text, /codeHash/);
  assert.doesNotMatch(text, new RegExp(`\\b${code}\\b|${email}`));
});

test('the answer is the same whether or not the account exists', async (testContext) => {
  const server = createTestServer(testContext);
  const { email } = await createShopper(server);
  const sendTo = (destination) => server.callAs(null, 'requestSignInCode', { destination });

  assert.deepEqual(await sendTo(email), await sendTo(createUniqueEmail()));
});

test('a destination gets five codes in ten minutes, in any spelling', async (testContext) => {
  const { server, email } = await createSentCode(testContext);
  for (const spelling of Array(4).fill(email.toUpperCase())) await requestCode(server, spelling);

  await assert.rejects(requestCode(server, email), { code: 'RATE_LIMITED' });

  server.advanceClock(10 * MINUTE_MS);
  assert.match(await requestCode(server, email), /^\d{6}$/);
});

test('a caller sends sixty codes in ten minutes, to any destinations', async (testContext) => {
  const server = createTestServer(testContext, { clients: { mail: { sendMail() {} } } });
  const sendTo = (destination) => server.callAs(null, 'requestSignInCode', { destination });
  for (const email of range(60).map(createUniqueEmail)) await sendTo(email);

  await assert.rejects(sendTo(createUniqueEmail()), { code: 'RATE_LIMITED' });
});

test("a number gets its code by SMS, in the app's language", async (testContext) => {
  const server = createTestServer(testContext);

  await server.callAs(null, 'requestSignInCode', { destination: PHONE, language: 'ko' });

  const { channel, text } = await readLatestMessage(PHONE);
  assert.equal(channel, 'SMS');
  assert.match(text, /인증번호 \[\d{6}\]/);
});

test('a number is refused where no SMS relay is configured', async (testContext) => {
  const server = createTestServer(testContext, { clients: { sms: null } });

  await assert.rejects(requestCode(server, PHONE), { code: 'NOT_CONFIGURED' });
});

test("a relay's refusal is reported as DELIVERY_FAILED", async (testContext) => {
  const sms = createSmsClient({ ...buildDevServerConfig().sms, apiKey: 'wrong' });
  const server = createTestServer(testContext, { clients: { sms } });

  await assert.rejects(requestCode(server, PHONE), { code: 'DELIVERY_FAILED' });
});

test('a delivery failure is logged without the address', async (testContext) => {
  const mail = { sendMail: ({ to }) => Promise.reject(new Error(`550 No mailbox <${to}>`)) };
  const server = createTestServer(testContext, { clients: { mail } });

  await assert.rejects(requestCode(server, createUniqueEmail()), { code: 'DELIVERY_FAILED' });

  assert.deepEqual(server.logEntries[0].args[1], { cause: '550 No mailbox <[destination]>' });
});

for (const destination of ['', '010-2345', 'mina@', { email: 'mina@example.com' }]) {
  test(`the destination ${JSON.stringify(destination)} is invalid`, async (testContext) => {
    const server = createTestServer(testContext);

    await assert.rejects(requestCode(server, destination), { code: 'INVALID_INPUT' });
  });
}

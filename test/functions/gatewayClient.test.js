import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEV_GATEWAY_CREDENTIALS } from '../../dev/stack/devClients.js';
import { TEST_CARDS } from '../../dev/standIns/gateway/testCards.js';
import { buildSignedWebhook } from '../../dev/standIns/gateway/webhooks.js';
import { startTestGateway } from '../support/paymentShop.js';

async function createCharge(testContext, cardName = 'approves') {
  const gateway = await startTestGateway(testContext);
  const { billingKey } = gateway.ledger.addBillingKey(TEST_CARDS[cardName]);
  const charge = {
    orderId: 'order-1',
    billingKey,
    amount: 45_000,
    currency: 'KRW',
    instalmentMonths: 0,
  };
  return { gateway, client: gateway.createClient(), charge };
}

for (const [cardName, expectedStatus] of [
  ['approves', 'approved'],
  ['declines', 'declined'],
  ['answersLate', 'processing'],
]) {
  test(`a charge on the test card "${cardName}" is ${expectedStatus}`, async (testContext) => {
    const { client, charge } = await createCharge(testContext, cardName);

    assert.equal((await client.chargeCard(charge)).status, expectedStatus);
  });
}

test('a charge on the test card "neverAnswers" times out with no payment', async (testContext) => {
  const { gateway, client, charge } = await createCharge(testContext, 'neverAnswers');

  await assert.rejects(gateway.createClient({ timeoutMs: 50 }).chargeCard(charge), {
    name: 'TimeoutError',
  });
  assert.equal(await client.findPayment(charge.orderId), null);
});

test('"already paid" is a success', async (testContext) => {
  const { client, charge } = await createCharge(testContext);
  const payment = await client.chargeCard(charge);

  assert.deepEqual(await client.chargeCard(charge), payment);
});

test('a 404 from a wrong address is an error and not "no payment"', async (testContext) => {
  const { gateway } = await createCharge(testContext);
  const client = gateway.createClient({ baseUrl: `${gateway.url}/wrong` });

  await assert.rejects(client.findPayment('order-1'), /findPayment returned status 404/);
});

test('an error names the operation and not the billing key', async (testContext) => {
  const { gateway, charge } = await createCharge(testContext);
  const client = gateway.createClient({ apiKey: 'wrong' });

  await assert.rejects(client.deleteBillingKey(charge.billingKey), {
    message: 'Gateway deleteBillingKey returned status 401 with code UNAUTHORIZED',
  });
});

test('a webhook verifies from its raw bytes', async (testContext) => {
  const { client } = await createCharge(testContext);
  const { rawBody, headers } = buildSignedWebhook(DEV_GATEWAY_CREDENTIALS.webhookSecret, 'order-1');

  assert.deepEqual(client.verifyWebhook({ rawBody: Buffer.from(rawBody), headers }), {
    orderId: 'order-1',
  });
});

test('a webhook that is unsigned or signed with another secret is invalid', async (testContext) => {
  const { client } = await createCharge(testContext);

  assert.equal(client.verifyWebhook({ headers: {} }), null);
  assert.equal(client.verifyWebhook(buildSignedWebhook(btoa('another-secret'), 'order-1')), null);
});

test('the hosted form names each invalid field and issues no token', async (testContext) => {
  const { client } = await createCharge(testContext);

  const response = await fetch(
    client.buildCardFormUrl({ registrationId: 'first', language: 'ko' }),
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ number: '1234', expiry: '0120', password: '00', birthDate: '701301' }),
    },
  );

  const { token, errors } = await response.json();
  assert.equal(token, undefined);
  assert.deepEqual(Object.keys(errors), ['number', 'expiry', 'birthDate']);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@showcart/domain';
import { createShopper } from '../../dev/fixtures/accounts.js';
import { createCoupon } from '../../dev/fixtures/catalogue.js';
import { createPayingShopper, placeOrder } from '../../dev/fixtures/payments.js';
import { createOperatorServer } from '../support/operatorServer.js';

function buildCardBenefit({ getNow }, fields) {
  const period = { validFrom: getNow(), validTo: getNow() + DAY_MS };
  return {
    id: 'benefit',
    revision: 0,
    issuer: 'shinhan',
    rate: 1.4,
    maxAmount: 3000,
    minSpend: 0,
    ...period,
    ...fields,
  };
}

test('editing a coupon keeps the downloads made meanwhile', async (testContext) => {
  const { server, runAction, readPath } = await createOperatorServer(testContext);
  const coupon = await createCoupon(server, { id: 'welcome' });
  await server.callAs(await createShopper(server), 'downloadCoupon', { couponId: 'welcome' });

  await runAction('saveCoupon', { ...coupon, value: 5000 });

  const { value, issuedCount } = await readPath('coupons/welcome');
  assert.deepEqual({ value, issuedCount }, { value: 5000, issuedCount: 1 });
});

for (const [description, fields] of [
  ['a quantity below its downloads', { totalQuantity: 9 }],
  ['a rate above 100', { type: 'rate', value: 3000 }],
  ['a rate with three decimals', { type: 'rate', value: 1.125 }],
  ['a fractional amount', { value: 10.5 }],
]) {
  test(`a coupon with ${description} is refused`, async (testContext) => {
    const { server, runAction } = await createOperatorServer(testContext);
    const coupon = await createCoupon(server, { issuedCount: 10 });

    await assert.rejects(runAction('saveCoupon', { ...coupon, ...fields }), {
      code: 'INVALID_INPUT',
    });
  });
}

test('an ended coupon cannot be downloaded', async (testContext) => {
  const { server, runAction } = await createOperatorServer(testContext);
  const [{ id }, shopper] = await Promise.all([createCoupon(server), createShopper(server)]);

  await runAction('endPromotion', { collection: 'coupons', id });

  await assert.rejects(server.callAs(shopper, 'downloadCoupon', { couponId: id }), {
    code: 'COUPON_EXPIRED',
  });
});

test('a saved card discount applies at Pay', async (testContext) => {
  const { server, runAction } = await createOperatorServer(testContext);
  await runAction('saveCardDiscount', buildCardBenefit(server));

  const order = await placeOrder(server, await createPayingShopper(server), {
    lines: [{ productId: 'chair', quantity: 1 }],
  });

  assert.equal(order.cardDiscount, 630);
});

test('a card discount that ends before it starts is refused', async (testContext) => {
  const { server, runAction } = await createOperatorServer(testContext);

  await assert.rejects(runAction('saveCardDiscount', buildCardBenefit(server, { validTo: 1 })), {
    code: 'INVALID_INPUT',
  });
});

test("an instalment offer's months are stored once each, ascending", async (testContext) => {
  const { server, runAction, readPath } = await createOperatorServer(testContext);

  await runAction('saveInstalmentOffer', buildCardBenefit(server, { months: [12, 3, 3, 2] }));

  assert.deepEqual((await readPath('instalmentOffers/benefit')).months, [2, 3, 12]);
});

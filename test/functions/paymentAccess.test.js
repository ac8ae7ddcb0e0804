import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pick, range } from 'es-toolkit';
import { createShopper } from '../../dev/fixtures/accounts.js';
import { createPayingShopper, grantPoints, submitCardForm } from '../../dev/fixtures/payments.js';
import { adjustStock } from '../../functions/stock/adjustStock.js';
import { createPaymentShop } from '../support/paymentShop.js';

const INVALID_NUMBERS = [-1, 1.5, 50_000_001, 1e21, NaN, Infinity, 'many', null];

test("another shopper's card is refused by every callable", async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const { paymentMethodId } = await createPayingShopper(shop.server);

  await assert.rejects(shop.pay({ paymentMethodId }), { code: 'NOT_FOUND' });
  for (const callableName of ['setDefaultCard', 'removeCard']) {
    await assert.rejects(shop.callAsShopper(callableName, { paymentMethodId }), {
      code: 'NOT_FOUND',
    });
  }
});

test("another shopper's card token is refused with either shopper's registration", async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const otherInput = await submitCardForm(shop.server, await createShopper(shop.server), 'kb');
  const ownInput = await submitCardForm(shop.server, shop.shopper, 'kb');

  for (const { registrationId } of [otherInput, ownInput]) {
    await assert.rejects(
      shop.callAsShopper('registerCard', { registrationId, token: otherInput.token }),
      { code: 'CARD_REGISTRATION_FAILED' },
    );
  }
});

test("another shopper's coupon is refused", async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const couponId = await shop.addOwnedCoupon();
  const otherShopper = await createPayingShopper(shop.server);

  await assert.rejects(shop.payAs(otherShopper, { couponId, expectedTotal: 42_000 }), {
    code: 'COUPON_NOT_APPLICABLE',
  });
});

test("another shopper's order is refused by every callable, whatever userId the request names", async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const input = { orderId: (await shop.pay()).orderId, userId: shop.shopper.id };
  const otherShopper = await createShopper(shop.server);

  for (const callableName of ['cancelOrder', 'acknowledgeOrder']) {
    await assert.rejects(shop.server.callAs(otherShopper, callableName, input), {
      code: 'NOT_FOUND',
    });
  }
});

test('a price or status in the request is ignored', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const lines = [{ productId: shop.product.id, quantity: 1, unitPrice: 1 }];

  const { orderId } = await shop.pay({ lines, total: 1, status: 'delivered' });

  assert.deepEqual(pick(await shop.readOrder(orderId), ['total', 'status']), {
    total: 45_000,
    status: 'paid',
  });
});

const NUMBER_FIELD_BUILDERS = {
  quantity: (quantity) => ({ lines: [{ productId: 'chair', quantity }] }),
  pointsUsed: (pointsUsed) => ({ pointsUsed }),
  expectedTotal: (expectedTotal) => ({ expectedTotal }),
  instalmentMonths: (instalmentMonths) => ({ instalmentMonths }),
};

for (const [fieldName, buildFields] of Object.entries(NUMBER_FIELD_BUILDERS)) {
  test(`Pay refuses a negative, fractional or oversized ${fieldName}`, async (testContext) => {
    const shop = await createPaymentShop(testContext, { product: { id: 'chair' } });

    for (const value of INVALID_NUMBERS) {
      await assert.rejects(
        shop.pay(buildFields(value)),
        { code: 'INVALID_INPUT' },
        `value ${value}`,
      );
    }
  });
}

test('Pay refuses malformed lines', async (testContext) => {
  const shop = await createPaymentShop(testContext, {
    product: { id: 'chair', options: [{ id: 'oak', label: 'Oak' }] },
  });
  const line = { productId: 'chair', optionId: 'oak', quantity: 6 };
  const invalidLinesByCause = {
    'no lines': [],
    'a null line': [null],
    '51 lines': range(51).map((index) => ({ ...line, productId: `product-${index}` })),
    'a merged quantity of 12': [line, line],
    'no option': [{ ...line, optionId: null }],
    'an unknown option': [{ ...line, optionId: 'pine' }],
    'a path as the id': [{ ...line, productId: 'chair/reviews/first' }],
  };

  for (const [cause, lines] of Object.entries(invalidLinesByCause)) {
    await assert.rejects(shop.pay({ lines }), { code: 'INVALID_INPUT' }, cause);
  }
});

test('Pay refuses a subtotal above 50,000,000 won', async (testContext) => {
  const shop = await createPaymentShop(testContext, { product: { basePrice: 25_000_001 } });
  const lines = [{ productId: shop.product.id, quantity: 2 }];

  await assert.rejects(shop.pay({ lines }), { code: 'ORDER_TOO_LARGE' });
});

test('Pay refuses more points than the balance', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  await grantPoints(shop.server, shop.shopper, 999);

  await assert.rejects(shop.pay({ pointsUsed: 1000, expectedTotal: 44_000 }), {
    code: 'POINTS_EXCEEDED',
  });
});

test('a stock adjustment must be an integer', async (testContext) => {
  const shop = await createPaymentShop(testContext);

  for (const delta of [0.5, NaN, 1e21, '3']) {
    await assert.rejects(
      adjustStock(shop.server, { productId: shop.product.id, delta, adjustmentId: 'count' }),
      { code: 'INVALID_INPUT' },
    );
  }
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@showcart/domain';
import { pick } from 'es-toolkit';
import {
  createCardDiscount,
  createInstalmentOffer,
  createProduct,
  createSlots,
} from '../../dev/fixtures/catalogue.js';
import { grantPoints } from '../../dev/fixtures/payments.js';
import { createPaymentShop } from '../support/paymentShop.js';

const LIVE_TOTAL = 35_100;

async function createLiveShop(testContext) {
  const shop = await createPaymentShop(testContext, { product: { basePrice: 49_000 } });
  const startAt = shop.server.getNow();
  const [slot] = await createSlots(shop.server, [
    { productId: shop.product.id, startAt, endAt: startAt + MINUTE_MS, livePrice: 39_000 },
  ]);
  return { ...shop, slot };
}

test('the live price is charged from the first moment of the slot', async (testContext) => {
  const shop = await createLiveShop(testContext);

  const { orderId } = await shop.pay({ expectedTotal: LIVE_TOTAL });

  const [item] = (await shop.readOrder(orderId)).items;
  assert.deepEqual(pick(item, ['unitPrice', 'slotId']), {
    unitPrice: 39_000,
    slotId: shop.slot.id,
  });
  assert.deepEqual(shop.listCharges(), [LIVE_TOTAL]);
});

test('a PIN entered after the slot ends gets the new price and no charge', async (testContext) => {
  const shop = await createLiveShop(testContext);
  shop.server.advanceClock(MINUTE_MS);

  const error = await shop.pay({ expectedTotal: LIVE_TOTAL }).catch((refusal) => refusal);

  assert.equal(error.code, 'PRICE_CHANGED');
  assert.deepEqual(pick(error.details.breakdown, ['subtotal', 'total']), {
    subtotal: 49_000,
    total: 44_100,
  });
  assert.deepEqual(await shop.listPath('orders'), []);
  assert.deepEqual(shop.listCharges(), []);
});

test('a lower total than the agreed one is also refused', async (testContext) => {
  const shop = await createLiveShop(testContext);

  await assert.rejects(shop.pay({ expectedTotal: 44_100 }), { code: 'PRICE_CHANGED' });
});

test('a price drop below the points used answers with fewer points', async (testContext) => {
  const shop = await createLiveShop(testContext);
  await grantPoints(shop.server, shop.shopper, 44_100);

  const error = await shop
    .pay({ pointsUsed: 44_100, expectedTotal: 0 })
    .catch((refusal) => refusal);

  assert.equal(error.code, 'PRICE_CHANGED');
  assert.deepEqual(pick(error.details.breakdown, ['pointsUsed', 'total']), {
    pointsUsed: LIVE_TOTAL,
    total: 0,
  });
});

test('an order that is settled after the slot ends keeps the live price', async (testContext) => {
  const shop = await createLiveShop(testContext);
  shop.gateway.faults.chargeCard = 'loseAnswer';
  const { orderId } = await shop.pay({ expectedTotal: LIVE_TOTAL });

  await shop.sweepAfter(2 * MINUTE_MS);

  assert.deepEqual(pick(await shop.readOrder(orderId), ['status', 'total']), {
    status: 'paid',
    total: LIVE_TOTAL,
  });
});

test('the price comes from the slot and not from the published day', async (testContext) => {
  const shop = await createLiveShop(testContext);
  await shop.server.db.doc(`slots/${shop.slot.id}`).update({ livePrice: 40_000 });

  assert.equal((await shop.placeOrder()).subtotal, 40_000);
});

test('an upcoming slot does not lower the price', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const startAt = shop.server.getNow() + 1;
  await createSlots(shop.server, [
    { productId: shop.product.id, startAt, endAt: startAt + MINUTE_MS, livePrice: 39_000 },
  ]);

  assert.equal((await shop.placeOrder()).subtotal, 50_000);
});

test("a companion costs its own live price plus the option's extra price", async (testContext) => {
  const shop = await createPaymentShop(testContext);
  await createProduct(shop.server, {
    id: 'rug',
    options: [{ id: 'large', label: 'Large', extraPrice: 5000 }],
  });
  const startAt = shop.server.getNow();
  const companions = [{ productId: 'rug', livePrice: 20_000 }];
  await createSlots(shop.server, [
    { productId: shop.product.id, startAt, endAt: startAt + MINUTE_MS, companions },
  ]);

  const order = await shop.placeOrder({
    lines: [{ productId: 'rug', optionId: 'large', quantity: 2 }],
  });

  assert.equal(order.items[0].unitPrice, 25_000);
});

test('a changed price spends no PIN attempt', async (testContext) => {
  const shop = await createPaymentShop(testContext);

  await assert.rejects(shop.pay({ expectedTotal: 1000, pin: '000001' }), { code: 'PRICE_CHANGED' });

  await assert.rejects(shop.pay({ pin: '000001' }), { details: { attemptsLeft: 4 } });
});

test('a card discount is capped at its maximum', async (testContext) => {
  const shop = await createPaymentShop(testContext, { product: { basePrice: 100_000 } });
  await createCardDiscount(shop.server, { issuer: 'shinhan', rate: 5, maxAmount: 3000 });

  const order = await shop.placeOrder();

  assert.equal(order.cardDiscount, 3000);
  assert.deepEqual(shop.listCharges(), [87_000]);
});

test("an issuer in the request does not earn that issuer's discount", async (testContext) => {
  const shop = await createPaymentShop(testContext);
  await createCardDiscount(shop.server, { issuer: 'kb' });

  assert.equal((await shop.placeOrder({ issuer: 'kb' })).cardDiscount, 0);
});

test('instalments reach the gateway and change no amount', async (testContext) => {
  const shop = await createPaymentShop(testContext, { product: { basePrice: 100_000 } });
  await createInstalmentOffer(shop.server, { months: [3] });

  await shop.pay({ instalmentMonths: 3, expectedTotal: 90_000 });

  const [payment] = shop.gateway.ledger.listPayments();
  assert.deepEqual(pick(payment, ['amount', 'instalmentMonths']), {
    amount: 90_000,
    instalmentMonths: 3,
  });
});

test('instalments are refused below 50,000 won', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  await createInstalmentOffer(shop.server, { months: [3] });

  await assert.rejects(shop.pay({ instalmentMonths: 3 }), { code: 'INSTALMENT_NOT_AVAILABLE' });
});

test('duplicate lines are merged into one item', async (testContext) => {
  const shop = await createPaymentShop(testContext);

  const order = await shop.placeOrder({ lines: [...shop.lines, ...shop.lines] });

  assert.deepEqual(
    order.items.map((item) => item.quantity),
    [2],
  );
});

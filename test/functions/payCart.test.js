import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPaymentShop } from '../support/paymentShop.js';

async function fillCart({ server, shopper }, quantitiesByProductId) {
  for (const [productId, quantity] of Object.entries(quantitiesByProductId)) {
    await server.db
      .doc(`users/${shopper.id}/cartItems/${productId}`)
      .set({ productId, optionId: null, quantity, addedAt: 0 });
  }
}

async function readCart(shop) {
  const cartItems = await shop.listOwned('cartItems');
  return Object.fromEntries(cartItems.map((item) => [item.productId, item.quantity]));
}

test('paying for the cart removes only the lines that were bought', async (testContext) => {
  const shop = await createPaymentShop(testContext, { product: { id: 'chair' } });
  await fillCart(shop, { chair: 1, lamp: 2 });

  await shop.pay({ isFromCart: true });

  assert.deepEqual(await readCart(shop), { lamp: 2 });
});

test('a quantity above what was bought stays in the cart', async (testContext) => {
  const shop = await createPaymentShop(testContext, { product: { id: 'chair' } });
  await fillCart(shop, { chair: 3 });

  await shop.pay({ isFromCart: true });

  assert.deepEqual(await readCart(shop), { chair: 2 });
});

test('Buy now leaves the cart unchanged', async (testContext) => {
  const shop = await createPaymentShop(testContext, { product: { id: 'chair' } });
  await fillCart(shop, { chair: 1 });

  await shop.pay({ isFromCart: false });

  assert.deepEqual(await readCart(shop), { chair: 1 });
});

for (const status of ['failed', 'pending']) {
  test(`a ${status} payment keeps the cart`, async (testContext) => {
    const shop = await createPaymentShop(testContext, { product: { id: 'chair' } });
    await fillCart(shop, { chair: 1 });

    await shop.placeOrder({ isFromCart: true, status });

    assert.deepEqual(await readCart(shop), { chair: 1 });
  });
}

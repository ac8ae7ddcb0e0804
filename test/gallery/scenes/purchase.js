import { HOUR_MS } from '@showcart/domain';
import { createShopper } from '../../../dev/fixtures/accounts.js';
import { callAs } from '../../../dev/fixtures/callAs.js';
import { createProduct } from '../../../dev/fixtures/catalogue.js';
import { addTestCard, createPayingShopper, placeOrder } from '../../../dev/fixtures/payments.js';
import { getButton, getVisibleText } from '../../e2e/support/app.js';
import { enterPin, getPayButton, payWithPin } from '../../e2e/support/checkout.js';

const CHECKOUT_PATH = 'checkout?lines=leather-sofa:1';
const CART_ITEMS = {
  'leather-sofa': { productId: 'leather-sofa', optionId: null, quantity: 1, addedAt: 3 },
  'cafe-chairs.sage': { productId: 'cafe-chairs', optionId: 'sage', quantity: 2, addedAt: 2 },
  'twin-lens-camera': { productId: 'twin-lens-camera', optionId: null, quantity: 1, addedAt: 1 },
};

function clickButton(name) {
  return ({ page }) => page.getByRole('button', { name }).first().click();
}

function defineCheckoutScene(name, fields) {
  return { name, user: 'mina', path: CHECKOUT_PATH, ...fields };
}

function defineSetupScene(step, userFields) {
  return defineCheckoutScene(`setup-${step}`, {
    async user({ server }) {
      const user = await createShopper(server, userFields);
      if (step === 'address') await server.db.doc(`users/${user.id}/addresses/home`).delete();
      if (step === 'pin') await addTestCard(server, user, 'approves');
      return user;
    },
  });
}

function defineResultScene(status) {
  return {
    name: `result-${status}`,
    user: ({ server }) => createPayingShopper(server),
    async path({ server, user }) {
      const order = await placeOrder(server, user, { lines: [CART_ITEMS['leather-sofa']], status });
      return `orders/${order.id}/result`;
    },
  };
}

async function createShopperWithCart({ server }) {
  const user = await createPayingShopper(server);
  for (const [id, item] of Object.entries(CART_ITEMS)) {
    await server.db.doc(`users/${user.id}/cartItems/${id}`).set(item);
  }
  return user;
}

export const scenes = [
  { name: 'product', user: 'mina', path: 'products/leather-sofa' },
  {
    name: 'product-benefits',
    user: 'mina',
    path: 'products/cafe-chairs',
    prepare: ({ page }) =>
      page.getByRole('heading', { name: 'Card discounts' }).scrollIntoViewIfNeeded(),
  },
  { name: 'product-options', path: 'products/running-shoes', prepare: clickButton('Buy now') },
  { name: 'product-sold-out', path: 'products/twin-lens-camera' },
  { name: 'cart', user: createShopperWithCart, path: 'cart' },
  defineCheckoutScene('checkout'),
  defineCheckoutScene('checkout-address', { prepare: clickButton(/Example-ro/) }),
  defineCheckoutScene('checkout-coupon', { prepare: clickButton(/coupon/) }),
  defineCheckoutScene('checkout-points', { prepare: clickButton(/^Use points/) }),
  defineCheckoutScene('checkout-card', { prepare: clickButton(/4821/) }),
  defineCheckoutScene('checkout-instalments', { prepare: clickButton(/^Pay in full/) }),
  defineCheckoutScene('checkout-offline', {
    async prepare({ page }) {
      await getPayButton(page).waitFor();
      await page.context().setOffline(true);
    },
  }),
  defineCheckoutScene('pin-pad', {
    async prepare({ page }) {
      await getPayButton(page).click();
      await enterPin(page, '482');
    },
  }),
  defineCheckoutScene('pin-wrong', {
    user: ({ server }) => createPayingShopper(server),
    async prepare({ page }) {
      await payWithPin(page, '905172');
      await getVisibleText(page, /^Wrong PIN/).waitFor();
    },
  }),
  defineCheckoutScene('pay-sold-out', {
    user: ({ server }) => createPayingShopper(server),
    async path({ server }) {
      const product = await createProduct(server, { stock: 1 });
      return `checkout?lines=${product.id}:2`;
    },
    async prepare({ page }) {
      await payWithPin(page);
      await getButton(page, 'Change items').waitFor();
    },
  }),
  defineCheckoutScene('pin-locked', {
    user: ({ server }) => createPayingShopper(server),
    prepare: ({ server, user }) =>
      server.db
        .doc(`users/${user.id}`)
        .update({ 'pinStatus.lockedUntil': server.getNow() + HOUR_MS / 2 }),
  }),
  defineCheckoutScene('price-change', {
    user: ({ server }) => createPayingShopper(server),
    async prepare({ page, server, user }) {
      await getPayButton(page).click();
      await callAs(server, user, 'downloadCoupon', { couponId: 'welcome' });
      await getButton(page, 'Cancel').waitFor();
    },
  }),
  defineCheckoutScene('gift', {
    path: `${CHECKOUT_PATH}&mode=gift`,
    prepare: clickButton('Continue'),
  }),
  defineCheckoutScene('gift-numbers', {
    path: `${CHECKOUT_PATH}&mode=gift`,
    prepare: clickButton('Pick from contacts'),
  }),
  defineSetupScene('profile', { name: '' }),
  defineSetupScene('address', { defaultAddressId: null }),
  defineSetupScene('card'),
  defineSetupScene('pin'),
  ...['paid', 'pending', 'failed'].map(defineResultScene),
  { name: 'result-load-error', user: 'mina', path: 'orders/unknown/result' },
  { name: 'payment-methods', user: 'mina', path: 'payment-methods' },
  {
    name: 'payment-methods-remove',
    user: 'mina',
    path: 'payment-methods',
    prepare: clickButton('Remove'),
  },
  { name: 'pin-change', user: 'mina', path: 'pin' },
  { name: 'pin-reset', user: 'mina', path: 'pin/reset' },
  { name: 'addresses', user: 'mina', path: 'addresses' },
  {
    name: 'address-discard',
    user: 'mina',
    path: 'addresses/edit/home',
    async prepare({ page }) {
      await page.getByLabel('Save as').fill('Studio');
      await getButton(page, 'Back').click();
    },
  },
];

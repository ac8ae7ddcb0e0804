import { HOUR_MS, SECOND_MS } from '@showcart/domain';
import { createShopper } from '../../dev/fixtures/accounts.js';
import { createCardDiscount, createProduct, createSlots } from '../../dev/fixtures/catalogue.js';
import { addTestCard, createPayingShopper } from '../../dev/fixtures/payments.js';
import { readQuery } from '../../functions/core/documents.js';
import {
  getButton,
  getVisibleText,
  openApp,
  setTextSize,
  updateDeviceSettings,
} from './support/app.js';
import {
  enterPin,
  expectHeading,
  fillPostalAddress,
  getAmountRow,
  getPayButton,
  payWithPin,
  registerTestCard,
} from './support/checkout.js';
import { expect, test } from './support/fixtures.js';
import { signInWithCode } from './support/signIn.js';

const LAMP = { id: 'lamp', name: 'Dome pendant lamp', basePrice: 49_000 };

function airLamp(server, { startOffsetMs, endOffsetMs }) {
  const now = server.getNow();
  return createSlots(server, [
    {
      id: 'show',
      productId: LAMP.id,
      livePrice: 39_000,
      startAt: now + startOffsetMs,
      endAt: now + endOffsetMs,
    },
  ]);
}

function listOrders(server) {
  return readQuery(server.db.collection('orders'));
}

test('a newcomer signs up and buys the live product without losing the purchase', async ({
  page,
  server,
}) => {
  await createProduct(server, LAMP);
  await airLamp(server, { startOffsetMs: -HOUR_MS, endOffsetMs: HOUR_MS });
  await openApp(page, { path: 'schedule' });

  await getButton(page, 'Buy').click();
  await getButton(page, 'Buy now').click();
  await signInWithCode(page, 'newcomer@example.com');
  await page.getByLabel('Name', { exact: true }).fill('Yuna Park');
  await page.getByLabel(/^Phone/).fill('010 2345 6789');
  await getButton(page, 'Continue').click();
  await fillPostalAddress(page);
  await getButton(page, 'Continue').click();
  await registerTestCard(page);
  await enterPin(page, '482913');
  await enterPin(page, '482913');
  await payWithPin(page, '482913');

  await expectHeading(page, 'Order complete');
  expect(await listOrders(server)).toMatchObject([
    { status: 'paid', total: 35_100, recipient: { name: 'Yuna Park', phone: '+821023456789' } },
  ]);
});

test('Check 1: PIN 111111 is rejected, and 482913 entered twice is set', async ({
  page,
  server,
}) => {
  const user = await createShopper(server);
  await addTestCard(server, user, 'approves');
  await openApp(page, { server, user, path: 'payment-methods' });
  await page.getByRole('button', { name: /^Set PIN/ }).click();

  await enterPin(page, '111111');
  await expect(page.getByText('That PIN is too easy to guess')).toBeVisible();

  await enterPin(page, '482913');
  await enterPin(page, '482913');
  await expect(getVisibleText(page, 'PIN set')).toBeVisible();
});

test('Check 2: a 50,000 cart is paid at 45,000 with 4,500 points pending', async ({
  page,
  server,
}) => {
  const product = await createProduct(server, { basePrice: 50_000 });
  const user = await createPayingShopper(server);
  await openApp(page, { server, user, path: `products/${product.id}` });
  await expect(getAmountRow(page, 'Your price')).toContainText('₩45,000');

  await getButton(page, 'Add to cart').click();
  await getButton(page, 'Cart').click();
  await getButton(page, 'Check out · ₩45,000').click();
  await payWithPin(page);

  await expectHeading(page, 'Order complete');
  await expect(getVisibleText(page, '4,500 points')).toBeVisible();
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  expect(await listOrders(server)).toMatchObject([
    { status: 'paid', total: 45_000, pointsEarned: 4500, isFromCart: true },
  ]);
});

test('Check 3: five wrong PINs lock for 30 minutes and disable Pay', async ({ page, server }) => {
  await createProduct(server, LAMP);
  await openApp(page, { server, user: await createPayingShopper(server), path: 'products/lamp' });
  await getButton(page, 'Buy now').click();
  await getPayButton(page).click();

  for (const attemptsLeft of [4, 3, 2, 1]) {
    await enterPin(page, '905172');
    await expect(page.getByText(`Wrong PIN. ${attemptsLeft} attempt`)).toBeVisible();
  }
  await enterPin(page, '905172');

  await expect(page.getByRole('dialog').getByText('locked for 30 minutes')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(getPayButton(page)).toBeDisabled();
});

test('Check 4: the live price shows only while the slot is live', async ({ page, server }) => {
  await createProduct(server, LAMP);
  await airLamp(server, { startOffsetMs: -HOUR_MS, endOffsetMs: HOUR_MS });
  await openApp(page, { path: 'products/lamp' });
  await expect(getAmountRow(page, 'Price')).toContainText('₩39,000');

  await airLamp(server, { startOffsetMs: -HOUR_MS, endOffsetMs: 2 * SECOND_MS });
  await expect(getAmountRow(page, 'Price')).toHaveText('₩49,000');
  await page.reload();

  await expect(getAmountRow(page, 'Price')).toHaveText('₩49,000');
});

test('Check 5: a past slot is bought in three taps and six digits', async ({ page, server }) => {
  await createProduct(server, LAMP);
  await airLamp(server, { startOffsetMs: -2 * HOUR_MS, endOffsetMs: -HOUR_MS });
  await openApp(page, { server, user: await createPayingShopper(server), path: 'schedule/show' });

  await getButton(page, 'Buy').click();
  await getButton(page, 'Buy now').click();
  await payWithPin(page);

  await expectHeading(page, 'Order complete');
  expect(await listOrders(server)).toMatchObject([{ status: 'paid', subtotal: 49_000 }]);
});

test('the live product is bought at the largest text size on a 320-point screen', async ({
  page,
  server,
}) => {
  await createProduct(server, LAMP);
  await airLamp(server, { startOffsetMs: -HOUR_MS, endOffsetMs: HOUR_MS });
  await page.setViewportSize({ width: 320, height: 568 });
  await setTextSize(page.context(), 'double');
  await openApp(page, { server, user: await createPayingShopper(server), path: 'schedule' });

  await getButton(page, 'Buy').click();
  await getButton(page, 'Buy now').click();
  await payWithPin(page);

  await expectHeading(page, 'Order complete');
});

test('Check 7: a 5% card discount on 100,000 is capped at 3,000', async ({ page, server }) => {
  const product = await createProduct(server, { basePrice: 100_000 });
  await createCardDiscount(server, { issuer: 'shinhan', rate: 5, maxAmount: 3000 });
  await openApp(page, {
    server,
    user: await createPayingShopper(server),
    path: `products/${product.id}`,
  });

  await getButton(page, 'Buy now').click();

  await expect(getAmountRow(page, 'Card discount')).toContainText('−₩3,000');
});

test('Check 8: with contacts refused, a gift typed by hand completes', async ({ page, server }) => {
  await createProduct(server, LAMP);
  await openApp(page, { server, user: await createPayingShopper(server), path: 'products/lamp' });
  await updateDeviceSettings(page, { isContactsRefused: true });
  await getButton(page, 'Gift').click();
  await getButton(page, 'Pick from contacts').click();
  await expect(page.getByText('no access to your contacts')).toBeVisible();

  await page.getByLabel("Recipient's name").fill('Yuna Park');
  await page.getByLabel("Recipient's phone").fill('010-3456-7890');
  await fillPostalAddress(page);
  await page.getByLabel('Message').fill('생일 축하해요');
  await getButton(page, 'Continue').click();
  await payWithPin(page);

  await expectHeading(page, 'Order complete');
  expect(await listOrders(server)).toMatchObject([
    { status: 'paid', isGift: true, recipient: { name: 'Yuna Park', message: '생일 축하해요' } },
  ]);
});

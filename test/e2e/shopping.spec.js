import { PAGE_SIZE } from '@showcart/domain';
import { createShopper } from '../../dev/fixtures/accounts.js';
import { callAs } from '../../dev/fixtures/callAs.js';
import { createCoupon, createProduct } from '../../dev/fixtures/catalogue.js';
import { createPayingShopper, grantPoints, placeOrder } from '../../dev/fixtures/payments.js';
import { advanceOrder } from '../../functions/orders/advanceOrder.js';
import { getButton, getVisibleText, openApp, signInAs } from './support/app.js';
import { expect, test } from './support/fixtures.js';

/** Scrolls the list to its end until `text` is rendered. */
function scrollToText(page, text) {
  return expect(async () => {
    await page.getByTestId('pagedList').filter({ visible: true }).hover();
    await page.mouse.wheel(0, 1500);
    await expect(getVisibleText(page, text)).toBeVisible({ timeout: 500 });
  }).toPass();
}

test('Check 6: downloading an all-claimed coupon says so and adds nothing', async ({
  page,
  server,
}) => {
  await createCoupon(server, { totalQuantity: 100, issuedCount: 100 });
  const user = await createShopper(server);
  await openApp(page, { server, user, path: 'coupons' });

  await getButton(page, 'Download').click();

  await expect(getVisibleText(page, 'All claimed')).toBeVisible();
  await getButton(page, 'My coupons').click();
  await expect(getVisibleText(page, 'No coupons to use')).toBeVisible();
});

test('Check 11: cancelling a paid order returns its coupon and 1,000 points', async ({
  page,
  server,
}) => {
  const { id: productId } = await createProduct(server);
  const { id: couponId } = await createCoupon(server);
  const user = await createPayingShopper(server);
  await grantPoints(server, user, 1500);
  await callAs(server, user, 'downloadCoupon', { couponId });
  await placeOrder(server, user, {
    lines: [{ productId, quantity: 1 }],
    couponId,
    pointsUsed: 1000,
  });
  await openApp(page, { server, user, path: 'points' });
  const balance = page.getByRole('group', { name: 'Points balance' });
  await expect(getVisibleText(balance, '500')).toBeVisible();
  await getVisibleText(page, 'Used on an order').click();

  await getButton(page, 'Cancel order').click();
  await getButton(page, 'Cancel and refund').click();

  await expect(page.getByRole('status')).toHaveText('Cancelled');
  await expect(getVisibleText(page, 'Refunded')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(balance, '1,500')).toBeVisible();
  await openApp(page, { path: 'my-coupons' });
  await expect(page.getByRole('group', { name: 'Welcome coupon' })).toContainText('Shop now');
});

test("a guest's download continues after sign-in", async ({ page, server }) => {
  await createCoupon(server);
  await openApp(page, { path: 'coupons' });
  await getButton(page, 'Download').click();
  await expect(page).toHaveURL(/sign-in/);

  await signInAs(page, server, await createShopper(server));

  await expect(getVisibleText(page, 'Downloaded')).toBeVisible();
});

test("a guest's wish continues after sign-in and appears in the wish list", async ({
  page,
  server,
}) => {
  await createProduct(server);
  await openApp(page, { path: 'shop' });
  await getButton(page, 'Add to wish list').click();
  await expect(page).toHaveURL(/sign-in/);

  await signInAs(page, server, await createShopper(server));

  await expect(getButton(page, 'Remove from wish list')).toBeVisible();
  await getButton(page, 'Wish list').click();
  await expect(page).toHaveURL(/wish-list/);
  await expect(getVisibleText(page, 'Linen armchair')).toBeVisible();
});

test('a status change shows on Order detail, and in Orders after going back', async ({
  page,
  server,
}) => {
  const { id: productId } = await createProduct(server);
  const user = await createPayingShopper(server);
  const order = await placeOrder(server, user, {
    lines: [{ productId, quantity: 1 }],
    status: 'shipped',
  });
  await openApp(page, { server, user, path: 'orders' });
  const orderCard = page.getByRole('button', { name: /Linen armchair/ });
  await orderCard.click();

  await advanceOrder(server, { orderId: order.id, status: 'delivered' });

  await expect(page.getByRole('status')).toHaveText('Delivered');
  await getButton(page, 'Back').click();
  await expect(orderCard).toContainText(/DeliveredLinen armchair/);
});

test('search pages through parts of Korean words', async ({ page, server }) => {
  const numbers = Array.from({ length: PAGE_SIZE + 2 }, (_, index) => 100 + index);
  await Promise.all(
    numbers.map((number) =>
      createProduct(server, { id: `sofa-${number}`, name: `가죽소파 ${number}` }),
    ),
  );
  await createProduct(server, { id: 'bag', name: '가죽가방' });
  await openApp(page, { path: 'search' });

  await page.getByRole('searchbox').fill('소파 가죽');

  await expect(getVisibleText(page, '가죽소파 100')).toBeVisible();
  await expect(getVisibleText(page, '가죽가방')).toHaveCount(0);
  await scrollToText(page, `가죽소파 ${numbers.at(-1)}`);
});

test('every combination of line, category and sort lists its products in order', async ({
  page,
  server,
}) => {
  await Promise.all(
    [
      { name: 'Item A', line: 'online', categoryId: 'garden', basePrice: 20_000 },
      { name: 'Item B', line: 'broadcast', categoryId: 'garden', basePrice: 40_000 },
      { name: 'Item C', line: 'online', categoryId: 'living', basePrice: 10_000 },
      { name: 'Item D', line: 'online', categoryId: 'garden', basePrice: 30_000 },
    ].map((product, index) => createProduct(server, { ...product, createdAt: 100 - index })),
  );
  const sortNames = ['Lowest price', 'Highest price', 'Newest'];
  const cases = [
    { line: 'All', category: 'All', expectedOrders: ['CADB', 'BDAC', 'ABCD'] },
    { line: 'All', category: 'Garden', expectedOrders: ['ADB', 'BDA', 'ABD'] },
    { line: 'Online only', category: 'Garden', expectedOrders: ['AD', 'DA', 'AD'] },
    { line: 'Online only', category: 'All', expectedOrders: ['CAD', 'DAC', 'ACD'] },
  ];
  await openApp(page, { path: 'shop' });

  for (const { line, category, expectedOrders } of cases) {
    await page.getByRole('tab', { name: line }).click();
    await page.getByRole('radio', { name: category }).click();
    for (const [index, sortName] of sortNames.entries()) {
      await page.getByRole('button', { name: /^Sort by/ }).click();
      await page.getByRole('radio', { name: sortName }).click();
      const expectedNames = [...expectedOrders[index]].map((letter) => `Item ${letter}`);
      await expect(getVisibleText(page, /^Item /)).toHaveText(expectedNames);
    }
  }
});

import { openAsBlob } from 'node:fs';
import { getDayKey, getDayStart, PAGE_SIZE } from '@showcart/domain';
import { range } from 'es-toolkit';
import { readSheet } from 'read-excel-file/universal';
import { createOperator } from '../../dev/fixtures/accounts.js';
import { createProduct } from '../../dev/fixtures/catalogue.js';
import { createPayingShopper, placeOrder } from '../../dev/fixtures/payments.js';
import { revokeOperatorRole } from '../../functions/operator/roles.js';
import { getButton } from './support/app.js';
import {
  chooseOption,
  getField,
  openAsOperator,
  openBackOffice,
  openOfficePage,
  readCollection,
  saveForm,
  uploadCsv,
} from './support/backOffice.js';
import { expectHeading } from './support/checkout.js';
import { expect, test } from './support/fixtures.js';
import { enterDestination, sendAndEnterCode } from './support/signIn.js';

async function createPaidOrder(server) {
  const [product, shopper] = await Promise.all([
    createProduct(server),
    createPayingShopper(server),
  ]);
  return placeOrder(server, shopper, { lines: [{ productId: product.id, quantity: 1 }] });
}

test('an operator who signed in by code is shut out as soon as the role is revoked', async ({
  page,
  server,
}) => {
  const { email } = await createOperator(server);
  await openBackOffice(page);
  await enterDestination(page, email);
  await sendAndEnterCode(page, email);
  await getButton(page, 'Sign in').click();
  await expect(page.getByText('Nothing is on air')).toBeVisible();

  await revokeOperatorRole(server, email);

  await expectHeading(page, 'This account is not an operator');
  await getButton(page, 'Sign out').click();
  await expectHeading(page, 'Sign in');
});

test('an unreachable database shows as offline although the browser is online', async ({
  page,
  server,
}) => {
  await openAsOperator(page, server, 'coupons');
  await expect(page.getByText('No coupons yet')).toBeVisible();

  await page.route(/google\.firestore/, (route) => route.abort());
  await openOfficePage(page, 'Reviews');

  await expect(page.getByText('No connection')).toBeVisible();
});

test("the first page shows the server's date on a computer with a wrong clock", async ({
  page,
  server,
}) => {
  await page.clock.setSystemTime(getDayStart('2020-06-01'));

  await openAsOperator(page, server, 'on-air');

  // Read once, since a retrying assertion would wait for a late correction.
  const subtitle = await page.getByText('Korea time').innerText();
  expect(subtitle).toContain(getDayKey(server.getNow()).slice(0, 4));
});

test('a stale product edit is refused and its text is not lost', async ({ page, server }) => {
  const product = await createProduct(server);
  await openAsOperator(page, server, 'products');
  await getButton(page, 'Edit Linen armchair').click();
  await getField(page, 'Name').fill('Wool armchair');

  await server.db.doc(`products/${product.id}`).update({ basePrice: 45_000, revision: 2 });
  await expect(page.getByText('₩45,000')).toBeAttached();
  await getButton(page, 'Save').click();

  await expect(page.getByText('A colleague changed this')).toBeVisible();
  await page.keyboard.press('Escape');
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Name')).toHaveValue('Wool armchair');
});

test("a product's options are saved in their new order", async ({ page, server }) => {
  await createProduct(server);
  await openAsOperator(page, server, 'products');
  await getButton(page, 'Edit Linen armchair').click();
  for (const label of ['Large', 'Small']) {
    await getButton(page, 'Add an option').click();
    await getField(page, 'Label').last().fill(label);
  }

  await getButton(page, 'Move up').click();
  await saveForm(page);

  const [{ options }] = await readCollection(server, 'products');
  expect(options.map((option) => option.label)).toEqual(['Small', 'Large']);
});

test('an image address that was typed but not added is saved', async ({ page, server }) => {
  const { images } = await createProduct(server);
  const imageUrl = `${images[0]}?copy`;
  await openAsOperator(page, server, 'products');
  await getButton(page, 'Edit Linen armchair').click();

  await getField(page, 'Image address').fill(imageUrl);
  await saveForm(page);

  expect(await readCollection(server, 'products')).toMatchObject([
    { images: [...images, imageUrl] },
  ]);
});

test('stock is added to a product on the second page', async ({ page, server }) => {
  await Promise.all(range(PAGE_SIZE).map(() => createProduct(server)));
  await createProduct(server, { name: 'Dome lamp', createdAt: 0, stock: 0 });
  await openAsOperator(page, server, 'products');
  await expect(page.locator('tbody tr')).toHaveCount(PAGE_SIZE);

  await getButton(page, 'Next page').click();
  await getButton(page, 'Adjust stock: Dome lamp, 0 left').click();
  await getField(page, 'Quantity').fill('25');
  await getButton(page, 'Add').click();

  await expect(page.locator('tbody tr')).toHaveText([/25 left.*On sale/]);
});

test('promotions show their effect on a sample price and are saved as shown', async ({
  page,
  server,
}) => {
  const { id: productId } = await createProduct(server);
  await openAsOperator(page, server, 'coupons');
  const sample = page.getByRole('group', { name: 'What a shopper would pay' });

  await getButton(page, 'New coupon').click();
  await getField(page, 'Title').fill('January');
  await getField(page, 'Last day').fill('2090-01-31');
  await getField(page, 'Amount').fill('3000');
  await expect(sample).toContainText('₩87,000');
  await saveForm(page);

  await openOfficePage(page, 'Card discounts');
  await getButton(page, 'New card discount').click();
  await chooseOption(page, 'Card issuer', 'Shinhan');
  await chooseOption(page, 'Products', /Linen armchair/);
  await getField(page, 'Rate').fill('1.4');
  await getField(page, 'Maximum discount').fill('5000');
  await expect(sample).toContainText('₩88,740');
  await saveForm(page);

  await getButton(page, 'New instalment offer').click();
  await chooseOption(page, 'Card issuer', 'Shinhan');
  await chooseOption(page, 'Interest-free months', /^3 months/);
  await expect(sample).toContainText('About ₩30,000 a month');
  await saveForm(page);

  expect(await readCollection(server, 'coupons')).toMatchObject([
    { value: 3000, validTo: getDayStart('2090-02-01') },
  ]);
  expect(await readCollection(server, 'cardDiscounts')).toMatchObject([
    { rate: 1.4, productIds: [productId] },
  ]);
  expect(await readCollection(server, 'instalmentOffers')).toMatchObject([{ months: [3] }]);
});

test('the orders of a packing list are shipped from a tracking file', async ({ page, server }) => {
  await Promise.all([createPaidOrder(server), createPaidOrder(server)]);
  await openAsOperator(page, server, 'orders');
  await page.getByLabel('Select this page').check();
  await getButton(page, 'Start preparing').click();
  await saveForm(page, 'Prepare 2 orders');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export packing list').click(),
  ]);
  const [, ...rows] = await readSheet(await openAsBlob(await download.path()));

  await getButton(page, 'Import tracking numbers').click();
  await uploadCsv(page, 'hanjin.csv', [
    '주문번호,운송장번호',
    ...rows.map(([orderNumber]) => `${orderNumber},001234567890`),
  ]);
  await chooseOption(page, 'Default carrier (optional)', 'Hanjin Express');
  await saveForm(page, 'Ship 2 orders');

  const shippedOrder = {
    status: 'shipped',
    shipment: { carrier: 'hanjin', trackingNumber: '001234567890' },
  };
  expect(await readCollection(server, 'orders')).toMatchObject([shippedOrder, shippedOrder]);
});

test('an order found by phone number is cancelled, refunded and logged', async ({
  page,
  server,
}) => {
  const { orderNumber } = await createPaidOrder(server);
  await openAsOperator(page, server, 'orders?filter=delivered');

  await page.getByRole('searchbox').fill('010 2345 6789');
  await getButton(page, orderNumber).click();
  await getButton(page, 'Cancel order').click();
  await getButton(page, 'Cancel and refund').click();

  await expect(page.getByRole('dialog', { name: orderNumber })).toContainText('Refunded');
  await getButton(page, 'Back to orders').click();
  await openOfficePage(page, 'Activity');
  await expect(page.getByRole('row', { name: 'Cancelled an order' })).toContainText(orderNumber);
});

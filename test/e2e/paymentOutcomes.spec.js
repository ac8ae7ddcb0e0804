import { MINUTE_MS } from '@showcart/domain';
import { callAs } from '../../dev/fixtures/callAs.js';
import { createProduct } from '../../dev/fixtures/catalogue.js';
import { addTestCard, createPayingShopper, grantPoints } from '../../dev/fixtures/payments.js';
import { readQuery } from '../../functions/core/documents.js';
import { jobs } from '../../functions/endpoints.js';
import { getButton, openApp } from './support/app.js';
import { expectHeading, getPayButton, payWithPin } from './support/checkout.js';
import { expect, test } from './support/fixtures.js';

/** Opens Checkout on a cart of one 50,000 item, with test card `cardName` as the default. */
async function openCartCheckout({ page, server, cardName }) {
  const product = await createProduct(server);
  const user = await createPayingShopper(server);
  const card = await addTestCard(server, user, cardName);
  await callAs(server, user, 'setDefaultCard', { paymentMethodId: card.id });
  await grantPoints(server, user, 1000);
  const cartItemRef = server.db.doc(`users/${user.id}/cartItems/${product.id}`);
  await cartItemRef.set({ productId: product.id, optionId: null, quantity: 1, addedAt: 1 });
  await openApp(page, { server, user, path: 'cart' });
  await getButton(page, 'Check out · ₩45,000').click();
  return { card, cartItemRef };
}

async function listOrderStatuses(server) {
  const orders = await readQuery(server.db.collection('orders').orderBy('createdAt'));
  return orders.map((order) => order.status);
}

test('a declined card keeps the cart and the choices, and another card then pays', async ({
  page,
  server,
}) => {
  const { card, cartItemRef } = await openCartCheckout({ page, server, cardName: 'declines' });
  await getButton(page, 'Use all').click();
  await payWithPin(page);
  await expect(page.getByText('Your card was declined')).toBeVisible();
  expect((await cartItemRef.get()).exists).toBe(true);

  await getButton(page, 'Back to checkout').click();
  await page.getByRole('button', { name: card.last4 }).click();
  await page.getByRole('radio', { name: '4821' }).click();
  await expect(getPayButton(page)).toHaveAccessibleName('Pay ₩44,000');
  await payWithPin(page);

  await expectHeading(page, 'Order complete');
  expect(await listOrderStatuses(server)).toEqual(['failed', 'paid']);
});

test('a late approval turns "Checking your payment" into Order complete', async ({
  page,
  server,
}) => {
  await openCartCheckout({ page, server, cardName: 'answersLate' });

  await payWithPin(page);

  await expectHeading(page, 'Checking your payment');
  await expectHeading(page, 'Order complete');
});

test('a charge that is never answered fails after 15 minutes', async ({ page, server }) => {
  await openCartCheckout({ page, server, cardName: 'neverAnswers' });
  await payWithPin(page);
  await expectHeading(page, 'Checking your payment');

  await jobs.sweepOrders.run({ ...server, getNow: () => Date.now() + 16 * MINUTE_MS });

  await expect(page.getByText('did not answer in time')).toBeVisible();
});

test('an approval whose response was lost is shown after a restart', async ({
  page,
  server,
  context,
}) => {
  await openCartCheckout({ page, server, cardName: 'kb' });
  const payRoute = new Promise((resolve) => context.route('**/verifyPinAndPay', resolve));
  await payWithPin(page);
  const request = (await payRoute).request();
  const requestOptions = { headers: await request.allHeaders(), data: request.postData() };
  await page.close();
  await context.request.post(request.url(), requestOptions);

  const restartedPage = await context.newPage();
  await openApp(restartedPage);

  await expectHeading(restartedPage, 'Order complete');
  expect(await listOrderStatuses(server)).toEqual(['paid']);
});

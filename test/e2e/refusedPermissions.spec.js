import { createProduct } from '../../dev/fixtures/catalogue.js';
import { createPayingShopper, placeOrder } from '../../dev/fixtures/payments.js';
import { getButton, openApp, updateDeviceSettings } from './support/app.js';
import { expectHeading, fillPostalAddress, payWithPin } from './support/checkout.js';
import { fillReview, getReviewPath } from './support/feedback.js';
import { expect, test } from './support/fixtures.js';

const PRODUCT_PATH = 'products/armchair';

test('with every optional permission refused, a shopper buys, gifts, reviews and asks', async ({
  page,
  server,
}) => {
  test.slow();
  await createProduct(server, { id: 'armchair' });
  const user = await createPayingShopper(server);
  const lines = [{ productId: 'armchair', quantity: 1 }];
  const order = await placeOrder(server, user, { lines, status: 'delivered' });
  await openApp(page, { server, user, path: getReviewPath(order) });
  await updateDeviceSettings(page, {
    isBiometricsRefused: true,
    isCameraRefused: true,
    isContactsRefused: true,
    isNotificationsRefused: true,
    isPhotosRefused: true,
  });

  async function payAndWaitForAcknowledgement() {
    await payWithPin(page);
    await expectHeading(page, 'Order complete');
    await getButton(page, 'View order').click();
    const userRef = server.db.doc(`users/${user.id}`);
    await expect.poll(async () => (await userRef.get()).get('openOrderId')).toBeNull();
  }

  await test.step('review', async () => {
    await fillReview(page, 'A deep, comfortable seat.');
    await getButton(page, 'Library').click();
    await getButton(page, 'Post review').click();
    await expectHeading(page, 'My review');
  });

  await test.step('ask', async () => {
    await openApp(page, { path: PRODUCT_PATH });
    await page.getByRole('tab', { name: 'Inquiries' }).click();
    await getButton(page, 'Ask a question').click();
    await page.getByRole('textbox', { name: 'Your question' }).fill('Does it come in teal?');
    await getButton(page, 'Library').click();
    await getButton(page, 'Send question').click();
    await expectHeading(page, 'My inquiry');
  });

  await test.step('buy', async () => {
    await openApp(page, { path: PRODUCT_PATH });
    await getButton(page, 'Buy now').click();
    await payAndWaitForAcknowledgement();
  });

  await test.step('gift', async () => {
    await openApp(page, { path: PRODUCT_PATH });
    await getButton(page, 'Gift').click();
    await getButton(page, 'Pick from contacts').click();
    await page.getByLabel("Recipient's name").fill('Yuna Park');
    await page.getByLabel("Recipient's phone").fill('010-3456-7890');
    await fillPostalAddress(page);
    await getButton(page, 'Continue').click();
    await payAndWaitForAcknowledgement();
  });
});

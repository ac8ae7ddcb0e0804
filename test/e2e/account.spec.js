import { createShopper } from '../../dev/fixtures/accounts.js';
import { createProduct } from '../../dev/fixtures/catalogue.js';
import { callAs } from '../../dev/fixtures/callAs.js';
import { createPayingShopper, placeOrder } from '../../dev/fixtures/payments.js';
import { TEST_PIN } from '../../dev/shop/testLogins.js';
import { getAddresses } from '../../dev/stack/environment.js';
import { openDeletionProof, turnOnBiometrics } from './support/account.js';
import { getButton, getVisibleText, openApp, openTab } from './support/app.js';
import { enterPin } from './support/checkout.js';
import { expect, test } from './support/fixtures.js';
import {
  enterDestination,
  getCodeField,
  sendAndEnterCode,
  signInWithCode,
} from './support/signIn.js';

const DELETED_NOTICE = /^Your account has been deleted/;

function readLocalStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('Check 12: a deleted account is signed out, and sign-in shows it as deleted', async ({
  page,
  server,
}) => {
  const user = await createPayingShopper(server);
  await openApp(page, { server, user, path: 'my' });

  await getButton(page, 'Delete account').click();
  await openDeletionProof(page);
  await enterPin(page, TEST_PIN);
  await expect(getVisibleText(page, DELETED_NOTICE)).toBeVisible();

  await enterDestination(page, user.email);
  await sendAndEnterCode(page, user.email);
  await expect(getVisibleText(page, 'This account has been deleted.')).toBeVisible();
  expect(await readLocalStorage(page)).not.toContain(user.id);
});

test('a deletion on another device signs this one out', async ({ page, server }) => {
  const user = await createPayingShopper(server);
  await openApp(page, { server, user, path: 'my' });
  await expect(getVisibleText(page, user.email)).toBeVisible();

  await callAs(server, user, 'requestDeletion', { pin: TEST_PIN });

  await expect(getButton(page, 'Send code')).toBeVisible();
});

test('a new shopper signs up with the texted code on the outbox page', async ({
  page,
  context,
}) => {
  await openApp(page, { path: 'my' });
  await getButton(page, 'Sign in').click();
  await enterDestination(page, '01023453001');
  await getButton(page, 'Send code').click();
  await getCodeField(page).waitFor();
  const outboxPage = await context.newPage();
  await outboxPage.goto(`${getAddresses().urls.standIns}/outbox`);

  await page.keyboard.type(await outboxPage.getByRole('code').first().textContent());

  await expect(page.getByRole('button', { name: 'Add your name 010-2345-3001' })).toBeVisible();
});

test('after a sign-out and a restart, the next shopper finds nothing of the first', async ({
  page,
  server,
}) => {
  const first = await createPayingShopper(server);
  const second = await createShopper(server, { name: 'Joon Park', phone: '+821098765432' });
  const product = await createProduct(server);
  const order = await placeOrder(server, first, {
    lines: [{ productId: product.id, quantity: 1 }],
  });
  await openApp(page, { server, user: first, path: 'my' });
  await expect.poll(() => readLocalStorage(page)).toContain(order.id);

  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await page.reload();
  await getButton(page, 'Sign in').click();
  await signInWithCode(page, second.email);
  await expect(getButton(page, 'Orders, 0')).toBeVisible();

  const text = (await page.content()) + (await readLocalStorage(page));
  const personalValues = [first.id, first.name, first.email, first.phone, order.id];
  expect(personalValues.filter((value) => text.includes(value))).toEqual([]);
});

test('with biometric sign-in on, a restart is a guest until the check passes', async ({
  page,
  server,
}) => {
  const user = await createShopper(server);
  await openApp(page, { server, user, path: 'my' });
  await turnOnBiometrics(page);

  await page.reload();
  await expect(getVisibleText(page, 'Welcome back')).toBeVisible();
  await getButton(page, 'Touch the sensor').click();

  await expect(getVisibleText(page, user.email)).toBeVisible();
  expect(await readLocalStorage(page)).not.toContain('firebase:authUser');
});

test('a fingerprint added in the dev panel falls back to a code', async ({ page, server }) => {
  await page.setViewportSize({ width: 1000, height: 900 });
  const user = await createShopper(server);
  await openApp(page, { server, user, path: 'my' });
  await turnOnBiometrics(page);

  await page.getByText('Simulate').click();
  await page.getByRole('button', { name: 'Add a fingerprint' }).click();
  await page.reload();
  await expect(getVisibleText(page, /on this phone have changed/)).toBeVisible();
  await signInWithCode(page, user.email);
  await page.reload();
  await openTab(page, 'My page');

  await expect(getVisibleText(page, user.email)).toBeVisible();
});

test('a provider account signs up, and confirms its deletion with the provider', async ({
  page,
}) => {
  await openApp(page, { path: 'delete-account' });

  await getButton(page, 'Continue with Demo ID').click();
  await openDeletionProof(page);
  await getButton(page, 'Continue with Demo ID').click();

  await expect(getVisibleText(page, DELETED_NOTICE)).toBeVisible();
});

// Sign-in, My page and everything under it.
import { randomInt } from 'node:crypto';
import { createShopper } from '../../../dev/fixtures/accounts.js';
import { createPayingShopper } from '../../../dev/fixtures/payments.js';
import { getAddresses } from '../../../dev/stack/environment.js';
import { openDeletionProof, turnOnBiometrics } from '../../e2e/support/account.js';
import { getButton, getVisibleText, updateDeviceSettings } from '../../e2e/support/app.js';
import { enterDestination, getCodeField } from '../../e2e/support/signIn.js';
import { readSignInCode } from '../../support/outbox.js';

const createNewShopper = ({ server }) => createShopper(server, { name: '', phone: '' });
const createCardHolder = ({ server }) => createPayingShopper(server);

function waitForText(text) {
  return ({ page }) => getVisibleText(page, text).first().waitFor();
}

// Parallel captures of a scene must not share a destination, whose codes replace each other.
const createDigits = () => randomInt(1000, 10_000);

async function requestCode(page, destination) {
  await enterDestination(page, destination);
  await getButton(page, 'Send code').click();
  await getCodeField(page).waitFor();
}

export const scenes = [
  {
    name: 'first-run',
    open: ({ page }) => page.goto(getAddresses().urls.app),
    prepare: waitForText('App permissions'),
  },
  { name: 'sign-in', path: 'sign-in', prepare: waitForText('E-mail or mobile number') },
  {
    name: 'sign-in-code',
    path: 'sign-in',
    async prepare({ page }) {
      await requestCode(page, `010-2345-${createDigits()}`);
      await getCodeField(page).fill('482');
    },
  },
  {
    name: 'sign-in-wrong-code',
    path: 'sign-in',
    async prepare({ page }) {
      const email = `new${createDigits()}@example.com`;
      await requestCode(page, email);
      const code = await readSignInCode(email);
      await getCodeField(page).fill(code === '000000' ? '000001' : '000000');
      await getVisibleText(page, /^That code is not right/).waitFor();
    },
  },
  { name: 'sign-in-after-deletion', path: 'sign-in?notice=deleted' },
  {
    name: 'sign-in-biometrics-failed',
    user: createNewShopper,
    path: 'my',
    async prepare({ page }) {
      await turnOnBiometrics(page);
      await updateDeviceSettings(page, { isBiometricsRefused: true });
      await page.reload();
      await getButton(page, 'Use fingerprint or face').waitFor();
    },
  },
  { name: 'my-page-guest', path: 'my' },
  { name: 'my-page-new', user: createNewShopper, path: 'my', prepare: waitForText('Turn on') },
  {
    name: 'my-page',
    user: 'mina',
    path: 'my',
    async prepare({ page }) {
      await getButton(page, 'Maybe later').click();
      await getVisibleText(page, /4821/).waitFor();
    },
  },
  {
    name: 'sign-out',
    user: 'mina',
    path: 'my',
    async prepare({ page }) {
      await getButton(page, 'Maybe later').click();
      await getButton(page, 'Sign out').click();
    },
  },
  { name: 'inbox', user: 'mina', path: 'inbox', prepare: waitForText('Inbox') },
  { name: 'profile', user: 'mina', path: 'profile', prepare: waitForText('Profile') },
  { name: 'settings', user: 'mina', path: 'settings', prepare: waitForText('Biometric sign-in') },
  {
    name: 'notifications',
    user: 'mina',
    path: 'notification-settings',
    prepare: waitForText('Order updates'),
  },
  {
    name: 'help',
    path: 'help',
    prepare: ({ page }) => getButton(page, 'When does the live price apply?').click(),
  },
  { name: 'about', path: 'about' },
  {
    name: 'delete',
    user: createCardHolder,
    path: 'delete-account',
    prepare: waitForText('Delete your account?'),
  },
  {
    name: 'delete-blocked',
    user: 'mina',
    path: 'delete-account',
    prepare: waitForText('View orders'),
  },
  {
    name: 'delete-pin',
    user: createCardHolder,
    path: 'delete-account',
    prepare: ({ page }) => openDeletionProof(page),
  },
  {
    name: 'delete-re-sign-in',
    user: createNewShopper,
    path: 'delete-account',
    prepare: ({ page }) => openDeletionProof(page),
  },
  {
    name: 'crash',
    // A malformed user document makes My page throw.
    user: ({ server }) => createShopper(server, { preferredCategories: null }),
    path: 'my',
    prepare: waitForText('Go to Home'),
    expectedConsoleError: /TypeError/,
  },
];

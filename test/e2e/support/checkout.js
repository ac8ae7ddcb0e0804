// Drives the checkout, the PIN pad and the hosted card form.
import { expect } from '@playwright/test';
import { TEST_PIN } from '../../../dev/shop/testLogins.js';
import { getButton } from './app.js';

export function getPayButton(page) {
  return page.getByRole('button', { name: /^Pay ₩/ });
}

/** A labelled row of a price breakdown, such as "Total". */
export function getAmountRow(page, label) {
  return page.getByRole('group', { name: label, exact: true });
}

export async function enterPin(page, pin) {
  const keypad = page.getByRole('group', { name: 'PIN keypad' });
  for (const digit of pin) await getButton(keypad, digit).click();
}

export async function payWithPin(page, pin = TEST_PIN) {
  await getPayButton(page).click();
  await enterPin(page, pin);
}

export function expectHeading(page, name) {
  return expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function registerTestCard(page, cardName = /^Approves/) {
  const form = page.getByTitle('Secure card form').contentFrame();
  await form.getByRole('button', { name: cardName }).first().click();
  await getButton(form, 'Register card').click();
}

export async function fillPostalAddress(page) {
  await page.getByLabel('Postal code').fill('04001');
  await page.getByLabel('Street address').fill('34 Sample-gil, Jongno-gu, Seoul');
}

// Opens and drives the back office in a browser page.
import { createOperator } from '../../../dev/fixtures/accounts.js';
import { getAddresses } from '../../../dev/stack/environment.js';
import { readQuery } from '../../../functions/core/documents.js';
import { getButton, signInAs } from './app.js';

const DESKTOP_VIEWPORT = { width: 1400, height: 860 };

/** Opens the back office at `path`, signed in if `user` is given. */
export async function openBackOffice(
  page,
  { server, user, path = '', viewport = DESKTOP_VIEWPORT } = {},
) {
  await page.setViewportSize(viewport);
  await page.goto(new URL(path, getAddresses().urls.backoffice).href);
  if (user) await signInAs(page, server, user);
}

export async function openAsOperator(page, server, path) {
  await openBackOffice(page, { server, user: await createOperator(server), path });
}

export function readCollection(server, name) {
  return readQuery(server.db.collection(name));
}

export function openOfficePage(page, name) {
  return page.getByRole('navigation').getByRole('link', { name }).click();
}

export function getField(scope, label) {
  return scope.getByLabel(label, { exact: true }).and(scope.locator('input, textarea'));
}

export async function chooseOption(page, label, optionName) {
  await getField(page, label).locator('..').click();
  await page.getByRole('option', { name: optionName }).click();
}

/** Chooses a CSV file with `lines` in the open dialog. */
export function uploadCsv(page, name, lines) {
  const file = { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
  return page.getByRole('dialog').locator('input[type=file]').setInputFiles(file);
}

/** Presses the submit button of a panel or dialog, and waits for it to close. */
export async function saveForm(page, buttonName = 'Save') {
  const button = getButton(page, buttonName);
  const dialog = await page.getByRole('dialog').filter({ has: button }).elementHandle();
  await button.click();
  await dialog.waitForElementState('hidden');
}

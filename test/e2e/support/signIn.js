// Drives the app's code screens as a shopper does.
import { readSignInCode } from '../../support/outbox.js';
import { getButton } from './app.js';

export { readSignInCode };

export function getCodeField(page) {
  return page.getByRole('textbox', { name: 'Six-digit code' });
}

/** Requests a code and enters it. This alone completes a ReSignInForm. */
export async function sendAndEnterCode(page, destination) {
  await getButton(page, 'Send code').click();
  await getCodeField(page).waitFor();
  await getCodeField(page).fill(await readSignInCode(destination));
}

export function enterDestination(page, destination) {
  return page.getByRole('textbox', { name: /^E-mail/ }).fill(destination);
}

/** Completes the SignInForm that is on screen. */
export async function signInWithCode(page, destination) {
  await enterDestination(page, destination);
  await sendAndEnterCode(page, destination);
  await getCodeField(page).waitFor({ state: 'hidden' });
}

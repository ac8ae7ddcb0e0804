// Steps on the account screens that browser tests and the gallery share.
import { getButton, getVisibleText } from './app.js';

/** Accepts the offer on My page, and passes the stand-in's prompt. */
export async function turnOnBiometrics(page) {
  await getButton(page, 'Turn on').click();
  await getButton(page, 'Touch the sensor').click();
  await getVisibleText(page, 'Biometric sign-in is on').waitFor();
}

/** Goes from the Delete account screen to the sheet that asks for the PIN or a re-sign-in. */
export async function openDeletionProof(page) {
  await page.getByRole('checkbox', { name: /^I understand/ }).click();
  await getButton(page, 'Delete my account').click();
}

// The themes, languages, widths and text sizes in which each scene is captured.
import { PHONE_CONTEXT_OPTIONS } from '../e2e/support/browser.js';

const phone = { client: 'app', textSize: 'normal', viewport: PHONE_CONTEXT_OPTIONS.viewport };
const narrowPhone = { ...phone, viewport: { width: 320, height: 680 } };
const largeText = { ...narrowPhone, textSize: 'double' };
const desktop = {
  client: 'backoffice',
  textSize: 'normal',
  viewport: { width: 1400, height: 860 },
};
const tablet = { ...desktop, viewport: { width: 768, height: 1024 } };

export const VARIANTS = [
  ...[phone, desktop].flatMap((device) => [
    { ...device, name: 'light-en', colorScheme: 'light', language: 'en', runsAxe: true },
    { ...device, name: 'dark-en', colorScheme: 'dark', language: 'en' },
    { ...device, name: 'dark-ko', colorScheme: 'dark', language: 'ko', runsAxe: true },
    { ...device, name: 'light-ko', colorScheme: 'light', language: 'ko' },
  ]),
  { ...tablet, name: 'tablet-ko', colorScheme: 'light', language: 'ko' },
  { ...narrowPhone, name: 'narrow-en', colorScheme: 'light', language: 'en' },
  { ...largeText, name: 'large-en', colorScheme: 'light', language: 'en' },
  { ...largeText, name: 'large-ko', colorScheme: 'dark', language: 'ko' },
];

/** Changes the device's settings under an open page, which follows them. */
export async function applyVariant(page, { colorScheme, language }) {
  await page.emulateMedia({ colorScheme });
  // The media query's event fires with the next frame, and a render before it would drop it.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.evaluate((languageTag) => {
    Object.defineProperty(navigator, 'language', { value: languageTag, configurable: true });
    Object.defineProperty(navigator, 'languages', { value: [languageTag], configurable: true });
    window.dispatchEvent(new Event('languagechange'));
  }, language);
}

// The themes, languages, widths and text sizes in which each scene is captured.

const NARROW_VIEWPORT = { width: 320, height: 680 };
const TABLET_VIEWPORT = { width: 768, height: 1024 };

const standard = { clients: ['app', 'backoffice'], textSize: 'normal' };
const narrow = { clients: ['app'], textSize: 'normal', viewport: NARROW_VIEWPORT };
const tablet = { clients: ['backoffice'], textSize: 'normal', viewport: TABLET_VIEWPORT };

export const VARIANTS = [
  { ...standard, name: 'light-en', colorScheme: 'light', language: 'en', runsAxe: true },
  { ...standard, name: 'dark-en', colorScheme: 'dark', language: 'en' },
  { ...standard, name: 'dark-ko', colorScheme: 'dark', language: 'ko', runsAxe: true },
  { ...standard, name: 'light-ko', colorScheme: 'light', language: 'ko' },
  { ...tablet, name: 'tablet-ko', colorScheme: 'light', language: 'ko' },
  { ...narrow, name: 'narrow-en', colorScheme: 'light', language: 'en' },
  { ...narrow, name: 'large-en', colorScheme: 'light', language: 'en', textSize: 'double' },
  { ...narrow, name: 'large-ko', colorScheme: 'dark', language: 'ko', textSize: 'double' },
];

/** Changes the device's settings under an open page, which follows them. */
export async function applyVariant(page, { colorScheme, language, viewport }) {
  if (viewport) await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  // The media query's event fires with the next frame, and a render before it would drop it.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.evaluate((languageTag) => {
    Object.defineProperty(navigator, 'language', { value: languageTag, configurable: true });
    Object.defineProperty(navigator, 'languages', { value: [languageTag], configurable: true });
    window.dispatchEvent(new Event('languagechange'));
  }, language);
}

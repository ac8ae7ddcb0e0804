// Network conditions for the app in a browser. A phone holds the app's own files, so they load always.
import { getAddresses } from '../../../dev/stack/environment.js';

export function listBackendUrls() {
  const { urls } = getAddresses();
  return [urls.auth, urls.firestore, urls.functions];
}

export async function enableAirplaneMode(context) {
  const origin = getAddresses().urls.app;
  // Chromium does not know that a fulfilled page is local, and would ask before it calls loopback.
  await context.grantPermissions(['local-network-access'], { origin });
  await context.route(`${origin}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await context.setOffline(true);
}

/** Passes each Firebase request to `handleRoute`. A request that it ignores is never answered. */
export function interceptBackend(context, handleRoute) {
  return context.route((url) => listBackendUrls().includes(url.origin), handleRoute);
}

/** Resolves once a value in the device's storage contains `text`. */
export function waitForStoredText(page, text) {
  return page.waitForFunction(
    (expectedText) => Object.values(localStorage).some((value) => value.includes(expectedText)),
    text,
  );
}

// Opens and drives the phone app in a browser page.
import { getAddresses } from '../../../dev/stack/environment.js';

const SWIPE_STEP_COUNT = 10;

/** Signs `user` in without the code screens. */
export async function signInAs(page, server, user) {
  const customToken = await server.auth.createCustomToken(user.id);
  await page.evaluate(
    (token) => window.showcartDev.adapters.authService.signInWithToken(token).then(() => null),
    customToken,
  );
}

/** Opens the app at deep link `path`, past the first-run notice, signed in if `user` is given. */
export async function openApp(page, { server, user, path = '' } = {}) {
  await page.addInitScript(() => {
    if (window === window.top) localStorage.setItem('showcart:v1:hasSeenPermissionsNotice', 'true');
  });
  await page.goto(`${getAddresses().urls.app}/${path}`);
  if (user) await signInAs(page, server, user);
}

/** Stores the app's text size setting before each page of browser `context` loads. */
export function setTextSize(context, textSize) {
  return context.addInitScript(
    (settings) => {
      if (window === window.top) localStorage.setItem('showcart:v1:displaySettings', settings);
    },
    JSON.stringify({ themeMode: 'system', language: 'system', textSize }),
  );
}

/** `changes` are fields of dev/adapters/deviceSettings.js. */
export function updateDeviceSettings(page, changes) {
  return page.evaluate((settings) => window.showcartDev.updateDeviceSettings(settings), changes);
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

/** Screens lower in the stack stay in the document, hidden. */
export function getVisibleText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Drags a finger along the middle of the screen, from `startY` to `endY`. */
export async function swipeVertically(page, startY, endY) {
  const x = page.viewportSize().width / 2;
  const devtools = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });

  await dispatchTouch('touchStart', [{ x, y: startY }]);
  for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
    const y = startY + ((endY - startY) * step) / SWIPE_STEP_COUNT;
    await dispatchTouch('touchMove', [{ x, y }]);
  }
  await dispatchTouch('touchEnd', []);
}

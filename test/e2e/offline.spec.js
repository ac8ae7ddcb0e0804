import { range } from 'es-toolkit';
import { createShopper } from '../../dev/fixtures/accounts.js';
import { createPayingShopper } from '../../dev/fixtures/payments.js';
import { getButton, getVisibleText, openApp, openTab } from './support/app.js';
import { getPayButton } from './support/checkout.js';
import { expect, test } from './support/fixtures.js';
import { enableAirplaneMode, interceptBackend, waitForStoredText } from './support/network.js';
import { buildPeriod, createLampShows, getKoreanTime, getShow } from './support/schedule.js';

test('Check 10: offline, the cached schedule shows with the Offline bar and Pay is disabled', async ({
  page,
  context,
  server,
}) => {
  const user = await createPayingShopper(server);
  const [slot] = await createLampShows(server, [buildPeriod(-30, 30)]);
  await openApp(page, { server, user, path: 'products/lamp' });
  await getButton(page, 'Buy now').click();
  await expect(getPayButton(page)).toBeEnabled();
  await waitForStoredText(page, slot.id);

  await enableAirplaneMode(context);
  await openApp(page);
  await openTab(page, 'Schedule');

  await expect(getVisibleText(page, 'Offline').last()).toBeVisible();
  await getButton(getShow(page, slot), 'Buy').click();
  await getButton(page, 'Buy now').click();
  await expect(getPayButton(page)).toBeDisabled();
  await expect(page.getByText(/^You are offline\. You can pay/)).toBeVisible();

  await context.setOffline(false);
  await expect(getPayButton(page)).toBeEnabled();
  await expect(getVisibleText(page, 'Offline')).toHaveCount(0);
});

test("24 stored slots outlive the SDK's empty snapshots from cache", async ({
  page,
  context,
  server,
}) => {
  const periods = range(24).map((hour) => ({
    startAt: getKoreanTime(2, hour),
    endAt: getKoreanTime(2, hour + 1),
  }));
  const slots = await createLampShows(server, periods);
  await openApp(page, { path: 'schedule-search' });
  await waitForStoredText(page, slots.at(-1).id);

  // The device still reports a network, so the listeners open and the SDK answers from its cache.
  await interceptBackend(context, (route) => route.abort());
  await page.reload();
  await expect(getVisibleText(page, 'Offline')).toBeVisible();
  await page.getByRole('searchbox').fill('lamp');

  await expect(getVisibleText(page, '24 shows')).toBeVisible();
});

test('a signed-in Home is painted before any network answer', async ({ page, context, server }) => {
  const user = await createShopper(server);
  const [slot] = await createLampShows(server, [buildPeriod(-30, 30)]);
  await openApp(page, { server, user });
  await waitForStoredText(page, slot.id);
  await waitForStoredText(page, user.name);

  await interceptBackend(context, () => {});
  await page.reload();

  await expect(page.getByText(/, Mina$/)).toBeVisible();
  await expect(page.getByRole('group', { name: 'Dome pendant lamp' })).toContainText('₩39,000');
});

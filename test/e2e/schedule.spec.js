import { buildReminder, HOUR_MS, MINUTE_MS, SECOND_MS } from '@showcart/domain';
import { range } from 'es-toolkit';
import { createShopper } from '../../dev/fixtures/accounts.js';
import { createSlots } from '../../dev/fixtures/catalogue.js';
import { getButton, getVisibleText, openApp, setTextSize, swipeVertically } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import {
  buildPeriod,
  createLampShows,
  getKoreanTime,
  getShow,
  selectDay,
} from './support/schedule.js';
import { signInWithCode } from './support/signIn.js';

function listScheduledSlotIds(page) {
  return page.evaluate(async () => {
    const notifications = await window.showcartDev.adapters.reminderService.listScheduled();
    return notifications.map(({ slotId }) => slotId);
  });
}

test.describe('on a phone in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a show from 22:30 to 01:00 is on both Korean days', async ({ page, server }) => {
    const period = { startAt: getKoreanTime(2, 22.5), endAt: getKoreanTime(3, 1) };
    await createLampShows(server, [period]);
    const show = page.getByRole('group', { name: '22:30–01:00 Dome pendant lamp' });
    await openApp(page, { path: 'schedule' });

    await selectDay(page, period.startAt);
    await expect(show).toBeVisible();
    await selectDay(page, period.endAt + 24 * HOUR_MS);
    await expect(getVisibleText(page, 'No shows on this day')).toBeVisible();
    await selectDay(page, period.endAt);
    await expect(show).toBeVisible();
  });
});

test.describe('on a phone set to UTC', () => {
  test.use({ timezoneId: 'UTC' });

  test('a show at 00:30 is under its Korean day', async ({ page, server }) => {
    const startAt = getKoreanTime(3, 0.5);
    await createLampShows(server, [{ startAt, endAt: startAt + HOUR_MS }]);
    await openApp(page, { path: 'schedule' });

    await selectDay(page, startAt);
    await expect(page.getByRole('group', { name: '00:30–01:30' })).toBeVisible();
    await selectDay(page, startAt - HOUR_MS);
    await expect(getVisibleText(page, 'No shows on this day')).toBeVisible();
  });
});

test('a phone whose clock is an hour fast shows the right show, price and countdown', async ({
  page,
  server,
}) => {
  const [liveSlot] = await createLampShows(server, [
    buildPeriod(-30, 30),
    { ...buildPeriod(31, 150), livePrice: 29_000 },
  ]);
  await page.clock.setSystemTime(Date.now() + HOUR_MS);

  await openApp(page, { path: 'schedule' });

  const show = getShow(page, liveSlot);
  await expect(show.getByText('ON AIR', { exact: true })).toBeVisible();
  await expect(show.getByText('₩39,000')).toBeVisible();
  await expect(show.getByText(/^2\dm\s\d+s left$/)).toBeVisible();
});

test('an open schedule returns to the regular price when the slot ends', async ({
  page,
  server,
}) => {
  const [slot] = await createLampShows(server, [buildPeriod(-30, 30)]);
  await openApp(page, { path: `schedule/${slot.id}` });
  await expect(getShow(page, slot)).toContainText('₩39,000');

  const [endingSlot] = await createSlots(server, [{ ...slot, endAt: Date.now() + 15 * SECOND_MS }]);

  const show = getShow(page, endingSlot);
  await expect(show.getByText(/^\d+s left$/)).toBeVisible();
  await expect(show).toContainText(/Aired.*₩49,000/);
  await expect(show).not.toContainText('₩39,000');
});

test('the schedule opens at the live show, and "On air" returns to it', async ({
  page,
  server,
}) => {
  const livePeriod = buildPeriod(-10, 20);
  const periods = range(-48, 49).map((index) => ({
    startAt: livePeriod.startAt + index * 30 * MINUTE_MS,
    endAt: livePeriod.endAt + index * 30 * MINUTE_MS,
  }));
  await createLampShows(server, periods);
  const liveShow = getShow(page, livePeriod).filter({ hasText: / left/ });
  await openApp(page, { path: 'schedule' });
  await expect(liveShow).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'On air')).toBeHidden();

  // Towards the longer part of the day, where the list has room to scroll.
  const [startY, endY] = Date.now() < getKoreanTime(0, 12) ? [700, 0] : [200, 840];
  await swipeVertically(page, startY, endY);
  await getButton(page, 'On air').click();

  await expect(liveShow).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'On air')).toBeHidden();
});

test('a link opens at its show among tall rows of uneven height', async ({ page, server }) => {
  // Every third show is short, so a gap row follows it.
  const periods = range(24).map((hour) => ({
    startAt: getKoreanTime(2, hour),
    endAt: getKoreanTime(2, hour + (hour % 3 === 0 ? 0.25 : 1)),
  }));
  const linkedSlot = (await createLampShows(server, periods))[17];
  await page.setViewportSize({ width: 320, height: 680 });
  await setTextSize(page.context(), 'double');

  await openApp(page, { path: `schedule/${linkedSlot.id}` });

  await expect(getShow(page, linkedSlot)).toBeInViewport({ ratio: 1 });
});

test("a swipe turns Home's banner to the next show, and opens nothing", async ({
  page,
  server,
}) => {
  await createLampShows(server, [buildPeriod(-30, 30), buildPeriod(31, 60)]);
  const currentCard = page.getByRole('group', { name: 'Dome pendant lamp' });
  await openApp(page);

  await currentCard.hover({ position: { x: 330, y: 90 } });
  await page.mouse.down();
  await page.mouse.move(40, 160, { steps: 20 });
  await page.mouse.up();

  await expect(getButton(page, 'Back to the first show')).toBeVisible();
  await expect(currentCard).toContainText('Up next');
});

test("a guest's Remind me carries on after sign-in, and survives a restart", async ({
  page,
  server,
}) => {
  const user = await createShopper(server);
  const [slot] = await createLampShows(server, [buildPeriod(60, 120)]);
  await openApp(page, { path: `schedule/${slot.id}` });

  await getButton(getShow(page, slot), 'Remind me').click();
  await signInWithCode(page, user.email);
  await expect(page.getByText('We will remind you 10 minutes before the show.')).toBeVisible();
  await page.reload();

  await expect(getButton(getShow(page, slot), 'Cancel reminder')).toBeVisible();
  await expect.poll(() => listScheduledSlotIds(page)).toEqual([slot.id]);
});

test('a reminder follows its moved slot, fires, and opens the product', async ({
  page,
  server,
}) => {
  const user = await createShopper(server);
  const [slot] = await createLampShows(server, [buildPeriod(60, 120)]);
  await server.db
    .doc(`users/${user.id}/reminders/${slot.id}`)
    .set(buildReminder(slot, slot.productId, Date.now()));
  await openApp(page, { server, user });
  await expect.poll(() => listScheduledSlotIds(page)).toEqual([slot.id]);

  await createSlots(server, [{ ...slot, startAt: Date.now() + 10 * MINUTE_MS + 20 * SECOND_MS }]);
  await page.getByRole('button', { name: /On air at .* for ₩39,000/ }).click();

  await expect(page).toHaveURL(/products\/lamp/);
});

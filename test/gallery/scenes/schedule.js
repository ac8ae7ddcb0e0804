// Home, the schedule, its search, Watch and Reminders.
import { buildReminder, findLiveSlot, findPrecedingGap, HOUR_MS } from '@showcart/domain';
import { createShopper } from '../../../dev/fixtures/accounts.js';
import { getButton, getVisibleText, updateDeviceSettings } from '../../e2e/support/app.js';

function listUpcomingSlots(shop) {
  return shop.slots.filter((slot) => slot.startAt > Date.now());
}

/** Has reminders for the live show, two upcoming ones and one that was removed. */
async function createRemindedShopper({ server, shop }) {
  const user = await createShopper(server);
  const upcomingSlots = listUpcomingSlots(shop);
  const removedSlot = { ...upcomingSlots[4], id: 'removed' };
  const liveSlot = findLiveSlot(shop.slots, Date.now());
  for (const slot of [liveSlot, upcomingSlots[1], upcomingSlots[26], removedSlot]) {
    const reminder = buildReminder(slot, slot.productId, Date.now());
    await server.db.doc(`users/${user.id}/reminders/${slot.id}`).set(reminder);
  }
  return user;
}

function buildSlotPath(prefix, isMatch) {
  return ({ shop }) => `${prefix}/${shop.slots.find(isMatch).id}`;
}

function buildSearchStep(queryText) {
  return ({ page }) => page.getByRole('searchbox').fill(queryText);
}

async function goOffline({ page }) {
  await getVisibleText(page, 'ON AIR').first().waitFor();
  await page.waitForFunction(() =>
    [...document.images].every((image) => {
      const { top, left, bottom } = image.getBoundingClientRect();
      return image.complete || bottom < 0 || top > window.innerHeight || left > window.innerWidth;
    }),
  );
  await page.context().setOffline(true);
  await getVisibleText(page, 'Offline').waitFor();
}

export const scenes = [
  { name: 'home-guest', path: '' },
  { name: 'home', user: 'mina', path: '' },
  {
    name: 'home-up-next',
    user: createRemindedShopper,
    path: '',
    async prepare({ page }) {
      await page.getByText(/^Your show is on air/).waitFor();
      await page.getByRole('button', { name: /^Next/ }).click();
    },
  },
  { name: 'home-offline', path: '', prepare: goOffline },
  { name: 'today', user: 'mina', path: 'schedule' },
  {
    name: 'companions',
    path: 'schedule',
    async prepare({ page }) {
      const liveCard = page
        .getByRole('group')
        .filter({ hasText: 'ON AIR', has: getButton(page, 'Watch') })
        .locator('..');
      await liveCard.getByRole('button', { name: /more products/ }).click();
      await liveCard.getByRole('group').last().scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'overnight',
    path: buildSlotPath('schedule', (slot) => slot.endAt - slot.startAt > 2 * HOUR_MS),
  },
  {
    name: 'gap',
    path: buildSlotPath('schedule', (slot, index, slots) => findPrecedingGap(slots, index)),
  },
  {
    name: 'sold-out',
    path: buildSlotPath(
      'schedule',
      (slot) => slot.productId === 'twin-lens-camera' && slot.startAt > Date.now(),
    ),
  },
  { name: 'removed-link', path: 'schedule/removed' },
  {
    name: 'filter',
    path: 'schedule',
    prepare: ({ page }) => page.getByRole('radio', { name: 'Garden' }).click(),
  },
  { name: 'offline', path: 'schedule', prepare: goOffline },
  { name: 'search', path: 'schedule-search' },
  { name: 'search-results', path: 'schedule-search', prepare: buildSearchStep('tent') },
  { name: 'search-empty', path: 'schedule-search', prepare: buildSearchStep('kayak') },
  { name: 'watch', path: ({ shop }) => `watch/${findLiveSlot(shop.slots, Date.now()).id}` },
  {
    name: 'watch-replay',
    path: buildSlotPath(
      'watch',
      (slot) => slot.videoUrl && slot.startAt > Date.now() - 48 * HOUR_MS,
    ),
  },
  { name: 'watch-unavailable', path: 'watch/removed' },
  {
    name: 'airings',
    path: 'products/leather-sofa',
    prepare: ({ page }) => page.getByRole('button', { name: /airings$/ }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'reminders',
    user: createRemindedShopper,
    path: 'reminders',
    prepare: ({ page }) => page.getByText(/^We notify you/).waitFor(),
  },
  {
    name: 'reminders-refused',
    user: ({ server }) => createShopper(server),
    path: '',
    async prepare({ page }) {
      await updateDeviceSettings(page, { isNotificationsRefused: true });
      await page.getByText(/, Mina$/).waitFor();
      await page.getByRole('button', { name: /^Next/ }).click();
      await getButton(page.getByRole('group').filter({ hasText: 'Up next' }), 'Remind me').click();
      await page.getByText(/^Reminder saved/).waitFor();
      await getButton(page, 'Reminders').click();
    },
  },
];

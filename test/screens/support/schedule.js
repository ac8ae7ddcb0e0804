// Schedules for screen tests, built around NOW (Friday 7 January 2028, 20:37 in Seoul).
import {
  listSlotDayKeys,
  listSlotOffers,
  listWindowDayKeys,
  getDayKey,
  toProductSummary,
} from '@showcart/domain';
import { act, screen, within } from '@testing-library/react-native';
import { NOW, PRODUCT, SHOPPER_DOCUMENTS } from './documents';

const TENT = {
  ...PRODUCT,
  id: 'tent',
  name: 'Two-person tent',
  translations: { ko: { name: '2인용 텐트' } },
  basePrice: 159_000,
  categoryId: 'sports',
};
const ROPE = {
  ...PRODUCT,
  id: 'rope',
  name: 'Skipping rope',
  basePrice: 19_000,
  categoryId: 'sports',
};
const STOOL = { ...PRODUCT, id: 'stool', name: 'Bar stool', status: 'soldOut' };
const PRODUCTS = [PRODUCT, TENT, ROPE, STOOL];

/** `dayAndTime` is a day of January 2028 and a Korean clock time, such as "07 21:00". */
export function parseTime(dayAndTime) {
  return Date.parse(`2028-01-${dayAndTime.replace(' ', 'T')}+09:00`);
}

export function buildSlot(id, productId, start, end, overrides) {
  const period = { startAt: parseTime(start), endAt: parseTime(end) };
  return {
    id,
    productId,
    ...period,
    livePrice: null,
    companions: [],
    videoUrl: null,
    ...overrides,
  };
}

export const PAST_SHOW = buildSlot('past', 'stool', '07 19:00', '07 20:00');
export const LIVE_SHOW = buildSlot('live', 'lamp', '07 20:00', '07 20:38', { livePrice: 39_000 });
export const NEXT_SHOW = buildSlot('next', 'tent', '07 21:00', '07 22:00', { livePrice: 129_000 });

function buildDayDocuments(slots) {
  return Object.fromEntries(
    listWindowDayKeys(getDayKey(NOW)).map((dayKey) => {
      const daySlots = slots.filter((slot) => listSlotDayKeys(slot).includes(dayKey));
      const productIds = daySlots.flatMap(listSlotOffers).map((offer) => offer.productId);
      const products = PRODUCTS.filter(({ id }) => productIds.includes(id)).map(toProductSummary);
      return [`scheduleDays/${dayKey}`, { dayKey, slots: daySlots, products }];
    }),
  );
}

/** The shopper's documents, four products and the published days of `slots`. */
export function buildScheduleDocuments(slots = [PAST_SHOW, LIVE_SHOW, NEXT_SHOW]) {
  const categories = [
    { id: 'living', name: 'Living', icon: 'bed', translations: {} },
    { id: 'sports', name: 'Sports', icon: 'bicycle', translations: {} },
  ];
  return {
    ...SHOPPER_DOCUMENTS,
    'storefront/categories': { items: categories },
    ...Object.fromEntries(PRODUCTS.map((product) => [`products/${product.id}`, product])),
    ...buildDayDocuments(slots),
  };
}

/** Replaces the schedule, as an operator's change does. */
export function publishSlots(backend, slots) {
  const entries = Object.entries(buildDayDocuments(slots));
  return act(() =>
    backend.commitWrites(entries.map(([path, data]) => ({ type: 'set', path, data }))),
  );
}

/** Moves the clock to `dayAndTime` with no tick in between, as when the app sleeps. */
export function skipToTime(dayAndTime) {
  jest.setSystemTime(parseTime(dayAndTime));
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

/** Queries inside the card whose label matches `label`. */
export async function findShow(label) {
  return within(await screen.findByLabelText(label));
}

// The demo shop's schedule: hourly shows over the whole window, arranged around the current time.
import {
  DAY_MS,
  getDayKey,
  getDayStart,
  getSlotState,
  HOUR_MS,
  MINUTE_MS,
  SCHEDULE_FUTURE_DAYS,
} from '@showcart/domain';
import { keyBy, range, windowed } from 'es-toolkit';
import { createSlots } from '../fixtures/catalogue.js';
import { getAddresses } from '../stack/environment.js';

// More than the app's window, so that the back office's week is full from Monday.
const PAST_DAY_COUNT = 6;

const FIRST_LIVE_PRODUCT_ID = 'leather-sofa';
const MIN_LIVE_TIME_LEFT_MS = 25 * MINUTE_MS;

// Offsets from the start of today.
const OVERNIGHT_SHOW = { start: DAY_MS + 22.5 * HOUR_MS, end: 2 * DAY_MS + HOUR_MS };
const GAP = { start: 3 * DAY_MS + 2 * HOUR_MS, end: 3 * DAY_MS + 6 * HOUR_MS };

// Coprime with the product count, so every product airs and the categories alternate.
const ROTATION_STEP = 13;
const LIVE_DISCOUNT_PERCENTS = [22, 15, 20, 10, 25];

const COMPANION_IDS_BY_PRODUCT_ID = {
  'leather-sofa': ['armchair', 'console-table'],
  bonsai: ['orchid', 'succulents'],
  desktop: ['curved-monitor', 'keyboard'],
  rangefinder: ['instant-camera', 'twin-lens-camera'],
  'running-shoes': ['skipping-rope'],
};

function listShowPeriods(now) {
  const todayStart = getDayStart(getDayKey(now));
  const hourOffsets = range(
    -PAST_DAY_COUNT * DAY_MS,
    (SCHEDULE_FUTURE_DAYS + 1) * DAY_MS + 1,
    HOUR_MS,
  );
  const boundaries = [...hourOffsets, OVERNIGHT_SHOW.start]
    .filter((offset) => offset <= OVERNIGHT_SHOW.start || offset >= OVERNIGHT_SHOW.end)
    .map((offset) => todayStart + offset)
    .filter((time) => time <= now || time >= now + MIN_LIVE_TIME_LEFT_MS)
    .sort((first, second) => first - second);
  return windowed(boundaries, 2)
    .map(([startAt, endAt]) => ({ startAt, endAt }))
    .filter(({ startAt }) => startAt < todayStart + GAP.start || startAt >= todayStart + GAP.end);
}

function buildOffer(product, discountPercent) {
  const roundingUnit = product.basePrice >= 500_000 ? 10_000 : 1000;
  const discountedPrice = (product.basePrice * (100 - discountPercent)) / 100;
  return {
    productId: product.id,
    livePrice: Math.floor(discountedPrice / roundingUnit) * roundingUnit,
  };
}

export function seedSchedule(context, { products }) {
  const now = context.getNow();
  const clipUrl = `${getAddresses().urls.standIns}/clips/ident.mp4`;
  const productsById = keyBy(products, (product) => product.id);
  const rotation = products.filter((product) => product.line === 'broadcast');
  const firstProductIndex = rotation.indexOf(productsById[FIRST_LIVE_PRODUCT_ID]);
  const periods = listShowPeriods(now);
  const liveIndex = periods.findIndex((period) => getSlotState(period, now) === 'live');

  const slots = periods.map((period, index) => {
    const offset = index - liveIndex;
    const product = rotation.at((firstProductIndex + offset * ROTATION_STEP) % rotation.length);
    const discountPercent = LIVE_DISCOUNT_PERCENTS.at(offset % LIVE_DISCOUNT_PERCENTS.length);
    const companionIds = COMPANION_IDS_BY_PRODUCT_ID[product.id] ?? [];
    return {
      ...period,
      ...buildOffer(product, discountPercent),
      companions: companionIds.map((id) => buildOffer(productsById[id], discountPercent)),
      videoUrl: offset >= 0 || product.id === FIRST_LIVE_PRODUCT_ID ? clipUrl : null,
    };
  });
  return createSlots(context, slots);
}

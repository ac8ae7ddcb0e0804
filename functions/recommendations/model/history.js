// One shopper's events, reduced to one interaction for each item.
import { DAY_MS } from '../../domain/index.js';
import { VIEW_WEIGHT } from './constants.js';

// Keeps a very old event's weight within the range of a 32-bit float.
const MAX_HALF_LIFE_COUNT = 40;
const MIN_REPEAT_INTERVAL_MS = 7 * DAY_MS;
// Measured from a basket's first event, which keeps the model free of time zones.
const BASKET_DURATION_MS = DAY_MS / 2;

export function getDecay(ageMs, halfLifeDays) {
  return Math.exp(-Math.LN2 * Math.min(ageMs / DAY_MS / halfLifeDays, MAX_HALF_LIFE_COUNT));
}

/**
 * Returns `{ item, weight, firstAt, lastAt, purchaseTimes, viewTimes }` for each known item, latest
 * first. `events` are in time order. Repeating an event never raises `weight`.
 */
export function summarizeEvents(events, indexByItemId) {
  const interactions = new Map();
  for (const { itemId, type, at } of events) {
    const item = indexByItemId.get(itemId);
    if (item === undefined) continue;
    if (!interactions.has(item)) {
      interactions.set(item, {
        item,
        weight: VIEW_WEIGHT,
        firstAt: at,
        lastAt: at,
        purchaseTimes: [],
        viewTimes: [],
      });
    }
    const interaction = interactions.get(item);
    interaction.lastAt = at;
    if (type === 'purchase') {
      interaction.weight = 1;
      interaction.purchaseTimes.push(at);
    } else {
      interaction.viewTimes.push(at);
    }
  }
  return [...interactions.values()].sort((first, second) => second.lastAt - first.lastAt);
}

export function isPurchased({ purchaseTimes }) {
  return purchaseTimes.length > 0;
}

export function isRepeatPurchase({ purchaseTimes }) {
  return purchaseTimes.at(-1) - purchaseTimes[0] >= MIN_REPEAT_INTERVAL_MS;
}

/** Splits `events`, in time order, into the events of each visit. */
export function splitIntoBaskets(events) {
  const baskets = [];
  let basketStart = -Infinity;
  for (const event of events) {
    if (event.at - basketStart >= BASKET_DURATION_MS) {
      basketStart = event.at;
      baskets.push([]);
    }
    baskets.at(-1).push(event);
  }
  return baskets;
}

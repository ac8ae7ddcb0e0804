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

function createInteraction(item, lastEvent) {
  return {
    item,
    firstEvent: lastEvent,
    lastEvent,
    purchaseCount: 0,
    firstPurchase: null,
    lastPurchase: null,
    viewCount: 0,
    lastView: null,
  };
}

/**
 * Returns an interaction for each known item, latest first. `events` are in time order. An
 * interaction's `firstEvent`, `lastPurchase` and the like are events, or null where there is none.
 */
export function summarizeEvents(events, indexByItemId) {
  const interactions = new Map();
  for (const event of events.toReversed()) {
    const item = indexByItemId.get(event.itemId);
    if (item === undefined) continue;
    let interaction = interactions.get(item);
    if (!interaction) {
      interaction = createInteraction(item, event);
      interactions.set(item, interaction);
    }
    interaction.firstEvent = event;
    if (event.type === 'purchase') {
      interaction.purchaseCount += 1;
      interaction.firstPurchase = event;
      interaction.lastPurchase ??= event;
    } else {
      interaction.viewCount += 1;
      interaction.lastView ??= event;
    }
  }
  return [...interactions.values()];
}

export function isPurchased({ purchaseCount }) {
  return purchaseCount > 0;
}

/** Repeating an event never raises it. */
export function getInteractionWeight(interaction) {
  return isPurchased(interaction) ? 1 : VIEW_WEIGHT;
}

/** For an interaction that has a purchase. */
export function isRepeatPurchase({ firstPurchase, lastPurchase }) {
  return lastPurchase.at - firstPurchase.at >= MIN_REPEAT_INTERVAL_MS;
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

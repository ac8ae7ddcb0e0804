// The final order of a list. An entry is `{ product, score, reason }`.
import { DAY_MS } from '../common/time.js';
import { getSlotState, listSlotOffers } from '../schedule/slots.js';

const RANK_OFFSET = 3;
const ON_AIR_BOOST = 1.8;
const AIRS_SOON_BOOST = 1.4;
const HEAD_LENGTH = 10;
const MAX_PER_CATEGORY = 4;
const MAX_VIEWED_ENTRIES = 2;

/** Reciprocal rank, which lets lists with unrelated score scales be added together. */
export function getRankScore(index) {
  return 1 / (index + RANK_OFFSET);
}

/** False for an entry that any shopper would get. */
export function isPersonalEntry({ reason }) {
  return reason !== null && reason.type !== 'popular';
}

function isViewedEntry(entry) {
  return entry.reason?.type === 'viewed';
}

function hasRoomInHead(head, entry) {
  const sameCategory = head.filter(
    ({ product }) => product.categoryId === entry.product.categoryId,
  );
  if (sameCategory.length >= MAX_PER_CATEGORY) return false;
  return !isViewedEntry(entry) || head.filter(isViewedEntry).length < MAX_VIEWED_ENTRIES;
}

/** Sorts by score, deferring what would flood the first ten with one category or with views. */
export function orderEntries(entries) {
  const head = [];
  const tail = [];
  for (const entry of [...entries].sort((first, second) => second.score - first.score)) {
    const section = head.length < HEAD_LENGTH && hasRoomInHead(head, entry) ? head : tail;
    section.push(entry);
  }
  return [...head, ...tail];
}

/** Raises the score of what is on air at `now`, or airs within a day of it. */
export function boostAiringEntries(entries, slots, now) {
  const boosts = new Map();
  for (const slot of slots) {
    if (slot.endAt <= now || slot.startAt >= now + DAY_MS) continue;
    const boost = getSlotState(slot, now) === 'live' ? ON_AIR_BOOST : AIRS_SOON_BOOST;
    for (const { productId } of listSlotOffers(slot)) {
      boosts.set(productId, Math.max(boost, boosts.get(productId) ?? 1));
    }
  }
  return entries.map((entry) => ({
    ...entry,
    score: entry.score * (boosts.get(entry.product.id) ?? 1),
  }));
}

// Builds one shopper's Recommendation document. The night and the daytime refresh both use it.
import { pick } from 'es-toolkit';
import {
  getRecommendationInputKey,
  isPersonalEntry,
  listRecentlyViewedIds,
  mergeProductUpdates,
  orderEntries,
} from '../../domain/index.js';
import { findStrongestReason, fuseRankings } from './fuseRankings.js';
import { createRankingsBuilder } from './shopperRankings.js';

const LIST_LENGTH = 30;

function toStoredReason(reason, sourcesById) {
  if (!reason) return null;
  const { type, categoryId = null, sourceId } = reason;
  const source = sourceId ? pick(sourcesById.get(sourceId), ['name', 'translations']) : null;
  return { type, categoryId, source };
}

/** Returns `buildList(shopper, now)`. `updates` holds the product changes since the snapshot. */
export function createListBuilder(snapshot, updates = null) {
  const indexById = (products) => new Map(products.map((product) => [product.id, product]));
  const productsById = indexById(mergeProductUpdates(snapshot.products, updates));
  // A reason may name a product whose current summary is unknown.
  const sourcesById = indexById([...snapshot.products, ...productsById.values()]);
  const buildRankings = createRankingsBuilder(snapshot, productsById);

  function buildEntries(shopper, now) {
    const rankings = buildRankings(shopper, now);
    const entries = [];
    fuseRankings(rankings).forEach((score, id) =>
      entries.push({ product: productsById.get(id), score }),
    );
    return orderEntries(entries)
      .slice(0, LIST_LENGTH)
      .map(({ product, score }) => ({
        product,
        score,
        reason: toStoredReason(findStrongestReason(rankings, product.id), sourcesById),
      }));
  }

  return function buildList(shopper, now) {
    const rankedEntries = buildEntries(shopper, now);
    // With nothing personal in it, the list is left empty and the app shows Popular.
    const entries = rankedEntries.some(isPersonalEntry) ? rankedEntries : [];
    return {
      userId: shopper.id,
      productIds: entries.map((entry) => entry.product.id),
      entries,
      viewedProducts: listRecentlyViewedIds(shopper.history)
        .map((id) => productsById.get(id))
        .filter(Boolean),
      inputKey: getRecommendationInputKey(shopper),
      generatedAt: now,
    };
  };
}

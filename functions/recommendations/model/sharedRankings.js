// The rankings that every shopper sees: popular items, and the items similar to one.
import { groupBy, range } from 'es-toolkit';
import { getPopularity, hasEnoughShoppers } from './itemStatistics.js';
import { forEachInRow } from './sparseMatrix.js';

const SIMILARITY_WEIGHTS = { name: 1, coPurchase: 0.4, category: 0.5 };
const CATEGORY_FILL_COUNT = 20;

/** Returns every item index, most popular first. Ties keep the order of the model's items. */
export function rankPopularItems(model) {
  const scores = model.items.map((_, item) => getPopularity(model.statistics, item));
  return range(scores.length).sort((first, second) => scores[second] - scores[first]);
}

/** Maps each neighbour to its value relative to the row's largest. */
function readRelativeRow(graph, item) {
  const entries = [];
  forEachInRow(graph, item, (neighbour, value) => entries.push([neighbour, value]));
  const maxValue = Math.max(...entries.map(([, value]) => value));
  return new Map(entries.map(([neighbour, value]) => [neighbour, value / maxValue]));
}

/** Returns `rankSimilarItems(item)`, over the indexes in `eligibleItems` (most popular first). */
export function createSimilarItemRanker(model, eligibleItems) {
  const eligibleSet = new Set(eligibleItems);
  const getCategory = (item) => model.items[item].categoryId;
  const itemsByCategory = new Map(Object.entries(groupBy(eligibleItems, getCategory)));

  return function rankSimilarItems(item) {
    const nameScores = readRelativeRow(model.nameGraph, item);
    const coPurchaseScores = readRelativeRow(model.coPurchaseGraph, item);
    const categoryItems =
      itemsByCategory.get(getCategory(item))?.slice(0, CATEGORY_FILL_COUNT) ?? [];

    function getSimilarity(other) {
      const isSupported =
        hasEnoughShoppers(model.statistics, item) && hasEnoughShoppers(model.statistics, other);
      const isSameCategory = getCategory(other) === getCategory(item);
      // A shared word means little across categories: "leather" is in sofas and in shoes.
      const contentScore =
        SIMILARITY_WEIGHTS.category + SIMILARITY_WEIGHTS.name * (nameScores.get(other) ?? 0);
      const coPurchaseScore = SIMILARITY_WEIGHTS.coPurchase * (coPurchaseScores.get(other) ?? 0);
      return (isSameCategory ? contentScore : 0) + (isSupported ? coPurchaseScore : 0);
    }

    return [...new Set([...categoryItems, ...nameScores.keys(), ...coPurchaseScores.keys()])]
      .filter((other) => other !== item && eligibleSet.has(other))
      .map((other) => ({ other, similarity: getSimilarity(other) }))
      .filter(({ similarity }) => similarity > 0)
      .sort((first, second) => second.similarity - first.similarity)
      .map(({ other }) => other);
  };
}

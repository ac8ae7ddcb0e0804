// The rankings that TV shopping adds to the model's. Each entry is `{ itemId, getReason }`.
import { maxBy, zip } from 'es-toolkit';
import { isPurchased, isRepeatPurchase, summarizeEvents } from '../model/history.js';

const MIN_NAME_SIMILARITY = 0.3;
const CATEGORY_AFFINITY = 0.25;
const MIN_REPEAT_BUYER_COUNT = 3;
const MIN_REPEAT_RATE = 0.2;

/** The model's best items of each preferred category, taking the categories in turn. */
export function rankPreferredItems(modelRanking, preferredCategories) {
  const rankings = preferredCategories.map((categoryId) =>
    modelRanking
      .filter((entry) => entry.categoryId === categoryId)
      .map(({ itemId }) => ({ itemId, getReason: () => ({ type: 'preferred', categoryId }) })),
  );
  return zip(...rankings)
    .flat()
    .filter(Boolean);
}

function getNameSimilarity(first, second) {
  const sharedCount = first.tokens.filter((token) => second.tokens.includes(token)).length;
  return sharedCount && sharedCount / Math.sqrt(first.tokens.length * second.tokens.length);
}

function matchPremiere(premiere, historyItems, categoryIds) {
  const { id: itemId, categoryId } = premiere;
  const otherItems = historyItems.filter((item) => item.id !== itemId);
  const closestItem = maxBy(otherItems, (item) => getNameSimilarity(premiere, item));
  const similarity = closestItem ? getNameSimilarity(premiere, closestItem) : 0;
  const categoryAffinity = categoryIds.has(categoryId) ? CATEGORY_AFFINITY : 0;
  if (similarity < MIN_NAME_SIMILARITY) {
    return {
      itemId,
      affinity: categoryAffinity,
      getReason: () => ({ type: 'premiere', categoryId }),
    };
  }
  const getReason = () => ({ type: 'similarTo', sourceId: closestItem.id });
  return { itemId, affinity: similarity + categoryAffinity, getReason };
}

/** Unsold items that fit by name or category. Items are `{ id, categoryId, tokens }`. */
export function rankPremieres(premieres, historyItems, preferredCategories) {
  const categoryIds = new Set([
    ...preferredCategories,
    ...historyItems.map((item) => item.categoryId),
  ]);
  return premieres
    .map((premiere) => matchPremiere(premiere, historyItems, categoryIds))
    .filter(({ affinity }) => affinity > 0)
    .sort((first, second) => second.affinity - first.affinity);
}

/** Bought items that this shopper, or enough others, buy more than once. Most often bought first. */
export function rankRepeatPurchases({ items, indexByItemId, statistics }, events) {
  function isOftenRepeated(item) {
    const repeatBuyerCount = statistics.repeatBuyerCounts[item];
    return (
      repeatBuyerCount >=
      Math.max(MIN_REPEAT_BUYER_COUNT, MIN_REPEAT_RATE * statistics.buyerCounts[item])
    );
  }
  return summarizeEvents(events, indexByItemId)
    .filter(isPurchased)
    .filter((interaction) => isRepeatPurchase(interaction) || isOftenRepeated(interaction.item))
    .sort((first, second) => second.purchaseCount - first.purchaseCount)
    .map(({ item }) => ({ itemId: items[item].id, getReason: () => ({ type: 'buyAgain' }) }));
}

// Builds the documents that every shopper reads: Home's shared rails, and similar products.
import { uniqBy } from 'es-toolkit';
import { getRankScore, isPurchasable, orderEntries } from '../../domain/index.js';
import { createSimilarItemRanker, rankPopularItems } from '../model/sharedRankings.js';

// Each is longer than its rail, so the rail stays full when products sell out during the day.
const POPULAR_LENGTH = 30;
const ONLINE_LENGTH = 20;
const SIMILAR_LENGTH = 12;

function selectVariedProducts(rankedProducts, length) {
  const entries = rankedProducts.map((product, index) => ({ product, score: getRankScore(index) }));
  return orderEntries(entries)
    .slice(0, length)
    .map((entry) => entry.product);
}

function rankItemsOnSale({ model, products }) {
  return rankPopularItems(model).filter((item) => isPurchasable(products[item]));
}

export function buildPopularList(snapshot, now) {
  const products = rankItemsOnSale(snapshot).map((item) => snapshot.products[item]);
  const onlineProducts = products.filter((product) => product.line === 'online');
  return {
    products: selectVariedProducts(products, POPULAR_LENGTH),
    onlineProducts: selectVariedProducts(onlineProducts, ONLINE_LENGTH),
    categoryCovers: uniqBy(products, (product) => product.categoryId).map(
      ({ categoryId, images }) => ({ categoryId, image: images[0] ?? null }),
    ),
    generatedAt: now,
  };
}

/** Returns `buildSimilarList(item, now)` for an index of `snapshot.products`. */
export function createSimilarListBuilder(snapshot) {
  const rankSimilarItems = createSimilarItemRanker(snapshot.model, rankItemsOnSale(snapshot));
  return function buildSimilarList(item, now) {
    const similarItems = rankSimilarItems(item).slice(0, SIMILAR_LENGTH);
    return { products: similarItems.map((other) => snapshot.products[other]), generatedAt: now };
  };
}

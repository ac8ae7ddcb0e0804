// A snapshot is all that building a list needs: `{ model, products, scheduledIds, premiereIds }`.
// `products` holds summaries in the order of the model's items.
import { orderBy } from 'es-toolkit';
import { DAY_MS, listProductNames, toProductSummary } from '../../domain/index.js';
import { trainModel } from '../model/trainModel.js';
import { listShopperEvents } from './shopperEvents.js';

const PREMIERE_PERIOD_MS = 30 * DAY_MS;
const MAX_PREMIERE_COUNT = 200;

export function toModelItem(product) {
  return {
    id: product.id,
    categoryId: product.categoryId,
    name: listProductNames(product).join(' '),
    price: product.basePrice,
  };
}

/** `scheduledIds` is the Set of products that are on air or will be. */
export function buildSnapshot({ products, shoppers, scheduledIds, now }) {
  const isScheduled = (product) => scheduledIds.has(product.id);
  // This order breaks ties, so it is the Popular list of a shop with no sales.
  const orderedProducts = orderBy(products, [isScheduled, 'createdAt'], ['desc', 'desc']);
  const model = trainModel({
    histories: shoppers.map((shopper) => listShopperEvents(shopper, now)),
    items: orderedProducts.map(toModelItem),
    now,
  });
  const premieres = orderedProducts
    .filter((_, item) => model.statistics.buyerCounts[item] === 0)
    .filter((product) => isScheduled(product) || now - product.createdAt < PREMIERE_PERIOD_MS);

  return {
    model,
    products: orderedProducts.map(toProductSummary),
    scheduledIds,
    premiereIds: new Set(premieres.slice(0, MAX_PREMIERE_COUNT).map((product) => product.id)),
  };
}

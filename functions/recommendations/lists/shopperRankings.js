// Every ranking that goes into one shopper's list, and its weight there.
import { memoize, partition, uniq } from 'es-toolkit';
import { DAY_MS, isPurchasable, listJustBoughtIds } from '../../domain/index.js';
import { tokenizeName } from '../model/names.js';
import { createItemRanker } from '../model/rankItems.js';
import { rankPreferredItems, rankPremieres, rankRepeatPurchases } from './ruleRankings.js';
import { listShopperEvents } from './shopperEvents.js';
import { toModelItem } from './snapshot.js';

const PREMIERE_HISTORY_LENGTH = 15;

const RANKING_SETTINGS = {
  personal: { weight: 1, maxLength: Infinity },
  general: { weight: 0.2, maxLength: Infinity },
  today: { weight: 1.1, maxLength: 5 },
  preferred: { weight: 0.9, maxLength: 20 },
  premieres: { weight: 0.85, maxLength: 2 },
  repeats: { weight: 0.8, maxLength: 2 },
  // Keeps shows in the stored list, for the Schedule's "For you".
  scheduled: { weight: 0.2, maxLength: 10 },
};

function applySettings(entriesByName) {
  return Object.entries(RANKING_SETTINGS).map(([name, { weight, maxLength }]) => ({
    weight,
    entries: entriesByName[name].slice(0, maxLength),
  }));
}

/** Returns `buildRankings(shopper, now)`, whose result is the input of fuseRankings. */
export function createRankingsBuilder({ model, scheduledIds, premiereIds }, productsById) {
  const rankItems = createItemRanker(model);
  const onSaleProducts = [...productsById.values()].filter((product) => isPurchasable(product));
  const onSaleIds = new Set(onSaleProducts.map((product) => product.id));
  const isOnSaleByItem = model.items.map(({ id }) => onSaleIds.has(id));
  const getTokenizedItem = memoize((productId) => {
    const item = toModelItem(productsById.get(productId));
    return { ...item, tokens: tokenizeName(item.name) };
  });
  const premieres = [...onSaleIds]
    .filter((productId) => premiereIds.has(productId) || !model.indexByItemId.has(productId))
    .map((productId) => getTokenizedItem(productId));

  return function buildRankings(shopper, now) {
    const { preferredCategories, history, orders } = shopper;
    const events = listShopperEvents(shopper, now);
    const [todayEvents, earlierEvents] = partition(events, (event) => now - event.at < DAY_MS);
    const latestItems = uniq(events.map((event) => event.itemId).reverse())
      .filter((productId) => productsById.has(productId))
      .slice(0, PREMIERE_HISTORY_LENGTH)
      .map((productId) => getTokenizedItem(productId));

    const excludedIds = new Set([...history.hiddenProductIds, ...listJustBoughtIds(orders, now)]);
    const isOffered = (productId) => onSaleIds.has(productId) && !excludedIds.has(productId);
    const excludedItems = new Set([...excludedIds].map((id) => model.indexByItemId.get(id)));
    const isEligible = (item) => isOnSaleByItem[item] && !excludedItems.has(item);

    const general = rankItems({ events, now, categoryIds: preferredCategories, isEligible });
    const personal = general.filter((entry) => entry.isPersonal);
    const today = todayEvents.length > 0 ? rankItems({ events: todayEvents, now, isEligible }) : [];
    const earlierIds = new Set(earlierEvents.map((event) => event.itemId));
    return applySettings({
      personal,
      general,
      today: today.filter((entry) => entry.isPersonal && !earlierIds.has(entry.itemId)),
      preferred: rankPreferredItems(general, preferredCategories),
      premieres: rankPremieres(
        premieres.filter(({ id }) => isOffered(id)),
        latestItems,
        preferredCategories,
      ),
      repeats: rankRepeatPurchases(model, events).filter(({ itemId }) => isOffered(itemId)),
      scheduled: personal.filter(({ itemId }) => scheduledIds.has(itemId)),
    });
  };
}

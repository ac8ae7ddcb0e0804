// What the features need to know about one shopper.
import { sumBy } from 'es-toolkit';
import { HISTORY } from './constants.js';
import { getDecay, summarizeEvents } from './history.js';

function getCategoryShares(items, sources) {
  const totalWeight = sumBy(sources, (source) => source.longWeight);
  const shares = new Map();
  for (const { item, longWeight } of sources) {
    const { categoryId } = items[item];
    if (categoryId)
      shares.set(categoryId, (shares.get(categoryId) ?? 0) + longWeight / totalWeight);
  }
  return shares;
}

function getMeanLogPrice(items, sources) {
  const pricedSources = sources.filter(({ item }) => items[item].price > 0);
  if (pricedSources.length === 0) return null;
  const total = sumBy(
    pricedSources,
    ({ item, longWeight }) => longWeight * Math.log(items[item].price),
  );
  return total / sumBy(pricedSources, (source) => source.longWeight);
}

/** `events` are one shopper's, in time order. Weights decay from the latest of them. */
export function buildProfile({ items, indexByItemId }, events, now) {
  const interactions = summarizeEvents(events, indexByItemId);
  const lastAt = interactions[0]?.lastAt ?? now;
  const sources = interactions.slice(0, HISTORY.maxItemCount).map((interaction) => ({
    item: interaction.item,
    longWeight:
      interaction.weight *
      Math.max(1, interaction.purchaseTimes.length) ** (HISTORY.countExponent ?? 0) *
      getDecay(lastAt - interaction.lastAt, HISTORY.longHalfLife),
    shortWeight: interaction.weight * getDecay(lastAt - interaction.lastAt, HISTORY.shortHalfLife),
  }));
  return {
    now,
    lastAt,
    sources,
    interactionsByItem: new Map(interactions.map((interaction) => [interaction.item, interaction])),
    categoryShares: getCategoryShares(items, sources),
    meanLogPrice: getMeanLogPrice(items, sources),
  };
}

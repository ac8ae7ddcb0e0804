// What the signals and features need to know about one shopper.
import { sumBy } from 'es-toolkit';
import { HISTORY } from './constants.js';
import { getDecay, getInteractionWeight, isPurchased, summarizeEvents } from './history.js';

/** Maps each category to its share of the sources. `weighting` is "longWeight" or "shortWeight". */
export function getCategoryShares(items, sources, weighting) {
  const totalWeight = sumBy(sources, (source) => source[weighting]);
  const shares = new Map();
  for (const source of sources) {
    const { categoryId } = items[source.item];
    if (!categoryId) continue;
    shares.set(categoryId, (shares.get(categoryId) ?? 0) + source[weighting] / totalWeight);
  }
  return shares;
}

function toSource(interaction, lastVisitAt) {
  const weight = getInteractionWeight(interaction);
  const repeatFactor = Math.sqrt(Math.max(1, interaction.purchaseCount));
  const ageMs = lastVisitAt - interaction.lastEvent.at;
  return {
    item: interaction.item,
    longWeight: weight * repeatFactor * getDecay(ageMs, HISTORY.longHalfLife),
    shortWeight: weight * getDecay(ageMs, HISTORY.shortHalfLife),
  };
}

/** `events` are one shopper's, in time order. `sources` are the items that signals start from. */
export function buildProfile({ indexByItemId }, events, now) {
  const interactions = summarizeEvents(events, indexByItemId);
  const lastVisitAt = interactions[0]?.lastEvent.at ?? now;
  const viewedInteractions = interactions.filter((interaction) => !isPurchased(interaction));
  return {
    now,
    lastVisitAt,
    sources: interactions
      .slice(0, HISTORY.maxItemCount)
      .map((interaction) => toSource(interaction, lastVisitAt)),
    purchases: events.filter((event) => event.type === 'purchase'),
    purchasedItems: new Set(interactions.filter(isPurchased).map(({ item }) => item)),
    viewsByItem: new Map(
      viewedInteractions.map(({ item, lastView, viewCount }, index) => [
        item,
        { item, lastAt: lastView.at, count: viewCount, index },
      ]),
    ),
  };
}

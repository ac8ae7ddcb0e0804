// What all shoppers did before a moment, as graphs and counts that hold no shopper id.
import { sum } from 'es-toolkit';
import { BASKET_GRAPH, CO_PURCHASE_GRAPH, HISTORY, SIMILAR_SHOPPERS } from './constants.js';
import { getDecay, getInteractionWeight, splitIntoBaskets, summarizeEvents } from './history.js';
import { buildCoOccurrenceGraph } from './itemGraphs.js';
import { countInteractions, countSales, createItemStatistics } from './itemStatistics.js';
import { getTokenShares } from './names.js';
import { createMatrixBuilder, getRowLength, mapMatrix, transposeMatrix } from './sparseMatrix.js';

function addDecayedRow(builder, interactions, now, halfLife) {
  for (const interaction of interactions.slice(0, HISTORY.maxItemCount)) {
    const decay = getDecay(now - interaction.lastEvent.at, halfLife);
    builder.addEntry(interaction.item, getInteractionWeight(interaction) * decay);
  }
  builder.endRow();
}

/** `histories` holds each shopper's events in time order. Events after `now` are ignored. */
export function buildBehaviour({ indexByItemId, itemTokens }, histories, now) {
  const itemCount = indexByItemId.size;
  const statistics = createItemStatistics(itemCount);
  const coPurchaseRows = createMatrixBuilder();
  const basketRows = createMatrixBuilder();
  const shopperRows = createMatrixBuilder();
  const recentShopperRows = createMatrixBuilder();

  // Latest shoppers first, so that a truncated row of `itemShoppers` keeps the active ones.
  const pastHistories = histories
    .map((events) => events.filter((event) => event.at <= now))
    .filter((events) => events.length > 0)
    .sort((first, second) => second.at(-1).at - first.at(-1).at);

  for (const events of pastHistories) {
    const interactions = summarizeEvents(events, indexByItemId);
    countInteractions(statistics, interactions, now);
    countSales(statistics, events, indexByItemId, now);
    addDecayedRow(coPurchaseRows, interactions, now, CO_PURCHASE_GRAPH.halfLife);
    addDecayedRow(shopperRows, interactions, now, Infinity);
    addDecayedRow(recentShopperRows, interactions, now, SIMILAR_SHOPPERS.halfLife);
    for (const basket of splitIntoBaskets(events)) {
      addDecayedRow(basketRows, summarizeEvents(basket, indexByItemId), now, BASKET_GRAPH.halfLife);
    }
  }

  const shopperItems = shopperRows.build(itemCount);
  const unitRows = mapMatrix(
    shopperItems,
    (_, row) => 1 / Math.sqrt(getRowLength(shopperItems, row)),
  );
  return {
    builtAt: now,
    statistics,
    periodSalesTotals: statistics.salesByPeriod.map(sum),
    tokenShares: getTokenShares(itemTokens, statistics.shopperCounts),
    coPurchaseGraph: buildCoOccurrenceGraph(coPurchaseRows.build(itemCount), CO_PURCHASE_GRAPH),
    basketGraph: buildCoOccurrenceGraph(basketRows.build(itemCount), BASKET_GRAPH),
    shopperItems,
    recentShopperItems: recentShopperRows.build(itemCount),
    itemShoppers: transposeMatrix(unitRows),
  };
}

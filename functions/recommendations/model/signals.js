// The personal signals: scores over all items that follow from one shopper's history.
import { SIMILAR_SHOPPERS } from './constants.js';
import { ScoreAccumulator } from './ScoreAccumulator.js';
import { getRowLength } from './sparseMatrix.js';

/** Each spreads the shopper's history, under one of its two weightings, over an item graph. */
export const GRAPH_SIGNALS = {
  coPurchaseLong: { graph: 'coPurchaseGraph', weighting: 'longWeight' },
  coPurchaseShort: { graph: 'coPurchaseGraph', weighting: 'shortWeight' },
  basketLong: { graph: 'basketGraph', weighting: 'longWeight' },
  basketShort: { graph: 'basketGraph', weighting: 'shortWeight' },
  nameLong: { graph: 'nameGraph', weighting: 'longWeight' },
  nameShort: { graph: 'nameGraph', weighting: 'shortWeight' },
};

function addSimilarShopperItems({ itemShoppers, shopperItems }, sources, similarities, signal) {
  similarities.clear();
  for (const { item, longWeight } of sources) {
    const rarity =
      (1 + getRowLength(itemShoppers, item)) ** -(SIMILAR_SHOPPERS.rarityExponent ?? 0.5);
    similarities.addRow(
      itemShoppers,
      item,
      longWeight * rarity,
      SIMILAR_SHOPPERS.maxShoppersPerItem,
    );
  }
  for (const shopper of similarities.selectTop(SIMILAR_SHOPPERS.neighbourCount)) {
    signal.addRow(
      shopperItems,
      shopper,
      similarities.scores[shopper] ** (SIMILAR_SHOPPERS.similarityExponent ?? 2),
    );
  }
}

/** Returns `computeSignals(sources)`. Each call overwrites the accumulators of the previous one. */
export function createSignalComputer(model) {
  const signalNames = [...Object.keys(GRAPH_SIGNALS), 'similarShoppers'];
  const signals = Object.fromEntries(
    signalNames.map((name) => [name, new ScoreAccumulator(model.items.length)]),
  );
  const similarities = new ScoreAccumulator(model.shopperItems.rowCount);

  return function computeSignals(sources) {
    for (const signal of Object.values(signals)) signal.clear();
    for (const [name, { graph, weighting }] of Object.entries(GRAPH_SIGNALS)) {
      for (const source of sources)
        signals[name].addRow(model[graph], source.item, source[weighting]);
    }
    addSimilarShopperItems(model, sources, similarities, signals.similarShoppers);
    return signals;
  };
}

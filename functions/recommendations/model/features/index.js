// The ranker's inputs. A feature is `{ computeColumn, prior, evidence?, isShared? }`:
// - `computeColumn({ model, profile, signals, candidates, getColumn })` returns a value for each
//   candidate, or null where all are 0. `getColumn(feature)` returns another feature's values.
// - `isShared` marks one that reads only `model`, so it is computed once for all shoppers.
// - `prior` is its weight in a shop with no sales to learn from.
// - `evidence` names the reason that it supports.
import { memoize, range } from 'es-toolkit';
import { HISTORY_FEATURES } from './historyFeatures.js';
import { ITEM_FEATURES } from './itemFeatures.js';
import { NAME_FEATURES } from './nameFeatures.js';
import { SIGNAL_FEATURES } from './signalFeatures.js';
import { VIEW_FEATURES } from './viewFeatures.js';

export const FEATURES = [
  ...SIGNAL_FEATURES,
  ...ITEM_FEATURES,
  ...NAME_FEATURES,
  ...HISTORY_FEATURES,
  ...VIEW_FEATURES,
];

function fillColumn(column, itemValues, candidates) {
  for (let row = 0; row < candidates.length; row += 1) column[row] = itemValues[candidates[row]];
  return column;
}

/** Returns `computeFeatures({ profile, signals, candidates })`: a column or null for each feature. */
export function createFeatureComputer(model) {
  const allItems = range(model.items.length);
  const getSharedColumn = memoize((feature) => {
    const context = { model, candidates: allItems, getColumn: getSharedColumn };
    return new Float32Array(feature.computeColumn(context));
  });

  return function computeFeatures({ profile, signals, candidates }) {
    const getColumn = memoize((feature) => {
      if (!feature.isShared) {
        return feature.computeColumn({ model, profile, signals, candidates, getColumn });
      }
      const itemValues = getSharedColumn(feature);
      return candidates.map((item) => itemValues[item]);
    });

    // Allocating a typed array is slow, so all columns share one.
    const rowCount = candidates.length;
    const matrix = new Float32Array(FEATURES.length * rowCount);
    return FEATURES.map((feature, index) => {
      const column = matrix.subarray(index * rowCount, (index + 1) * rowCount);
      if (feature.isShared) return fillColumn(column, getSharedColumn(feature), candidates);
      const values = getColumn(feature);
      if (values === null) return null;
      column.set(values);
      return column;
    });
  };
}

// The ranker's inputs. A feature is `{ bindFeature, prior, evidence?, isShared? }`:
// - `bindFeature({ model, profile, signals })` returns a function from an item to the feature's value.
// - `isShared` marks one that reads only `model`, so it is computed once for all shoppers.
// - `prior` is its weight in a shop with no sales to learn from.
// - `evidence` names the reason that it supports.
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

/** Returns `computeFeatures({ profile, signals }, candidates)`: one column for each feature. */
export function createFeatureComputer(model) {
  const binders = FEATURES.map(({ bindFeature, isShared }) => {
    if (!isShared) return bindFeature;
    const values = Float32Array.from(model.items.keys(), bindFeature({ model }));
    return () => (item) => values[item];
  });

  return function computeFeatures({ profile, signals }, candidates) {
    const rowCount = candidates.length;
    const values = new Float32Array(FEATURES.length * rowCount);
    return binders.map((bindFeature, feature) => {
      const getValue = bindFeature({ model, profile, signals });
      const column = values.subarray(feature * rowCount, (feature + 1) * rowCount);
      for (let row = 0; row < rowCount; row += 1) column[row] = getValue(candidates[row]);
      return column;
    });
  };
}

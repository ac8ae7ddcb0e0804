// The model's constants: one set for every shop and data set. Durations are in days.

/** The weight of a viewed item, where a purchased one weighs 1. */
export const VIEW_WEIGHT = 0.3;

export const HISTORY = { maxItemCount: 300, longHalfLife: 120, shortHalfLife: 7 };

/** Items that the same shopper chose. */
export const CO_PURCHASE_GRAPH = {
  halfLife: 21,
  groupSizeExponent: 0.7,
  popularityExponent: 0.4,
  neighbourCount: 150,
};

/** Items that the same shopper chose on the same day. */
export const BASKET_GRAPH = {
  halfLife: 90,
  groupSizeExponent: 1,
  popularityExponent: 0.6,
  neighbourCount: 50,
};

export const NAME_GRAPH = { neighbourCount: 40, maxItemsPerToken: 400, similarityExponent: 3 };

export const SIMILAR_SHOPPERS = { halfLife: 30, maxShoppersPerItem: 300, neighbourCount: 100 };

export const TRENDS = { purchaseHalfLives: [2, 7, 30], viewHalfLives: [2, 14] };

export const CANDIDATES = { perSignal: 60, trending: 80, perCategory: 12, categoryCount: 3 };

export const TRAINING = {
  windowLength: 14,
  windowCount: 2,
  maxWindowShare: 0.15,
  maxShoppersPerWindow: 1500,
  regularization: 3,
};

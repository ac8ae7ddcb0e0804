// The model's constants: one set for every shop and data set. Durations are in days.

/** The weight of a viewed item, where a purchased one weighs 1. */
export const VIEW_WEIGHT = 0.3;

export const HISTORY = { maxItemCount: 300, longHalfLife: 240, shortHalfLife: 3 };

/** Items that the same shopper chose. */
export const CO_PURCHASE_GRAPH = {
  halfLife: 14,
  sourceExponent: 0.7,
  targetExponent: 0.4,
  neighbourCount: 50,
};

/** Items that the same shopper chose in one visit. */
export const BASKET_GRAPH = {
  halfLife: 45,
  sourceExponent: 0.7,
  targetExponent: 0.6,
  neighbourCount: 50,
};

export const NAME_GRAPH = { neighbourCount: 40, maxItemsPerToken: 400, similarityExponent: 3 };

export const SIMILAR_SHOPPERS = {
  halfLife: 20,
  maxShoppersPerItem: 300,
  neighbourCount: 70,
  similarityExponent: 3,
};

export const TRENDS = {
  purchaseHalfLives: [2, 7, 30],
  viewHalfLives: [2, 14],
  newBuyerHalfLife: 7,
  periodLength: 14,
  periodCount: 26,
};

export const CANDIDATES = { perSignal: 40, trending: 120, perCategory: 12, categoryCount: 3 };

/** The number of leading candidates that the second ranker reorders. */
export const SHORTLIST_LENGTH = 50;

export const TRAINING = {
  windowLength: 14,
  windowCount: 2,
  maxWindowShare: 0.15,
  maxShoppersPerWindow: 2000,
  regularization: 20,
};

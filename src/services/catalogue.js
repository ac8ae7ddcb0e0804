// Sources of the public catalogue.

export const CATEGORIES_SOURCE = { document: 'storefront/categories' };

export function getProductSource(productId) {
  return { document: `products/${productId}` };
}

export function getScheduleDaySource(dayKey) {
  return { document: `scheduleDays/${dayKey}` };
}

/** `collection` is "coupons", "cardDiscounts" or "instalmentOffers". */
export function getUnexpiredSource(collection, since) {
  return { collection, where: [['validTo', '>', since]], orderBy: [['validTo', 'asc']] };
}

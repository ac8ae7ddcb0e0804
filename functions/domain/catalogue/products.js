// Products, their options and the summary that lists embed.

export const PRODUCT_LINES = ['broadcast', 'online'];

/** The id of a `stock` document. "." cannot occur in a product or option id. */
export function getStockId(productId, optionId) {
  return optionId ? `${productId}.${optionId}` : productId;
}

export function findOption(product, optionId) {
  return product.options.find((option) => option.id === optionId) ?? null;
}

export function isPurchasable(product, option = null) {
  return product.status === 'onSale' && !option?.isSoldOut;
}

/** Lists the product's name in every language. Accepts a product or its summary. */
export function listProductNames(product) {
  const translatedNames = Object.values(product.translations).map(({ name }) => name);
  return [product.name, ...translatedNames].filter(Boolean);
}

/** What a row or card shows of a product. */
export function toProductSummary(product) {
  const nameTranslations = Object.entries(product.translations)
    .filter(([, { name }]) => name)
    .map(([language, { name }]) => [language, { name }]);
  return {
    id: product.id,
    name: product.name,
    translations: Object.fromEntries(nameTranslations),
    images: product.images.slice(0, 1),
    basePrice: product.basePrice,
    categoryId: product.categoryId,
    line: product.line,
    status: product.status,
  };
}

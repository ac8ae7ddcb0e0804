// Order lines joined with their products, and their form in a route parameter.
import { findOption, getStockId, isPurchasable } from '../catalogue/products.js';
import { orderLineSchema } from '../payments/schemas.js';
import { calculateUnitPrice, mergeLines } from '../pricing/lines.js';
import { findLivePrice, findLiveSlot } from '../schedule/slots.js';

/** `livePriceEndAt` is null unless a live price applies at `now`. */
export function buildQuoteLine({ line, product, slots, now }) {
  const option = findOption(product, line.optionId);
  const hasValidOption =
    option !== null || (line.optionId === null && product.options.length === 0);
  const hasLivePrice = findLivePrice(slots, product.id, now) !== null;
  return {
    ...line,
    stockId: getStockId(line.productId, line.optionId),
    product,
    option,
    unitPrice: calculateUnitPrice({ product, option, slots, now }),
    livePriceEndAt: hasLivePrice ? findLiveSlot(slots, now).endAt : null,
    isAvailable: hasValidOption && isPurchasable(product, option),
  };
}

/** Encodes lines as "product.option:2,product:1". */
export function encodeLines(lines) {
  return lines
    .map((line) => `${getStockId(line.productId, line.optionId)}:${line.quantity}`)
    .join();
}

/** The inverse of encodeLines. Returns no lines if any is invalid. */
export function decodeLines(text = '') {
  const lines = mergeLines(
    text.split(',').map((encodedLine) => {
      const [stockId, quantity] = encodedLine.split(':');
      const [productId, optionId] = stockId.split('.');
      return { productId, optionId, quantity: Number(quantity) };
    }),
  );
  return lines.every((line) => orderLineSchema.isValidSync(line)) ? lines : [];
}

// Order lines: merging, validation and unit prices.
import { getStockId } from '../catalogue/products.js';
import { ErrorCode, ShopError } from '../common/errors.js';
import { MAX_LINE_QUANTITY } from '../common/limits.js';
import { findLivePrice } from '../schedule/slots.js';

/** Sums the quantities of lines that name the same product and option. */
export function mergeLines(lines) {
  const linesByStockId = new Map();
  for (const { productId, optionId = null, quantity } of lines) {
    const stockId = getStockId(productId, optionId);
    const previousQuantity = linesByStockId.get(stockId)?.quantity ?? 0;
    linesByStockId.set(stockId, { productId, optionId, quantity: previousQuantity + quantity });
  }
  return [...linesByStockId.values()];
}

export function assertValidLines(lines) {
  if (lines.length === 0) throw new ShopError(ErrorCode.INVALID_INPUT, { path: 'lines' });
  for (const { unitPrice, quantity } of lines) {
    if (!Number.isInteger(unitPrice) || unitPrice < 0) {
      throw new ShopError(ErrorCode.INVALID_INPUT, { path: 'unitPrice' });
    }
    if (!Number.isInteger(quantity) || quantity < 1 || quantity > MAX_LINE_QUANTITY) {
      throw new ShopError(ErrorCode.INVALID_INPUT, { path: 'quantity' });
    }
  }
}

export function calculateSubtotal(lines) {
  return lines.reduce((sum, line) => sum + line.unitPrice * line.quantity, 0);
}

/** The live price while one of `slots` airs the product, else the base price, plus the option's. */
export function calculateUnitPrice({ product, option = null, slots, now }) {
  const price = findLivePrice(slots, product.id, now) ?? product.basePrice;
  return price + (option?.extraPrice ?? 0);
}

// Adding lines to a cart within its limits.
import { getStockId } from '../catalogue/products.js';
import { MAX_LINE_QUANTITY, MAX_ORDER_LINES } from '../common/limits.js';
import { mergeLines } from '../pricing/lines.js';

/** Returns the cart items to write, and which of the two limits they reach. */
export function planCartAddition({ cartItems, lines, now }) {
  const additions = mergeLines(lines).map((line) => {
    const id = getStockId(line.productId, line.optionId);
    const existingItem = cartItems.find((item) => item.id === id);
    const quantity = (existingItem?.quantity ?? 0) + line.quantity;
    return { ...line, id, quantity, addedAt: existingItem?.addedAt ?? now };
  });
  const lineCount = new Set([...cartItems, ...additions].map((item) => item.id)).size;
  return {
    items: additions.map((item) => ({
      ...item,
      quantity: Math.min(item.quantity, MAX_LINE_QUANTITY),
    })),
    isQuantityCapped: additions.some((item) => item.quantity > MAX_LINE_QUANTITY),
    // Merging a guest's cart can leave more lines than the limit. Their quantities may still grow.
    exceedsLineLimit: lineCount > Math.max(MAX_ORDER_LINES, cartItems.length),
  };
}

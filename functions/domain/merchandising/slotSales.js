// What an order contributes to the sales of the slot that was on air.
import { calculateSubtotal } from '../pricing/lines.js';

/**
 * Returns an order's `slotSale` field, or null if no item was on air. There is one channel, so an
 * order has at most one slot. `amount` is before discounts.
 */
export function summarizeSlotSale(items) {
  const airedItems = items.filter((item) => item.slotId);
  if (airedItems.length === 0) return null;
  return {
    slotId: airedItems[0].slotId,
    quantity: airedItems.reduce((sum, item) => sum + item.quantity, 0),
    amount: calculateSubtotal(airedItems),
  };
}

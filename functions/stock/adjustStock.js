// An operator's stock adjustment. It is relative, so it never overwrites a concurrent sale.
import { readDocument } from '../core/documents.js';
import { ErrorCode, ShopError } from '../domain/index.js';
import { changeStock } from './changeStock.js';
import { assertStockItem, getStockRef } from './stockItems.js';

/**
 * Adds signed `delta` once per `adjustmentId`, stopping at 0. Resolves to the new `available` and
 * the `delta` that this call applied.
 */
export async function adjustStock(context, { productId, optionId = null, delta, adjustmentId }) {
  if (!Number.isSafeInteger(delta)) throw new ShopError(ErrorCode.INVALID_INPUT, { path: 'delta' });
  const { db, getNow } = context;
  assertStockItem(await readDocument(db.collection('products').doc(productId)), optionId);

  const item = { productId, optionId };
  const adjustmentRef = getStockRef(db, item).collection('adjustments').doc(adjustmentId);
  return changeStock(context, item, adjustmentRef, (transaction, available, adjustment) => {
    if (adjustment) return { delta: 0 };
    const appliedDelta = Math.max(available + delta, 0) - available;
    transaction.create(adjustmentRef, { delta: appliedDelta, createdAt: getNow() });
    return { delta: appliedDelta };
  });
}

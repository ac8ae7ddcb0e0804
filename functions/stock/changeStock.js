// The one way that a stock count changes: through a group commit that keeps the flags current.
import { commitInGroup } from '../core/groupCommit.js';
import { addFlagRefresh, completeFlagRefresh } from './soldOutFlags.js';
import { getStockRef } from './stockItems.js';

/**
 * `decideChange(transaction, available, record)` writes the document at `recordRef` and returns an
 * object with the signed `delta`. Resolves to that object, with the new `available`.
 */
export async function changeStock(context, { productId, optionId }, recordRef, decideChange) {
  const { db, logger } = context;

  function applyRequest(transaction, stock, record) {
    const previousAvailable = stock?.available ?? 0;
    const change = decideChange(transaction, previousAvailable, record);
    const available = previousAvailable + change.delta;
    const areFlagsStale = !stock || (previousAvailable === 0) !== (available === 0);
    if (areFlagsStale) addFlagRefresh(db, transaction, productId);
    const isChanged = !stock || change.delta !== 0;
    return {
      counterChanges: isChanged ? { productId, optionId, available } : null,
      result: { ...change, available, areFlagsStale },
    };
  }

  const counterRef = getStockRef(db, { productId, optionId });
  const { areFlagsStale, ...change } = await commitInGroup(db, {
    counterRef,
    recordRef,
    applyRequest,
  });
  if (areFlagsStale) {
    await completeFlagRefresh(context, productId).catch((error) =>
      logger.warn(`Sold-out flags of product ${productId} are left to the sweep`, error),
    );
  }
  return change;
}

// The sold-out flags on a product: all that viewers see of its stock. A refresh is stored with the
// stock change that needs it, so the sweep completes it after a crash.
import { randomUUID } from 'node:crypto';
import { publishProduct } from '../catalogue/publishProduct.js';
import { readDocument, readDocuments } from '../core/documents.js';
import { runOptimisticTransaction } from '../core/optimisticTransaction.js';
import { getStockRef } from './stockItems.js';

export function getFlagRefreshesRef(db) {
  return db.collection('soldOutRefreshes');
}

/** Adds a refresh of `productId` to `writer` (a transaction or batch), replacing an earlier one. */
export function addFlagRefresh(db, writer, productId) {
  writer.set(getFlagRefreshesRef(db).doc(productId), { requestId: randomUUID() });
}

async function computeFlags(db, product) {
  const optionIds = product.options.length > 0 ? product.options.map(({ id }) => id) : [null];
  const stockRefs = optionIds.map((optionId) =>
    getStockRef(db, { productId: product.id, optionId }),
  );
  const soldOutFlags = (await readDocuments(db, stockRefs)).map((stock) => !stock?.available);
  const stockStatus = soldOutFlags.every(Boolean) ? 'soldOut' : 'onSale';
  return {
    status: product.status === 'ended' ? 'ended' : stockStatus,
    options: product.options.map((option, index) => ({
      ...option,
      isSoldOut: soldOutFlags[index],
    })),
  };
}

/** Applies the stored refresh of `productId`, if there is one, and republishes the product. */
export async function completeFlagRefresh(context, productId) {
  const { db } = context;
  const refreshRef = getFlagRefreshesRef(db).doc(productId);
  const productRef = db.collection('products').doc(productId);

  const appliedRequestId = await runOptimisticTransaction(db, async (transaction) => {
    const [refresh, product] = await readDocuments(transaction, [refreshRef, productRef]);
    if (!refresh) return null;
    transaction.update(productRef, await computeFlags(db, product));
    // Changes nothing, but fails the commit if stock has reached or left 0 since the read.
    transaction.update(refreshRef, { requestId: refresh.requestId });
    return refresh.requestId;
  });
  if (!appliedRequestId) return;

  await publishProduct(context, productId);
  await runOptimisticTransaction(db, async (transaction) => {
    const refresh = await readDocument(refreshRef, transaction);
    if (refresh?.requestId === appliedRequestId) transaction.delete(refreshRef);
  });
}

// Lists embed product summaries. Instead of rewriting every list when a product changes, its new
// summary goes into one document that the app lays over them until the next night.
import { isEqual, pickBy } from 'es-toolkit';
import { FieldPath } from 'firebase-admin/firestore';
import { readDocument } from '../core/documents.js';
import { toProductSummary } from '../domain/index.js';

/** A further product is recorded without its summary, which takes it off the rails for the day. */
export const MAX_UPDATED_SUMMARY_COUNT = 250;

export function getProductUpdatesRef(db) {
  return db.doc('storefront/productUpdates');
}

/** Writes nothing while the summary equals the recorded one, so a sale notifies no listener. */
export async function recordProductUpdate({ db, getNow }, productId) {
  const updatesRef = getProductUpdatesRef(db);
  // Read outside the transaction, so that updates of different products do not lock each other.
  const recordedUpdates = (await readDocument(updatesRef))?.products ?? {};
  const recordedSummary = recordedUpdates[productId]?.summary;
  const hasRoom =
    Boolean(recordedSummary) || Object.keys(recordedUpdates).length < MAX_UPDATED_SUMMARY_COUNT;

  await db.runTransaction(async (transaction) => {
    const product = await readDocument(db.collection('products').doc(productId), transaction);
    const summary = product && hasRoom ? toProductSummary(product) : null;
    if (isEqual(summary, recordedSummary)) return;
    transaction.set(
      updatesRef,
      { products: { [productId]: { summary, updatedAt: getNow() } } },
      { mergeFields: [new FieldPath('products', productId)] },
    );
  });
}

/** Call once every list has been rebuilt from products that were read at `since` or later. */
export function pruneProductUpdates(db, since) {
  const updatesRef = getProductUpdatesRef(db);
  return db.runTransaction(async (transaction) => {
    const updates = await readDocument(updatesRef, transaction);
    transaction.set(updatesRef, {
      since: Math.max(since, updates?.since ?? 0),
      products: pickBy(updates?.products ?? {}, ({ updatedAt }) => updatedAt >= since),
    });
  });
}

// Propagates a product change to the documents that embed the product.
import { recordProductUpdate } from '../recommendations/productUpdates.js';
import { publishProductDays } from '../schedule/publishSchedule.js';

/** Call after any write to a product document. Idempotent. */
export async function publishProduct(context, productId) {
  await Promise.all([
    publishProductDays(context, productId),
    recordProductUpdate(context, productId),
  ]);
}

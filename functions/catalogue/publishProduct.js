// Propagates a product change to the documents that embed the product.
import { publishProductDays } from '../schedule/publishSchedule.js';

/** Call after any write to a product document. Idempotent. */
export async function publishProduct(context, productId) {
  await publishProductDays(context, productId);
}

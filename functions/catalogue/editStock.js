// An operator's stock change. The log records the delta that was applied, which stops at 0.
import { requireDocument } from '../core/documents.js';
import { findOption } from '../domain/index.js';
import { adjustStock } from '../stock/adjustStock.js';

export async function editStock(context, caller, adjustment) {
  const product = await requireDocument(context.db.doc(`products/${adjustment.productId}`));
  const { available, delta } = await adjustStock(context, adjustment);
  const option = findOption(product, adjustment.optionId);
  const subject = [product.code, product.name, option?.label].filter(Boolean).join(' · ');
  return { available, activity: delta === 0 ? null : { subject, count: delta } };
}

// A stock item is a product without options, or one option of a product.
import { ErrorCode, findOption, getStockId, ShopError } from '../domain/index.js';

export function getStockRef(db, { productId, optionId }) {
  return db.collection('stock').doc(getStockId(productId, optionId));
}

export function assertStockItem(product, optionId) {
  if (!product) throw new ShopError(ErrorCode.NOT_FOUND, { collection: 'products' });
  const isValid = optionId ? findOption(product, optionId) !== null : product.options.length === 0;
  if (!isValid) throw new ShopError(ErrorCode.INVALID_INPUT, { path: 'optionId' });
}

// Replaces the category list. A category that still has products cannot be removed.
import { differenceBy } from 'es-toolkit';
import { readQuery } from '../core/documents.js';
import { ErrorCode, ShopError } from '../domain/index.js';
import { readAtRevision } from '../operator/revisions.js';

export function saveCategories({ db }, caller, { revision, items }) {
  const categoriesRef = db.doc('storefront/categories');
  return db.runTransaction(async (transaction) => {
    const previousCategories = await readAtRevision(categoriesRef, revision, transaction);
    const removedItems = differenceBy(previousCategories?.items ?? [], items, (item) => item.id);
    for (const { id, name } of removedItems) {
      const query = db.collection('products').where('categoryId', '==', id).select().limit(1);
      const [product] = await readQuery(query, transaction);
      if (product) throw new ShopError(ErrorCode.INVALID_INPUT, { reason: 'categoryInUse', name });
    }
    transaction.set(categoriesRef, { items, revision: revision + 1 });
    return { activity: { subject: items.map((item) => item.name).join(', ') } };
  });
}

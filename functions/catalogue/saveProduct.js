// Creates or changes a product. Only the stock of a newly added item is written here.
import { omit } from 'es-toolkit';
import { readDocument, readDocuments, readQuery } from '../core/documents.js';
import { buildSearchTokens, ErrorCode, getStockId, ShopError } from '../domain/index.js';
import { listChanges } from '../operator/activity.js';
import { readAtRevision } from '../operator/revisions.js';
import { addFlagRefresh, completeFlagRefresh } from '../stock/soldOutFlags.js';

async function assertCodeIsFree(db, { id, code }, transaction) {
  const owners = await readQuery(
    db.collection('products').where('code', '==', code).select(),
    transaction,
  );
  if (owners.some((owner) => owner.id !== id)) throw new ShopError(ErrorCode.DUPLICATE_CODE);
}

async function assertCategoryExists(db, categoryId, transaction) {
  const categories = await readDocument(db.doc('storefront/categories'), transaction);
  if (!categories?.items.some((category) => category.id === categoryId)) {
    throw new ShopError(ErrorCode.NOT_FOUND, { reason: 'category' });
  }
}

/** A product without options has one stock item, whose option id is null. */
function listStockItems({ options, initialStock }) {
  return options.length > 0 ? options : [{ id: null, initialStock }];
}

/**
 * Returns the count of each stock item. An item that `previousProduct` lacks starts at its
 * `initialStock`, whatever count an earlier removal left behind.
 */
async function initializeStock(db, input, previousProduct, transaction) {
  const previousIds = previousProduct ? listStockItems(previousProduct).map(({ id }) => id) : [];
  const items = listStockItems(input);
  const stockRefs = items.map(({ id }) => db.collection('stock').doc(getStockId(input.id, id)));
  const stocks = await readDocuments(transaction, stockRefs);
  return items.map(({ id: optionId, initialStock }, index) => {
    if (stocks[index] && previousIds.includes(optionId)) return stocks[index].available;
    transaction.set(stockRefs[index], { productId: input.id, optionId, available: initialStock });
    return initialStock;
  });
}

function buildProductFields(input, stockCounts) {
  const stockStatus = stockCounts.some((count) => count > 0) ? 'onSale' : 'soldOut';
  return {
    ...omit(input, ['id', 'revision', 'initialStock', 'isEnded']),
    options: input.options.map((option, index) => ({
      ...omit(option, ['initialStock']),
      isSoldOut: stockCounts[index] === 0,
    })),
    status: input.isEnded ? 'ended' : stockStatus,
  };
}

export async function saveProduct(context, caller, input) {
  const { db, getNow } = context;
  const productRef = db.collection('products').doc(input.id);
  // Every save writes this document, so two operators cannot both take one code.
  const lockRef = db.doc('locks/productCodes');

  const activity = await db.runTransaction(async (transaction) => {
    await transaction.get(lockRef);
    const previousProduct = await readAtRevision(productRef, input.revision, transaction);
    await assertCodeIsFree(db, input, transaction);
    await assertCategoryExists(db, input.categoryId, transaction);
    const stockCounts = await initializeStock(db, input, previousProduct, transaction);
    const fields = buildProductFields(input, stockCounts);

    // The refresh also publishes the product, and the sweep completes it after a crash.
    addFlagRefresh(db, transaction, input.id);
    transaction.set(lockRef, { updatedAt: getNow() });
    transaction.set(productRef, {
      ...(previousProduct ? omit(previousProduct, ['id']) : { createdAt: getNow() }),
      ...fields,
      searchTokens: buildSearchTokens(fields),
      revision: input.revision + 1,
    });
    return {
      subject: `${input.code} · ${input.name}`,
      changes: listChanges(previousProduct, fields),
      isCreation: !previousProduct,
    };
  });
  await completeFlagRefresh(context, input.id);
  return { activity };
}

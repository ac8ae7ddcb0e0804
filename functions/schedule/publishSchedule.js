// Publishes the schedule as one document a day, so the app reads its whole window in eleven reads.
import { pick, uniq } from 'es-toolkit';
import { readDocuments, readQuery } from '../core/documents.js';
import { getDayKey, listWindowDayKeys, toProductSummary } from '../domain/index.js';

const PUBLISHED_SLOT_FIELDS = [
  'id',
  'productId',
  'startAt',
  'endAt',
  'livePrice',
  'companions',
  'videoUrl',
  'revision',
];

// The transaction keeps a slower publisher from overwriting the day with older data.
function publishDay({ db }, dayKey) {
  return db.runTransaction(async (transaction) => {
    const slotsQuery = db.collection('slots').where('dayKeys', 'array-contains', dayKey);
    const slots = await readQuery(slotsQuery, transaction);
    slots.sort((first, second) => first.startAt - second.startAt);
    const productIds = uniq(slots.flatMap((slot) => slot.productIds));
    const productRefs = productIds.map((productId) => db.collection('products').doc(productId));
    const products = await readDocuments(transaction, productRefs);

    transaction.set(db.collection('scheduleDays').doc(dayKey), {
      dayKey,
      slots: slots.map((slot) => pick(slot, PUBLISHED_SLOT_FIELDS)),
      productIds,
      products: products.map(toProductSummary),
    });
  });
}

/** Call after a slot write, with the day keys of its old and new periods. */
export async function publishDays(context, dayKeys) {
  await Promise.all(uniq(dayKeys).map((dayKey) => publishDay(context, dayKey)));
}

/** Call after a change to a product's summary fields, including its status. */
export async function publishProductDays(context, productId) {
  const [firstDayKey] = listWindowDayKeys(getDayKey(context.getNow()));
  const days = await readQuery(
    context.db
      .collection('scheduleDays')
      .where('productIds', 'array-contains', productId)
      .where('dayKey', '>=', firstDayKey)
      .select(),
  );
  await publishDays(
    context,
    days.map((day) => day.id),
  );
}

// Publishes the schedule as one document a day, so the app reads its whole window in eleven reads.
import { chunk, keyBy, pick, sortBy, uniq } from 'es-toolkit';
import { readDocuments, readQuery } from '../core/documents.js';
import {
  getDayKey,
  listWindowDayKeys,
  MAX_IN_FILTER_VALUES,
  toProductSummary,
} from '../domain/index.js';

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

function listProductIds(slots) {
  return uniq(slots.flatMap((slot) => slot.productIds));
}

function buildDayDocument(dayKey, allSlots, productsById) {
  const slots = allSlots.filter((slot) => slot.dayKeys.includes(dayKey));
  const productIds = listProductIds(slots);
  return {
    dayKey,
    slots: slots.map((slot) => pick(slot, PUBLISHED_SLOT_FIELDS)),
    productIds,
    products: productIds.map((productId) => toProductSummary(productsById[productId])),
  };
}

// One transaction, so a slower publisher cannot write older data and a moved slot is never on
// both days or on neither.
function publishDaysAtomically({ db }, dayKeys) {
  return db.runTransaction(async (transaction) => {
    const slotsQuery = db.collection('slots').where('dayKeys', 'array-contains-any', dayKeys);
    const slots = sortBy(await readQuery(slotsQuery, transaction), ['startAt']);
    const productRefs = listProductIds(slots).map((id) => db.collection('products').doc(id));
    const productsById = keyBy(await readDocuments(transaction, productRefs), ({ id }) => id);
    for (const dayKey of dayKeys) {
      const dayRef = db.collection('scheduleDays').doc(dayKey);
      transaction.set(dayRef, buildDayDocument(dayKey, slots, productsById));
    }
  });
}

/** Call after a slot write, with the day keys of its old and new periods. */
export async function publishDays(context, dayKeys) {
  for (const batchDayKeys of chunk(uniq(dayKeys), MAX_IN_FILTER_VALUES)) {
    await publishDaysAtomically(context, batchDayKeys);
  }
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

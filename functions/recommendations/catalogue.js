// Reads the products and shows that a snapshot is built from.
import { readQuery, toDocument } from '../core/documents.js';
import { getDayKey, listSlotOffers, SCHEDULE_FUTURE_DAYS } from '../domain/index.js';
import { readInPages } from './paging.js';

function queryProducts(db) {
  return db
    .collection('products')
    .select(
      'name',
      'translations',
      'images',
      'basePrice',
      'categoryId',
      'line',
      'status',
      'createdAt',
    );
}

export async function readAllProducts(db) {
  const products = [];
  for await (const product of readInPages(queryProducts(db))) products.push(toDocument(product));
  return products;
}

export function readNewestProducts(db, count) {
  return readQuery(queryProducts(db).orderBy('createdAt', 'desc').limit(count));
}

/** The Set of products that are on air, or will be within the published window. */
export async function readScheduledIds(db, now) {
  const days = await readQuery(
    db
      .collection('scheduleDays')
      .where('dayKey', '>=', getDayKey(now))
      .limit(SCHEDULE_FUTURE_DAYS + 1)
      .select('slots'),
  );
  const slots = days.flatMap((day) => day.slots).filter((slot) => now < slot.endAt);
  return new Set(slots.flatMap(listSlotOffers).map((offer) => offer.productId));
}

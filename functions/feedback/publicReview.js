// The public side of a review record: its `reviews` document and its share of the rating totals.
import { pick } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';

const PUBLIC_FIELDS = [
  'productId',
  'option',
  'authorName',
  'rating',
  'text',
  'mediaUrls',
  'createdAt',
];

function adjustRatingCount(db, writer, { productId, rating }, delta) {
  writer.set(
    db.collection('productRatings').doc(productId),
    { countsByRating: { [rating]: FieldValue.increment(delta) } },
    { merge: true },
  );
}

/** Adds the writes to `writer`, a transaction or batch. */
export function addPublicReview(db, writer, record) {
  writer.create(db.collection('reviews').doc(record.id), {
    ...pick(record, PUBLIC_FIELDS),
    hasMedia: record.mediaUrls.length > 0,
  });
  adjustRatingCount(db, writer, record, 1);
}

export function removePublicReview(db, writer, record) {
  writer.delete(db.collection('reviews').doc(record.id));
  adjustRatingCount(db, writer, record, -1);
}

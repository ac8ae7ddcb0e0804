import { readQuery } from '../core/documents.js';
import { deleteUserUploads } from './deleteUploads.js';
import { getInquiriesCollection } from './inquiries.js';
import { deleteReview, getReviewRecordsCollection } from './reviews.js';

/** Deletes the reviews, inquiries and uploads of `userId`. After a failure, run it again. */
export async function purgeFeedback(context, userId) {
  const { db } = context;
  const [records, inquiries] = await Promise.all([
    readQuery(getReviewRecordsCollection(db).where('userId', '==', userId)),
    readQuery(getInquiriesCollection(db).where('userId', '==', userId)),
  ]);
  for (const record of records) await deleteReview(context, { userId }, { reviewId: record.id });
  await Promise.all(inquiries.map(({ id }) => getInquiriesCollection(db).doc(id).delete()));
  await deleteUserUploads(context, userId);
}

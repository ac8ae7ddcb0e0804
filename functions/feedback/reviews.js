// Creates, hides and deletes reviews. `reviewRecords` holds each with its author and order.
import { readDocument, readQuery, requireDocument } from '../core/documents.js';
import { enforceRateLimit } from '../core/rateLimit.js';
import {
  ErrorCode,
  findReviewedItem,
  HOUR_MS,
  maskAuthorName,
  ShopError,
} from '../domain/index.js';
import { listChanges } from '../operator/activity.js';
import { attachUploads, publishUploads, unpublishUploads, verifyUploads } from './attachments.js';
import { deleteUploads } from './deleteUploads.js';
import { addPublicReview, removePublicReview } from './publicReview.js';
import { getPublicKey, getUploadsCollection, readPostUploads } from './uploads.js';

const REVIEW_RATE_LIMIT = { name: 'review', maxCount: 60, windowMs: HOUR_MS };

export const getReviewRecordsCollection = (db) => db.collection('reviewRecords');

/** Resolves to the order line that `request` names, if it is delivered and has no review. */
async function requireReviewableItem(db, userId, request, transaction) {
  const [order, records] = await Promise.all([
    readDocument(db.collection('orders').doc(request.orderId), transaction),
    readQuery(getReviewRecordsCollection(db).where('orderId', '==', request.orderId), transaction),
  ]);
  const isDelivered = order?.userId === userId && order.status === 'delivered';
  const item = isDelivered ? findReviewedItem(order.items, request) : null;
  if (!item) throw new ShopError(ErrorCode.REVIEW_NOT_ALLOWED);
  if (findReviewedItem(records, request)) throw new ShopError(ErrorCode.ALREADY_REVIEWED);
  return item;
}

export async function createReview(context, { userId, user }, request) {
  const { db, mediaStorage } = context;
  await enforceRateLimit(context, REVIEW_RATE_LIMIT, userId);
  const item = await requireReviewableItem(db, userId, request);
  const uploads = await verifyUploads(context, userId, request.mediaUrls);
  // If the transaction fails, the uploads stay unattached and the job deletes these copies.
  await publishUploads(context, uploads);

  const recordRef = getReviewRecordsCollection(db).doc();
  const record = {
    ...request,
    userId,
    authorName: maskAuthorName(user.name),
    product: item.product,
    option: item.option,
    mediaUrls: uploads.map((upload) => mediaStorage.getObjectUrl(getPublicKey(upload.id))),
    isHidden: false,
    createdAt: context.getNow(),
  };
  await db.runTransaction(async (transaction) => {
    await requireReviewableItem(db, userId, request, transaction);
    await attachUploads(db, transaction, uploads, { postId: recordRef.id, userId });
    transaction.create(recordRef, record);
    addPublicReview(db, transaction, { id: recordRef.id, ...record });
  });
  return { reviewId: recordRef.id };
}

/** Succeeds for a review that is already gone, so a retry is harmless. */
export async function deleteReview(context, { userId }, { reviewId }) {
  const { db, logger } = context;
  const recordRef = getReviewRecordsCollection(db).doc(reviewId);
  const expiredUploads = await db.runTransaction(async (transaction) => {
    const record = await readDocument(recordRef, transaction);
    if (!record) return [];
    if (record.userId !== userId) throw new ShopError(ErrorCode.FORBIDDEN);
    const uploads = await readPostUploads(db, reviewId, transaction);
    for (const upload of uploads) {
      transaction.update(getUploadsCollection(db).doc(upload.id), { deleteAt: context.getNow() });
    }
    transaction.delete(recordRef);
    if (!record.isHidden) removePublicReview(db, transaction, record);
    return uploads;
  });
  try {
    await deleteUploads(context, expiredUploads);
  } catch (error) {
    logger.warn(`Uploads of review ${reviewId} are left to deleteExpiredUploads`, error);
  }
}

export async function setReviewHidden(context, caller, { reviewId, isHidden }) {
  const { db } = context;
  const recordRef = getReviewRecordsCollection(db).doc(reviewId);
  // Checked first, so that the id of an inquiry can never publish that inquiry's uploads.
  await requireDocument(recordRef);
  const uploads = await readPostUploads(db, reviewId);
  if (isHidden) await unpublishUploads(context, uploads);
  else await publishUploads(context, uploads);

  return db.runTransaction(async (transaction) => {
    const record = await requireDocument(recordRef, transaction);
    if (record.isHidden === isHidden) return { activity: null };
    transaction.update(recordRef, { isHidden });
    if (isHidden) removePublicReview(db, transaction, record);
    else addPublicReview(db, transaction, record);
    return {
      activity: { subject: record.product.name, changes: listChanges(record, { isHidden }) },
    };
  });
}

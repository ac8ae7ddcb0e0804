// Private questions about a product or an order, and the operators' answers.
import { createHash } from 'node:crypto';
import { addInboxMessage } from '../account/inbox.js';
import { readDocument, requireDocument } from '../core/documents.js';
import { enforceRateLimit } from '../core/rateLimit.js';
import { getUserRef } from '../core/users.js';
import { ErrorCode, HOUR_MS, ShopError, toProductSummary } from '../domain/index.js';
import { attachUploads, verifyUploads } from './attachments.js';
import { getPrivateKey } from './uploads.js';

const INQUIRY_RATE_LIMIT = { name: 'inquiry', maxCount: 20, windowMs: HOUR_MS };
const INQUIRY_ID_LENGTH = 32;

export const getInquiriesCollection = (db) => db.collection('inquiries');

// A draft that is sent again after a lost response gets the same id, unless it was edited.
function deriveInquiryId(userId, { draftId, productId, orderId, text, mediaUrls }) {
  return createHash('sha256')
    .update(JSON.stringify([userId, draftId, productId, orderId, text, mediaUrls]))
    .digest('hex')
    .slice(0, INQUIRY_ID_LENGTH);
}

async function readOrderNumber(db, userId, { orderId, productId }) {
  if (orderId === null) return null;
  const order = await readDocument(db.collection('orders').doc(orderId));
  if (order?.userId !== userId || !order.items.some((item) => item.productId === productId)) {
    throw new ShopError(ErrorCode.NOT_FOUND, { collection: 'orders' });
  }
  return order.orderNumber;
}

export async function createInquiry(context, { userId, user }, request) {
  const { db, mediaStorage } = context;
  const inquiryId = deriveInquiryId(userId, request);
  const inquiryRef = getInquiriesCollection(db).doc(inquiryId);
  if (await readDocument(inquiryRef)) return { inquiryId };

  await enforceRateLimit(context, INQUIRY_RATE_LIMIT, userId);
  const product = await requireDocument(db.collection('products').doc(request.productId));
  const orderNumber = await readOrderNumber(db, userId, request);
  const uploads = await verifyUploads(context, userId, request.mediaUrls);

  await db.runTransaction(async (transaction) => {
    if (await readDocument(inquiryRef, transaction)) return;
    await attachUploads(db, transaction, uploads, { postId: inquiryId, userId });
    transaction.create(inquiryRef, {
      userId,
      authorName: user.name,
      productId: product.id,
      product: toProductSummary(product),
      orderId: request.orderId,
      orderNumber,
      text: request.text,
      mediaUrls: uploads.map((upload) => mediaStorage.getObjectUrl(getPrivateKey(upload.id))),
      status: 'open',
      answer: null,
      answeredAt: null,
      createdAt: context.getNow(),
      revision: 1,
    });
  });
  return { inquiryId };
}

/** Sets or corrects the answer. `revision` stops one operator from overwriting another's. */
export async function answerInquiry(context, caller, { inquiryId, answer, revision }) {
  const { db } = context;
  const inquiryRef = getInquiriesCollection(db).doc(inquiryId);
  return db.runTransaction(async (transaction) => {
    const inquiry = await requireDocument(inquiryRef, transaction);
    if (inquiry.answer === answer) return { activity: null };
    if (inquiry.revision !== revision) throw new ShopError(ErrorCode.STALE_EDIT);
    const author = await readDocument(getUserRef(db, inquiry.userId), transaction);
    transaction.update(inquiryRef, {
      answer,
      status: 'answered',
      answeredAt: context.getNow(),
      revision: revision + 1,
    });
    addInboxMessage(context, transaction, author, {
      id: `inquiry_${inquiryId}`,
      type: 'inquiryAnswered',
      subjectId: inquiryId,
      values: { product: inquiry.product },
    });
    // The answer may name the shopper, and the activity log outlives their account.
    return { activity: { subject: inquiry.product.name } };
  });
}

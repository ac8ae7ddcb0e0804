// Sources of reviews, ratings and inquiries.

const NEWEST_FIRST = [['createdAt', 'desc']];
const REVIEW_COLLECTIONS = ['reviews', 'reviewRecords', 'productRatings'];

function toEqualityFilters(fields) {
  return Object.entries(fields).map(([field, value]) => [field, '==', value]);
}

export function getRatingSource(productId) {
  return { document: `productRatings/${productId}` };
}

/** `fields` has `productId`, and may add `rating` or `hasMedia`. */
export function getPublicReviewsSource(fields) {
  return { collection: 'reviews', where: toEqualityFilters(fields), orderBy: NEWEST_FIRST };
}

export function getOwnReviewsSource(userId) {
  const where = toEqualityFilters({ userId });
  return { collection: 'reviewRecords', where, orderBy: NEWEST_FIRST, isPersonal: true };
}

export function getOrderReviewsSource(userId, orderId) {
  const where = toEqualityFilters({ userId, orderId });
  return { collection: 'reviewRecords', where, isPersonal: true };
}

/** `fields` has `userId`, and may add `productId`. */
export function getOwnInquiriesSource(fields) {
  const where = toEqualityFilters(fields);
  return { collection: 'inquiries', where, orderBy: NEWEST_FIRST, isPersonal: true };
}

export function getInquirySource(inquiryId) {
  return { document: `inquiries/${inquiryId}`, isPersonal: true };
}

function isReviewQuery({ queryKey: [, , source] }) {
  const collection = source?.collection ?? source?.document?.split('/')[0];
  return REVIEW_COLLECTIONS.includes(collection);
}

/** Refetches the lists and totals that a new or deleted review changes. */
export function refreshReviewQueries(queryClient) {
  return queryClient.invalidateQueries({ predicate: isReviewQuery });
}

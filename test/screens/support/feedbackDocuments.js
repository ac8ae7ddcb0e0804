// A delivered order, a review and an inquiry, for the shop of documents.js.
import { toProductSummary } from '@showcart/domain';
import { NOW, PRODUCT, SHOPPER_DOCUMENTS, USER_ID } from './documents';

const ITEM = {
  productId: PRODUCT.id,
  optionId: null,
  product: toProductSummary(PRODUCT),
  option: null,
};
const POST = { ...ITEM, userId: USER_ID, mediaUrls: [], createdAt: NOW };

export const DELIVERED_ORDER = { userId: USER_ID, status: 'delivered', items: [ITEM] };
export const BUYER_DOCUMENTS = { ...SHOPPER_DOCUMENTS, 'orders/order': DELIVERED_ORDER };
export const REVIEW_ROUTE = ['WriteReview', { orderId: 'order', productId: PRODUCT.id }];

export const REVIEW = {
  ...POST,
  orderId: 'order',
  authorName: 'M**',
  rating: 4,
  text: 'Warm light over our table.',
  isHidden: false,
};

export const INQUIRY = {
  ...POST,
  orderId: null,
  orderNumber: null,
  text: 'Is the bulb included?',
  status: 'open',
  answer: null,
};

// A complete order for screen tests.
import { priceOrder, toProductSummary } from '@showcart/domain';
import { NOW, PRODUCT, RECIPIENT, USER_ID } from './documents';

const items = [
  {
    productId: PRODUCT.id,
    optionId: null,
    quantity: 1,
    unitPrice: PRODUCT.basePrice,
    product: toProductSummary(PRODUCT),
    option: null,
  },
];

export const PAID_ORDER = {
  ...priceOrder({ lines: items, now: NOW }),
  userId: USER_ID,
  orderNumber: '280107-K4M9-2XQ7',
  items,
  recipient: { ...RECIPIENT, message: '' },
  deliveryNote: '',
  isGift: false,
  card: { issuer: 'shinhan', cardBrand: 'visa', last4: '4821' },
  instalmentMonths: 0,
  couponId: null,
  status: 'paid',
  statusTimes: { pending: NOW, paid: NOW },
  failure: null,
  refundStatus: null,
  shipment: null,
  createdAt: NOW,
};

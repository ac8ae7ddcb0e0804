import { object } from 'yup';
import { idField } from '../domain/index.js';
import { downloadCoupon } from './downloadCoupon.js';

export const callables = {
  downloadCoupon: {
    access: 'shopper',
    schema: object({ couponId: idField }),
    // Each instance is another writer of the coupon document, so few instances take many requests.
    options: { concurrency: 250, maxInstances: 8 },
    handle: downloadCoupon,
  },
};

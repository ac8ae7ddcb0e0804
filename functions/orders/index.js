import { object } from 'yup';
import { idField } from '../domain/index.js';
import { acknowledgeOrder } from './acknowledgeOrder.js';
import { cancelOrder } from './cancelOrder.js';
import { sweepOrders } from './sweepOrders.js';

const orderSchema = object({ orderId: idField });

export const callables = {
  acknowledgeOrder: { access: 'signedIn', schema: orderSchema, handle: acknowledgeOrder },
  cancelOrder: {
    access: 'shopper',
    schema: orderSchema,
    handle: (context, { userId }, { orderId }) => cancelOrder(context, { orderId, userId }),
  },
};

export const jobs = {
  sweepOrders: { schedule: '* * * * *', options: { timeoutSeconds: 300 }, run: sweepOrders },
};

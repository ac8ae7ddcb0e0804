// Sales by slot, summed from the orders' index entries at one read per 1,000 orders.
import { AggregateField } from 'firebase-admin/firestore';
import { FULFILMENT_STATUSES } from '../domain/index.js';

async function sumSlotSales(db, slotId) {
  const snapshot = await db
    .collection('orders')
    .where('slotSale.slotId', '==', slotId)
    .where('status', 'in', FULFILMENT_STATUSES)
    .aggregate({
      quantity: AggregateField.sum('slotSale.quantity'),
      amount: AggregateField.sum('slotSale.amount'),
    })
    .get();
  return [slotId, snapshot.data()];
}

export async function getSlotSales({ db }, caller, { slotIds }) {
  const entries = await Promise.all(slotIds.map((slotId) => sumSlotSales(db, slotId)));
  return { salesBySlotId: Object.fromEntries(entries), activity: null };
}

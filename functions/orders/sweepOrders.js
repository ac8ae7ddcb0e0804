// The sweep: finishes or undoes whatever a crash, a timeout or a gateway outage left incomplete.
import { toDocument } from '../core/documents.js';
import { completeRevocation, getRevocationsRef } from '../payments/revokeBillingKeys.js';
import { completeFlagRefresh, getFlagRefreshesRef } from '../stock/soldOutFlags.js';
import { reconcileOrder } from './settleOrder.js';

const PAGE_SIZE = 50;

// A document that fails is logged and skipped, so it cannot block those after it.
async function sweepQuery(context, query, processDocument) {
  let pageQuery = query.limit(PAGE_SIZE);
  while (pageQuery) {
    const { docs: snapshots } = await pageQuery.get();
    await Promise.all(
      snapshots.map((snapshot) =>
        processDocument(toDocument(snapshot)).catch((error) =>
          context.logger.error(`Sweep of ${snapshot.ref.path} failed`, error),
        ),
      ),
    );
    pageQuery = snapshots.length === PAGE_SIZE ? pageQuery.startAfter(snapshots.at(-1)) : null;
  }
}

export async function sweepOrders(context) {
  const { db, getNow } = context;
  const dueOrders = db.collection('orders').where('sweepAt', '<=', getNow()).orderBy('sweepAt');
  await Promise.all([
    sweepQuery(context, dueOrders, (order) => reconcileOrder(context, order)),
    sweepQuery(context, getFlagRefreshesRef(db), ({ id }) => completeFlagRefresh(context, id)),
    sweepQuery(context, getRevocationsRef(db), (entry) => completeRevocation(context, entry)),
  ]);
}

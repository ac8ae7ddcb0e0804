// A test server with a stand-in gateway of its own, one shopper and one 50,000 won product.
import { countBy } from 'es-toolkit';
import { callAs } from '../../dev/fixtures/callAs.js';
import { createCoupon, createProduct } from '../../dev/fixtures/catalogue.js';
import { interceptCommits } from '../../dev/fixtures/interceptCommits.js';
import { buildPayRequest, createPayingShopper, placeOrder } from '../../dev/fixtures/payments.js';
import { DEV_GATEWAY_CREDENTIALS } from '../../dev/stack/devClients.js';
import { LOOPBACK_HOST } from '../../dev/stack/environment.js';
import { startGateway } from '../../dev/standIns/gateway/index.js';
import { createGatewayClient } from '../../functions/adapters/gatewayClient.js';
import { readDocument, readQuery } from '../../functions/core/documents.js';
import { jobs, webhooks } from '../../functions/endpoints.js';
import { createTestServer } from './testServer.js';

/** The index of each of Pay's commits, for interceptCommit. */
export const PAY_COMMITS = { pinAttempt: 0, order: 1, reservation: 2, settlement: 3 };

/**
 * Set `faults[operation]` to inject a fault (see startGateway). Webhooks are collected in
 * `sentWebhooks`, and reach a server only through `onWebhook`.
 */
export async function startTestGateway(testContext) {
  const controls = { faults: {}, sentWebhooks: [], onWebhook: null };
  const { url, ledger, stop } = await startGateway({
    host: LOOPBACK_HOST,
    port: 0,
    ...DEV_GATEWAY_CREDENTIALS,
    selectFault: (operation) => controls.faults[operation],
    sendWebhook(webhook) {
      controls.sentWebhooks.push(webhook);
      return controls.onWebhook?.(webhook);
    },
  });
  testContext.after(stop);
  const createClient = (options) =>
    createGatewayClient({ baseUrl: url, ...DEV_GATEWAY_CREDENTIALS, ...options });
  return Object.assign(controls, { url, ledger, createClient });
}

export async function createPaymentShop(testContext, { now, product: productFields } = {}) {
  const gateway = await startTestGateway(testContext);
  const server = createTestServer(testContext, {
    now,
    clients: { gateway: gateway.createClient() },
  });
  const [shopper, product] = await Promise.all([
    createPayingShopper(server),
    createProduct(server, productFields),
  ]);
  const lines = [{ productId: product.id, quantity: 1 }];
  const readPath = (path) => readDocument(server.db.doc(path));
  const listPath = (path) => readQuery(server.db.collection(path));

  /** Pays 45,000 won for one unit of the product, unless `fields` say otherwise. */
  function payAs(user, fields, context = server) {
    const request = buildPayRequest(user, { lines, expectedTotal: 45_000, ...fields });
    return callAs(context, user, 'verifyPinAndPay', request);
  }

  return {
    server,
    gateway,
    shopper,
    product,
    lines,
    payAs,
    pay: (fields, context) => payAs(shopper, fields, context),
    placeOrder: (options) => placeOrder(server, shopper, { lines, ...options }),
    /** Creates a 3,000 won coupon that the shopper owns, and returns its id. */
    async addOwnedCoupon(fields) {
      const { id: couponId } = await createCoupon(server, fields);
      await server.callAs(shopper, 'downloadCoupon', { couponId });
      return couponId;
    },
    callAsShopper: (name, data) => server.callAs(shopper, name, data),
    deliverWebhook: (webhook) => webhooks.receiveGatewayWebhook.handle(server, webhook),
    sweepAfter(durationMs) {
      server.advanceClock(durationMs);
      return jobs.sweepOrders.run(server);
    },
    readPath,
    listPath,
    readUser: () => readPath(`users/${shopper.id}`),
    readOrder: (orderId) => readPath(`orders/${orderId}`),
    readStock: async (stockId = product.id) => (await readPath(`stock/${stockId}`)).available,
    listOwned: (collectionName) => listPath(`users/${shopper.id}/${collectionName}`),
    /** The amounts that the gateway has charged and not refunded. */
    listCharges: () =>
      gateway.ledger
        .listPayments()
        .filter((payment) => payment.status === 'approved')
        .map((payment) => payment.amount),
  };
}

/** Counts `promises` by outcome: the refusal's code, else the result's status, else "resolved". */
export async function countOutcomes(promises) {
  const results = await Promise.allSettled(promises);
  return countBy(
    results,
    ({ reason, value }) => reason?.code ?? reason ?? value?.status ?? 'resolved',
  );
}

/** Returns a `server` whose commit number `commitIndex` (from 0) first awaits `beforeCommit()`. */
export function interceptCommit(server, commitIndex, beforeCommit) {
  let nextIndex = 0;
  const db = interceptCommits(server.db, async (commit) => {
    nextIndex += 1;
    if (nextIndex - 1 === commitIndex) await beforeCommit();
    return commit();
  });
  return { ...server, db };
}

export function simulateCrash() {
  throw new Error('Simulated crash');
}

// A test server with a stand-in gateway of its own, one shopper and one 50,000 won product.
import { createProduct } from '../../dev/fixtures/catalogue.js';
import { buildPayRequest, createPayingShopper } from '../../dev/fixtures/payments.js';
import { DEV_GATEWAY_CREDENTIALS } from '../../dev/stack/devClients.js';
import { LOOPBACK_HOST } from '../../dev/stack/environment.js';
import { startGateway } from '../../dev/standIns/gateway/index.js';
import { createGatewayClient } from '../../functions/adapters/gatewayClient.js';
import { readDocument, readQuery } from '../../functions/core/documents.js';
import { jobs, webhooks } from '../../functions/endpoints.js';
import { createTestServer } from './testServer.js';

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
  return Object.assign(controls, { ledger, createClient });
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
  function payAs(user, fields) {
    const request = buildPayRequest(user, { lines, expectedTotal: 45_000, ...fields });
    return server.callAs(user, 'verifyPinAndPay', request);
  }

  return {
    server,
    gateway,
    shopper,
    product,
    lines,
    payAs,
    pay: (fields) => payAs(shopper, fields),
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

// A local payment gateway with a hosted card form and test cards. The real client talks to it.
import { once } from 'node:events';
import express from 'express';
import { createApiRouter } from './api.js';
import { createCardFormRouter } from './cardForm.js';
import { createLedger } from './ledger.js';
import { buildSignedWebhook, createWebhookSender } from './webhooks.js';

/**
 * Tests and benchmarks inject faults through two options:
 * - `sendWebhook({ rawBody, headers })` replaces delivery to `webhookUrl`. It is awaited before
 *   the API answers.
 * - `selectFault(operation, orderId)` returns null, "unavailable" (503), "hang" (no effect and no
 *   answer) or "loseAnswer" (an effect and no answer); for "chargeCard" also "decline",
 *   "stayProcessing" or "stayQueued" (no lookup finds it), both until `ledger.approvePayment`.
 */
export async function startGateway({
  host,
  port,
  apiKey,
  webhookSecret,
  webhookUrl,
  sendWebhook = createWebhookSender(webhookUrl),
  selectFault = () => null,
}) {
  const ledger = createLedger((orderId) => sendWebhook(buildSignedWebhook(webhookSecret, orderId)));
  const server = express()
    .use('/v1', createApiRouter({ ledger, apiKey, selectFault }))
    .use('/card-form', createCardFormRouter(ledger))
    .listen(port, host);
  await once(server, 'listening');

  return {
    url: `http://${host}:${server.address().port}`,
    ledger,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

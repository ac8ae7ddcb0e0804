// The stand-in gateway's webhooks, signed to the Standard Webhooks specification.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Webhook } from 'standardwebhooks';

const DELIVERY_DELAYS_MS = [1000, 5000, 30_000, 120_000];

export function buildSignedWebhook(webhookSecret, orderId) {
  const messageId = `msg_${randomUUID()}`;
  const sentAt = new Date();
  const rawBody = JSON.stringify({ type: 'payment.updated', data: { orderId } });
  const headers = {
    'content-type': 'application/json',
    'webhook-id': messageId,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(webhookSecret).sign(messageId, sentAt, rawBody),
  };
  return { rawBody, headers };
}

async function postWithRetries(url, { rawBody, headers }) {
  for (const delayMs of DELIVERY_DELAYS_MS) {
    await sleep(delayMs, undefined, { ref: false });
    const response = await fetch(url, { method: 'POST', headers, body: rawBody }).catch(() => null);
    if (response?.ok) return;
  }
}

/** The returned function starts a delivery to `url` and does not wait for it. */
export function createWebhookSender(url) {
  return (webhook) => {
    postWithRetries(url, webhook);
  };
}

// The payment gateway's client. To use another gateway, map its API in this file.
// docs/payments.md states the contract.
import { Webhook, WebhookVerificationError } from 'standardwebhooks';

// Below the app's 30 s callable timeout, so that Pay can still answer "pending".
const DEFAULT_TIMEOUT_MS = 20_000;

// The message omits the URL and the body, which can hold a billing key.
function createResponseError(operation, { status, body }) {
  return new Error(`Gateway ${operation} returned status ${status} with code ${body.code}`);
}

/**
 * A payment is `{ orderId, amount, currency, status, declineReason }`, where `status` is
 * "approved", "declined", "processing" or "refunded". A rejection means an unknown outcome.
 */
export function createGatewayClient({
  baseUrl,
  apiKey,
  webhookSecret,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}) {
  async function sendRequest(method, path, { body, idempotencyKey } = {}) {
    const response = await fetch(`${baseUrl}/v1${path}`, {
      method,
      headers: {
        Authorization: `Bearer ${apiKey}`,
        'Content-Type': 'application/json',
        ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
      },
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(timeoutMs),
    });
    const text = await response.text();
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return { ok: response.ok, status: response.status, body: isJson ? JSON.parse(text) : {} };
  }

  /** Resolves to null only if the gateway states that it has no payment for `orderId`. */
  async function findPayment(orderId) {
    const response = await sendRequest('GET', `/payments/${orderId}`);
    if (response.ok && response.body.orderId === orderId) return response.body;
    if (response.body.code === 'PAYMENT_NOT_FOUND') return null;
    throw createResponseError('findPayment', response);
  }

  return {
    findPayment,

    buildCardFormUrl({ registrationId, language }) {
      return `${baseUrl}/card-form?${new URLSearchParams({ registrationId, language })}`;
    },

    /** Resolves to `{ billingKey, issuer, cardBrand, last4 }`, or null for an invalid token. */
    async issueBillingKey({ registrationId, token }) {
      const body = { registrationId, token };
      const response = await sendRequest('POST', '/billing-keys', { body });
      if (response.ok) return response.body;
      if (response.body.code === 'INVALID_TOKEN') return null;
      throw createResponseError('issueBillingKey', response);
    },

    async deleteBillingKey(billingKey) {
      const path = `/billing-keys/${encodeURIComponent(billingKey)}`;
      const response = await sendRequest('DELETE', path);
      if (response.ok || response.body.code === 'BILLING_KEY_NOT_FOUND') return;
      throw createResponseError('deleteBillingKey', response);
    },

    /** `charge` is `{ orderId, billingKey, amount, currency, instalmentMonths }`. */
    async chargeCard(charge) {
      const options = { body: charge, idempotencyKey: charge.orderId };
      const response = await sendRequest('POST', '/payments', options);
      if (response.ok) return response.body;
      if (['ALREADY_PAID', 'IN_PROGRESS'].includes(response.body.code)) {
        return findPayment(charge.orderId);
      }
      throw createResponseError('chargeCard', response);
    },

    async refundPayment(orderId) {
      const response = await sendRequest('POST', `/payments/${orderId}/refund`);
      if (response.ok || response.body.code === 'ALREADY_REFUNDED') return;
      throw createResponseError('refundPayment', response);
    },

    /** Returns the webhook's `{ orderId }`, or null if its signature is invalid. */
    verifyWebhook({ rawBody = '', headers }) {
      try {
        const event = new Webhook(webhookSecret).verify(rawBody, headers);
        return { orderId: event?.data?.orderId };
      } catch (error) {
        if (error instanceof WebhookVerificationError) return null;
        throw error;
      }
    },
  };
}

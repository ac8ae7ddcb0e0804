// The stand-in gateway's HTTP API, as docs/payments.md specifies it.
import { CURRENCY, MIN_CHARGE_AMOUNT } from '@showcart/domain';
import express from 'express';

const LATE_APPROVAL_DELAY_MS = 8000;

function buildRefusal(status, code) {
  return { status, body: { code } };
}

function isValidCharge({ orderId, amount, currency }) {
  const isValidAmount = Number.isInteger(amount) && amount >= MIN_CHARGE_AMOUNT;
  return /^[\w-]{6,40}$/.test(orderId ?? '') && isValidAmount && currency === CURRENCY;
}

function answerRepeatedCharge(payment) {
  if (payment.status === 'declined') return { status: 200, body: payment };
  return buildRefusal(409, payment.status === 'processing' ? 'IN_PROGRESS' : 'ALREADY_PAID');
}

// Each operation resolves to `{ status, body }`, or to null to leave the request unanswered.
const OPERATIONS = {
  issueBillingKey(ledger, { body }) {
    const card = ledger.redeemToken(body.registrationId, body.token);
    return card ? { status: 201, body: card } : buildRefusal(400, 'INVALID_TOKEN');
  },

  deleteBillingKey(ledger, { params }) {
    const isDeleted = ledger.deleteBillingKey(params.billingKey);
    return isDeleted ? { status: 200, body: {} } : buildRefusal(404, 'BILLING_KEY_NOT_FOUND');
  },

  async chargeCard(ledger, { body: charge }, fault) {
    const { orderId } = charge;
    if (!isValidCharge(charge)) return buildRefusal(400, 'INVALID_REQUEST');
    if (ledger.findPayment(orderId)) return answerRepeatedCharge(ledger.findPayment(orderId));
    const card = ledger.findCard(charge.billingKey);
    if (card?.behaviour === 'hang') return null;
    if (fault === 'stayQueued') {
      ledger.startPayment(charge, 'queued');
      return buildRefusal(504, 'TIMEOUT');
    }

    const payment = ledger.startPayment(charge);
    if (!card || card.behaviour === 'decline' || fault === 'decline') {
      const declineReason = card ? 'insufficientFunds' : 'invalidCard';
      return { status: 200, body: await ledger.declinePayment(orderId, declineReason) };
    }
    if (fault === 'stayProcessing') return { status: 202, body: payment };
    if (card.behaviour === 'approveLate') {
      setTimeout(() => ledger.approvePayment(orderId), LATE_APPROVAL_DELAY_MS).unref();
      return { status: 202, body: payment };
    }
    return { status: 200, body: await ledger.approvePayment(orderId) };
  },

  findPayment(ledger, { params }) {
    const payment = ledger.findPayment(params.orderId);
    if (!payment || payment.status === 'queued') return buildRefusal(404, 'PAYMENT_NOT_FOUND');
    return { status: 200, body: payment };
  },

  async refundPayment(ledger, { params }) {
    const payment = ledger.findPayment(params.orderId);
    if (!payment) return buildRefusal(404, 'PAYMENT_NOT_FOUND');
    if (payment.status === 'refunded') return buildRefusal(409, 'ALREADY_REFUNDED');
    if (payment.status !== 'approved') return buildRefusal(409, 'NOT_REFUNDABLE');
    return { status: 200, body: await ledger.refundPayment(params.orderId) };
  },
};

export function createApiRouter({ ledger, apiKey, selectFault }) {
  function authenticateRequest(request, response, next) {
    if (request.get('Authorization') === `Bearer ${apiKey}`) next();
    else response.status(401).json({ code: 'UNAUTHORIZED' });
  }

  function createHandler(operation) {
    return async (request, response) => {
      const fault = selectFault(operation, request.params.orderId ?? request.body?.orderId);
      if (fault === 'hang') return;
      const answer =
        fault === 'unavailable'
          ? buildRefusal(503, 'UNAVAILABLE')
          : await OPERATIONS[operation](ledger, request, fault);
      if (fault === 'loseAnswer') request.socket.destroy();
      else if (answer) response.status(answer.status).json(answer.body);
    };
  }

  return express
    .Router()
    .use(authenticateRequest, express.json())
    .post('/billing-keys', createHandler('issueBillingKey'))
    .delete('/billing-keys/:billingKey', createHandler('deleteBillingKey'))
    .post('/payments', createHandler('chargeCard'))
    .get('/payments/:orderId', createHandler('findPayment'))
    .post('/payments/:orderId/refund', createHandler('refundPayment'));
}

// The stand-in gateway's records, in memory: tokens, billing keys and payments.
import { randomUUID } from 'node:crypto';

/** `onPaymentUpdated(orderId)` is awaited after each approval, decline and refund. */
export function createLedger(onPaymentUpdated) {
  const tokens = new Map();
  const cardsByBillingKey = new Map();
  const paymentsByOrderId = new Map();

  function addBillingKey(card) {
    const billingKey = `bk_${randomUUID()}`;
    cardsByBillingKey.set(billingKey, card);
    const { issuer, cardBrand, number } = card;
    return { billingKey, issuer, cardBrand, last4: number.slice(-4) };
  }

  async function updatePayment(orderId, changes) {
    const payment = { ...paymentsByOrderId.get(orderId), ...changes };
    paymentsByOrderId.set(orderId, payment);
    await onPaymentUpdated(orderId);
    return payment;
  }

  return {
    issueToken(registrationId, card) {
      const token = `tok_${randomUUID()}`;
      tokens.set(token, { registrationId, card });
      return token;
    },

    /** Returns null unless `token` is unused and was issued for `registrationId`. */
    redeemToken(registrationId, token) {
      const entry = tokens.get(token);
      if (!entry || entry.registrationId !== registrationId) return null;
      tokens.delete(token);
      return addBillingKey(entry.card);
    },

    addBillingKey,
    findCard: (billingKey) => cardsByBillingKey.get(billingKey),
    deleteBillingKey: (billingKey) => cardsByBillingKey.delete(billingKey),
    listBillingKeys: () => [...cardsByBillingKey.keys()],

    startPayment(charge, status = 'processing') {
      const payment = { ...charge, status, declineReason: null };
      paymentsByOrderId.set(charge.orderId, payment);
      return payment;
    },

    approvePayment: (orderId) => updatePayment(orderId, { status: 'approved' }),
    declinePayment: (orderId, declineReason) =>
      updatePayment(orderId, { status: 'declined', declineReason }),
    refundPayment: (orderId) => updatePayment(orderId, { status: 'refunded' }),
    findPayment: (orderId) => paymentsByOrderId.get(orderId),
    listPayments: () => [...paymentsByOrderId.values()],
  };
}

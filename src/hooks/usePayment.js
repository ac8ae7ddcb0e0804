// One attempt to pay, from opening the PIN pad to the order's creation.
import { ErrorCode } from '@showcart/domain';
import { useState } from 'react';
import { useAdapters } from '@/context/AdaptersContext';
import { payOrder } from '@/services/payments';
import { useAction } from './useAction';

const PRICE_DEPENDENT_CHOICES = ['couponId', 'paymentMethodId', 'instalmentMonths'];

function haveSameAmounts(first, second) {
  return first.expectedTotal === second.expectedTotal && first.pointsUsed === second.pointsUsed;
}

/**
 * `request` and `quote` follow the live price, but only an agreed request is ever sent. When
 * the price moves, here or on the server, `changedBreakdown` is set until `acceptChange` is called.
 */
export function usePayment({ request, quote: { breakdown, paymentMethod } }) {
  const { backend } = useAdapters();
  // `quoted` is the app's own price at the time of agreement. It differs if the server's was agreed.
  const [agreement, setAgreement] = useState({ agreed: request, quoted: request, paymentMethod });
  const [orderId, setOrderId] = useState(null);

  const payment = useAction(
    async (pin) => {
      const result = await payOrder(backend, { ...agreement.agreed, pin });
      setOrderId(result.orderId);
    },
    { isErrorInline: true },
  );

  // Creating the order consumes the coupon and points, which moves the live price. That is no change.
  const isPending = payment.isPending || orderId !== null;
  const isOutcomeUnknown = payment.error?.code === ErrorCode.TIMEOUT;
  const hasQuoteChanged =
    !isPending &&
    !isOutcomeUnknown &&
    !haveSameAmounts(request, agreement.agreed) &&
    !haveSameAmounts(request, agreement.quoted);
  const serverBreakdown =
    payment.error?.code === ErrorCode.PRICE_CHANGED ? payment.error.details.breakdown : null;
  const changedBreakdown = hasQuoteChanged ? breakdown : serverBreakdown;

  function acceptChange() {
    const { total: expectedTotal, pointsUsed } = changedBreakdown;
    // The price change does not show these, so accepting it must not change them.
    const { recipient, deliveryNote, lastOrderId } = agreement.agreed;
    const agreed = { ...request, recipient, deliveryNote, lastOrderId, expectedTotal, pointsUsed };
    setAgreement({ agreed, quoted: request, paymentMethod });
    payment.clearError();
  }

  return {
    agreedTotal: agreement.agreed.expectedTotal,
    agreedPoints: agreement.agreed.pointsUsed,
    agreedPaymentMethod: agreement.paymentMethod,
    changedBreakdown,
    changedChoices: PRICE_DEPENDENT_CHOICES.filter(
      (name) => request[name] !== agreement.agreed[name],
    ),
    acceptChange,
    submitPin: payment.run,
    isPending,
    error: payment.error,
    orderId,
  };
}

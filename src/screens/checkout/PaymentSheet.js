// The PIN pad that pays. A price change replaces it, digits and all, until the shopper agrees.
import { useNavigation } from '@react-navigation/native';
import { ErrorCode } from '@showcart/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Notice, PriceBreakdown, Sheet } from '@/components';
import { buildPayRequest } from '@/hooks/useCheckout';
import { useFormat } from '@/hooks/useFormat';
import { usePayment } from '@/hooks/usePayment';
import { PinEntry } from '../payment/PinEntry';

// After these, entering the PIN again can succeed. Any other refusal needs a change to the order.
const PIN_PAD_ERROR_CODES = [
  ErrorCode.PIN_WRONG,
  ErrorCode.PIN_LOCKED,
  ErrorCode.BUSY,
  ErrorCode.OFFLINE,
  ErrorCode.TIMEOUT,
  ErrorCode.INTERNAL,
];

function PriceChange({ payment }) {
  const { t } = useTranslation('checkout');
  const { formatWon } = useFormat();
  const amounts = {
    from: formatWon(payment.agreedTotal),
    to: formatWon(payment.changedBreakdown.total),
  };
  return (
    <>
      <Notice tone="warning" message={t('priceChange.message', amounts)} />
      <PriceBreakdown breakdown={payment.changedBreakdown} />
      <Button label={t('priceChange.accept', amounts)} onPress={payment.acceptChange} />
    </>
  );
}

function PaymentPinEntry({ payment, paymentMethod, onClose }) {
  const { t } = useTranslation('checkout');
  const navigation = useNavigation();
  const { formatCard, formatError, formatWon } = useFormat();

  if (payment.error && !PIN_PAD_ERROR_CODES.includes(payment.error.code)) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={formatError(payment.error)}
        message={t('result.notCharged')}
        action={{ label: t('result.backToCheckout'), onPress: onClose }}
      />
    );
  }
  return (
    <>
      <PinEntry
        title={t('enterPin')}
        subtitle={`${formatWon(payment.agreedTotal)} · ${formatCard(paymentMethod)}`}
        error={payment.error}
        isPending={payment.isPending}
        onComplete={payment.submitPin}
      />
      <Button
        variant="plain"
        isCompact
        label={t('payment:pin.forgot')}
        disabled={payment.isPending}
        onPress={() => navigation.navigate('Pin', { mode: 'reset' })}
      />
    </>
  );
}

export function PaymentSheet({ checkout, onClose }) {
  const { t } = useTranslation('checkout');
  const navigation = useNavigation();
  const { breakdown, paymentMethod } = checkout.quote;
  const payment = usePayment({ request: buildPayRequest(checkout), breakdown });
  const { orderId, changedBreakdown } = payment;

  useEffect(() => {
    if (orderId) navigation.navigate('OrderResult', { orderId });
  }, [navigation, orderId]);

  function closeUnlessPending() {
    if (!payment.isPending) onClose();
  }

  return (
    <Sheet
      title={t(changedBreakdown ? 'priceChange.title' : 'enterPin')}
      isTitleHidden={!changedBreakdown}
      onClose={closeUnlessPending}
    >
      {changedBreakdown ? (
        <>
          <PriceChange payment={payment} />
          <Button variant="plain" label={t('common:cancel')} onPress={onClose} />
        </>
      ) : (
        <PaymentPinEntry payment={payment} paymentMethod={paymentMethod} onClose={onClose} />
      )}
    </Sheet>
  );
}

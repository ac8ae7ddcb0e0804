// The PIN pad that pays. A price change replaces it, digits and all, until the shopper agrees.
import { useNavigation } from '@react-navigation/native';
import { ErrorCode, formatNumber } from '@showcart/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, EmptyState, Notice, PriceBreakdown, Sheet, TapGuard } from '@/components';
import { buildPayRequest } from '@/hooks/useCheckout';
import { useFormat } from '@/hooks/useFormat';
import { usePayment } from '@/hooks/usePayment';
import { spacing } from '@/theme';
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

// It appears under a finger that is typing the PIN, and the next digit must not accept it.
function PriceChange({ payment, onCancel }) {
  const { t } = useTranslation('checkout');
  const { formatWon } = useFormat();
  const { total, pointsUsed } = payment.changedBreakdown;
  const amounts = { from: formatWon(payment.agreedTotal), to: formatWon(total) };
  const points = { from: formatNumber(payment.agreedPoints), to: formatNumber(pointsUsed) };
  const message =
    total === payment.agreedTotal
      ? t('priceChange.pointsMessage', points)
      : t('priceChange.message', amounts);
  return (
    <TapGuard resetKey={message} style={styles.priceChange}>
      <Notice tone="warning" message={message} />
      {payment.changedChoices.map((name) => (
        <Notice key={name} message={t(`priceChange.${name}`)} />
      ))}
      <PriceBreakdown breakdown={payment.changedBreakdown} />
      <Button label={t('priceChange.accept', amounts)} onPress={payment.acceptChange} />
      <Button variant="plain" label={t('common:cancel')} onPress={onCancel} />
    </TapGuard>
  );
}

function PaymentRefusal({ error, lines, onClose }) {
  const { t } = useTranslation('checkout');
  const navigation = useNavigation();
  const { formatError, localizeField } = useFormat();
  const stateProps = { icon: 'alert-circle-outline', tone: 'error', title: formatError(error) };

  if (error.code === ErrorCode.ORDER_PENDING) {
    const onPress = () => navigation.navigate('OrderResult', { orderId: error.details.orderId });
    return <EmptyState {...stateProps} action={{ label: t('result.view'), onPress }} />;
  }
  if (error.code !== ErrorCode.SOLD_OUT) {
    const action = { label: t('result.backToCheckout'), onPress: onClose };
    return <EmptyState {...stateProps} message={t('result.notCharged')} action={action} />;
  }
  const { productId, available } = error.details;
  const name = localizeField(lines.find((line) => line.productId === productId).product, 'name');
  const stockText = t(available > 0 ? 'stock.low' : 'stock.none', { name, available });
  const action = { label: t('changeItems'), onPress: navigation.goBack };
  return (
    <EmptyState
      {...stateProps}
      message={`${stockText} ${t('result.notCharged')}`}
      action={action}
    />
  );
}

function PaymentPinEntry({ payment, lines, onClose }) {
  const { t } = useTranslation('checkout');
  const navigation = useNavigation();
  const { formatCard, formatWon } = useFormat();

  if (payment.error && !PIN_PAD_ERROR_CODES.includes(payment.error.code)) {
    return <PaymentRefusal error={payment.error} lines={lines} onClose={onClose} />;
  }
  return (
    <>
      <PinEntry
        title={t('enterPin')}
        subtitle={`${formatWon(payment.agreedTotal)} · ${formatCard(payment.agreedPaymentMethod)}`}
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
  const payment = usePayment({ request: buildPayRequest(checkout), quote: checkout.quote });
  const { orderId, changedBreakdown } = payment;

  useEffect(() => {
    if (orderId) navigation.navigate('OrderResult', { orderId });
  }, [navigation, orderId]);

  return (
    <Sheet
      title={t(changedBreakdown ? 'priceChange.title' : 'enterPin')}
      isTitleHidden={!changedBreakdown}
      isBusy={payment.isPending}
      onClose={onClose}
    >
      {changedBreakdown ? (
        <PriceChange payment={payment} onCancel={onClose} />
      ) : (
        <PaymentPinEntry payment={payment} lines={checkout.lines} onClose={onClose} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ priceChange: { gap: spacing.md } });

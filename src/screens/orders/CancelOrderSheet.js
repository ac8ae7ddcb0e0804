import { ErrorCode } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Divider, ErrorNotice, Sheet } from '@/components';
import { useCancelOrder } from '@/hooks/useOrders';
import { showToast } from '@/services/toast';
import { RefundLines } from './RefundCard';

/** States what comes back before the shopper confirms. */
export function CancelOrderSheet({ order, onClose }) {
  const { t } = useTranslation('orders');
  const { run, isPending, error } = useCancelOrder(order.id, () => {
    onClose();
    showToast(t('cancel.done'));
  });
  const isRefused = error?.code === ErrorCode.INVALID_TRANSITION;

  if (isRefused) {
    return (
      <Sheet title={t('cancel.refusedTitle')} onClose={onClose}>
        <ErrorNotice error={error} />
        <Button label={t('cancel.backToOrder')} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('cancel.title')} onClose={onClose}>
      <AppText>{t('cancel.message')}</AppText>
      <Divider />
      <RefundLines order={order} />
      <ErrorNotice error={error} />
      <Button variant="danger" label={t('cancel.confirm')} isLoading={isPending} onPress={run} />
      <Button variant="plain" label={t('cancel.keep')} disabled={isPending} onPress={onClose} />
    </Sheet>
  );
}

import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';

/** Explains a pending or failed payment. Renders nothing for any other order. */
export function OrderNotice({ order }) {
  const { t } = useTranslation('orders');
  if (order.status === 'pending') return <Notice tone="warning" message={t('detail.pending')} />;
  if (order.status !== 'failed') return null;
  // A failed order has a refund only if the gateway approved it too late.
  const cause = order.refundStatus ? 'lateApproval' : order.failure.code;
  return <Notice tone="error" message={t('detail.failure', { context: cause })} />;
}

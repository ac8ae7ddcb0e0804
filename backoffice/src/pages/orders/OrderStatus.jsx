import { Badge, Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { ORDER_STATUS_TONES } from '../../appModules.js';

export function OrderStatus({ order: { status, refundStatus } }) {
  const { t } = useTranslation('orders');
  return (
    <Group gap={4}>
      <Badge color={ORDER_STATUS_TONES[status]}>{t(`common:orderStatus.${status}`)}</Badge>
      {refundStatus === 'pending' && <Badge color="warning">{t('filters.refunding')}</Badge>}
      {refundStatus === 'refunded' && <Badge color="neutral">{t('refunded')}</Badge>}
    </Group>
  );
}

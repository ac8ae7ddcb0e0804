import { useTranslation } from 'react-i18next';
import { ORDER_STATUS_TONES } from '@/theme/orderStatusTones';
import { Badge } from './Badge';

export function OrderStatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge tone={ORDER_STATUS_TONES[status]} label={t(`orderStatus.${status}`)} />;
}

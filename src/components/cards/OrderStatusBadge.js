import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';

const TONES = {
  pending: 'warning',
  paid: 'success',
  preparing: 'primary',
  shipped: 'primary',
  delivered: 'success',
  cancelled: 'neutral',
  failed: 'error',
};

export function OrderStatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge tone={TONES[status]} label={t(`orderStatus.${status}`)} />;
}

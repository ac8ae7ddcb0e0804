import { DAY_MS, getDayStart } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components';
import { useTodayKey } from '@/hooks/useTime';

const MAX_WARNING_DAYS = 3;

/** Renders only in a coupon's last days. Today counts as one. */
export function ExpiryBadge({ validTo }) {
  const { t } = useTranslation('coupons');
  const dayCount = Math.ceil((validTo - getDayStart(useTodayKey())) / DAY_MS);
  if (dayCount > MAX_WARNING_DAYS) return null;
  const label = dayCount > 1 ? t('daysLeft', { dayCount }) : t('endsToday');
  return <Badge tone="warning" icon="time-outline" label={label} />;
}

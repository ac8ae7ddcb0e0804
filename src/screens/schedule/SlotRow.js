import { formatTimeRange, listSlotDayKeys } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { AppText, Row } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { OfferRow } from './OfferRow';
import { RemindButton } from './RemindButton';
import { SlotBadge } from './SlotBadge';
import { WatchButton } from './WatchButton';

/** Such a slot is listed on both days, where its clock times alone would be ambiguous. */
function OvernightCaption({ slot }) {
  const { t } = useTranslation('schedule');
  const { formatDate } = useFormat();
  return (
    <AppText variant="caption" color="textSecondary">
      {t('overnight', {
        startDay: formatDate(slot.startAt, 'weekday'),
        endDay: formatDate(slot.endAt, 'weekday'),
      })}
    </AppText>
  );
}

/** A past or upcoming slot. */
export function SlotRow({ slot, product, label, isRecommended }) {
  const header = (
    <>
      <Row isWrapping gap={6}>
        <AppText variant="bodyStrong">{formatTimeRange(slot)}</AppText>
        <SlotBadge slot={slot} isRecommended={isRecommended} />
      </Row>
      {listSlotDayKeys(slot).length > 1 && <OvernightCaption slot={slot} />}
    </>
  );
  return (
    <OfferRow slot={slot} product={product} label={label} header={header}>
      <WatchButton slot={slot} />
      <RemindButton slot={slot} productId={product.id} />
    </OfferRow>
  );
}

// Product detail's list of the shows that feature the product.
import {
  findSlotOffer,
  formatTimeRange,
  getSlotState,
  isPurchasable,
  listProductSlots,
} from '@showcart/domain';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, Divider, Row } from '@/components';
import { useSchedule } from '@/context/ScheduleContext';
import { useFormat } from '@/hooks/useFormat';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { RemindButton } from './RemindButton';
import { ShareSlotButton } from './ShareButton';
import { SlotBadge } from './SlotBadge';
import { WatchButton } from './WatchButton';

const COLLAPSED_ROW_COUNT = 2;

function AiringRow({ slot, product }) {
  const { t } = useTranslation('schedule');
  const { formatRelativeDay, formatWon } = useFormat();
  const { slotTime, todayKey } = useSchedule();
  const isStacked = useIsStackedLayout();
  const { livePrice } = findSlotOffer(slot, product.id);
  const isUpcoming = getSlotState(slot, slotTime) === 'upcoming';
  const airTime = `${formatRelativeDay(slot.startAt, todayKey)} ${formatTimeRange(slot)}`;
  return (
    <Row role="group" aria-label={airTime} isWrapping>
      <View style={[styles.details, !isStacked && styles.flexible]}>
        <AppText variant="bodyStrong">{airTime}</AppText>
        {isUpcoming && livePrice !== null && isPurchasable(product) ? (
          <AppText variant="captionStrong" color="onAir">
            {t('onAirPrice', { price: formatWon(livePrice) })}
          </AppText>
        ) : (
          <SlotBadge slot={slot} />
        )}
      </View>
      <Row gap={2} style={styles.buttons}>
        <ShareSlotButton slot={slot} product={product} color="textSecondary" />
        <WatchButton slot={slot} />
        <RemindButton slot={slot} productId={product.id} />
      </Row>
    </Row>
  );
}

export function ProductAirings({ productId }) {
  const { t } = useTranslation('schedule');
  const { slots, productsById, slotTime } = useSchedule();
  const [isExpanded, setIsExpanded] = useState(false);
  const productSlots = listProductSlots(slots, productId, slotTime);
  if (productSlots.length === 0) return null;

  const visibleSlots = isExpanded ? productSlots : productSlots.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Card>
      <AppText role="heading" aria-level={2} variant="button">
        {t('airings.title')}
      </AppText>
      {visibleSlots.map((slot, index) => (
        <Fragment key={slot.id}>
          {index > 0 && <Divider />}
          <AiringRow slot={slot} product={productsById.get(productId)} />
        </Fragment>
      ))}
      {productSlots.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="plain"
          isCompact
          aria-expanded={isExpanded}
          label={
            isExpanded ? t('airings.collapse') : t('airings.expand', { total: productSlots.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { flexShrink: 1, alignItems: 'flex-start', gap: 2 },
  flexible: { flex: 1 },
  buttons: { marginLeft: 'auto' },
});

// A slot's stream or replay, above the products that it shows.
import { formatTimeRange, getSlotState, listSlotOffers } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  Countdown,
  EmptyState,
  ListSkeleton,
  Notice,
  QueryState,
  Row,
  Screen,
} from '@/components';
import { VideoPlayer } from '@/components/media/VideoPlayer';
import { useSchedule } from '@/context/ScheduleContext';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useFormat } from '@/hooks/useFormat';
import { useSlot } from '@/hooks/useScheduleQueries';
import { openTab } from '@/navigation/navigationRef';
import { spacing } from '@/theme';
import { OfferRow } from './OfferRow';
import { ShareSlotButton } from './ShareButton';
import { SlotBadge } from './SlotBadge';
import { SlotProgress } from './SlotProgress';

function SlotVideo({ slot, isLive }) {
  const { t } = useTranslation('schedule');
  const { formatRelativeDay } = useFormat();
  const { productsById, todayKey } = useSchedule();
  const bottomInset = useBottomInset();
  return (
    <>
      <VideoPlayer uri={slot.videoUrl} />
      {isLive && <SlotProgress slot={slot} />}
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: spacing.xl + bottomInset }]}
      >
        <Row isSpread isWrapping>
          <Row isWrapping style={styles.airTime}>
            <SlotBadge slot={slot} />
            <AppText variant="bodyStrong">
              {!isLive && `${formatRelativeDay(slot.startAt, todayKey)} `}
              {formatTimeRange(slot)}
            </AppText>
          </Row>
          {isLive && <Countdown endAt={slot.endAt} variant="bodyStrong" color="onAir" />}
        </Row>
        {!isLive && <Notice message={t('watch.priceNotice')} />}
        {listSlotOffers(slot).map(({ productId }) => (
          <Card key={productId} style={styles.card}>
            <OfferRow slot={slot} product={productsById.get(productId)} />
          </Card>
        ))}
      </ScrollView>
    </>
  );
}

export function WatchScreen({ route }) {
  const { t } = useTranslation('schedule');
  const { productsById, slotTime } = useSchedule();
  const slotQuery = useSlot(route.params.slotId);
  const slot = slotQuery.data;
  const slotState = slot && getSlotState(slot, slotTime);
  return (
    <Screen
      title={t(slotState === 'past' ? 'watch.replayTitle' : 'watch.liveTitle')}
      isScrollable={false}
      actions={slot && <ShareSlotButton slot={slot} product={productsById.get(slot.productId)} />}
    >
      <QueryState query={slotQuery} skeleton={<ListSkeleton style={styles.content} />}>
        {() =>
          slot?.videoUrl && slotState !== 'upcoming' ? (
            <SlotVideo slot={slot} isLive={slotState === 'live'} />
          ) : (
            <EmptyState
              icon="videocam-off-outline"
              title={t('watch.unavailableTitle')}
              message={t('watch.unavailableMessage')}
              action={{
                label: t('common:seeSchedule'),
                onPress: () => openTab('Schedule', { slotId: slot?.id }),
              }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.gutter },
  airTime: { flexShrink: 1 },
  card: { padding: 0 },
});

// On Order complete: the next show that suits the shopper, or else simply the next one.
import { useNavigation } from '@react-navigation/native';
import { formatClockTime, getSlotState, listSlotOffers } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, ProductImage, Row, Touchable } from '@/components';
import { useSchedule } from '@/context/ScheduleContext';
import { useFormat } from '@/hooks/useFormat';
import { useRecommendations } from '@/hooks/useRecommendations';
import { useRecommendedIds } from '@/hooks/useRecommendedIds';
import { RemindButton } from '@/screens/schedule/RemindButton';
import { spacing } from '@/theme';

// With less room than this beside it, the button moves to its own line.
const MIN_SHOW_WIDTH = 190;

function useNextShow() {
  const { slots, productsById, slotTime } = useSchedule();
  const recommendedIds = useRecommendedIds();
  const { data: lists } = useRecommendations();
  if (!lists) return null;

  const shows = slots
    .filter((slot) => getSlotState(slot, slotTime) === 'upcoming')
    .flatMap((slot) =>
      listSlotOffers(slot).map(({ productId }) => ({
        slot,
        product: productsById.get(productId),
        isRecommended: recommendedIds.has(productId),
      })),
    )
    .filter(({ product }) => lists.isOffered(product));
  return shows.find((show) => show.isRecommended) ?? shows[0] ?? null;
}

export function NextShowCard() {
  const { t } = useTranslation('recommendations');
  const navigation = useNavigation();
  const { formatRelativeDay, localizeField } = useFormat();
  const { todayKey } = useSchedule();
  const show = useNextShow();
  if (!show) return null;

  const { slot, product, isRecommended } = show;
  const startTime = {
    day: formatRelativeDay(slot.startAt, todayKey),
    time: formatClockTime(slot.startAt),
  };
  return (
    <Card>
      <Row isWrapping>
        <Touchable
          style={styles.show}
          onPress={() => navigation.push('Product', { productId: product.id })}
        >
          <ProductImage uri={product.images[0]} size={60} />
          <View style={styles.text}>
            <AppText variant="caption" color="textSecondary">
              {t(isRecommended ? 'nextShow.forYou' : 'nextShow.upcoming', startTime)}
            </AppText>
            <AppText variant="bodyStrong">{localizeField(product, 'name')}</AppText>
          </View>
        </Touchable>
        <RemindButton slot={slot} productId={product.id} hasLabel />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  show: {
    flexGrow: 1,
    flexBasis: MIN_SHOW_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});

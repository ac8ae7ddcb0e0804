// The show on air, then those up next. In a gap it starts with the next show.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, EmptyState, QueryState, Skeleton, SkeletonBlock } from '@/components';
import { useSchedule, useScheduleWindow } from '@/context/ScheduleContext';
import { radius, spacing } from '@/theme';
import { BANNER_PHOTO_HEIGHT, BannerCarousel } from './BannerCarousel';

const MAX_CARD_COUNT = 4;

function BannerSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={BANNER_PHOTO_HEIGHT} borderRadius={radius.button} />
      <SkeletonBlock width="70%" height={24} />
      <SkeletonBlock width="45%" height={44} />
    </Skeleton>
  );
}

export function Banner() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { slots, slotTime } = useSchedule();
  const windowQuery = useScheduleWindow();
  const bannerSlots = slots.filter((slot) => slotTime < slot.endAt).slice(0, MAX_CARD_COUNT);

  if (bannerSlots.length > 0) {
    // The key returns the carousel to its first card when the shows change.
    return <BannerCarousel key={bannerSlots.map((slot) => slot.id).join()} slots={bannerSlots} />;
  }
  return (
    <Card style={styles.card}>
      <QueryState query={windowQuery} skeleton={<BannerSkeleton />}>
        {() => (
          <EmptyState
            icon="tv-outline"
            title={t('banner.emptyTitle')}
            message={t('banner.emptyMessage')}
            action={{ label: t('schedule:browseShop'), onPress: () => navigation.navigate('Shop') }}
          />
        )}
      </QueryState>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.gutter, marginBottom: spacing.lg },
});

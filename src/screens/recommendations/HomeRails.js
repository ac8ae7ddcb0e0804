// Everything on Home below the shortcut tiles.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, QueryState } from '@/components';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRecentlyViewed } from '@/hooks/useRecentlyViewed';
import { useRecommendations } from '@/hooks/useRecommendations';
import { ClearHistorySheet } from './ClearHistorySheet';
import { ProductRail, ProductRailSkeleton } from './ProductRail';
import { SurveyOfferCard } from './SurveyOfferCard';
import { useRecommendationCards } from './useRecommendationCards';

const VISIBLE_CARD_COUNT = 3;

function RecommendedRail({ lists }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, cards } = useRecommendationCards(lists);
  const action = { label: t('viewAll'), onPress: () => navigation.navigate('Recommendations') };
  // The key resets the scroll position when Popular becomes the shopper's own list.
  return <ProductRail key={lists.isPersonal} title={title} action={action} cards={cards} />;
}

function OnlineRail({ lists }) {
  const { t } = useTranslation('recommendations');
  const navigation = useNavigation();
  // What opens the rail above goes last, so that no photo appears twice on the screen.
  const leadingIds = lists.entries.slice(0, VISIBLE_CARD_COUNT).map((entry) => entry.product.id);
  const products = [
    ...lists.onlineProducts.filter(({ id }) => !leadingIds.includes(id)),
    ...lists.onlineProducts.filter(({ id }) => leadingIds.includes(id)),
  ];
  return (
    <ProductRail
      title={t('online')}
      action={{
        label: t('common:viewAll'),
        onPress: () => navigation.navigate('Shop', { line: 'online' }),
      }}
      cards={products.map((product) => ({ product }))}
    />
  );
}

function RecentlyViewedRail({ listedProducts }) {
  const { t } = useTranslation('recommendations');
  const products = useRecentlyViewed(listedProducts);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ProductRail
        title={t('recentlyViewed')}
        action={{ label: t('common:clear'), onPress: () => setIsConfirming(true) }}
        cards={products.map((product) => ({ product }))}
      />
      {isConfirming && <ClearHistorySheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}

export function HomeRails() {
  const { t } = useTranslation('recommendations');
  const query = useRecommendations();
  const isOnline = useIsOnline();
  // The banner and the Offline bar already say that there is no connection.
  if (!isOnline && !query.data) return null;
  if (query.error && !query.data) {
    const action = { label: t('common:retry'), onPress: query.refetch };
    return <Notice tone="warning" message={t('loadFailed')} action={action} />;
  }
  return (
    <>
      <SurveyOfferCard />
      <QueryState query={query} skeleton={<ProductRailSkeleton />}>
        {(lists) => (
          <>
            <RecommendedRail lists={lists} />
            <OnlineRail lists={lists} />
            <RecentlyViewedRail listedProducts={lists.viewedProducts} />
          </>
        )}
      </QueryState>
    </>
  );
}

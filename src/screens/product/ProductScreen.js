import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, Screen, Skeleton, SkeletonBlock } from '@/components';
import { useQuoteLines } from '@/hooks/useQuote';
import { openTab } from '@/navigation/navigationRef';
import { radius } from '@/theme';
import { ProductDetail } from './ProductDetail';

function ProductSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={240} borderRadius={radius.card} />
      <SkeletonBlock width="75%" height={26} />
      <SkeletonBlock width="45%" height={32} />
      <SkeletonBlock height={140} borderRadius={radius.card} />
    </Skeleton>
  );
}

export function ProductScreen({ route }) {
  const { t } = useTranslation('product');
  const { productId } = route.params;
  const query = useQuoteLines([{ productId, optionId: null, quantity: 1 }]);
  const product = query.data?.[0]?.product;

  if (product) return <ProductDetail key={productId} product={product} />;
  return (
    <Screen title={t('title')}>
      <QueryState query={query} skeleton={<ProductSkeleton />}>
        {() => (
          <EmptyState
            icon="search-outline"
            title={t('notFound')}
            action={{ label: t('common:seeSchedule'), onPress: () => openTab('Schedule') }}
          />
        )}
      </QueryState>
    </Screen>
  );
}

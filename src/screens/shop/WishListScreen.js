import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/components';
import { usePagedProducts } from '@/hooks/usePagedProducts';
import { useWishes } from '@/hooks/useWishList';
import { openTab } from '@/navigation/navigationRef';
import { ProductGrid } from './ProductGrid';

export function WishListScreen() {
  const { t } = useTranslation('shop');
  const wishesQuery = useWishes();
  const productsQuery = usePagedProducts(wishesQuery.data?.map(({ id }) => id) ?? []);
  return (
    <Screen title={t('wishList.title')} isScrollable={false}>
      <ProductGrid
        query={wishesQuery.data ? productsQuery : wishesQuery}
        emptyState={
          <EmptyState
            icon="heart-outline"
            title={t('wishList.emptyTitle')}
            message={t('wishList.emptyMessage')}
            action={{ label: t('browse'), onPress: () => openTab('Shop') }}
          />
        }
      />
    </Screen>
  );
}

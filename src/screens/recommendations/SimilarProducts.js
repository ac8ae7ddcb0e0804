import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '@/components';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSimilarProducts } from '@/hooks/useSimilarProducts';
import { ProductRail, ProductRailSkeleton } from './ProductRail';

export function SimilarProducts({ product }) {
  const { t } = useTranslation('recommendations');
  const isOnline = useIsOnline();
  const { data: similarProducts, error, refetch } = useSimilarProducts(product);

  if (similarProducts) {
    const cards = similarProducts.map((similarProduct) => ({ product: similarProduct }));
    return <ProductRail title={t('similar')} cards={cards} />;
  }
  if (!isOnline) return null;
  if (error)
    return <ErrorNotice error={error} action={{ label: t('common:retry'), onPress: refetch }} />;
  return <ProductRailSkeleton />;
}

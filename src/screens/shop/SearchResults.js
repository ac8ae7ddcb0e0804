import { matchesProductName } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components';
import { useCategories } from '@/hooks/useCatalogue';
import { useProductSearch } from '@/hooks/useSearch';
import { openTab } from '@/navigation/navigationRef';
import { CategoryLinks } from './CategoryLinks';
import { ProductGrid } from './ProductGrid';

/** The products that match `queryText`, below any category whose name does. */
export function SearchResults({ queryText }) {
  const { t } = useTranslation('shop');
  const query = useProductSearch(queryText);
  const categories = useCategories().filter((category) => matchesProductName(category, queryText));
  return (
    <ProductGrid
      query={query}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={<CategoryLinks categories={categories} />}
      emptyState={
        <EmptyState
          icon="search"
          title={t('search.emptyTitle', { queryText })}
          message={t('search.emptyMessage')}
          action={{ label: t('browse'), onPress: () => openTab('Shop') }}
        />
      }
    />
  );
}

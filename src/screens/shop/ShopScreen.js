// The Shop tab. The line and category are route parameters, so other screens can link to them.
import { PRODUCT_LINES } from '@showcart/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, EmptyState, IconButton, PillBar, Row, Screen, TabBar } from '@/components';
import { useAction } from '@/hooks/useAction';
import { useCategories } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { useShopProducts } from '@/hooks/useShopProducts';
import { spacing } from '@/theme';
import { ProductGrid } from './ProductGrid';
import { SortButton } from './SortButton';

export function ShopScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('shop');
  const { localizeField } = useFormat();
  const [sort, setSort] = useState('newest');
  const line = PRODUCT_LINES.includes(params?.line) ? params.line : null;
  const categoryId = params?.categoryId ?? null;
  const query = useShopProducts({ line, categoryId, sort });
  const refresh = useAction(() => query.refetch({ throwOnError: true }));
  const lineOptions = [null, ...PRODUCT_LINES].map((value) => ({
    value,
    label: t(`lines.${value ?? 'all'}`),
  }));
  const categoryOptions = useCategories().map((category) => ({
    value: category.id,
    label: localizeField(category, 'name'),
  }));
  const categoryName = categoryOptions.find(({ value }) => value === categoryId)?.label;

  const actions = (
    <>
      <IconButton
        icon="heart-outline"
        label={t('wishList.title')}
        onPress={() => navigation.navigate('WishList')}
      />
      <IconButton
        icon="search"
        label={t('search.label')}
        onPress={() => navigation.navigate('Search')}
      />
    </>
  );
  const listHeader = (
    <Row isSpread isWrapping>
      <AppText role="heading" aria-level={2} variant="section">
        {categoryName ?? t(`lineHeadings.${line ?? 'all'}`)}
      </AppText>
      <SortButton value={sort} onChange={setSort} />
    </Row>
  );
  const emptyAction =
    line || categoryId
      ? { label: t('empty.showAll'), onPress: () => navigation.replaceParams({}) }
      : { label: t('common:seeSchedule'), onPress: () => navigation.navigate('Schedule') };

  return (
    <Screen title={t('common:tabs.Shop')} actions={actions} isScrollable={false}>
      <TabBar
        options={lineOptions}
        style={styles.lines}
        value={line}
        onChange={(value) => navigation.setParams({ line: value ?? undefined })}
      />
      <PillBar
        label={t('categories')}
        options={[{ value: null, label: t('allCategories') }, ...categoryOptions]}
        value={categoryId}
        onChange={(value) => navigation.setParams({ categoryId: value ?? undefined })}
      />
      <ProductGrid
        // Another filter or sort starts at the top of the list.
        key={`${line}/${categoryId}/${sort}`}
        query={query}
        refreshing={refresh.isPending}
        onRefresh={refresh.run}
        ListHeaderComponent={listHeader}
        emptyState={
          <EmptyState icon="grid-outline" title={t('empty.title')} action={emptyAction} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  lines: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});

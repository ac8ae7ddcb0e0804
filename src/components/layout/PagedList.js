import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useBottomInset } from '@/hooks/useBottomInset';
import { spacing } from '@/theme';
import { ErrorNotice } from '../cards/Notice';
import { QueryState } from './QueryState';
import { ListSkeleton } from './Skeleton';

function NextPageState({ query, skeleton = <ListSkeleton rowCount={1} /> }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) return skeleton;
  if (!query.isFetchNextPageError) return null;
  return (
    <ErrorNotice error={query.error} action={{ label: t('retry'), onPress: query.fetchNextPage }} />
  );
}

/** A full-screen list of a query's documents. A paged query loads more near the end. */
export function PagedList({ query, emptyState, skeleton, nextPageSkeleton, ...listProps }) {
  const bottomInset = useBottomInset();

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError)
      query.fetchNextPage();
  }

  return (
    <QueryState query={query} skeleton={skeleton ?? <ListSkeleton style={styles.content} />}>
      {(documents) => (
        <FlatList
          testID="pagedList"
          // A keyboard can then scroll a list whose rows have no enabled control.
          tabIndex={0}
          data={documents}
          onEndReached={loadNextPage}
          onEndReachedThreshold={0.5}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={emptyState}
          ListFooterComponent={<NextPageState query={query} skeleton={nextPageSkeleton} />}
          contentContainerStyle={[styles.content, { paddingBottom: spacing.xl + bottomInset }]}
          {...listProps}
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: 2 },
});

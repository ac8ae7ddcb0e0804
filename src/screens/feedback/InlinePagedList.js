import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, ListSkeleton, QueryState } from '@/components';

/** A paged query inside another scroll view, where a button loads the next page. */
export function InlinePagedList({ query, emptyState, renderItem }) {
  const { t } = useTranslation('feedback');
  return (
    <QueryState query={query} skeleton={<ListSkeleton rowCount={2} />}>
      {(documents) => (
        <>
          {documents.length === 0 ? emptyState : documents.map(renderItem)}
          {query.isFetchNextPageError && <ErrorNotice error={query.error} />}
          {query.hasNextPage && (
            <Button
              variant="tinted"
              label={t('showMore')}
              isLoading={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          )}
        </>
      )}
    </QueryState>
  );
}

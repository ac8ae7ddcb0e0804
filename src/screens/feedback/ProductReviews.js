// The Reviews tab of a product.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, EmptyState, PillBar } from '@/components';
import { useProductReviews } from '@/hooks/useFeedback';
import { useProductRating } from '@/hooks/useProductRating';
import { spacing } from '@/theme';
import { InlinePagedList } from './InlinePagedList';
import { RatingSummary } from './RatingSummary';
import { ReviewContent } from './ReviewContent';

/** `filter` is "all", "media" or a rating. */
function toQueryFields(filter) {
  if (filter === 'all') return {};
  return filter === 'media' ? { hasMedia: true } : { rating: filter };
}

function ReviewFilters({ summary, ...pillProps }) {
  const { t } = useTranslation('feedback');
  const options = [
    { value: 'all', label: t('filters.all') },
    { value: 'media', label: t('filters.media') },
    ...summary.spread
      .filter(({ count }) => count > 0)
      .map(({ rating }) => ({ value: rating, label: t('stars', { count: rating }) })),
  ];
  return (
    <View style={styles.filters}>
      <PillBar label={t('filters.label')} options={options} {...pillProps} />
    </View>
  );
}

export function ProductReviews({ productId }) {
  const { t } = useTranslation('feedback');
  const [filter, setFilter] = useState('all');
  const summary = useProductRating(productId);
  const query = useProductReviews(productId, toQueryFields(filter));
  const emptyStateProps =
    filter === 'all'
      ? { title: t('review.emptyTitle'), message: t('review.emptyMessage') }
      : {
          title: t('filters.emptyTitle'),
          action: { label: t('filters.reset'), onPress: () => setFilter('all') },
        };
  return (
    <>
      {summary && <RatingSummary summary={summary} />}
      {summary && <ReviewFilters summary={summary} value={filter} onChange={setFilter} />}
      <InlinePagedList
        query={query}
        emptyState={<EmptyState icon="star-outline" {...emptyStateProps} />}
        renderItem={(review) => (
          <Card key={review.id}>
            <ReviewContent review={review} />
          </Card>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { marginHorizontal: -spacing.gutter, marginBottom: -spacing.md },
});

// The review of one order line: its form, or the review once it is posted.
import { findReviewedItem, reviewFormSchema } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { Button, Card, Divider, EmptyState, ItemRow, QueryState, Screen } from '@/components';
import { useFeedbackActions, useOrderReviews } from '@/hooks/useFeedback';
import { useOrder } from '@/hooks/useOrders';
import { combineQueries, isOwnDocumentMissing } from '@/hooks/useSourceQuery';
import { showToast } from '@/services/toast';
import { MissingOrder } from '../orders/MissingOrder';
import { OwnReviewCard } from './OwnReviewCard';
import { PostForm } from './PostForm';
import { RatingField } from './RatingField';

const EMPTY_VALUES = { rating: null, text: '' };

function ReviewForm({ orderId, item: { productId, optionId, product, option } }) {
  const { t } = useTranslation('feedback');
  const { createReview } = useFeedbackActions();

  async function sendReview({ rating, text, mediaUrls }) {
    await createReview({ orderId, productId, optionId, rating, text, mediaUrls });
    showToast(t('review.posted'));
  }

  return (
    <PostForm
      kind="review"
      subjectIds={[orderId, productId, optionId]}
      schema={reviewFormSchema}
      emptyValues={EMPTY_VALUES}
      sendPost={sendReview}
      renderSubject={(form) => (
        <Card>
          <ItemRow product={product} option={option} imageSize={56} />
          <Divider />
          <RatingField form={form} />
        </Card>
      )}
    />
  );
}

export function WriteReviewScreen({ navigation, route }) {
  const { orderId, productId, optionId = null } = route.params;
  const { t } = useTranslation('feedback');
  const orderQuery = useOrder(orderId);
  const query = combineQueries([orderQuery, useOrderReviews(orderId)]);
  const [order, reviews] = query.data ?? [null, []];
  const review = findReviewedItem(reviews, { productId, optionId });
  const deliveredItems = order?.status === 'delivered' ? order.items : [];
  const item = findReviewedItem(deliveredItems, { productId, optionId });

  if (isOwnDocumentMissing(orderQuery)) {
    return (
      <Screen title={t('review.formTitle')}>
        <MissingOrder />
      </Screen>
    );
  }
  if (review) {
    return (
      <Screen
        title={t('review.ownTitle')}
        footer={<Button label={t('done')} onPress={navigation.goBack} />}
      >
        <OwnReviewCard review={review} />
      </Screen>
    );
  }
  if (item) return <ReviewForm orderId={orderId} item={item} />;
  return (
    <Screen title={t('review.formTitle')}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="cube-outline"
            title={t('review.notDelivered')}
            message={t('errors:REVIEW_NOT_ALLOWED')}
            action={{ label: t('viewOrders'), onPress: () => navigation.popTo('Orders') }}
          />
        )}
      </QueryState>
    </Screen>
  );
}

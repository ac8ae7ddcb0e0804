import { useNavigation } from '@react-navigation/native';
import { findReviewedItem } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components';
import { useOrderReviews } from '@/hooks/useFeedback';

function DeliveredItemButton({ orderId, item }) {
  const { t } = useTranslation('feedback');
  const navigation = useNavigation();
  const { data: reviews = [] } = useOrderReviews(orderId);
  const isReviewed = findReviewedItem(reviews, item) !== null;
  const params = { orderId, productId: item.productId, optionId: item.optionId ?? undefined };
  return (
    <Button
      variant={isReviewed ? 'outline' : 'tinted'}
      isCompact
      isFlexible
      icon={isReviewed ? 'star' : 'create-outline'}
      label={t(isReviewed ? 'review.view' : 'review.formTitle')}
      onPress={() => navigation.navigate('WriteReview', params)}
    />
  );
}

/** Opens the review of `item`, or its form. Renders nothing until `order` is delivered. */
export function ReviewButton({ order, item }) {
  return order.status === 'delivered' && <DeliveredItemButton orderId={order.id} item={item} />;
}

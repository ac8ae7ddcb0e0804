import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, ConfirmSheet, Notice } from '@/components';
import { useAction } from '@/hooks/useAction';
import { useFeedbackActions } from '@/hooks/useFeedback';
import { showToast } from '@/services/toast';
import { spacing } from '@/theme';
import { PostHeader } from './PostHeader';
import { ReviewContent } from './ReviewContent';

function DeleteReviewSheet({ reviewId, onClose }) {
  const { t } = useTranslation('feedback');
  const { deleteReview } = useFeedbackActions();
  const deletion = useAction(
    async () => {
      await deleteReview(reviewId);
      onClose();
      showToast(t('review.deleted'));
    },
    { isErrorInline: true },
  );
  return (
    <ConfirmSheet
      title={t('review.deleteTitle')}
      message={t('review.deleteMessage')}
      confirmLabel={t('review.deleteConfirm')}
      isDestructive
      isPending={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.run}
      onClose={onClose}
    />
  );
}

export function OwnReviewCard({ review }) {
  const { t } = useTranslation('feedback');
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card>
      <PostHeader product={review.product} />
      {review.isHidden && (
        <Notice
          tone="warning"
          message={t('review.hidden')}
          action={{ label: t('review.contactUs'), onPress: () => navigation.navigate('Help') }}
        />
      )}
      <ReviewContent review={review} />
      <Button
        variant="plain"
        isCompact
        icon="trash-outline"
        label={t('review.delete')}
        style={styles.deleteButton}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteReviewSheet reviewId={review.id} onClose={() => setIsConfirming(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  deleteButton: {
    alignSelf: 'flex-end',
    marginVertical: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});

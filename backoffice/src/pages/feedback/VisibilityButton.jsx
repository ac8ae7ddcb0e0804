import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/index.js';
import { useOperatorAction } from '../../hooks/useAction.js';

function HideDialog({ review, onClose }) {
  const { t } = useTranslation('feedback');
  const action = useOperatorAction('setReviewHidden', {
    successMessage: t('reviews.hiddenToast'),
    isErrorInline: true,
    onSuccess: onClose,
  });
  return (
    <ConfirmDialog
      title={t('reviews.hideTitle')}
      message={t('reviews.hideMessage')}
      confirmLabel={t('reviews.hideConfirm')}
      action={action}
      onConfirm={() => action.run({ reviewId: review.id, isHidden: true })}
      onClose={onClose}
    >
      <Text fw={600} lineClamp={3}>
        “{review.text}”
      </Text>
    </ConfirmDialog>
  );
}

/** Hides `review` from the shop after a confirmation, or restores it. */
export function VisibilityButton({ review }) {
  const { t } = useTranslation('feedback');
  const [isConfirming, confirmation] = useDisclosure();
  const restoreAction = useOperatorAction('setReviewHidden', {
    successMessage: t('reviews.restoredToast'),
  });
  const restoreReview = () => restoreAction.run({ reviewId: review.id, isHidden: false });
  return (
    <>
      <Button
        size="sm"
        variant={review.isHidden ? 'light' : 'default'}
        loading={restoreAction.isPending}
        onClick={review.isHidden ? restoreReview : confirmation.open}
      >
        {t(review.isHidden ? 'reviews.restore' : 'reviews.hide')}
      </Button>
      {isConfirming && <HideDialog review={review} onClose={confirmation.close} />}
    </>
  );
}

import { AppText, Row } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { MediaGallery } from './media/MediaGallery';
import { Stars } from './Stars';

/** The body of a review's card. `review` is a public review or the author's own record. */
export function ReviewContent({ review }) {
  const { formatDate, localizeField } = useFormat();
  return (
    <>
      <Row isSpread isWrapping>
        <Row>
          <Stars rating={review.rating} />
          <AppText variant="captionStrong">{review.authorName}</AppText>
        </Row>
        <AppText variant="caption" color="textSecondary">
          {formatDate(review.createdAt, 'date')}
        </AppText>
      </Row>
      {review.option && (
        <AppText variant="caption" color="textSecondary">
          {localizeField(review.option, 'label')}
        </AppText>
      )}
      <AppText>{review.text}</AppText>
      <MediaGallery mediaUrls={review.mediaUrls} isPrivate={review.isHidden} />
    </>
  );
}

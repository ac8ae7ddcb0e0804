// The thumbnails of a post. Each opens the viewer.
import { isVideoUrl } from '@showcart/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Row, Touchable } from '@/components';
import { useSignedUrls } from '@/hooks/useSignedUrls';
import { MediaThumbnail } from './MediaThumbnail';
import { MediaViewer } from './MediaViewer';

export function MediaGallery({ mediaUrls, isPrivate = false }) {
  const { t } = useTranslation('feedback');
  const [openIndex, setOpenIndex] = useState(null);
  const signing = useSignedUrls(isPrivate ? mediaUrls : []);
  const urls = isPrivate ? signing.data : mediaUrls;

  if (mediaUrls.length === 0) return null;
  if (!urls && signing.error) {
    const retryAction = { label: t('common:retry'), onPress: signing.refetch };
    return <Notice tone="warning" message={t('media.loadFailed')} action={retryAction} />;
  }
  return (
    <Row isWrapping>
      {mediaUrls.map((mediaUrl, index) => (
        <Touchable
          key={mediaUrl}
          aria-label={t(isVideoUrl(mediaUrl) ? 'media.playVideo' : 'media.viewPhoto', {
            number: index + 1,
          })}
          disabled={!urls}
          onPress={() => setOpenIndex(index)}
        >
          <MediaThumbnail
            uri={urls?.[index]}
            isVideo={isVideoUrl(mediaUrl)}
            isPrivate={isPrivate}
          />
        </Touchable>
      ))}
      {urls && openIndex !== null && (
        <MediaViewer
          urls={urls}
          initialIndex={openIndex}
          isPrivate={isPrivate}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Row>
  );
}

import { Alert, Button, Group, Image, ThemeIcon, UnstyledButton } from '@mantine/core';
import { isVideoUrl } from '@showcart/domain';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoPlayCircle } from 'react-icons/io5';
import { buildSignedUrlsQuery } from '../../appModules.js';
import { Dialog, Thumbnail } from '../../components/index.js';
import { useServices } from '../../hooks/useServices.js';

function MediaDialog({ url, title, onClose }) {
  const sizeProps = { radius: 'md', mah: '70vh', fit: 'contain', bg: 'var(--sc-media-background)' };
  return (
    <Dialog title={title} size="xl" onClose={onClose}>
      {isVideoUrl(url) ? (
        <Image component="video" src={url} aria-label={title} controls {...sizeProps} />
      ) : (
        <Image src={url} alt={title} {...sizeProps} />
      )}
    </Dialog>
  );
}

/** The thumbnails of a review or an inquiry. Each opens at full size. */
export function PostMedia({ mediaUrls, isPrivate, size }) {
  const { t } = useTranslation('feedback');
  const [openIndex, setOpenIndex] = useState(null);
  const signing = useQuery(buildSignedUrlsQuery(useServices().backend, isPrivate ? mediaUrls : []));
  const urls = isPrivate ? signing.data : mediaUrls;
  const getTitle = (index) =>
    t(isVideoUrl(mediaUrls[index]) ? 'video' : 'photo', { number: index + 1 });

  if (mediaUrls.length === 0) return null;
  if (!urls && signing.error) {
    return (
      <Alert color="warning" title={t('mediaLoadFailed')}>
        <Button variant="default" onClick={() => signing.refetch()}>
          {t('common:retry')}
        </Button>
      </Alert>
    );
  }
  return (
    <Group gap={8}>
      {mediaUrls.map((mediaUrl, index) => (
        <UnstyledButton
          key={mediaUrl}
          aria-label={getTitle(index)}
          disabled={!urls}
          onClick={() => setOpenIndex(index)}
        >
          {isVideoUrl(mediaUrl) ? (
            <ThemeIcon variant="light" size={size} radius="sm" display="flex">
              <IoPlayCircle size={size / 2} aria-hidden />
            </ThemeIcon>
          ) : (
            <Thumbnail url={urls?.[index]} size={size} />
          )}
        </UnstyledButton>
      ))}
      {urls && openIndex !== null && (
        <MediaDialog
          url={urls[openIndex]}
          title={getTitle(openIndex)}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Group>
  );
}

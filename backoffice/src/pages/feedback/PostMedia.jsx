import { Alert, Button, Group, Image, ThemeIcon, UnstyledButton } from '@mantine/core';
import { isVideoUrl } from '@showcart/domain';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoPlayCircle } from 'react-icons/io5';
import { buildSignedUrlsQuery } from '../../appModules.js';
import { Thumbnail } from '../../components/index.js';
import { useServices } from '../../hooks/useServices.js';

function EnlargedMedia({ url, title }) {
  const elementProps = isVideoUrl(url)
    ? { component: 'video', controls: true, 'aria-label': title }
    : { alt: title };
  return (
    <Image
      src={url}
      radius="md"
      mah="60vh"
      fit="contain"
      bg="var(--sc-media-background)"
      {...elementProps}
    />
  );
}

/** The thumbnails of a review or an inquiry. Each expands in place, beside the text. */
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
          aria-expanded={index === openIndex}
          onClick={() => setOpenIndex(index === openIndex ? null : index)}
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
        <EnlargedMedia url={urls[openIndex]} title={getTitle(openIndex)} />
      )}
    </Group>
  );
}

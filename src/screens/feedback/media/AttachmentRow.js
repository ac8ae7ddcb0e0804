import { getMediaKind } from '@showcart/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, Row } from '@/components';
import { useTheme } from '@/context/ThemeContext';
import { useSignedUrls } from '@/hooks/useSignedUrls';
import { radius, spacing } from '@/theme';
import { MediaThumbnail } from './MediaThumbnail';

function UploadStatus({ name, attachment: { url, error, progress } }) {
  const { t } = useTranslation('feedback');
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);
  if (url || error) {
    return (
      <AppText variant="captionStrong" color={url ? 'success' : 'error'}>
        {t(url ? 'upload.done' : 'upload.failed')}
      </AppText>
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={name}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <AppText variant="caption" color="textSecondary">
        {t('upload.progress', { percent })}
      </AppText>
      <View style={[styles.bar, { backgroundColor: colors.primaryTint }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
      </View>
    </View>
  );
}

/** One file of a draft, with its upload's progress. */
export function AttachmentRow({ attachment, name, disabled, onRemove }) {
  const { t } = useTranslation('feedback');
  const { file } = attachment;
  const isVideo = getMediaKind(file) === 'video';
  // The system may have evicted the local file of a restored draft, so its upload is shown.
  const [restoredUrl] = useState(attachment.url);
  const { data: signedUrls } = useSignedUrls(restoredUrl && !isVideo ? [restoredUrl] : []);
  const uri = restoredUrl && restoredUrl === attachment.url ? signedUrls?.[0] : file.uri;
  return (
    <Row gap={spacing.md}>
      <MediaThumbnail uri={uri} isVideo={isVideo} isPrivate size={56} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{name}</AppText>
        <UploadStatus name={name} attachment={attachment} />
      </View>
      <IconButton
        icon="close"
        label={t('upload.remove', { name })}
        background="background"
        disabled={disabled}
        onPress={onRemove}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  progress: { gap: spacing.xs },
  bar: { height: 4, borderRadius: radius.round },
});

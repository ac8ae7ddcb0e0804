// The card of a form in which the shopper adds photos and a video.
import { getMediaKind, MAX_VIDEO_SECONDS, MEDIA_LIMITS } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, Notice, Row, Touchable } from '@/components';
import { useTheme } from '@/context/ThemeContext';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { radius, sizes, spacing } from '@/theme';
import { AttachmentRow } from './AttachmentRow';

// Android's camera takes either a photo or a video, so each has a button.
const PICK_OPTIONS = [
  { name: 'library', icon: 'images-outline', source: 'library', kinds: ['photo', 'video'] },
  { name: 'photo', icon: 'camera-outline', source: 'camera', kinds: ['photo'] },
  { name: 'video', icon: 'videocam-outline', source: 'camera', kinds: ['video'] },
];

const LIMIT_VALUES = { ...MEDIA_LIMITS, maxSeconds: MAX_VIDEO_SECONDS };

function PickButtons({ picker, disabled }) {
  const { t } = useTranslation('feedback');
  const { colors } = useTheme();
  const isStacked = useIsStackedLayout();
  return (
    <View style={[styles.buttons, !isStacked && styles.horizontal]}>
      {PICK_OPTIONS.map((option) => (
        <Touchable
          key={option.name}
          aria-label={t(`pick.${option.name}`)}
          disabled={disabled || picker.countRemainingFiles(option.kinds) === 0}
          style={[
            styles.button,
            isStacked ? styles.horizontal : styles.flexible,
            { backgroundColor: colors.primaryTint },
          ]}
          onPress={() => picker.pickFiles(option)}
        >
          <Icon name={option.icon} size={24} color="primary" />
          <AppText variant="captionStrong" color="primary" align="center">
            {t(`pick.${option.name}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

/** `media` is the result of useAttachments, and `picker` of useMediaPicker. */
export function AttachmentField({ media, picker, disabled }) {
  const { t } = useTranslation('feedback');
  const photos = media.attachments.filter(({ file }) => getMediaKind(file) === 'photo');
  return (
    <Card style={styles.card}>
      <View>
        <Row isSpread>
          <AppText role="heading" aria-level={2} variant="bodyStrong">
            {t('media.optionalTitle')}
          </AppText>
          {picker.isPicking && <ActivityIndicator aria-label={t('upload.preparing')} />}
        </Row>
        <AppText variant="caption" color="textSecondary">
          {t('media.limits', LIMIT_VALUES)}
        </AppText>
      </View>
      <PickButtons picker={picker} disabled={disabled || picker.isPicking} />
      {picker.refusedSource && (
        <Notice
          message={t(`permissionRefused.${picker.refusedSource}`)}
          action={{ label: t('openSettings'), onPress: picker.openSettings }}
        />
      )}
      {picker.violations.map((violation) => (
        <Notice
          key={violation}
          tone="warning"
          message={t(`violations.${violation}`, LIMIT_VALUES)}
        />
      ))}
      {media.attachments.map((attachment) => (
        <AttachmentRow
          key={attachment.file.uri}
          attachment={attachment}
          name={t(`media.${getMediaKind(attachment.file)}`, {
            number: photos.indexOf(attachment) + 1,
          })}
          disabled={disabled}
          onRemove={() => media.removeFile(attachment.file)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  buttons: { gap: spacing.sm },
  horizontal: { flexDirection: 'row', gap: spacing.sm },
  flexible: { flex: 1, justifyContent: 'flex-start' },
  button: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
    borderRadius: radius.button,
  },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Card, Icon, Row } from '@/components';
import { useTheme } from '@/context/ThemeContext';
import { useFormat } from '@/hooks/useFormat';
import { useMarkAnswerRead } from '@/hooks/useInbox';
import { radius, spacing } from '@/theme';
import { MediaGallery } from './media/MediaGallery';
import { PostHeader } from './PostHeader';

function Answer({ inquiry }) {
  const { t } = useTranslation('feedback');
  const { colors } = useTheme();
  const { formatDate } = useFormat();
  useMarkAnswerRead(inquiry.id);
  return (
    <View aria-live="polite" style={[styles.answer, { backgroundColor: colors.primaryTint }]}>
      <Row gap={6}>
        <Icon name="return-down-forward" size={16} color="primary" />
        <AppText variant="captionStrong" color="primary">
          {t('inquiry.answerFrom')}
        </AppText>
      </Row>
      <AppText selectable>{inquiry.answer}</AppText>
      <AppText variant="caption" color="textSecondary">
        {formatDate(inquiry.answeredAt, 'dateTime')}
      </AppText>
    </View>
  );
}

export function InquiryCard({ inquiry, hasProductLink }) {
  const { t } = useTranslation('feedback');
  const { formatDate } = useFormat();
  const isAnswered = inquiry.status === 'answered';
  return (
    <Card>
      {hasProductLink && <PostHeader product={inquiry.product} />}
      <Row isSpread isWrapping>
        <Badge
          tone={isAnswered ? 'success' : 'warning'}
          label={t(`inquiry.status.${inquiry.status}`)}
        />
        <AppText variant="caption" color="textSecondary">
          {formatDate(inquiry.createdAt, 'date')}
        </AppText>
      </Row>
      {inquiry.orderNumber !== null && (
        <AppText variant="caption" color="textSecondary">
          {t('inquiry.orderNumber', { orderNumber: inquiry.orderNumber })}
        </AppText>
      )}
      <AppText>{inquiry.text}</AppText>
      <MediaGallery mediaUrls={inquiry.mediaUrls} isPrivate />
      {isAnswered && <Answer inquiry={inquiry} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  answer: {
    gap: spacing.xs,
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.button,
  },
});

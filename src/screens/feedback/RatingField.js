import { RATINGS } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Row, Touchable } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme';

/** Five stars bound to the `rating` field of `form`. */
export function RatingField({ form }) {
  const { t } = useTranslation('feedback');
  const { formatValidationMessage } = useFormat();
  const { value, error, touched } = form.getFieldMeta('rating');
  return (
    <View style={styles.field}>
      <AppText variant="section" align="center">
        {t('ratingQuestion')}
      </AppText>
      <Row role="radiogroup" aria-label={t('ratingQuestion')} gap={0}>
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-label={t('stars', { count: rating })}
            aria-checked={rating === value}
            style={styles.star}
            onPress={() => form.setFieldValue('rating', rating)}
          >
            <Icon
              name={rating <= value ? 'star' : 'star-outline'}
              color={rating <= value ? 'rating' : 'controlBorder'}
              size={38}
            />
          </Touchable>
        ))}
      </Row>
      {touched && error ? (
        <AppText role="alert" variant="captionStrong" color="error" align="center">
          {formatValidationMessage(error)}
        </AppText>
      ) : (
        <AppText variant="captionStrong" color="textSecondary" align="center">
          {value ? t(`ratingNames.${value}`) : t('ratingHint')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  star: { width: 50, height: 50, alignItems: 'center', justifyContent: 'center' },
});

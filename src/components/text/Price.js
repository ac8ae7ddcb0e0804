import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme';
import { AppText } from './AppText';

/** The current price, with `basePrice` struck through where it is higher. */
export function Price({ price, basePrice = price, variant = 'section' }) {
  const { t } = useTranslation();
  const { formatWon } = useFormat();
  return (
    <View style={styles.row}>
      <AppText variant={variant}>{formatWon(price)}</AppText>
      {basePrice > price && (
        <AppText
          variant="caption"
          color="textSecondary"
          style={styles.basePrice}
          accessibilityHint={t('regularPrice')}
        >
          {formatWon(basePrice)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  basePrice: { textDecorationLine: 'line-through' },
});

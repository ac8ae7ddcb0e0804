import { formatNumber } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Row } from '@/components';
import { useTheme } from '@/context/ThemeContext';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { radius, spacing } from '@/theme';
import { Stars } from './Stars';

function NumberColumn({ values }) {
  return (
    <View>
      {values.map((value, index) => (
        <AppText
          key={index}
          variant="caption"
          color="textSecondary"
          align="right"
          style={styles.number}
        >
          {formatNumber(value)}
        </AppText>
      ))}
    </View>
  );
}

// Laid out in columns, so that the bars have one length whatever the width of each count.
function RatingSpread({ summary: { spread, count: totalCount } }) {
  const { t } = useTranslation('feedback');
  const { colors } = useTheme();
  const description = spread.map((entry) => t('spreadEntry', entry)).join(', ');
  return (
    <Row accessible role="img" aria-label={description} style={styles.spread}>
      <NumberColumn values={spread.map(({ rating }) => rating)} />
      <View style={styles.bars}>
        {spread.map(({ rating, count }) => (
          <View key={rating} style={[styles.bar, { backgroundColor: colors.border }]}>
            <View
              style={[
                styles.bar,
                { width: `${(count / totalCount) * 100}%`, backgroundColor: colors.rating },
              ]}
            />
          </View>
        ))}
      </View>
      <NumberColumn values={spread.map(({ count }) => count)} />
    </Row>
  );
}

/** `summary` is the result of useProductRating. */
export function RatingSummary({ summary }) {
  const { t } = useTranslation('feedback');
  const isStacked = useIsStackedLayout();
  return (
    <Card style={!isStacked && styles.sideBySide}>
      <View style={styles.average}>
        <AppText variant="amountLarge">{summary.average.toFixed(1)}</AppText>
        <Stars rating={summary.average} />
        <AppText variant="caption" color="textSecondary">
          {t('reviewCount', { count: summary.count })}
        </AppText>
      </View>
      <RatingSpread summary={summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  average: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.sm },
  spread: { flexShrink: 1, flexGrow: 1, alignItems: 'stretch', paddingRight: spacing.xs },
  number: { paddingVertical: 1, fontVariant: ['tabular-nums'] },
  bars: { flex: 1, justifyContent: 'space-around' },
  bar: { height: 6, borderRadius: radius.round },
});

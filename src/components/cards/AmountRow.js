import { StyleSheet } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';

/** One line of a price breakdown. A discount has a negative `amount`. */
export function AmountRow({ label, amount, badge }) {
  const { formatWon } = useFormat();
  const isStacked = useIsStackedLayout();
  return (
    <Row isWrapping role="group" aria-label={label} style={styles.row}>
      <Row isWrapping isFlexible={!isStacked} style={styles.label}>
        <AppText color="textSecondary">{label}</AppText>
        {badge}
      </Row>
      <AppText variant="bodyStrong" style={styles.amount}>
        {formatWon(amount)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  label: { flexShrink: 1 },
  amount: { marginLeft: 'auto' },
});

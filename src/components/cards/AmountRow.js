import { StyleSheet } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';

/** One line of a price breakdown. A discount has a negative `amount`. */
export function AmountRow({ label, amount, badge }) {
  const { formatWon } = useFormat();
  return (
    <Row isWrapping role="group" aria-label={label} style={styles.row}>
      <AppText color="textSecondary">{label}</AppText>
      {badge}
      <AppText variant="bodyStrong" style={styles.amount}>
        {formatWon(amount)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0 }, amount: { marginLeft: 'auto' } });

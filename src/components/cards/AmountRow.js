import { useFormat } from '@/hooks/useFormat';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';

/** One line of a price breakdown. A discount has a negative `amount`. */
export function AmountRow({ label, amount, badge }) {
  const { formatWon } = useFormat();
  return (
    <Row isSpread role="group" aria-label={label}>
      <Row isWrapping isFlexible>
        <AppText color="textSecondary">{label}</AppText>
        {badge}
      </Row>
      <AppText variant="bodyStrong">{formatWon(amount)}</AppText>
    </Row>
  );
}

import { useTranslation } from 'react-i18next';
import { AppText, Badge, Countdown, ItemRow, Row } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme';

/** A line of the cart or the checkout at its current price. */
export function QuoteLineRow({ line, details }) {
  const { t } = useTranslation();
  const { formatWon } = useFormat();
  const unavailableStatus = line.product.status === 'ended' ? 'ended' : 'soldOut';
  return (
    <ItemRow product={line.product} option={line.option} details={details}>
      <Row isWrapping gap={spacing.xs}>
        <AppText variant="button">{formatWon(line.unitPrice * line.quantity)}</AppText>
        {!line.isAvailable && (
          <Badge tone="error" label={t(`productStatus.${unavailableStatus}`)} />
        )}
        {line.isAvailable && line.livePriceEndAt !== null && (
          <Badge tone="onAir">
            <Countdown
              endAt={line.livePriceEndAt}
              textKey="checkout:livePriceLeft"
              variant="badge"
              color="onAir"
            />
          </Badge>
        )}
      </Row>
    </ItemRow>
  );
}

// The amount that Checkout will ask for this line, and the discounts that lead to it.
import { APP_DISCOUNT_PERCENT, formatNumber } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AmountRow,
  AppText,
  Badge,
  Card,
  Divider,
  ListSkeleton,
  Notice,
  QueryState,
  Row,
} from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useDefaultQuote } from '@/hooks/useQuote';

function QuoteSummary({ quote: { breakdown, coupon, cardDiscount }, quantity }) {
  const { t } = useTranslation();
  const { formatIssuer, formatWon } = useFormat();
  return (
    <Card>
      {quantity > 1 && (
        <AmountRow label={t('product:subtotalFor', { quantity })} amount={breakdown.subtotal} />
      )}
      <AmountRow
        label={t('price.appDiscount', { percent: APP_DISCOUNT_PERCENT })}
        amount={-breakdown.appDiscount}
      />
      {coupon && <AmountRow label={t('price.couponDiscount')} amount={-breakdown.couponDiscount} />}
      {cardDiscount && (
        <AmountRow
          label={`${formatIssuer(cardDiscount.issuer)} ${cardDiscount.rate}%`}
          badge={<Badge tone="success" label={t('product:yourCard')} />}
          amount={-breakdown.cardDiscount}
        />
      )}
      <Divider />
      <View role="group" aria-label={t('product:yourPrice')}>
        <Row isSpread isWrapping>
          <AppText variant="button">{t('product:yourPrice')}</AppText>
          <AppText variant="title" color="primary">
            {formatWon(breakdown.total)}
          </AppText>
        </Row>
        <AppText variant="caption" color="textSecondary" align="right">
          {t('price.pointsEarned', { points: formatNumber(breakdown.pointsEarned) })}
        </AppText>
      </View>
    </Card>
  );
}

export function YourPriceCard({ line }) {
  const { t } = useTranslation('errors');
  const quoteQuery = useDefaultQuote([line]);
  return (
    <QueryState query={quoteQuery} skeleton={<ListSkeleton rowCount={1} />}>
      {(quote) =>
        quote ? (
          <QuoteSummary quote={quote} quantity={line.quantity} />
        ) : (
          <Notice tone="warning" message={t('ORDER_TOO_LARGE')} />
        )
      }
    </QueryState>
  );
}

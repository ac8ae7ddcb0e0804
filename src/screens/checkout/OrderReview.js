// The order as it will be paid, with a sheet for each choice.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, PriceBreakdown, Screen } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { AddressSheet, CardSheet, CouponSheet, InstalmentSheet } from './ChoiceSheets';
import { OrderChoices } from './OrderChoices';
import { PayFooter } from './PayFooter';
import { PaymentSheet } from './PaymentSheet';
import { PointsSheet } from './PointsSheet';
import { QuoteLineRow } from './QuoteLineRow';

const SHEETS = {
  address: AddressSheet,
  coupon: CouponSheet,
  points: PointsSheet,
  card: CardSheet,
  instalments: InstalmentSheet,
  payment: PaymentSheet,
};

function BetterCardOffer({ checkout: { quote, cardSelection } }) {
  const { t } = useTranslation('checkout');
  const { formatCard, formatWon } = useFormat();
  if (!quote.betterCardOffer) return null;
  const { paymentMethod, amount } = quote.betterCardOffer;
  return (
    <Notice
      tone="success"
      message={t('card.savesMore', {
        card: formatCard(paymentMethod),
        amount: formatWon(amount - quote.breakdown.cardDiscount),
      })}
      action={{ label: t('card.switch'), onPress: () => cardSelection.selectId(paymentMethod.id) }}
    />
  );
}

export function OrderReview({ checkout, onEditGift }) {
  const { t } = useTranslation('checkout');
  const [sheetName, setSheetName] = useState(null);
  const OpenSheet = SHEETS[sheetName];

  return (
    <Screen
      title={t('title')}
      footer={<PayFooter checkout={checkout} onPay={() => setSheetName('payment')} />}
    >
      <Card>
        {checkout.lines.map((line) => (
          <QuoteLineRow
            key={line.stockId}
            line={line}
            details={[t('quantity', { quantity: line.quantity })]}
          />
        ))}
      </Card>
      <OrderChoices checkout={checkout} onOpenSheet={setSheetName} onEditGift={onEditGift} />
      <BetterCardOffer checkout={checkout} />
      <PriceBreakdown breakdown={checkout.quote.breakdown} />
      {OpenSheet && <OpenSheet checkout={checkout} onClose={() => setSheetName(null)} />}
    </Screen>
  );
}

// The checkout's rows: recipient, coupon, points, card and instalments.
import { formatNumber, formatPostalAddress } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { ActionRow, Button, Card, ListRow } from '@/components';
import { useFormat } from '@/hooks/useFormat';

export function describeInstalments(t, months) {
  return months === 0
    ? t('checkout:instalments.none')
    : t('checkout:instalments.months', { months });
}

function RecipientRow({ recipient, isGift, onPress }) {
  const { t } = useTranslation('checkout');
  const note = isGift ? recipient.message : recipient.deliveryNote;
  return (
    <ListRow
      icon={isGift ? 'gift-outline' : 'location-outline'}
      title={
        isGift ? t('gift.for', { name: recipient.name }) : `${recipient.name} · ${recipient.label}`
      }
      subtitle={[formatPostalAddress(recipient.address), note].filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
}

function CouponRow({ quote: { coupon, couponOffers, breakdown }, onPress }) {
  const { t } = useTranslation('checkout');
  const { formatWon } = useFormat();
  // A capped coupon's rate would overstate what it saves on this order.
  const amount = formatWon(breakdown.couponDiscount);
  const isBest = coupon !== null && coupon === couponOffers[0].coupon;
  return (
    <ListRow
      icon="ticket-outline"
      title={coupon ? t('coupons:terms.amountOff', { amount }) : t('coupon.none')}
      subtitle={t(isBest ? 'coupon.best' : 'coupon.owned', { count: couponOffers.length })}
      onPress={onPress}
    />
  );
}

function PointsRow({ checkout, onPress }) {
  const { t } = useTranslation('checkout');
  const { pointsUsed, maxPoints } = checkout.quote.breakdown;
  const isUsingAll = pointsUsed === maxPoints;
  const toggleButton = maxPoints > 0 && (
    <Button
      variant="tinted"
      isCompact
      label={t(isUsingAll ? 'points.useNone' : 'points.useAll')}
      onPress={() => checkout.updateChoices({ points: isUsingAll ? 0 : maxPoints })}
    />
  );
  return (
    <ActionRow action={toggleButton}>
      <ListRow
        icon="sparkles-outline"
        title={
          pointsUsed > 0
            ? t('points.amount', { points: formatNumber(pointsUsed) })
            : t('points.title')
        }
        subtitle={t('points.available', { points: formatNumber(checkout.pointsBalance) })}
        trailing={false}
        onPress={maxPoints > 0 ? onPress : undefined}
      />
    </ActionRow>
  );
}

export function OrderChoices({ checkout, onOpenSheet, onEditGift }) {
  const { t } = useTranslation('checkout');
  const { formatCard } = useFormat();
  const { quote } = checkout;
  const isGift = checkout.mode === 'gift';
  return (
    <Card isList>
      <RecipientRow
        recipient={checkout.recipient}
        isGift={isGift}
        onPress={isGift ? onEditGift : () => onOpenSheet('address')}
      />
      <CouponRow quote={quote} onPress={() => onOpenSheet('coupon')} />
      <PointsRow checkout={checkout} onPress={() => onOpenSheet('points')} />
      <ListRow
        icon="card-outline"
        title={formatCard(quote.paymentMethod)}
        subtitle={
          quote.cardDiscount && t('card.instantDiscount', { rate: quote.cardDiscount.rate })
        }
        onPress={() => onOpenSheet('card')}
      />
      {quote.instalmentOptions.length > 0 && (
        <ListRow
          icon="calendar-outline"
          title={describeInstalments(t, quote.instalmentMonths)}
          subtitle={t('instalments.upTo', { months: Math.max(...quote.instalmentOptions) })}
          onPress={() => onOpenSheet('instalments')}
        />
      )}
    </Card>
  );
}

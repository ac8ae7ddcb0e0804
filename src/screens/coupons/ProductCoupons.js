import { rankCouponOffers } from '@showcart/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Divider, ListRow } from '@/components';
import { useCouponOffers } from '@/hooks/useCoupons';
import { useFormat } from '@/hooks/useFormat';
import { usePromotionText } from '@/hooks/usePromotionText';
import { spacing } from '@/theme';
import { DownloadRow } from './DownloadRow';

function OfferRow({ offer, subtotal }) {
  const { t } = useTranslation('coupons');
  const { formatWon, localizeField } = useFormat();
  const { formatCouponValue, formatCouponConditions } = usePromotionText();
  const shortfall = offer.minSpend - subtotal;
  const subtitleLines = [formatCouponConditions(offer)];
  if (offer.isObtainable && shortfall > 0) {
    subtitleLines.push(t('shortfall', { amount: formatWon(shortfall) }));
  }
  return (
    <View role="group" aria-label={localizeField(offer, 'title')}>
      <DownloadRow offer={offer}>
        <ListRow
          icon="ticket"
          title={formatCouponValue(offer)}
          subtitle={subtitleLines.join('\n')}
        />
      </DownloadRow>
    </View>
  );
}

/** The coupon that saves most on `subtotal`, with the others collapsed below it. */
export function ProductCoupons({ subtotal }) {
  const { t } = useTranslation('coupons');
  const { data: offers = [] } = useCouponOffers();
  const [isExpanded, setIsExpanded] = useState(false);
  if (offers.length === 0) return null;

  const visibleOffers = rankCouponOffers(offers, subtotal).slice(0, isExpanded ? undefined : 1);
  return (
    <Card isList>
      {visibleOffers.map((offer) => (
        <OfferRow key={offer.id} offer={offer} subtotal={subtotal} />
      ))}
      {offers.length > 1 && (
        <View style={styles.toggle}>
          <Divider />
          <Button
            variant="plain"
            isCompact
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={isExpanded ? t('showFewer') : t('showMore', { count: offers.length - 1 })}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ toggle: { marginTop: spacing.xs, marginBottom: -spacing.xs } });

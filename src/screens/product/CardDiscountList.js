// The card discounts that cover a product. The one applied to the shopper's card comes first.
import { useNavigation } from '@react-navigation/native';
import { coversProduct, isWithinPeriod, quoteOrder } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { Badge, Card, ListRow, SectionHeader } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { usePromotionText } from '@/hooks/usePromotionText';
import { useBenefits } from '@/hooks/useQuote';

export function CardDiscountList({ line }) {
  const { t } = useTranslation('product');
  const navigation = useNavigation();
  const { formatIssuer } = useFormat();
  const { formatCardDiscountConditions } = usePromotionText();
  const { data: benefits } = useBenefits();
  if (!benefits) return null;

  const appliedDiscount = quoteOrder({ ...benefits, lines: [line] })?.cardDiscount;
  const otherDiscounts = benefits.cardDiscounts.filter(
    (discount) =>
      discount !== appliedDiscount &&
      coversProduct(discount, line.productId) &&
      isWithinPeriod(benefits.now, discount.validFrom, discount.validTo),
  );
  const discounts = appliedDiscount ? [appliedDiscount, ...otherDiscounts] : otherDiscounts;
  if (discounts.length === 0) return null;

  return (
    <Card isList>
      <SectionHeader
        title={t('cardDiscounts')}
        action={{ label: t('common:viewAll'), onPress: () => navigation.navigate('CardBenefits') }}
      />
      {discounts.map((discount) => (
        <ListRow
          key={discount.id}
          icon="card-outline"
          tone={discount === appliedDiscount ? 'success' : 'primary'}
          title={t('cardDiscount', { issuer: formatIssuer(discount.issuer), rate: discount.rate })}
          subtitle={formatCardDiscountConditions(discount)}
          detail={
            discount === appliedDiscount && (
              <Badge tone="success" icon="checkmark" label={t('applied')} />
            )
          }
        />
      ))}
    </Card>
  );
}

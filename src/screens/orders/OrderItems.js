import { getStockId } from '@showcart/domain';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, Divider, ProductLink } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { ReviewButton } from '../feedback/ReviewButton';

export function OrderItems({ order }) {
  const { t } = useTranslation('orders');
  const { formatWon } = useFormat();
  return (
    <Card>
      {order.items.map((item, index) => (
        <Fragment key={getStockId(item.productId, item.optionId)}>
          {index > 0 && <Divider />}
          <ProductLink
            product={item.product}
            option={item.option}
            details={[t('quantity', { quantity: item.quantity })]}
          >
            <AppText variant="button">{formatWon(item.unitPrice * item.quantity)}</AppText>
          </ProductLink>
          <ReviewButton order={order} item={item} />
        </Fragment>
      ))}
    </Card>
  );
}

// Returns and partial cancels are handled through an inquiry about one of the order's products.
import { useNavigation } from '@react-navigation/native';
import { canTransitionOrder, FULFILMENT_STATUSES } from '@showcart/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, GroupLabel, ListRow, ProductLink, Sheet } from '@/components';

function getTopicKey({ status, items }) {
  if (!canTransitionOrder(status, 'cancelled')) return 'help.return';
  const isSingleUnit = items.length === 1 && items[0].quantity === 1;
  return isSingleUnit ? 'help.ask' : 'help.partialCancel';
}

export function OrderHelp({ order }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!FULFILMENT_STATUSES.includes(order.status)) return null;

  const products = [...new Map(order.items.map((item) => [item.productId, item.product])).values()];

  function openInquiry(product) {
    setIsSheetOpen(false);
    navigation.navigate('WriteInquiry', { productId: product.id, orderId: order.id });
  }

  return (
    <>
      <GroupLabel title={t('help.title')} />
      <Card isList>
        <ListRow
          icon="chatbubble-ellipses-outline"
          title={t(getTopicKey(order))}
          subtitle={t('help.message')}
          onPress={() => (products.length > 1 ? setIsSheetOpen(true) : openInquiry(products[0]))}
        />
      </Card>
      {isSheetOpen && (
        <Sheet title={t('help.chooseItem')} onClose={() => setIsSheetOpen(false)}>
          {products.map((product) => (
            <ProductLink key={product.id} product={product} onPress={() => openInquiry(product)} />
          ))}
        </Sheet>
      )}
    </>
  );
}

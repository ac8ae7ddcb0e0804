import { useNavigation } from '@react-navigation/native';
import { canTransitionOrder, mergeLines } from '@showcart/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '@/components';
import { useCartActions } from '@/hooks/useCart';
import { useIsOnline } from '@/hooks/useIsOnline';
import { CancelOrderSheet } from './CancelOrderSheet';

/** The footer of Order detail. */
export function OrderActions({ order }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { addLines } = useCartActions();
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);

  if (order.status === 'pending') {
    return (
      <Button
        label={t('detail.checkPayment')}
        onPress={() => navigation.navigate('OrderResult', { orderId: order.id })}
      />
    );
  }
  return (
    <Row isWrapping>
      {canTransitionOrder(order.status, 'cancelled') && (
        <Button
          variant="outline"
          isFlexible
          label={t('cancel.open')}
          disabled={!isOnline}
          onPress={() => setIsCancelSheetOpen(true)}
        />
      )}
      <Button
        isFlexible
        label={t('detail.buyAgain', { context: order.status })}
        disabled={!isOnline}
        onPress={() => addLines(mergeLines(order.items))}
      />
      {isCancelSheetOpen && (
        <CancelOrderSheet order={order} onClose={() => setIsCancelSheetOpen(false)} />
      )}
    </Row>
  );
}

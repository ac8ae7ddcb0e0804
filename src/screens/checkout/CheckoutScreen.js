// Checkout. Whatever a newcomer lacks is asked for on this same route, so the purchase is never lost.
import { decodeLines } from '@showcart/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, Screen } from '@/components';
import { useSession } from '@/context/SessionContext';
import { useAddresses } from '@/hooks/useAddresses';
import { useCheckout } from '@/hooks/useCheckout';
import { useBenefits, useQuoteLines } from '@/hooks/useQuote';
import { combineQueries } from '@/hooks/useSourceQuery';
import { GiftRecipientStep } from './GiftRecipientStep';
import { OrderReview } from './OrderReview';
import { findMissingStep, SetupStep } from './SetupStep';

function UnpayableOrder({ message, onBack }) {
  const { t } = useTranslation('checkout');
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon="bag-remove-outline"
        title={t('unpayable')}
        message={message}
        action={{ label: t('changeItems'), onPress: onBack }}
      />
    </Screen>
  );
}

function LoadedCheckout({ onBack, ...checkoutInput }) {
  const { t } = useTranslation('errors');
  const { user } = useSession();
  const checkout = useCheckout(checkoutInput);
  const [isEditingGift, setIsEditingGift] = useState(checkout.mode === 'gift');

  if (!checkout.quote) {
    return (
      <UnpayableOrder
        message={t(checkout.lines.length === 0 ? 'checkout:itemsMissing' : 'ORDER_TOO_LARGE')}
        onBack={onBack}
      />
    );
  }
  if (isEditingGift) {
    return (
      <GiftRecipientStep
        recipient={checkout.recipient}
        onChange={checkout.setGiftRecipient}
        onClose={() => setIsEditingGift(false)}
      />
    );
  }
  const missingStep = findMissingStep(user, checkout);
  if (missingStep) return <SetupStep step={missingStep} lines={checkout.lines} />;
  return <OrderReview checkout={checkout} onEditGift={() => setIsEditingGift(true)} />;
}

export function CheckoutScreen({ navigation, route }) {
  const { t } = useTranslation('checkout');
  const query = combineQueries([
    useQuoteLines(decodeLines(route.params?.lines)),
    useBenefits(),
    useAddresses(),
  ]);
  if (!query.data) {
    return (
      <Screen title={t('title')}>
        <QueryState query={query} />
      </Screen>
    );
  }
  const [lines, benefits, addresses] = query.data;
  return (
    <LoadedCheckout
      lines={lines}
      benefits={benefits}
      addresses={addresses}
      mode={route.params?.mode}
      onBack={navigation.goBack}
    />
  );
}

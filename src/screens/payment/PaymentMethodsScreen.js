import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  GroupLabel,
  ListRow,
  ListSkeleton,
  Notice,
  QueryState,
  SavedEntryCard,
  Screen,
} from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { usePaymentMethods, useRemoveCard, useSetDefaultCard } from '@/hooks/usePaymentMethods';
import { usePinState } from '@/hooks/usePin';
import { describePinLock } from './PinEntry';

function PaymentMethodCard({ paymentMethod }) {
  const { t } = useTranslation('payment');
  const { formatCard, formatDate } = useFormat();
  const makeDefault = useSetDefaultCard();
  const removal = useRemoveCard();
  return (
    <SavedEntryCard
      entryId={paymentMethod.id}
      icon="card-outline"
      title={formatCard(paymentMethod)}
      subtitle={t('card.addedOn', { date: formatDate(paymentMethod.createdAt, 'date') })}
      isDefault={paymentMethod.isDefault}
      makeDefault={makeDefault}
      removal={removal}
      removalTitle={t('card.removeTitle')}
    />
  );
}

export function PaymentMethodsScreen({ navigation }) {
  const { t } = useTranslation('payment');
  const paymentMethodsQuery = usePaymentMethods();
  const pinState = usePinState();

  function renderCards(paymentMethods) {
    if (paymentMethods.length === 0) {
      return (
        <Card isList>
          <EmptyState icon="card-outline" title={t('card.emptyTitle')} message={t('card.empty')} />
        </Card>
      );
    }
    return paymentMethods.map((method) => (
      <PaymentMethodCard key={method.id} paymentMethod={method} />
    ));
  }

  return (
    <Screen
      title={t('title')}
      footer={
        <Button icon="add" label={t('card.add')} onPress={() => navigation.navigate('AddCard')} />
      }
    >
      <GroupLabel title={t('card.group')} />
      <QueryState query={paymentMethodsQuery} skeleton={<ListSkeleton rowCount={1} />}>
        {renderCards}
      </QueryState>
      <GroupLabel title={t('pin.title')} />
      {pinState.isLocked && <Notice tone="error" message={describePinLock(t, pinState)} />}
      <Card isList>
        <ListRow
          icon="keypad-outline"
          title={t(pinState.isSet ? 'pin.change' : 'pin.set')}
          subtitle={t('pin.chooseSubtitle')}
          onPress={() => navigation.navigate('Pin')}
        />
        {pinState.isSet && (
          <ListRow
            icon="refresh-outline"
            title={t('pin.reset')}
            subtitle={t('pin.resetHint')}
            onPress={() => navigation.navigate('Pin', { mode: 'reset' })}
          />
        )}
      </Card>
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, PillBar, Screen } from '@/components';
import { useOrders } from '@/hooks/useOrders';
import { openTab } from '@/navigation/navigationRef';
import { ORDER_FILTERS } from '@/services/orders';
import { OrderCard } from './OrderCard';

function OrderList({ filter, onClearFilter }) {
  const { t } = useTranslation('orders');
  const emptyAction =
    filter === 'all'
      ? { label: t('common:seeSchedule'), onPress: () => openTab('Schedule') }
      : { label: t('showAll'), onPress: onClearFilter };
  return (
    <PagedList
      query={useOrders(filter)}
      renderItem={({ item }) => <OrderCard order={item} />}
      emptyState={
        <EmptyState icon="cube-outline" title={t(`emptyTitles.${filter}`)} action={emptyAction} />
      }
    />
  );
}

export function OrdersScreen() {
  const { t } = useTranslation('orders');
  const [filter, setFilter] = useState('all');
  return (
    <Screen title={t('title')} isScrollable={false}>
      <PillBar
        label={t('filter')}
        options={ORDER_FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <OrderList key={filter} filter={filter} onClearFilter={() => setFilter('all')} />
    </Screen>
  );
}

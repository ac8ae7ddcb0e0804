// The signed-in shopper's orders and points history, all live.
import { useQuery } from '@tanstack/react-query';
import { useAdapters } from '@/context/AdaptersContext';
import { useQueryCache } from '@/context/QueryContext';
import { useSession } from '@/context/SessionContext';
import {
  cancelOrder,
  getOrderSource,
  getOrdersSource,
  getPointsLedgerSource,
} from '@/services/orders';
import { useAction } from './useAction';
import { useLivePagedQuery } from './useLivePagedQuery';

function findListedOrder(queryClient, orderId) {
  return queryClient
    .getQueriesData({ predicate: ({ queryKey: [, , source] }) => source?.collection === 'orders' })
    .flatMap(([, orders]) => orders ?? [])
    .find((order) => order.id === orderId);
}

/** Shows the copy in a loaded list until the order's own listener answers, and while offline. */
export function useOrder(orderId) {
  const { queryClient, buildLiveQueryOptions } = useQueryCache();
  return useQuery({
    ...buildLiveQueryOptions(getOrderSource(orderId)),
    placeholderData: () => findListedOrder(queryClient, orderId),
  });
}

export function useOrders(filter) {
  return useLivePagedQuery(getOrdersSource(useSession().userId, filter));
}

export function usePointsHistory() {
  return useLivePagedQuery(getPointsLedgerSource(useSession().userId));
}

export function useCancelOrder(orderId, onCancelled) {
  const { backend } = useAdapters();
  return useAction(() => cancelOrder(backend, orderId).then(onCancelled), { isErrorInline: true });
}

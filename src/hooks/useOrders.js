// The signed-in shopper's orders and points history, all live.
import { useAdapters } from '@/context/AdaptersContext';
import { useSession } from '@/context/SessionContext';
import {
  cancelOrder,
  getOrderSource,
  getOrdersSource,
  getPointsLedgerSource,
} from '@/services/orders';
import { useAction } from './useAction';
import { useLivePagedQuery } from './useLivePagedQuery';
import { useLiveQuery } from './useSourceQuery';

export function useOrder(orderId) {
  return useLiveQuery(getOrderSource(orderId));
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

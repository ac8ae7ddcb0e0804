import { useGuestCartMerge } from '@/hooks/useGuestCartMerge';
import { useGuestHistoryMerge } from '@/hooks/useGuestHistoryMerge';
import { useOpenOrderWatcher } from '@/hooks/useOrderOutcome';

/** The parts of shopping that continue on any screen. Mounted once. */
export function PurchaseHost() {
  useGuestCartMerge();
  useGuestHistoryMerge();
  useOpenOrderWatcher();
  return null;
}

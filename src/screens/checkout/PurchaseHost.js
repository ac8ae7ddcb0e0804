import { useGuestCartMerge } from '@/hooks/useGuestCartMerge';
import { useOpenOrderWatcher } from '@/hooks/useOrderOutcome';

/** The parts of buying that continue on any screen. Mounted once. */
export function PurchaseHost() {
  useGuestCartMerge();
  useOpenOrderWatcher();
  return null;
}

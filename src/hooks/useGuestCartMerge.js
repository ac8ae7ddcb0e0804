import { useEffect, useEffectEvent } from 'react';
import { useAdapters } from '@/context/AdaptersContext';
import { useSession } from '@/context/SessionContext';
import { writeCartChanges } from '@/services/cart';
import { useAction } from './useAction';
import { useGuestCart } from './useCart';
import { useIsOnline } from './useIsOnline';

/**
 * Moves a guest's cart into their account after sign-in. A line in both carts takes the guest's
 * quantity, which the shopper saw last, so repeating an interrupted merge changes nothing.
 */
export function useGuestCartMerge() {
  const { backend } = useAdapters();
  const { user } = useSession();
  const guestCart = useGuestCart();
  const shouldMerge = useIsOnline() && user !== null && guestCart.value.length > 0;

  const merge = useAction(async () => {
    await writeCartChanges(backend, user.id, { savedItems: guestCart.value });
    await guestCart.setValue(null);
  });
  const startMerge = useEffectEvent(() => merge.run());

  useEffect(() => {
    if (shouldMerge) startMerge();
  }, [shouldMerge]);
}

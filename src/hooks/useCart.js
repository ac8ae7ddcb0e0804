// The cart: in Firestore for a shopper, and on the device for a guest.
import { ErrorCode, MAX_LINE_QUANTITY, planCartAddition, ShopError } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/context/AdaptersContext';
import { useClock } from '@/context/ClockContext';
import { useSession } from '@/context/SessionContext';
import { openTab } from '@/navigation/navigationRef';
import { GUEST_CART_KEY, writeCartChanges } from '@/services/cart';
import { showToast } from '@/services/toast';
import { useAction } from './useAction';
import { useOwnCollection } from './useOwnCollection';
import { useStoredValue } from './useStoredValue';

const NO_ITEMS = [];

export function useGuestCart() {
  return useStoredValue(GUEST_CART_KEY, NO_ITEMS);
}

export function useCartItems() {
  const { userId } = useSession();
  const guestCart = useGuestCart();
  const shopperQuery = useOwnCollection('cartItems');
  if (userId) return shopperQuery;
  return { data: guestCart.isLoaded ? guestCart.value : undefined, error: null };
}

/** Each action reports its own result in a toast and never rejects. */
export function useCartActions() {
  const { t } = useTranslation('cart');
  const { backend } = useAdapters();
  const { userId } = useSession();
  const clock = useClock();
  const guestCart = useGuestCart();
  const cartItems = useCartItems().data;

  function applyChanges({ savedItems = [], removedIds = [] }) {
    if (userId) return writeCartChanges(backend, userId, { savedItems, removedIds });
    const changedIds = [...removedIds, ...savedItems.map((item) => item.id)];
    return guestCart.setValue((items) => [
      ...(items ?? NO_ITEMS).filter((item) => !changedIds.includes(item.id)),
      ...savedItems,
    ]);
  }

  const requiresNetwork = userId !== null;

  const saveItem = useAction((item) => applyChanges({ savedItems: [item] }), {
    isConcurrent: true,
    requiresNetwork,
  });

  const addLines = useAction(async (lines) => {
    if (!cartItems) throw new ShopError(ErrorCode.BUSY);
    const addition = planCartAddition({ cartItems, lines, now: clock.getNow() });
    if (addition.exceedsLineLimit) throw new ShopError(ErrorCode.LIMIT_EXCEEDED);
    await applyChanges({ savedItems: addition.items });
    showToast(
      addition.isQuantityCapped ? t('quantityCapped', { max: MAX_LINE_QUANTITY }) : t('added'),
      {
        action: { label: t('viewCart'), onPress: () => openTab('Cart') },
      },
    );
  });

  const removeItem = useAction(
    async (item) => {
      await applyChanges({ removedIds: [item.id] });
      showToast(t('removed'), {
        action: { label: t('common:undo'), onPress: () => saveItem.run(item) },
      });
    },
    { isConcurrent: true, requiresNetwork },
  );

  return {
    addLines: addLines.run,
    removeItem: removeItem.run,
    setQuantity: (item, quantity) => saveItem.run({ ...item, quantity }),
  };
}

// The shopper's wish list.
import { ErrorCode, ShopError } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/context/AdaptersContext';
import { useClock } from '@/context/ClockContext';
import { useSession } from '@/context/SessionContext';
import { showToast } from '@/services/toast';
import { deleteWish, MAX_WISH_COUNT, saveWish } from '@/services/wishes';
import { useAction } from './useAction';
import { useOwnCollection } from './useOwnCollection';
import { useSignedInAction } from './useSignedInAction';

/** `data` is `[{ id, addedAt }]`, newest first, where `id` is the product's. */
export function useWishes() {
  return useOwnCollection('wishes', { orderBy: [['addedAt', 'desc']], limit: MAX_WISH_COUNT });
}

export function useWish(productId) {
  const { t } = useTranslation();
  const { backend } = useAdapters();
  const { userId } = useSession();
  const clock = useClock();
  const { data: wishes = [] } = useWishes();
  const wish = wishes.find(({ id }) => id === productId);

  const addAction = useAction((addedAt) => {
    if (!wish && wishes.length >= MAX_WISH_COUNT) throw new ShopError(ErrorCode.LIMIT_EXCEEDED);
    return saveWish(backend, userId, { id: productId, addedAt });
  });
  const removeAction = useAction(async () => {
    await deleteWish(backend, userId, productId);
    const action = { label: t('undo'), onPress: () => addAction.run(wish.addedAt) };
    showToast(t('shop:wishList.removed'), { action });
  });
  const addWish = useSignedInAction(() => addAction.run(clock.getNow()));

  return { isWished: Boolean(wish), toggleWish: wish ? removeAction.run : addWish };
}

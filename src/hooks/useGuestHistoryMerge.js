import { mergeViews } from '@showcart/domain';
import { useEffect, useEffectEvent } from 'react';
import { useSession } from '@/context/SessionContext';
import { recordBackgroundError } from '@/services/diagnostics';
import { useBrowsingHistory, useGuestBrowsingHistory } from './useBrowsingHistory';
import { useIsOnline } from './useIsOnline';

/** Moves a guest's views into their account after sign-in. */
export function useGuestHistoryMerge() {
  const { user } = useSession();
  const { updateHistory } = useBrowsingHistory();
  const guestHistory = useGuestBrowsingHistory();
  const shouldMerge =
    useIsOnline() && user !== null && guestHistory.value.viewedProductIds.length > 0;

  const mergeGuestViews = useEffectEvent(async () => {
    await updateHistory((history) => mergeViews(history, guestHistory.value));
    await guestHistory.setValue(null);
  });

  useEffect(() => {
    if (shouldMerge) mergeGuestViews().catch(recordBackgroundError);
  }, [shouldMerge]);
}

import { addView, toShopError } from '@showcart/domain';
import { useEffect, useEffectEvent } from 'react';
import { useClock } from '@/context/ClockContext';
import { useSession } from '@/context/SessionContext';
import { recordDiagnosticError } from '@/services/diagnostics';
import { useBrowsingHistory } from './useBrowsingHistory';

/** Records one view of `productId`. A failure is not worth interrupting the shopper for. */
export function useRecordView(productId) {
  const clock = useClock();
  const { userId } = useSession();
  const { isLoaded, updateHistory } = useBrowsingHistory();

  const recordView = useEffectEvent(() => {
    const viewedAt = clock.getNow();
    updateHistory((history) => addView(history, productId, viewedAt)).catch((error) =>
      recordDiagnosticError(toShopError(error).code),
    );
  });

  useEffect(() => {
    if (isLoaded) recordView();
  }, [isLoaded, productId, userId]);
}

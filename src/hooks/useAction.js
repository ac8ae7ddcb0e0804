// Runs a write and tracks its state. Unlike useMutation it retains no arguments, which may be a PIN.
import { ErrorCode, ShopError, toShopError } from '@showcart/domain';
import { onlineManager } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { recordDiagnosticError } from '@/services/diagnostics';
import { showToast } from '@/services/toast';
import { useFormat } from './useFormat';

/**
 * `run` never rejects: a failure becomes `error` (a ShopError) and a toast. Pass
 * `isErrorInline: true` where the screen shows `error` itself. A call during another is ignored
 * unless `isConcurrent` is true.
 */
export function useAction(
  performAction,
  { isErrorInline = false, isConcurrent = false, requiresNetwork = true } = {},
) {
  const { formatError } = useFormat();
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);

  async function runAction(...args) {
    if (isRunningRef.current && !isConcurrent) return;
    isRunningRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      // Firestore would queue an offline write in memory and lose it on restart.
      if (requiresNetwork && !onlineManager.isOnline()) throw new ShopError(ErrorCode.OFFLINE);
      await performAction(...args);
    } catch (caughtError) {
      const shopError = toShopError(caughtError);
      recordDiagnosticError(shopError.code);
      setError(shopError);
      if (!isErrorInline) showToast(formatError(shopError), { tone: 'error' });
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return { run: runAction, isPending, error, clearError: () => setError(null) };
}

// Runs writes and tracks their state.
import { ErrorCode, ShopError, toShopError } from '@showcart/domain';
import { onlineManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { showToast } from '../services/toast.js';
import { useErrorFormatter } from './useErrorFormatter.js';
import { useServices } from './useServices.js';
import { POLLED_QUERY_KEY } from './useSourceQuery.js';

/**
 * `run(input)` never rejects: a failure becomes `error` (a ShopError) and a toast. Pass
 * `isErrorInline` where the page shows `error` itself. `onSuccess` gets `(result, input)`.
 */
export function useAction(performAction, { successMessage, onSuccess, isErrorInline } = {}) {
  const queryClient = useQueryClient();
  const formatError = useErrorFormatter();
  const mutation = useMutation({
    // A write queued offline would run later, when the operator no longer expects it.
    networkMode: 'always',
    mutationFn: (input) => {
      if (!onlineManager.isOnline()) throw new ShopError(ErrorCode.OFFLINE);
      return performAction(input);
    },
    onSuccess: (result, input) => {
      if (successMessage) showToast(successMessage);
      onSuccess?.(result, input);
    },
    onError: (error) => {
      if (!isErrorInline) showToast(formatError(error), 'error');
    },
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: [POLLED_QUERY_KEY] });
    },
  });
  return {
    run: (input) => mutation.mutateAsync(input).catch(noop),
    reset: mutation.reset,
    result: mutation.data,
    isPending: mutation.isPending,
    error: mutation.error && toShopError(mutation.error),
  };
}

/** useAction for the server's operator action `actionName`. */
export function useOperatorAction(actionName, options) {
  const { runOperatorAction } = useServices();
  return useAction((input) => runOperatorAction(actionName, input), options);
}

// A JSON value on the device, shared by every component that names the same key.
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { isPersonalKey, readStoredValue, writeStoredValue } from '@/services/deviceStorage';

function getStoredQueryKey(key) {
  return [isPersonalKey(key) ? 'personal' : 'public', 'stored', key];
}

/** `setValue` takes a value, or a function of the stored value (null if there is none). */
export function useStoredValue(key, defaultValue = null) {
  const queryClient = useQueryClient();
  const { data, isPending } = useQuery({
    queryKey: getStoredQueryKey(key),
    queryFn: () => readStoredValue(key),
    staleTime: Infinity,
    networkMode: 'always',
    retry: false,
  });

  const setValue = useCallback(
    (update) => {
      const storedValue = queryClient.getQueryData(getStoredQueryKey(key));
      const value = typeof update === 'function' ? update(storedValue) : update;
      queryClient.setQueryData(getStoredQueryKey(key), value);
      return writeStoredValue(key, value);
    },
    [key, queryClient],
  );

  return { value: data ?? defaultValue, setValue, isLoaded: !isPending };
}

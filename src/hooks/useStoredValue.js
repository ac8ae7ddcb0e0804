// A JSON value on the device, shared by every component that names the same key.
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { isPersonalKey, readStoredValue, writeStoredValue } from '@/services/deviceStorage';

function getStoredQueryKey(key) {
  return [isPersonalKey(key) ? 'personal' : 'public', 'stored', key];
}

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
    (value) => {
      queryClient.setQueryData(getStoredQueryKey(key), value);
      return writeStoredValue(key, value);
    },
    [key, queryClient],
  );

  return { value: data ?? defaultValue, setValue, isLoaded: !isPending };
}

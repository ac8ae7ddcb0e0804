// Server state: the query cache, its stored copy, and the online and focus signals that it needs.
import { focusManager, onlineManager, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { watchOnlineState } from '@/services/onlineState';
import { createQueryCache } from '@/services/queryCache';
import { createPersistOptions } from '@/services/queryPersistence';
import { useAdapters } from './AdaptersContext';

const QueryContext = createContext(null);

function RestoreGate({ children }) {
  return useIsRestoring() ? null : children;
}

export function QueryProvider({ children }) {
  const adapters = useAdapters();
  const [queryCache] = useState(() => createQueryCache(adapters.backend));
  const [persistOptions] = useState(createPersistOptions);

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => watchOnlineState(adapters, setOnline));
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, [adapters]);

  return (
    <PersistQueryClientProvider client={queryCache.queryClient} persistOptions={persistOptions}>
      <QueryContext value={queryCache}>
        <RestoreGate>{children}</RestoreGate>
      </QueryContext>
    </PersistQueryClientProvider>
  );
}

export function useQueryCache() {
  return useContext(QueryContext);
}

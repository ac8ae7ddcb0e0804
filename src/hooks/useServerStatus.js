import { HOUR_MS } from '@showcart/domain';
import { useQuery } from '@tanstack/react-query';
import { useAdapters } from '@/context/AdaptersContext';
import { fetchServerStatus } from '@/services/serverStatus';

/** `data` is `{ clockOffsetMs, isSmsEnabled, isMediaEnabled }`. */
export function useServerStatus() {
  const { backend } = useAdapters();
  return useQuery({
    queryKey: ['public', 'serverStatus'],
    queryFn: () => fetchServerStatus(backend),
    staleTime: HOUR_MS,
    retry: true,
  });
}

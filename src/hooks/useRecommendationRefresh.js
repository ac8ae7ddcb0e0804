import { useIsFocused } from '@react-navigation/native';
import { getRecommendationInputKey, isRecommendationOutdated } from '@showcart/domain';
import { useQuery } from '@tanstack/react-query';
import { useAdapters } from '@/context/AdaptersContext';
import { refreshRecommendations } from '@/services/recommendations';

/**
 * Asks the server to rebuild `list` once it no longer reflects `shopper`, which is null for a guest.
 * It waits for the screen's focus, so a series of product views costs one call.
 */
export function useRecommendationRefresh(list, shopper) {
  const { backend } = useAdapters();
  const isFocused = useIsFocused();
  const inputKey = shopper && getRecommendationInputKey(shopper);

  async function requestRefresh() {
    const result = await refreshRecommendations(backend);
    // A listener reports the device's own write before the server has it. Throwing retries.
    if (result.inputKey !== inputKey) throw new Error('The list was built from an older inputKey');
    return result;
  }

  useQuery({
    queryKey: ['personal', 'recommendationRefresh', inputKey, shopper?.orders[0]?.id],
    queryFn: requestRefresh,
    enabled: isFocused && shopper !== null && isRecommendationOutdated(list, shopper),
    staleTime: 0,
  });
}

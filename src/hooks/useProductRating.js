import { summarizeRatings } from '@showcart/domain';
import { getRatingSource } from '@/services/feedback';
import { useFetchedQuery } from './useSourceQuery';

/** Returns `{ average, count, spread }`, or null while loading and for an unreviewed product. */
export function useProductRating(productId) {
  const { data: totals } = useFetchedQuery(getRatingSource(productId));
  return totals ? summarizeRatings(totals.countsByRating) : null;
}

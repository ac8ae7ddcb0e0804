// Coupons and card benefits. Each list may include entries that expired earlier today.
import { getDayStart } from '@showcart/domain';
import { getUnexpiredSource } from '@/services/catalogue';
import { useOwnCollection } from './useOwnCollection';
import { useFetchedQuery, useLiveQuery } from './useSourceQuery';
import { useTodayKey } from './useTime';

function useTodayStart() {
  return getDayStart(useTodayKey());
}

export function useCardDiscounts() {
  return useLiveQuery(getUnexpiredSource('cardDiscounts', useTodayStart()));
}

export function useInstalmentOffers() {
  return useLiveQuery(getUnexpiredSource('instalmentOffers', useTodayStart()));
}

/** Fetched, because every download changes `issuedCount` and would notify every listener. */
export function useDownloadableCoupons() {
  return useFetchedQuery(getUnexpiredSource('coupons', useTodayStart()));
}

/** The shopper's downloaded coupons, used ones included. */
export function useUnexpiredUserCoupons() {
  return useOwnCollection('userCoupons', { where: [['validTo', '>', useTodayStart()]] });
}

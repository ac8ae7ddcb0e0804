// Coupons to download, and the shopper's own.
import { getDayStart, getUserCouponState, listCouponOffers } from '@showcart/domain';
import { useAdapters } from '@/context/AdaptersContext';
import { useSession } from '@/context/SessionContext';
import { downloadCoupon, getUserCouponsSource } from '@/services/coupons';
import { useAction } from './useAction';
import { useLivePagedQuery } from './useLivePagedQuery';
import { useDownloadableCoupons, useUnexpiredUserCoupons } from './usePromotions';
import { useSignedInAction } from './useSignedInAction';
import { useBoundaryTime, useTodayKey } from './useTime';

function listExpiryTimes(coupons) {
  return coupons.map((coupon) => coupon.validTo);
}

/** `data` is the result of listCouponOffers. */
export function useCouponOffers() {
  const { data: coupons, error, refetch } = useDownloadableCoupons();
  // Not awaited: rows must stay mounted through sign-in for a guest's download to continue.
  const { data: userCoupons = [] } = useUnexpiredUserCoupons();
  const now = useBoundaryTime(listExpiryTimes([...(coupons ?? []), ...userCoupons]));
  return { data: coupons && listCouponOffers({ coupons, userCoupons, now }), error, refetch };
}

/** A guest signs in first. The caller shows `error`. */
export function useCouponDownload(couponId) {
  const { backend } = useAdapters();
  const action = useAction(() => downloadCoupon(backend, couponId), { isErrorInline: true });
  return { ...action, run: useSignedInAction(action.run) };
}

/** The shopper's coupons in `state`, paged. A coupon changes list at the second that it expires. */
export function useUserCoupons(state) {
  const { userId } = useSession();
  const { data: userCoupons = [] } = useUnexpiredUserCoupons();
  const now = useBoundaryTime([getDayStart(useTodayKey()), ...listExpiryTimes(userCoupons)]);
  const query = useLivePagedQuery(getUserCouponsSource(userId, state, now));
  // A stored copy of the list may predate an expiry.
  const data = query.data?.filter((coupon) => getUserCouponState(coupon, now) === state);
  return { ...query, data };
}

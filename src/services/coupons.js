// Downloading coupons, and the shopper's downloaded ones.

export const USER_COUPON_STATES = ['owned', 'used', 'expired'];

export function downloadCoupon(backend, couponId) {
  return backend.callFunction('downloadCoupon', { couponId });
}

/** The coupons in `state` at `now`. An expired coupon is stored as owned. */
export function getUserCouponsSource(userId, state, now) {
  const ownedFilter = ['state', '==', 'owned'];
  const filtersByState = {
    owned: [ownedFilter, ['validTo', '>', now]],
    used: [['state', '==', 'used']],
    expired: [ownedFilter, ['validTo', '<=', now]],
  };
  return {
    collection: `users/${userId}/userCoupons`,
    where: filtersByState[state],
    orderBy: [['validTo', state === 'owned' ? 'asc' : 'desc']],
  };
}

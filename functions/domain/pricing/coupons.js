// Coupon conditions and amounts.
import { applyPercent } from '../common/money.js';

/** Returns why `coupon` does not apply ("expired" or "minSpend"), or null if it does. */
export function getCouponRefusal(coupon, subtotal, now) {
  if (now >= coupon.validTo) return 'expired';
  if (subtotal < coupon.minSpend) return 'minSpend';
  return null;
}

/** `baseAmount` is the subtotal less the app discount. */
export function calculateCouponDiscount(coupon, baseAmount) {
  const amount = coupon.type === 'rate' ? applyPercent(baseAmount, coupon.value) : coupon.value;
  return Math.min(amount, coupon.maxDiscount ?? Infinity, baseAmount);
}

/** "expired" is never stored: it derives from `validTo`. */
export function getUserCouponState(userCoupon, now) {
  return userCoupon.state === 'owned' && now >= userCoupon.validTo ? 'expired' : userCoupon.state;
}

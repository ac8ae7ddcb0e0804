// The price formula. The app displays its result and the server charges it.
import { ErrorCode, ShopError } from '../common/errors.js';
import { MAX_ORDER_LINES, MAX_ORDER_SUBTOTAL } from '../common/limits.js';
import { applyPercent } from '../common/money.js';
import { findBestCardDiscount } from './cardDiscounts.js';
import { calculateCouponDiscount, getCouponRefusal } from './coupons.js';
import { assertValidLines, calculateSubtotal } from './lines.js';

export const APP_DISCOUNT_PERCENT = 10;
export const POINTS_ACCRUAL_PERCENT = 10;

/**
 * Prices `lines` ({ productId, unitPrice, quantity }) at time `now`.
 * Throws INVALID_INPUT, ORDER_TOO_LARGE, COUPON_NOT_APPLICABLE or POINTS_EXCEEDED.
 */
export function priceOrder({
  lines,
  coupon = null,
  cardDiscounts = [],
  issuer = null,
  pointsUsed = 0,
  pointsBalance = 0,
  now,
}) {
  assertValidLines(lines);
  if (!Number.isInteger(pointsUsed) || pointsUsed < 0) {
    throw new ShopError(ErrorCode.INVALID_INPUT, { path: 'pointsUsed' });
  }

  const subtotal = calculateSubtotal(lines);
  if (lines.length > MAX_ORDER_LINES || subtotal > MAX_ORDER_SUBTOTAL) {
    throw new ShopError(ErrorCode.ORDER_TOO_LARGE, { lineCount: lines.length, subtotal });
  }
  const appDiscount = applyPercent(subtotal, APP_DISCOUNT_PERCENT);

  const couponRefusal = coupon && getCouponRefusal(coupon, subtotal, now);
  if (couponRefusal)
    throw new ShopError(ErrorCode.COUPON_NOT_APPLICABLE, { reason: couponRefusal });
  const couponDiscount = coupon ? calculateCouponDiscount(coupon, subtotal - appDiscount) : 0;

  const remainder = subtotal - appDiscount - couponDiscount;
  const bestCardDiscount = findBestCardDiscount({ cardDiscounts, issuer, lines, remainder, now });
  const cardDiscount = bestCardDiscount?.amount ?? 0;

  const amountBeforePoints = remainder - cardDiscount;
  const maxPoints = Math.min(pointsBalance, amountBeforePoints);
  if (pointsUsed > maxPoints) throw new ShopError(ErrorCode.POINTS_EXCEEDED, { maxPoints });

  const total = amountBeforePoints - pointsUsed;
  return {
    subtotal,
    appDiscount,
    couponDiscount,
    cardDiscount,
    cardDiscountId: bestCardDiscount?.id ?? null,
    pointsUsed,
    maxPoints,
    total,
    pointsEarned: applyPercent(total, POINTS_ACCRUAL_PERCENT),
  };
}

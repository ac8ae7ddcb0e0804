// A shopper's price with their best coupon and default card. Product, Cart and Checkout all show it.
import { MAX_ORDER_LINES, MAX_ORDER_SUBTOTAL, MIN_CHARGE_AMOUNT } from '../common/limits.js';
import { listInstalmentMonths } from '../pricing/cardDiscounts.js';
import { getCouponRefusal, getUserCouponState } from '../pricing/coupons.js';
import { calculateSubtotal } from '../pricing/lines.js';
import { priceOrder } from '../pricing/priceOrder.js';

/** Lists each owned coupon with its amount or refusal: largest first, then soonest to expire. */
function rankCoupons({ userCoupons, lines, now }) {
  return userCoupons
    .filter((coupon) => getUserCouponState(coupon, now) === 'owned')
    .map((coupon) => {
      const refusal = getCouponRefusal(coupon, calculateSubtotal(lines), now);
      const amount = refusal ? 0 : priceOrder({ lines, coupon, now }).couponDiscount;
      return { coupon, refusal, amount };
    })
    .sort(
      (first, second) =>
        second.amount - first.amount || first.coupon.validTo - second.coupon.validTo,
    );
}

function selectCoupon(couponOffers, couponId) {
  if (couponId === null) return null;
  const coupons = couponOffers.filter((offer) => !offer.refusal).map((offer) => offer.coupon);
  return coupons.find((coupon) => coupon.id === couponId) ?? coupons[0] ?? null;
}

function findDefaultPaymentMethod(paymentMethods) {
  return paymentMethods.find((method) => method.isDefault) ?? paymentMethods[0] ?? null;
}

/**
 * `choices` is `{ couponId, paymentMethodId, points, instalmentMonths }`. An absent or outdated
 * choice takes its default; a null `couponId` means no coupon. Returns null for an empty or
 * oversized order.
 */
export function quoteOrder({
  lines,
  userCoupons,
  paymentMethods,
  cardDiscounts,
  instalmentOffers,
  pointsBalance,
  choices = {},
  now,
}) {
  const isOversized =
    lines.length > MAX_ORDER_LINES || calculateSubtotal(lines) > MAX_ORDER_SUBTOTAL;
  if (lines.length === 0 || isOversized) return null;

  const couponOffers = rankCoupons({ userCoupons, lines, now });
  const coupon = selectCoupon(couponOffers, choices.couponId);
  const paymentMethod =
    paymentMethods.find((method) => method.id === choices.paymentMethodId) ??
    findDefaultPaymentMethod(paymentMethods);
  const issuer = paymentMethod?.issuer;

  const priceInput = { lines, coupon, cardDiscounts, issuer, pointsBalance, now };
  const pointsUsed = Math.min(choices.points ?? 0, priceOrder(priceInput).maxPoints);
  const breakdown = priceOrder({ ...priceInput, pointsUsed });

  const cardOffers = paymentMethods.map((method) => ({
    paymentMethod: method,
    amount: priceOrder({ ...priceInput, issuer: method.issuer }).cardDiscount,
  }));
  const [bestCardOffer] = [...cardOffers].sort((first, second) => second.amount - first.amount);
  const instalmentOptions = listInstalmentMonths({
    instalmentOffers,
    issuer,
    total: breakdown.total,
    now,
  });

  return {
    breakdown,
    coupon,
    couponOffers,
    paymentMethod,
    cardOffers,
    cardDiscount: cardDiscounts.find(({ id }) => id === breakdown.cardDiscountId) ?? null,
    betterCardOffer: bestCardOffer?.amount > breakdown.cardDiscount ? bestCardOffer : null,
    instalmentOptions,
    instalmentMonths: instalmentOptions.includes(choices.instalmentMonths)
      ? choices.instalmentMonths
      : 0,
  };
}

export function isBelowMinimumCharge(total) {
  return total > 0 && total < MIN_CHARGE_AMOUNT;
}

/** Returns the points that bring a total under the card minimum to 0 or to that minimum, or null. */
export function suggestPointsAdjustment({ total, pointsUsed, maxPoints }) {
  if (maxPoints === pointsUsed + total) return maxPoints;
  const reducedPoints = pointsUsed + total - MIN_CHARGE_AMOUNT;
  return reducedPoints >= 0 ? reducedPoints : null;
}

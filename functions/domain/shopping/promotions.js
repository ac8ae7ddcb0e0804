// Which coupons and card benefits a shopper is offered, and in what order.
import { applyPercent } from '../common/money.js';
import { isWithinPeriod } from '../common/time.js';
import { ISSUERS } from '../pricing/cardDiscounts.js';
import { calculateCouponDiscount } from '../pricing/coupons.js';
import { APP_DISCOUNT_PERCENT } from '../pricing/priceOrder.js';

/**
 * Returns the unexpired, unused `coupons`, each with `isOwned` and `isObtainable`. An owned one
 * has the terms that it was downloaded with. Those that are all claimed come last.
 */
export function listCouponOffers({ coupons, userCoupons, now }) {
  return coupons
    .map((coupon) => {
      const userCoupon = userCoupons.find(({ id }) => id === coupon.id);
      const isOwned = Boolean(userCoupon);
      const isObtainable = isOwned || coupon.issuedCount < coupon.totalQuantity;
      return { ...coupon, ...userCoupon, isOwned, isObtainable };
    })
    .filter((offer) => now < offer.validTo && offer.state !== 'used')
    .sort((first, second) => Number(second.isObtainable) - Number(first.isObtainable));
}

/** Sorts `offers` by what each would take off `subtotal`, largest first. */
export function rankCouponOffers(offers, subtotal) {
  const baseAmount = subtotal - applyPercent(subtotal, APP_DISCOUNT_PERCENT);
  function calculateSaving(offer) {
    const isUsable = offer.isObtainable && subtotal >= offer.minSpend;
    return isUsable ? calculateCouponDiscount(offer, baseAmount) : 0;
  }
  return [...offers].sort((first, second) => calculateSaving(second) - calculateSaving(first));
}

/** Groups the benefits valid at `now` by issuer. The issuers in `ownIssuers` come first. */
export function groupCardBenefits({ cardDiscounts, instalmentOffers, ownIssuers, now }) {
  return ISSUERS.map((issuer) => {
    const isOffered = (benefit) =>
      benefit.issuer === issuer && isWithinPeriod(now, benefit.validFrom, benefit.validTo);
    return {
      issuer,
      isOwn: ownIssuers.includes(issuer),
      cardDiscounts: cardDiscounts.filter(isOffered),
      instalmentOffers: instalmentOffers.filter(isOffered),
    };
  })
    .filter((group) => group.cardDiscounts.length + group.instalmentOffers.length > 0)
    .sort((first, second) => Number(second.isOwn) - Number(first.isOwn));
}

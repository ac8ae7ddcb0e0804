// Coupon download: one per shopper, up to the coupon's total quantity.
import { pick } from 'es-toolkit';
import { commitInGroup } from '../core/groupCommit.js';
import { getUserRef } from '../core/users.js';
import { ErrorCode, ShopError } from '../domain/index.js';

// Copied at download, so a later edit does not change a coupon that a shopper owns.
const TERM_FIELDS = [
  'title',
  'translations',
  'type',
  'value',
  'minSpend',
  'maxDiscount',
  'validTo',
];

export function getUserCouponRef(db, userId, couponId) {
  return getUserRef(db, userId).collection('userCoupons').doc(couponId);
}

function getRefusalCode(coupon, userCoupon, now) {
  if (userCoupon) return ErrorCode.ALREADY_OWNED;
  if (!coupon) return ErrorCode.NOT_FOUND;
  if (now >= coupon.validTo) return ErrorCode.COUPON_EXPIRED;
  if (coupon.issuedCount >= coupon.totalQuantity) return ErrorCode.ALL_CLAIMED;
  return null;
}

export async function downloadCoupon({ db, getNow }, { userId }, { couponId }) {
  const userCouponRef = getUserCouponRef(db, userId, couponId);
  const { refusalCode } = await commitInGroup(db, {
    counterRef: db.collection('coupons').doc(couponId),
    recordRef: userCouponRef,
    applyRequest(transaction, coupon, userCoupon) {
      const result = { refusalCode: getRefusalCode(coupon, userCoupon, getNow()) };
      if (result.refusalCode) return { result };
      transaction.create(userCouponRef, {
        ...pick(coupon, TERM_FIELDS),
        state: 'owned',
        downloadedAt: getNow(),
        usedOrderId: null,
      });
      return { counterChanges: { issuedCount: coupon.issuedCount + 1 }, result };
    },
  });
  if (refusalCode) throw new ShopError(refusalCode);
}

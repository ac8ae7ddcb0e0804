// Creates, changes and ends coupons, card discounts and instalment offers.
import { uniq } from 'es-toolkit';
import { requireDocument } from '../core/documents.js';
import { ErrorCode, getIssuerName, ShopError } from '../domain/index.js';
import { listChanges } from '../operator/activity.js';
import { readAtRevision } from '../operator/revisions.js';

function describePromotion({ title, issuer }) {
  return title ?? getIssuerName(issuer, 'en');
}

/** `getServerFields(previous)` returns the fields that an operator cannot set, or throws. */
function savePromotion(collectionRef, { id, revision, ...fields }, getServerFields) {
  const promotionRef = collectionRef.doc(id);
  return collectionRef.firestore.runTransaction(async (transaction) => {
    const previous = await readAtRevision(promotionRef, revision, transaction);
    const promotion = { ...fields, ...getServerFields?.(previous), revision: revision + 1 };
    transaction.set(promotionRef, promotion);
    return {
      activity: {
        subject: describePromotion(promotion),
        changes: listChanges(previous, fields),
        isCreation: !previous,
      },
    };
  });
}

export function saveCoupon({ db }, caller, coupon) {
  return savePromotion(db.collection('coupons'), coupon, (previous) => {
    const issuedCount = previous?.issuedCount ?? 0;
    if (coupon.totalQuantity < issuedCount) {
      throw new ShopError(ErrorCode.INVALID_INPUT, { reason: 'belowIssued', issuedCount });
    }
    return { issuedCount };
  });
}

export function saveCardDiscount({ db }, caller, cardDiscount) {
  return savePromotion(db.collection('cardDiscounts'), cardDiscount);
}

export function saveInstalmentOffer({ db }, caller, offer) {
  const months = uniq(offer.months).sort((first, second) => first - second);
  return savePromotion(db.collection('instalmentOffers'), { ...offer, months });
}

export function endPromotion({ db, getNow }, caller, { collection, id }) {
  const promotionRef = db.collection(collection).doc(id);
  return db.runTransaction(async (transaction) => {
    const promotion = await requireDocument(promotionRef, transaction);
    const validTo = Math.min(promotion.validTo, getNow());
    transaction.update(promotionRef, { validTo, revision: promotion.revision + 1 });
    return { activity: { subject: describePromotion(promotion) } };
  });
}

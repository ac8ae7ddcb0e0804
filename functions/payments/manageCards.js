// The default card and card removal. A shopper with cards has exactly one default.
import { maxBy } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { readDocument, readQuery, requireDocument } from '../core/documents.js';
import { getUserRef } from '../core/users.js';
import { ErrorCode, ShopError } from '../domain/index.js';
import { getOrderRef } from '../orders/orderDocument.js';
import { getBillingKeysRef, getPaymentMethodsRef } from './paymentRefs.js';
import { addCardDeletion, completeRevocation } from './revokeBillingKeys.js';

export async function setDefaultCard({ db }, { userId }, { paymentMethodId }) {
  const cardsRef = getPaymentMethodsRef(db, userId);
  await db.runTransaction(async (transaction) => {
    const cards = await readQuery(cardsRef, transaction);
    if (!cards.some((card) => card.id === paymentMethodId)) {
      throw new ShopError(ErrorCode.NOT_FOUND, { collection: cardsRef.id });
    }
    for (const card of cards) {
      const isDefault = card.id === paymentMethodId;
      if (card.isDefault !== isDefault) transaction.update(cardsRef.doc(card.id), { isDefault });
    }
  });
}

async function assertNoPendingOrderOnCard(db, transaction, userId, paymentMethodId) {
  const { openOrderId } = await readDocument(getUserRef(db, userId), transaction);
  if (!openOrderId) return;
  const order = await readDocument(getOrderRef(db, openOrderId), transaction);
  if (order.status === 'pending' && order.paymentMethodId === paymentMethodId) {
    throw new ShopError(ErrorCode.CARD_IN_USE, { orderId: order.id });
  }
}

export async function removeCard(context, { userId }, { paymentMethodId }) {
  const { db } = context;
  const cardsRef = getPaymentMethodsRef(db, userId);
  const revocation = await db.runTransaction(async (transaction) => {
    await assertNoPendingOrderOnCard(db, transaction, userId, paymentMethodId);
    const billingKeyRef = getBillingKeysRef(db, userId).doc(paymentMethodId);
    const billingKey = await requireDocument(billingKeyRef, transaction);
    const cards = await readQuery(cardsRef, transaction);

    const otherCards = cards.filter((card) => card.id !== paymentMethodId);
    if (otherCards.length > 0 && !otherCards.some((card) => card.isDefault)) {
      const newestCard = maxBy(otherCards, (card) => card.createdAt);
      transaction.update(cardsRef.doc(newestCard.id), { isDefault: true });
    }
    // Order creation is guarded by the user document, so this makes a concurrent Pay reread the card.
    transaction.update(getUserRef(db, userId), { removedCardCount: FieldValue.increment(1) });
    return addCardDeletion(db, transaction, userId, billingKey);
  });
  await completeRevocation(context, revocation);
}

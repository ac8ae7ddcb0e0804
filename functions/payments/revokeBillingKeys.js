// Deletes billing keys at the gateway. A revocation is stored first, so the sweep can retry it.
import { readQuery } from '../core/documents.js';
import { getBillingKeysRef, getPaymentMethodsRef } from './paymentRefs.js';

export function getRevocationsRef(db) {
  return db.collection('billingKeyRevocations');
}

/** Adds a revocation to `writer` (a transaction or batch) and returns it. */
export function addRevocation(db, writer, gatewayBillingKey) {
  const revocationRef = getRevocationsRef(db).doc();
  writer.create(revocationRef, { gatewayBillingKey });
  return { id: revocationRef.id, gatewayBillingKey };
}

/** Adds the deletion of a card to `writer`, and returns the revocation of its `billingKey`. */
export function addCardDeletion(db, writer, userId, billingKey) {
  writer.delete(getPaymentMethodsRef(db, userId).doc(billingKey.id));
  writer.delete(getBillingKeysRef(db, userId).doc(billingKey.id));
  return addRevocation(db, writer, billingKey.gatewayBillingKey);
}

/** Never rejects: a revocation that fails stays stored. */
export async function completeRevocation({ db, gateway, logger }, revocation) {
  try {
    await gateway.deleteBillingKey(revocation.gatewayBillingKey);
    await getRevocationsRef(db).doc(revocation.id).delete();
  } catch (error) {
    logger.warn(`Billing key revocation ${revocation.id} failed and will be retried`, error);
  }
}

/** Removes every card of `userId`. Idempotent, and succeeds while the gateway is unavailable. */
export async function revokeBillingKeys(context, userId) {
  const { db } = context;
  const billingKeys = await readQuery(getBillingKeysRef(db, userId));
  const batch = db.batch();
  const revocations = billingKeys.map((key) => addCardDeletion(db, batch, userId, key));
  await batch.commit();
  await Promise.all(revocations.map((revocation) => completeRevocation(context, revocation)));
}

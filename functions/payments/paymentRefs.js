// Where a shopper's PIN and cards are stored. No client can read the PIN or a billing key.
import { getUserRef } from '../core/users.js';

export function getPinCredentialRef(db, userId) {
  return getUserRef(db, userId).collection('private').doc('pin');
}

export function getPaymentMethodsRef(db, userId) {
  return getUserRef(db, userId).collection('paymentMethods');
}

/** A billing key has the id of its payment method. */
export function getBillingKeysRef(db, userId) {
  return getUserRef(db, userId).collection('billingKeys');
}

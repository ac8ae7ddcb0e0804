// Card registration through the gateway's hosted form. The card number never reaches this server.
import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { readDocuments, readQuery } from '../core/documents.js';
import { enforceRateLimit } from '../core/rateLimit.js';
import { assertActiveUser, getUserRef } from '../core/users.js';
import {
  ErrorCode,
  HOUR_MS,
  ISSUERS,
  MAX_PAYMENT_METHODS,
  MINUTE_MS,
  ShopError,
} from '../domain/index.js';
import { getBillingKeysRef, getPaymentMethodsRef } from './paymentRefs.js';
import { addRevocation, completeRevocation } from './revokeBillingKeys.js';

const REGISTRATION_LIFETIME_MS = 30 * MINUTE_MS;
const REGISTRATION_RATE_LIMIT = { name: 'cardRegistration', maxCount: 20, windowMs: HOUR_MS };

function getRegistrationRef(db, userId, registrationId) {
  return getUserRef(db, userId).collection('cardRegistrations').doc(registrationId);
}

function assertBelowCardLimit(cards) {
  if (cards.length >= MAX_PAYMENT_METHODS) {
    throw new ShopError(ErrorCode.LIMIT_EXCEEDED, { max: MAX_PAYMENT_METHODS });
  }
}

/** `registrationId` is the single-use value that binds the form's token to this user. */
export async function beginCardRegistration(context, { userId }, { language }) {
  const { db, gateway, getNow } = context;
  await enforceRateLimit(context, REGISTRATION_RATE_LIMIT, userId);
  assertBelowCardLimit(await readQuery(getPaymentMethodsRef(db, userId)));

  const registrationId = randomUUID();
  const expireAt = Timestamp.fromMillis(getNow() + REGISTRATION_LIFETIME_MS);
  await getRegistrationRef(db, userId, registrationId).create({ expireAt });
  return { registrationId, formUrl: gateway.buildCardFormUrl({ registrationId, language }) };
}

function storeCard({ db, getNow }, userId, registrationId, card) {
  const registrationRef = getRegistrationRef(db, userId, registrationId);
  const cardsRef = getPaymentMethodsRef(db, userId);
  return db.runTransaction(async (transaction) => {
    const refs = [getUserRef(db, userId), registrationRef];
    const [user, registration] = await readDocuments(transaction, refs);
    assertActiveUser(user);
    if (!registration) throw new ShopError(ErrorCode.CARD_REGISTRATION_FAILED);
    const cards = await readQuery(cardsRef, transaction);
    assertBelowCardLimit(cards);

    // A renewed card keeps its number, and its expired registration must not stay the default.
    const issuer = ISSUERS.includes(card.issuer) ? card.issuer : null;
    const renewedDefault = cards.find(
      (stored) => stored.isDefault && stored.issuer === issuer && stored.last4 === card.last4,
    );
    if (renewedDefault) transaction.update(cardsRef.doc(renewedDefault.id), { isDefault: false });

    transaction.delete(registrationRef);
    transaction.create(getBillingKeysRef(db, userId).doc(registrationId), {
      gatewayBillingKey: card.billingKey,
    });
    transaction.create(cardsRef.doc(registrationId), {
      issuer,
      cardBrand: card.cardBrand,
      last4: card.last4,
      isDefault: cards.length === 0 || Boolean(renewedDefault),
      createdAt: getNow(),
    });
  });
}

async function revokeUnstoredKey(context, billingKey) {
  const batch = context.db.batch();
  const revocation = addRevocation(context.db, batch, billingKey);
  await batch.commit();
  await completeRevocation(context, revocation);
}

/** The card takes the registration's id, so a repeated request returns the same card. */
export async function registerCard(context, { userId }, { registrationId, token }) {
  const { db, gateway, getNow } = context;
  const [registration, storedCard] = await readDocuments(db, [
    getRegistrationRef(db, userId, registrationId),
    getPaymentMethodsRef(db, userId).doc(registrationId),
  ]);
  if (storedCard) return { paymentMethodId: storedCard.id };
  if (!registration || getNow() >= registration.expireAt.toMillis()) {
    throw new ShopError(ErrorCode.CARD_REGISTRATION_FAILED);
  }

  const card = await gateway.issueBillingKey({ registrationId, token });
  if (!card) throw new ShopError(ErrorCode.CARD_REGISTRATION_FAILED);
  try {
    await storeCard(context, userId, registrationId, card);
  } catch (error) {
    // After any other error the commit may have been applied, and the key must stay valid.
    if (error instanceof ShopError) await revokeUnstoredKey(context, card.billingKey);
    throw error;
  }
  return { paymentMethodId: registrationId };
}

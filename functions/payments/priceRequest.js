// Prices a Pay request from the server's own documents and clock.
import { pick } from 'es-toolkit';
import { readDocuments, readQuery } from '../core/documents.js';
import {
  calculateUnitPrice,
  ErrorCode,
  findLiveSlot,
  findOption,
  findSlotOffer,
  listInstalmentMonths,
  MIN_CHARGE_AMOUNT,
  priceOrder,
  ShopError,
  toProductSummary,
} from '../domain/index.js';
import { assertStockItem, getStockRef } from '../stock/stockItems.js';

// Slots never overlap, so only the first that has not ended can be live.
function readCurrentSlots(db, now) {
  return readQuery(db.collection('slots').where('endAt', '>', now).orderBy('endAt').limit(1));
}

function readCardBenefits(collectionRef, issuer, now) {
  if (!issuer) return [];
  return readQuery(collectionRef.where('issuer', '==', issuer).where('validTo', '>', now));
}

async function readLineDocuments(db, lines) {
  const documents = await readDocuments(db, [
    ...lines.map((line) => db.collection('products').doc(line.productId)),
    ...lines.map((line) => getStockRef(db, line)),
  ]);
  return lines.map((line, index) => ({
    line,
    product: documents[index],
    stock: documents[lines.length + index],
  }));
}

// Only the reservation decides who gets a unit. This spares the rest a PIN hash and an order.
function assertLineAvailable({ line, product, stock }) {
  assertStockItem(product, line.optionId);
  const available = product.status === 'ended' ? 0 : (stock?.available ?? 0);
  if (available < line.quantity) {
    const { productId, optionId } = line;
    throw new ShopError(ErrorCode.SOLD_OUT, { productId, optionId, available });
  }
}

function buildOrderItem({ line, product }, slots, now) {
  const option = findOption(product, line.optionId);
  const liveSlot = findLiveSlot(slots, now);
  return {
    ...line,
    unitPrice: calculateUnitPrice({ product, option, slots, now }),
    productCode: product.code,
    slotId: liveSlot && findSlotOffer(liveSlot, product.id) ? liveSlot.id : null,
    product: toProductSummary(product),
    option: option && pick(option, ['label', 'translations']),
  };
}

function assertPayable(request, breakdown, offeredMonths) {
  if (breakdown.total !== request.expectedTotal || breakdown.pointsUsed !== request.pointsUsed) {
    throw new ShopError(ErrorCode.PRICE_CHANGED, { breakdown });
  }
  if (breakdown.total > 0 && breakdown.total < MIN_CHARGE_AMOUNT) {
    throw new ShopError(ErrorCode.AMOUNT_TOO_SMALL, { min: MIN_CHARGE_AMOUNT });
  }
  if (request.instalmentMonths > 0 && !offeredMonths.includes(request.instalmentMonths)) {
    throw new ShopError(ErrorCode.INSTALMENT_NOT_AVAILABLE);
  }
}

/** Returns `{ items, breakdown, pricedAt }`, or throws why `request` cannot be paid as agreed. */
export async function priceRequest({ db, getNow }, request, { user, card, coupon }) {
  const now = getNow();
  const { issuer } = card;
  const [lineDocuments, slots, cardDiscounts, instalmentOffers] = await Promise.all([
    readLineDocuments(db, request.lines),
    readCurrentSlots(db, now),
    readCardBenefits(db.collection('cardDiscounts'), issuer, now),
    request.instalmentMonths > 0
      ? readCardBenefits(db.collection('instalmentOffers'), issuer, now)
      : [],
  ]);
  lineDocuments.forEach(assertLineAvailable);

  const items = lineDocuments.map((documents) => buildOrderItem(documents, slots, now));
  const { pointsBalance } = user;
  const priceInput = { lines: items, coupon, cardDiscounts, issuer, pointsBalance, now };
  // After a price drop the points can exceed what is left to pay, which is PRICE_CHANGED too.
  const pointsUsed = Math.min(request.pointsUsed, priceOrder(priceInput).maxPoints);
  const breakdown = priceOrder({ ...priceInput, pointsUsed });
  const { total } = breakdown;
  assertPayable(request, breakdown, listInstalmentMonths({ instalmentOffers, issuer, total, now }));
  return { items, breakdown, pricedAt: now };
}

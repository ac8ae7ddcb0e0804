// Card benefits: instant discounts and interest-free instalments.
import { MIN_INSTALMENT_AMOUNT } from '../common/limits.js';
import { applyPercent, prorateAmount } from '../common/money.js';
import { isWithinPeriod } from '../common/time.js';
import { calculateSubtotal } from './lines.js';

const ISSUER_NAMES = {
  shinhan: { en: 'Shinhan', ko: '신한카드' },
  kb: { en: 'KB Kookmin', ko: 'KB국민카드' },
  samsung: { en: 'Samsung', ko: '삼성카드' },
  hyundai: { en: 'Hyundai', ko: '현대카드' },
  lotte: { en: 'Lotte', ko: '롯데카드' },
  hana: { en: 'Hana', ko: '하나카드' },
  woori: { en: 'Woori', ko: '우리카드' },
  nh: { en: 'NH Nonghyup', ko: 'NH농협카드' },
  bc: { en: 'BC', ko: 'BC카드' },
};
const UNKNOWN_ISSUER_NAME = { en: 'Card', ko: '카드' };

export const ISSUERS = Object.keys(ISSUER_NAMES);

export function getIssuerName(issuer, language) {
  return (ISSUER_NAMES[issuer] ?? UNKNOWN_ISSUER_NAME)[language];
}

export function coversProduct(cardDiscount, productId) {
  return !cardDiscount.productIds?.length || cardDiscount.productIds.includes(productId);
}

/** `remainder` is the subtotal less the app and coupon discounts. Returns 0 if it does not apply. */
function calculateCardDiscount({ cardDiscount, lines, remainder, now }) {
  if (!isWithinPeriod(now, cardDiscount.validFrom, cardDiscount.validTo)) return 0;
  const coveredLines = lines.filter((line) => coversProduct(cardDiscount, line.productId));
  const coveredSubtotal = calculateSubtotal(coveredLines);
  if (coveredSubtotal === 0 || coveredSubtotal < cardDiscount.minSpend) return 0;
  const baseAmount = prorateAmount(remainder, coveredSubtotal, calculateSubtotal(lines));
  return Math.min(applyPercent(baseAmount, cardDiscount.rate), cardDiscount.maxAmount);
}

/** Returns `{ id, amount }` of the largest discount in won for `issuer`, or null. */
export function findBestCardDiscount({ cardDiscounts, issuer, lines, remainder, now }) {
  let best = null;
  for (const cardDiscount of cardDiscounts) {
    if (!issuer || cardDiscount.issuer !== issuer) continue;
    const amount = calculateCardDiscount({ cardDiscount, lines, remainder, now });
    if (amount > (best?.amount ?? 0)) best = { id: cardDiscount.id, amount };
  }
  return best;
}

/** Returns the interest-free month counts that `issuer` offers on `total`, ascending. */
export function listInstalmentMonths({ instalmentOffers, issuer, total, now }) {
  if (total < MIN_INSTALMENT_AMOUNT) return [];
  const months = instalmentOffers
    .filter((offer) => offer.issuer === issuer)
    .filter((offer) => isWithinPeriod(now, offer.validFrom, offer.validTo))
    .flatMap((offer) => offer.months);
  return [...new Set(months)].sort((first, second) => first - second);
}

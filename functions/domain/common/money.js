// Integer arithmetic and formatting for amounts in whole won.

const BASIS_POINTS_PER_UNIT = 10_000;

/** Returns floor(amount * numerator / denominator), exact even where the product exceeds 2^53. */
export function prorateAmount(amount, numerator, denominator) {
  return Number((BigInt(amount) * BigInt(numerator)) / BigInt(denominator));
}

/** Returns `percent` of `amount`, floored. `percent` has at most two decimals. */
export function applyPercent(amount, percent) {
  return prorateAmount(amount, Math.round(percent * 100), BASIS_POINTS_PER_UNIT);
}

const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value) {
  return numberFormat.format(value);
}

export function formatWon(amount, language) {
  const sign = amount < 0 ? '−' : '';
  const digits = formatNumber(Math.abs(amount));
  return language === 'ko' ? `${sign}${digits}원` : `${sign}₩${digits}`;
}

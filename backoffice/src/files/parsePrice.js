// Prices as spreadsheets and people write them.
import { MAX_ORDER_SUBTOTAL, MIN_CHARGE_AMOUNT } from '@showcart/domain';
import { sum } from 'es-toolkit';
import { FileFault } from './FileFault.js';

// Korean code pages store the won sign at the backslash's code point.
const CURRENCY_PATTERN = /^(₩|\\|KRW)\s*|\s*(₩|원|won|KRW)$/gi;
// Won has no fractions, so a separator before exactly three digits is a thousands separator.
const GROUPED_PATTERN = /^([1-9]\d{0,2}([,. '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,]00?)?$/;
const PLAIN_PATTERN = /^\d+(\.00?)?$|^\d(\.\d+)?e\+?\d+$/i;
const KOREAN_UNITS_PATTERN =
  /^(?=.*[만천])(?:(\d+(?:\.\d{1,4})?)만)? ?(?:(\d)천)? ?(?:(\d)백|((?:\d,?)?\d{3}))?$/;
// The value of each group of KOREAN_UNITS_PATTERN.
const KOREAN_UNIT_VALUES = [10_000, 1000, 100, 1];

function readAmount(text) {
  const [, groupedDigits] = text.match(GROUPED_PATTERN) ?? [];
  if (groupedDigits) return Number(groupedDigits.replace(/\D/g, ''));
  if (PLAIN_PATTERN.test(text)) return Number(text);
  const unitCounts = text.match(KOREAN_UNITS_PATTERN)?.slice(1);
  if (!unitCounts) return null;
  const amounts = unitCounts.map(
    (count = '0', index) => Number(count.replace(',', '')) * KOREAN_UNIT_VALUES[index],
  );
  return Math.round(sum(amounts));
}

/** Returns whole won, or null for an empty cell or a dash. */
export function parsePrice(text) {
  if (/^\p{Pd}?$/u.test(text)) return null;
  const amount = readAmount(text.replace(CURRENCY_PATTERN, ''));
  if (!Number.isInteger(amount) || amount < MIN_CHARGE_AMOUNT || amount > MAX_ORDER_SUBTOTAL) {
    throw new FileFault('invalidPrice', { text, min: MIN_CHARGE_AMOUNT, max: MAX_ORDER_SUBTOTAL });
  }
  return amount;
}

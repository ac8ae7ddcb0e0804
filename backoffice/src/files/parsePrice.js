// Prices as spreadsheets and people write them.
import { MAX_ORDER_SUBTOTAL, MIN_CHARGE_AMOUNT } from '@showcart/domain';
import { FileFault } from './FileFault.js';

// Korean code pages store the won sign at the backslash's code point.
const CURRENCY_PATTERN = /^(₩|\\|KRW)\s*|\s*(₩|원|won|KRW)$/gi;
// Won has no fractions, so a separator before exactly three digits is a thousands separator.
const GROUPED_PATTERN = /^([1-9]\d{0,2}([,. '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,]00?)?$/;
const PLAIN_PATTERN = /^\d+(\.00?)?$|^\d(\.\d+)?e\+?\d+$/i;
const KOREAN_UNITS_PATTERN = /^(\d+(?:\.\d{1,4})?)만\s*(?:(\d)천|(\d,?\d{3}))?$/;

function readAmount(text) {
  const [, groupedDigits] = text.match(GROUPED_PATTERN) ?? [];
  if (groupedDigits) return Number(groupedDigits.replace(/\D/g, ''));
  if (PLAIN_PATTERN.test(text)) return Number(text);
  const [, tenThousands, thousands = '0', units = '0'] = text.match(KOREAN_UNITS_PATTERN) ?? [];
  return (
    Math.round(Number(tenThousands) * 10_000) +
    Number(thousands) * 1000 +
    Number(units.replace(',', ''))
  );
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

// Canonical forms of phone numbers and e-mail addresses, so two spellings compare equal.
// The smaller metadata sets check only lengths, and accept a Korean number with digits missing.
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

const DEFAULT_COUNTRY = 'KR';

/** Returns `text` in E.164, or null if it is not a valid number. */
export function normalizePhone(text) {
  if (typeof text !== 'string') return null;
  const phoneNumber = parsePhoneNumberFromString(text.normalize('NFKC'), DEFAULT_COUNTRY);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Formats a Korean number nationally and any other internationally. Invalid text is unchanged. */
export function formatPhone(text) {
  const normalizedPhone = normalizePhone(text);
  if (!normalizedPhone) return text;
  const phoneNumber = parsePhoneNumberFromString(normalizedPhone);
  return phoneNumber.country === DEFAULT_COUNTRY
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}

export function normalizeEmail(text) {
  return text.normalize('NFKC').trim().toLowerCase();
}

export function formatPostalAddress({ postalCode, line1, line2 }) {
  return `${[line1, line2].filter(Boolean).join(', ')} (${postalCode})`;
}

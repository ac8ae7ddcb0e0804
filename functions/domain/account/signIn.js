// Sign-in codes, and their destinations: an e-mail address or a phone number.
import { object, string } from 'yup';
import { formatPhone, normalizeEmail, normalizePhone } from '../common/contact.js';
import { LANGUAGES } from '../common/text.js';
import { MINUTE_MS } from '../common/time.js';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 5 * MINUTE_MS;

const MAX_DESTINATION_LENGTH = 254;

const emailField = string()
  .transform(normalizeEmail)
  .required('validation:email')
  .max(MAX_DESTINATION_LENGTH, 'validation:email')
  .email('validation:email')
  .matches(/\.[^@.]+$/, 'validation:email');

export function isEmailDestination(destination) {
  return destination.includes('@');
}

/** Returns a lower-case e-mail address, an E.164 number, or null if `text` is neither. */
export function normalizeDestination(text) {
  if (typeof text !== 'string' || text.length > MAX_DESTINATION_LENGTH) return null;
  const email = normalizeEmail(text);
  if (!isEmailDestination(email)) return normalizePhone(text);
  return emailField.isValidSync(email) ? email : null;
}

export function formatDestination(destination) {
  return isEmailDestination(destination) ? destination : formatPhone(destination);
}

/** Returns the digits of the code in typed or pasted `text`, which may be the whole message. */
export function extractSignInCode(text) {
  const normalizedText = text.normalize('NFKC');
  const digits = normalizedText.match(/\b\d{6}\b/)?.[0] ?? normalizedText.replace(/\D/g, '');
  return digits.slice(0, SIGN_IN_CODE_LENGTH);
}

const destinationField = string()
  .transform((text) => normalizeDestination(text) ?? text)
  .required('validation:required')
  .test('destination', 'auth:destination.invalid', (text) => !text || !!normalizeDestination(text));

export const requestSignInCodeSchema = object({
  destination: destinationField,
  language: string().oneOf(LANGUAGES).default('en'),
});

/** The sign-in form of a shop that has no SMS relay. */
export const emailSignInSchema = object({ destination: emailField });

export const verifySignInCodeSchema = object({
  destination: destinationField,
  code: string()
    .strict()
    .matches(/^\d{6}$/, 'validation:sixDigits')
    .required('validation:sixDigits'),
});

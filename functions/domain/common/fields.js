// yup fields shared by forms and callables. A message is a `validation:` translation key, or
// `{ key, values }` where the text has parameters.
import { number, object, string } from 'yup';
import { normalizePhone } from './contact.js';
import { MAX_ORDER_SUBTOTAL } from './limits.js';
import { countCharacters } from './text.js';

/** A document id. The pattern excludes "/" and the reserved "__name__" form. */
export const idField = string()
  .matches(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/, 'validation:invalid')
  .required('validation:required');

export const optionalIdField = idField.notRequired().default(null);

export function createIntegerField(min, max) {
  return number()
    .typeError('validation:integer')
    .integer('validation:integer')
    .min(min, { key: 'validation:minValue', values: { min } })
    .max(max, { key: 'validation:maxValue', values: { max } })
    .required('validation:required');
}

export const wonField = createIntegerField(0, MAX_ORDER_SUBTOTAL);

export const timeField = createIntegerField(0, Date.UTC(2100, 0, 1));

/** Trimmed, composed text of `min` to `max` characters. With `min` 0 it defaults to the empty string. */
export function createTextField(min, max) {
  const tooShortMessage =
    min === 1 ? 'validation:required' : { key: 'validation:minLength', values: { min } };
  const tooLongMessage = { key: 'validation:maxLength', values: { max } };
  return string()
    .typeError('validation:invalid')
    .transform((text) => (typeof text === 'string' ? text.normalize('NFC').trim() : text))
    .default('')
    .test('minLength', tooShortMessage, (text) => countCharacters(text) >= min)
    .test('maxLength', tooLongMessage, (text) => countCharacters(text) <= max);
}

export const personNameField = createTextField(1, 40);

/** Accepts any spelling of a valid number and casts it to E.164. */
export const phoneField = string()
  .transform((text) => normalizePhone(text) ?? text)
  .required('validation:required')
  .test('phone', 'validation:phone', (text) => !text || normalizePhone(text) !== null);

export const postalAddressSchema = object({
  postalCode: string()
    .transform((text) => text?.normalize?.('NFKC').replace(/[\s-]/g, '') ?? text)
    .required('validation:required')
    .matches(/^\d{5}$/, { message: 'validation:postalCode', excludeEmptyString: true }),
  line1: createTextField(1, 120),
  line2: createTextField(0, 120),
});

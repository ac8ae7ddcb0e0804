// yup fields that several operator inputs share.
import { array, number, object, ref, string } from 'yup';
import { createIntegerField, timeField } from '../common/fields.js';
import { MAX_ORDER_SUBTOTAL, MIN_CHARGE_AMOUNT } from '../common/limits.js';

/** The revision that the editor loaded; 0 creates the document. */
export const revisionField = createIntegerField(0, Number.MAX_SAFE_INTEGER);

export const priceField = createIntegerField(MIN_CHARGE_AMOUNT, MAX_ORDER_SUBTOTAL);

export const rateField = number()
  .typeError('validation:rate')
  .required('validation:required')
  .moreThan(0, 'validation:rate')
  .max(100, 'validation:rate')
  .test('decimals', 'validation:rate', (rate) => !rate || Number(rate.toFixed(2)) === rate);

// Phones block plain HTTP, so it is accepted only for loopback and private network addresses.
const HTTPS_URL_PATTERN = /^https:\/\/[^\s/]\S*$/i;
const LOCAL_URL_PATTERN =
  /^http:\/\/((127|10)\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+(:\d+)?\/\S*$/;

export const urlField = string()
  .trim()
  .max(2000, 'validation:url')
  .test(
    'url',
    'validation:url',
    (url) => !url || HTTPS_URL_PATTERN.test(url) || LOCAL_URL_PATTERN.test(url),
  );

export function createChoiceField(choices) {
  return string().oneOf(choices, 'validation:required').required('validation:required');
}

export function createPeriodEndField(startFieldName) {
  return timeField.moreThan(ref(startFieldName), 'validation:endAfterStart');
}

export function createListField(itemSchema, max) {
  return array(itemSchema).max(max, { key: 'validation:maxItems', values: { max } }).default([]);
}

/** The optional Korean text beside an entity's own. */
export function createTranslationsField(fields) {
  return object({ ko: object(fields) });
}

export function hasDistinctValues(values) {
  return new Set(values).size === values.length;
}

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

export const urlField = string()
  .trim()
  .max(2000, 'validation:url')
  .matches(/^https?:\/\/[^\s/]+\S*$/i, { message: 'validation:url', excludeEmptyString: true });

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

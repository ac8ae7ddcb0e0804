// The checkout's forms.
import { object } from 'yup';
import {
  createIntegerField,
  createTextField,
  personNameField,
  phoneField,
  postalAddressSchema,
} from '../common/fields.js';
import { deliveryNoteField } from '../payments/schemas.js';

export const MAX_ADDRESS_COUNT = 20;

export const addressEntrySchema = object({
  label: createTextField(1, 20),
  name: personNameField,
  phone: phoneField,
  address: postalAddressSchema,
  deliveryNote: deliveryNoteField,
});

// Number() alone would read "1.000" as 1 and "0x10" as 16.
function parsePoints(text) {
  const digits = String(text).normalize('NFKC').replace(/[,\s]/g, '');
  return /^-?\d*$/.test(digits) ? Number(digits) : NaN;
}

/** Accepts commas, spaces and full-width digits. An empty field is 0 points. */
export function createPointsSchema(maxPoints) {
  return object({
    points: createIntegerField(0, maxPoints)
      .transform((value, text) => parsePoints(text))
      .default(0),
  });
}

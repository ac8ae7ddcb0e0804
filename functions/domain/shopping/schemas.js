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

/** Accepts thousands separators and spaces. An empty field is 0 points. */
export function createPointsSchema(maxPoints) {
  return object({
    points: createIntegerField(0, maxPoints)
      .transform((value, text) => Number(String(text).replace(/[,\s]/g, '')))
      .default(0),
  });
}

// Inputs of the payment callables.
import { array, boolean, object, string } from 'yup';
import {
  createIntegerField,
  createTextField,
  idField,
  optionalIdField,
  personNameField,
  phoneField,
  postalAddressSchema,
  wonField,
} from '../common/fields.js';
import { MAX_GIFT_MESSAGE_LENGTH, MAX_LINE_QUANTITY, MAX_ORDER_LINES } from '../common/limits.js';

// Strict, so a number (which drops leading zeros) is refused. No message echoes the value.
export const pinField = string()
  .strict()
  .typeError('validation:sixDigits')
  .matches(/^\d{6}$/, 'validation:sixDigits')
  .required('validation:sixDigits');

export const deliveryNoteField = createTextField(0, 60);

export const recipientSchema = object({
  name: personNameField,
  phone: phoneField,
  address: postalAddressSchema,
  message: createTextField(0, MAX_GIFT_MESSAGE_LENGTH),
});

export const orderLineSchema = object({
  productId: idField,
  optionId: optionalIdField,
  quantity: createIntegerField(1, MAX_LINE_QUANTITY),
});

export const payRequestSchema = object({
  idempotencyKey: idField.min(16, 'validation:invalid'),
  pin: pinField,
  // The user's newest order when Pay was pressed, or null. An app that omits it skips that check.
  lastOrderId: idField.notRequired(),
  lines: array(orderLineSchema).min(1).max(MAX_ORDER_LINES).required(),
  isFromCart: boolean().default(false),
  isGift: boolean().default(false),
  recipient: recipientSchema,
  deliveryNote: deliveryNoteField,
  paymentMethodId: idField,
  instalmentMonths: createIntegerField(0, 36).default(0),
  couponId: optionalIdField,
  pointsUsed: wonField.default(0),
  expectedTotal: wonField,
});

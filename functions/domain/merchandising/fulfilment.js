// The moves that an operator makes on orders, and their inputs.
import { object, string } from 'yup';
import { idField } from '../common/fields.js';
import { canTransitionOrder } from '../orders/status.js';
import { CARRIER_IDS } from './carriers.js';
import { createChoiceField, createListField } from './fields.js';

export const MAX_ORDERS_PER_MOVE = 50;

export const OPERATOR_TARGET_STATUSES = ['preparing', 'shipped', 'delivered'];

/** An operator may also ship a paid order, which then passes through preparing. */
export function canMoveOrder(fromStatus, toStatus) {
  const isDirectShipment = fromStatus === 'paid' && toStatus === 'shipped';
  return isDirectShipment || canTransitionOrder(fromStatus, toStatus);
}

/** Returns the stored spelling of an order number, or null if `text` is not one. */
export function normalizeOrderNumber(text) {
  const compactText = text
    .normalize('NFKC')
    .replace(/[\s#\u2010-\u2015-]/g, '')
    .toUpperCase();
  return (
    compactText
      .match(/^(\d{6})([A-Z0-9]{4})([A-Z0-9]{4})$/)
      ?.slice(1)
      .join('-') ?? null
  );
}

// The space between two whole numbers stays, so that they are refused and not joined into one.
function normalizeTrackingNumber(text) {
  const spacedText = text.normalize('NFKC').replace(/-/g, '').toUpperCase();
  return /\d{9}\s+\d{9}/.test(spacedText) ? spacedText : spacedText.replace(/\s/g, '');
}

/** Digits, or an international postal number such as EE123456789KR. */
export const trackingNumberField = string()
  .transform((text) => (typeof text === 'string' ? normalizeTrackingNumber(text) : text))
  .required('validation:required')
  .matches(/^(\d{6,20}|[A-Z]{2}\d{9}[A-Z]{2})$/, 'orders:validation.trackingNumber');

export const orderShipmentSchema = object({
  carrier: createChoiceField(CARRIER_IDS),
  trackingNumber: trackingNumberField,
});

export const shipmentCorrectionSchema = object({ orderId: idField, shipment: orderShipmentSchema });

export const orderMoveSchema = object({
  status: createChoiceField(OPERATOR_TARGET_STATUSES),
  orders: createListField(object({ orderId: idField }), MAX_ORDERS_PER_MOVE)
    .min(1)
    .when('status', { is: 'shipped', then: (orders) => orders.of(shipmentCorrectionSchema) }),
});

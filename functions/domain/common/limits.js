// Size limits of an order and of a list page. firestore.rules repeats those that it enforces.

export const MAX_LINE_QUANTITY = 10;
export const MAX_ORDER_LINES = 50;
export const MAX_ORDER_SUBTOTAL = 50_000_000;
export const MIN_CHARGE_AMOUNT = 100;
export const MIN_INSTALMENT_AMOUNT = 50_000;
export const MAX_GIFT_MESSAGE_LENGTH = 100;
export const PAGE_SIZE = 20;

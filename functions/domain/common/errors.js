// Refusal codes shared by the server, the app and the back office.

const ERROR_CODE_NAMES = [
  'ACCOUNT_DELETED',
  'ACTIVE_ORDERS',
  'ALL_CLAIMED',
  'ALREADY_OWNED',
  'ALREADY_REVIEWED',
  'AMOUNT_TOO_SMALL',
  'BUSY',
  'CARD_DECLINED',
  'CARD_IN_USE',
  'CARD_REGISTRATION_FAILED',
  'CODE_EXPIRED',
  'CODE_WRONG',
  'COUPON_EXPIRED',
  'COUPON_NOT_APPLICABLE',
  'DELIVERY_FAILED',
  'DUPLICATE_CODE',
  'FORBIDDEN',
  'IDEMPOTENCY_CONFLICT',
  'INSTALMENT_NOT_AVAILABLE',
  'INTERNAL',
  'INVALID_INPUT',
  'INVALID_TRANSITION',
  'LIMIT_EXCEEDED',
  'MEDIA_REJECTED',
  'NOT_CONFIGURED',
  'NOT_FOUND',
  'OFFLINE',
  'ORDER_PENDING',
  'ORDER_TOO_LARGE',
  'PIN_LOCKED',
  'PIN_NOT_SET',
  'PIN_TOO_SIMPLE',
  'PIN_WRONG',
  'POINTS_EXCEEDED',
  'PRICE_CHANGED',
  'RATE_LIMITED',
  'RE_SIGN_IN_REQUIRED',
  'REVIEW_NOT_ALLOWED',
  'SLOT_OVERLAP',
  'SOLD_OUT',
  'STALE_EDIT',
  'TIMEOUT',
  'UNAUTHENTICATED',
];

export const ErrorCode = Object.freeze(
  Object.fromEntries(ERROR_CODE_NAMES.map((name) => [name, name])),
);

/** An expected refusal. `details` must be JSON and safe to send to the caller. */
export class ShopError extends Error {
  constructor(code, details = {}) {
    super(`${code} ${JSON.stringify(details)}`);
    this.name = 'ShopError';
    this.code = code;
    this.details = details;
  }
}

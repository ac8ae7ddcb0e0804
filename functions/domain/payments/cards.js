// Limits on registered cards.

export const MAX_PAYMENT_METHODS = 10;

export * from './cardDiscounts.js';
export * from './coupons.js';
export * from './lines.js';
export * from './priceOrder.js';

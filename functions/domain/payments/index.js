export * from './cards.js';
export * from './pin.js';
export * from './schemas.js';
export * from './settlement.js';

export * from './cart.js';
export * from './priceSorting.js';
export * from './promotions.js';
export * from './quote.js';
export * from './quoteLines.js';
export * from './schemas.js';

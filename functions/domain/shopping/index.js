export * from './cart.js';
export * from './quote.js';
export * from './quoteLines.js';
export * from './schemas.js';

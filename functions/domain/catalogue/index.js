export * from './products.js';
export * from './search.js';

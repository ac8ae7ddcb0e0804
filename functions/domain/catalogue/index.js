export * from './products.js';
export * from './search.js';
export * from './searchRanking.js';

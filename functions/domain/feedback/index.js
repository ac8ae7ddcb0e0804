export * from './media.js';
export * from './reviews.js';
export * from './schemas.js';

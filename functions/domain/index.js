// Pure shop rules for the app, the server and the back office. Nothing here reads a clock.
export * from './account/index.js';
export * from './catalogue/index.js';
export * from './common/index.js';
export * from './feedback/index.js';
export * from './merchandising/index.js';
export * from './orders/index.js';
export * from './payments/index.js';
export * from './pricing/index.js';
export * from './recommendations/index.js';
export * from './schedule/index.js';
export * from './shopping/index.js';

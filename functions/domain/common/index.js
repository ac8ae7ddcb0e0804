export * from './callables.js';
export * from './contact.js';
export * from './errors.js';
export * from './fields.js';
export * from './limits.js';
export * from './money.js';
export * from './text.js';
export * from './time.js';

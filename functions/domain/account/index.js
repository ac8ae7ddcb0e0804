export * from './diagnostics.js';
export * from './signIn.js';
export * from './user.js';

export * from './browsingHistory.js';
export * from './freshness.js';
export * from './ordering.js';
export * from './preferences.js';

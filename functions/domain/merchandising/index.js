export * from './carriers.js';
export * from './slotSales.js';

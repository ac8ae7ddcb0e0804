export * from './carriers.js';
export * from './catalogueSchemas.js';
export * from './fulfilment.js';
export * from './promotionSchemas.js';
export * from './queryLimits.js';
export * from './scheduleGaps.js';
export * from './slotSales.js';
export * from './slotSchemas.js';

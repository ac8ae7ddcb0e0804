export * from './listings.js';
export * from './reminders.js';
export * from './slots.js';

// Every back office page with no data, with a failed load, and first opened while offline.
import { openOfficePage } from '../../e2e/support/backOffice.js';
import { createScene, goOffline, waitForText } from '../officeScene.js';

const PAGE_NAMES_BY_PATH = {
  'on-air': 'On air',
  schedule: 'Schedule',
  products: 'Products',
  orders: 'Orders',
  coupons: 'Coupons',
  'card-discounts': 'Card discounts',
  inquiries: 'Inquiries',
  reviews: 'Reviews',
  activity: 'Activity',
  diagnostics: 'Diagnostics',
};

function createOfflineScene(path, pageName) {
  return createScene(
    `${path}-offline`,
    path === 'coupons' ? 'activity' : 'coupons',
    waitForText(/^No \w+ yet$/),
    goOffline,
    ({ page }) => openOfficePage(page, pageName),
    waitForText('No connection'),
  );
}

export const scenes = Object.entries(PAGE_NAMES_BY_PATH).flatMap(([path, pageName]) => [
  { ...createScene(`${path}-empty`, path, waitForText(pageName)), shop: 'empty' },
  { ...createOfflineScene(path, pageName), shop: 'empty' },
  { ...createScene(`${path}-error`, path, waitForText('Retry')), shop: 'unreadable' },
]);

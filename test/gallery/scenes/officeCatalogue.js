// The back office's products, coupons and card benefits.
import { getButton } from '../../e2e/support/app.js';
import { createScene, fillField, goOffline, selectOption, waitForText } from '../officeScene.js';

const searchProducts = (text) => fillField('Search by name or code', text);
const scrollToOptions = ({ page }) => getButton(page, 'Add an option').scrollIntoViewIfNeeded();
const waitForErrors = waitForText('Please fill this in');

export const scenes = [
  createScene('products', 'products', waitForText(/\d left/)),
  createScene(
    'products-no-match',
    'products',
    searchProducts('piano'),
    waitForText('No product matches'),
  ),
  createScene('product', 'products', searchProducts('00115'), /^Edit Café/),
  createScene(
    'product-options',
    'products',
    searchProducts('00115'),
    /^Edit Café/,
    'Add an option',
    scrollToOptions,
  ),
  createScene('product-errors', 'products', 'New product', 'Save', waitForErrors),
  createScene('product-discard', 'products', 'New product', fillField('Name', 'Rug'), 'Cancel'),
  createScene('stock', 'products', searchProducts('00115'), /^Adjust stock: Café/),
  createScene('categories', 'products', 'Categories'),
  createScene('coupons', 'coupons', waitForText('Home week')),
  createScene('coupon', 'coupons', 'Edit Prime time'),
  createScene(
    'coupon-errors',
    'coupons',
    'New coupon',
    fillField('Last day', '2020-01-31'),
    'Save',
    waitForErrors,
  ),
  createScene(
    'coupon-offline',
    'coupons',
    'Edit Home week',
    goOffline,
    waitForText('Offline.'),
    'Save',
    waitForText('You are offline'),
  ),
  createScene('coupon-end', 'coupons', 'End now'),
  createScene('card-benefits', 'card-discounts', waitForText('Shinhan')),
  createScene('card-discount', 'card-discounts', 'Edit Samsung'),
  createScene(
    'card-discount-errors',
    'card-discounts',
    'New card discount',
    fillField('Rate', '1.255'),
    'Save',
    waitForErrors,
  ),
  createScene(
    'instalment-offer',
    'card-discounts',
    'Edit Lotte',
    selectOption('Card issuer', 'Hana'),
  ),
];

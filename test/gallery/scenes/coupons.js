// Coupons, My coupons and Card benefits.
import { getButton, getVisibleText } from '../../e2e/support/app.js';

export const scenes = [
  { name: 'offers', user: 'mina', path: 'coupons' },
  {
    name: 'all-claimed',
    user: 'mina',
    path: 'coupons',
    async prepare({ page }) {
      await getButton(page.getByRole('group', { name: 'First 100 viewers' }), 'Download').click();
      await getVisibleText(page, 'All claimed').waitFor();
    },
  },
  {
    name: 'offline',
    path: 'coupons',
    async prepare({ page }) {
      await getButton(page, 'Download').first().waitFor();
      await page.context().setOffline(true);
    },
  },
  {
    name: 'on-product',
    user: 'mina',
    path: 'products/armchair',
    async prepare({ page }) {
      await page.getByRole('button', { name: /more coupons/ }).click();
      await getButton(page, 'Show fewer').scrollIntoViewIfNeeded();
    },
  },
  ...['Available', 'Used', 'Expired'].map((name) => ({
    name: `mine-${name.toLowerCase()}`,
    user: 'mina',
    path: 'my-coupons',
    prepare: ({ page }) => page.getByRole('radio', { name }).click(),
  })),
  { name: 'card-benefits', user: 'mina', path: 'card-benefits' },
];

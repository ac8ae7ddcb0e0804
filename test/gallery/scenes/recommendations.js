import { createShopper } from '../../../dev/fixtures/accounts.js';
import { createPayingShopper, placeOrder } from '../../../dev/fixtures/payments.js';
import { getButton } from '../../e2e/support/app.js';

function createNewShopper({ server }) {
  return createShopper(server, { name: 'Yuna Lee', isSurveyOffered: false });
}

function scrollToRail(name) {
  return ({ page }) =>
    page.getByRole('group', { name }).evaluate((rail) => rail.scrollIntoView({ block: 'start' }));
}

export const scenes = [
  { name: 'home-guest', path: '', prepare: scrollToRail('Popular') },
  { name: 'home-mina', user: 'mina', path: '', prepare: scrollToRail('Recommended for you') },
  { name: 'home-joon', user: 'joon', path: '', prepare: scrollToRail('Recommended for you') },
  {
    name: 'survey-offer',
    user: createNewShopper,
    path: '',
    prepare: ({ page }) => getButton(page, 'Choose categories').scrollIntoViewIfNeeded(),
  },
  { name: 'view-all-guest', path: 'recommendations' },
  { name: 'view-all', user: 'mina', path: 'recommendations' },
  {
    name: 'not-interested',
    user: 'joon',
    path: 'recommendations',
    async prepare({ page }) {
      await page
        .getByRole('button', { name: /^Not interested/ })
        .first()
        .click();
      await getButton(page, 'Undo').waitFor();
    },
  },
  { name: 'preferences', user: 'mina', path: 'preferences' },
  {
    name: 'clear-history',
    user: 'joon',
    path: 'preferences',
    prepare: ({ page }) => page.getByRole('button', { name: /^Clear my history/ }).click(),
  },
  {
    name: 'next-show',
    user: ({ server }) => createPayingShopper(server, { preferredCategories: ['living'] }),
    async path({ server, user }) {
      const order = await placeOrder(server, user, { lines: [{ productId: 'aloe', quantity: 1 }] });
      return `orders/${order.id}/result`;
    },
    prepare: ({ page }) => page.getByText(/^For you ·/).scrollIntoViewIfNeeded(),
  },
  {
    name: 'view-all-offline',
    user: 'mina',
    path: 'recommendations',
    async prepare({ page }) {
      await page
        .getByRole('button', { name: /^Not interested/ })
        .first()
        .waitFor();
      await page.context().setOffline(true);
    },
  },
  { name: 'similar', path: 'products/armchair', prepare: scrollToRail('Similar products') },
];

// Shop, search and the wish list.
import { getButton, getVisibleText } from '../../e2e/support/app.js';

async function submitSearch(page, text) {
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('searchbox').press('Enter');
}

export const scenes = [
  { name: 'all', user: 'mina', path: 'shop' },
  { name: 'filtered', path: 'shop?line=online&categoryId=garden' },
  { name: 'empty', path: 'shop?categoryId=removed' },
  { name: 'sort', path: 'shop', prepare: ({ page }) => getButton(page, 'Sort by: Newest').click() },
  {
    name: 'offline',
    path: 'shop',
    async prepare({ page }) {
      await getButton(page, 'Sort by: Newest').waitFor();
      await page.context().setOffline(true);
      await page.getByRole('tab', { name: 'On TV' }).click();
      await getVisibleText(page, 'No connection').waitFor();
    },
  },
  {
    name: 'search-recent',
    path: 'search',
    async prepare({ page }) {
      for (const text of ['camera', '가죽소파', 'pendant lamp']) await submitSearch(page, text);
      await getButton(page, 'Clear').click();
    },
  },
  { name: 'search-results', path: 'search', prepare: ({ page }) => submitSearch(page, 'camera') },
  { name: 'search-empty', path: 'search', prepare: ({ page }) => submitSearch(page, 'piano') },
  { name: 'wish-list', user: 'mina', path: 'wish-list' },
];

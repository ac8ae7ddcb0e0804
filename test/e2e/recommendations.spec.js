import { createShopper } from '../../dev/fixtures/accounts.js';
import { seedProducts } from '../../dev/shop/seedProducts.js';
import { seedRecommendations } from '../../dev/shop/seedRecommendations.js';
import { getButton, openApp } from './support/app.js';
import { expect, test } from './support/fixtures.js';

async function seedShop(server) {
  await seedProducts(server);
  const accounts = { mina: await createShopper(server), joon: await createShopper(server) };
  await seedRecommendations(server, { accounts });
  return accounts;
}

function getCards(page, railTitle = 'Recommended for you') {
  return page.getByRole('group', { name: railTitle }).getByRole('button', { name: /₩/ });
}

test('a new shopper sees Popular, answers the survey and sees a rail that fits', async ({
  page,
  server,
}) => {
  await seedShop(server);
  await openApp(page, { server, user: await createShopper(server, { isSurveyOffered: false }) });
  await expect(getButton(page, 'Choose categories')).toBeVisible();
  await expect(getCards(page, 'Popular')).toHaveCount(10);

  await getButton(page, 'Choose categories').click();
  await page.getByRole('checkbox', { name: 'Cameras' }).click();
  await getButton(page, 'Save').click();

  await expect(getCards(page).first()).toContainText('Because you like Cameras');
  await expect(getCards(page).filter({ hasText: 'Cameras' })).toHaveCount(4);
  await expect(getCards(page, 'Popular')).toHaveCount(0);
});

test("today's view changes Home at once", async ({ page, server }) => {
  const { mina } = await seedShop(server);
  await openApp(page, { server, user: mina, path: 'products/high-tops' });
  const historyRef = server.db.doc(`users/${mina.id}/browsingHistory/current`);
  await expect
    .poll(async () => (await historyRef.get()).get('viewedProductIds'))
    .toContain('high-tops');

  await getButton(page, 'Back').click();

  await expect(getCards(page, 'Recently viewed').first()).toContainText('White leather high-tops');
  await expect(getCards(page).filter({ hasText: /^Canvas high-top sneakers/ })).toHaveCount(1);
});

test('Clear my history returns Home to Popular', async ({ page, server }) => {
  const { joon } = await seedShop(server);
  await openApp(page, { server, user: joon });
  await expect(getCards(page).filter({ hasText: /^Slim 14-inch laptop/ })).toHaveCount(1);

  await getButton(page, 'Clear').click();
  await getButton(page, 'Clear history').click();

  await expect(getCards(page, 'Popular')).toHaveCount(10);
  await expect(getCards(page, 'Recently viewed')).toHaveCount(0);
});

test('Undo restores a product marked Not interested', async ({ page, server }) => {
  const { joon } = await seedShop(server);
  await openApp(page, { server, user: joon });
  const hideButton = getButton(page, 'Not interested: Slim 14-inch laptop');

  await hideButton.click();
  await expect(hideButton).toHaveCount(0);
  await getButton(page, 'Undo').click();

  await expect(hideButton).toHaveCount(1);
});

import { getDayStart, HOUR_MS } from '@showcart/domain';
import { createProduct, createSlots } from '../../dev/fixtures/catalogue.js';
import { getButton } from './support/app.js';
import {
  getField,
  openAsOperator,
  readCollection,
  saveForm,
  uploadCsv,
} from './support/backOffice.js';
import { expect, test } from './support/fixtures.js';

// A Wednesday, so the board has a column on either side.
const DAY_KEY = '2090-01-04';
const getTime = (hours) => getDayStart(DAY_KEY) + hours * HOUR_MS;

/** Drags from `yFraction` of a one-hour card's height, by whole days and hours. */
async function dragSlot(page, { yFraction, days, hours }) {
  const card = page.getByRole('button', { name: /Linen armchair/ });
  await card.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const { x, y, width, height } = await card.locator('..').boundingBox();
  await page.mouse.move(x + width / 2, y + height * yFraction);
  await page.mouse.down();
  await page.mouse.move(x + width * (days + 0.5), y + height * (hours + yFraction), { steps: 4 });
  await page.mouse.up();
}

test('a copied day opens on the board', async ({ page, server }) => {
  const { id: productId } = await createProduct(server);
  await createSlots(server, [{ productId, startAt: getTime(12), endAt: getTime(13) }]);
  await openAsOperator(page, server, `schedule?day=${DAY_KEY}`);

  await getButton(page, 'Copy a day').click();
  await getField(page, 'Copy to').fill('2090-01-18');
  await saveForm(page, 'Copy');

  await expect(page.getByRole('group', { name: 'Wed 18 Jan' })).toContainText('Linen armchair');
});

test('the product picker never offers the matches of an earlier text', async ({ page, server }) => {
  await createProduct(server, { code: '00101', name: 'Linen armchair' });
  await createProduct(server, { code: '00202', name: 'Dome pendant lamp' });
  await openAsOperator(page, server, `schedule?day=${DAY_KEY}`);
  await getButton(page, 'New slot').click();
  await getField(page, 'Product').click();
  await expect(page.getByRole('option')).toHaveCount(2);

  await getField(page, 'Product').fill('00202');
  await page.getByRole('option').first().click();

  await expect(getField(page, 'Product')).toHaveValue('Dome pendant lamp · 00202');
});

test('a slot is moved and extended by dragging', async ({ page, server }) => {
  const { id: productId } = await createProduct(server);
  await createSlots(server, [{ productId, startAt: getTime(12), endAt: getTime(13) }]);
  await openAsOperator(page, server, `schedule?day=${DAY_KEY}`);

  await dragSlot(page, { yFraction: 0.5, days: 1, hours: 1 });
  await saveForm(page);
  await expect(getButton(page, /^13:00–14:00/)).toBeVisible();
  await dragSlot(page, { yFraction: 0.92, days: 0, hours: 2 });
  await saveForm(page);

  expect(await readCollection(server, 'slots')).toMatchObject([
    { startAt: getTime(24 + 13), endAt: getTime(24 + 16) },
  ]);
});

test('a schedule file is imported once its faults are fixed, and its export adds nothing', async ({
  page,
  server,
}) => {
  await createProduct(server, { code: '00412' });
  await openAsOperator(page, server, 'schedule');
  const lines = ['방송일,시작,종료,상품코드,방송가', `${DAY_KEY},21:00,22:30,00412,39000`];
  await getButton(page, 'Import').click();

  await uploadCsv(page, 'week.csv', [...lines, `${DAY_KEY},22:30,25:00,412,`]);
  await expect(page.getByRole('row', { name: /^3 .*No product has the code 412/ })).toBeVisible();
  await expect(getButton(page, /^Import \d/)).toBeHidden();
  await uploadCsv(page, 'week.csv', [...lines, `${DAY_KEY},22:30,25:00,00412,`]);
  await getButton(page, 'Import 2 shows').click();
  await expect(getButton(page, '21:00–22:30 Linen armchair, ₩39,000')).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export').click(),
  ]);
  await getButton(page, 'Import').click();
  await page.locator('input[type=file]').setInputFiles(await download.path());
  await expect(getButton(page, 'Every show is already scheduled')).toBeDisabled();
});

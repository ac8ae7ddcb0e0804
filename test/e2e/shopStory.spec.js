// One product's whole life, with the back office and the app open side by side.
import { addDaysToKey, getDayKey } from '@showcart/domain';
import { createOperator } from '../../dev/fixtures/accounts.js';
import { createPayingShopper } from '../../dev/fixtures/payments.js';
import { readDocument } from '../../functions/core/documents.js';
import { getButton, getVisibleText, openApp, openTab } from './support/app.js';
import {
  chooseOption,
  getField,
  openBackOffice,
  openOfficePage,
  saveForm,
} from './support/backOffice.js';
import { expectHeading, payWithPin } from './support/checkout.js';
import { expect, test } from './support/fixtures.js';

const PRODUCT_NAME = 'Dome pendant lamp';
const TRACKING_NUMBER = '001234567890';
const ANSWER = 'Yes, any E26 bulb fits.';

async function addProduct(office) {
  await openOfficePage(office, 'Products');
  await getButton(office, 'Categories').click();
  await getButton(office, 'Add a category').click();
  await getField(office, 'Name').fill('Lighting');
  await saveForm(office);

  await getButton(office, 'New product').click();
  await getField(office, 'Name').fill(PRODUCT_NAME);
  await chooseOption(office, 'Category', 'Lighting');
  await getField(office, 'Code').fill('00412');
  await getField(office, 'Regular price').fill('49000');
  await getField(office, 'Opening stock').fill('30');
  await office.locator('input[type=file]').setInputFiles('assets/icon.png');
  await expect(getButton(office, 'Remove image 1')).toBeVisible();
  await saveForm(office);
}

async function addLiveSlot(office, now) {
  await openOfficePage(office, 'Schedule');
  await getButton(office, 'New slot').click();
  await chooseOption(office, 'Product', PRODUCT_NAME);
  await getField(office, 'Live price').fill('39000');
  await getField(office, 'End').fill(`${addDaysToKey(getDayKey(now), 1)}T01:00`);
  await saveForm(office);
}

async function buyFromSchedule(app) {
  await openTab(app, 'Schedule');
  await getButton(app, 'Buy').click();
  await getButton(app, 'Buy now').click();
  await payWithPin(app);
  await expectHeading(app, 'Order complete');
  await getButton(app, 'View order').click();
}

async function shipOrder(office) {
  await openOfficePage(office, 'Orders');
  await getButton(office, /^\d{6}-/).click();
  await getButton(office, 'Ship').click();
  await office.getByLabel(/^Tracking number/).fill(TRACKING_NUMBER);
  await saveForm(office, 'Ship 1 order');
}

async function deliverOrder(office) {
  await getButton(office, 'Mark delivered').click();
  await saveForm(office, 'Mark 1 order delivered');
}

async function askQuestion(app) {
  await getButton(app, /Send us an inquiry/).click();
  await getField(app, 'Your question').fill('Does it take a standard bulb?');
  await getButton(app, 'Send question').click();
}

async function answerQuestion(office) {
  await getButton(office, 'Back to orders').click();
  await openOfficePage(office, 'Inquiries');
  await getButton(office, 'Answer').click();
  await getField(office, 'Your answer').fill(ANSWER);
  await saveForm(office, 'Send answer');
}

test('from an empty shop, a product is aired, bought, delivered and asked about', async ({
  page: app,
  context,
  server,
}) => {
  test.slow();
  await server.db.doc('storefront/categories').delete();
  const [operator, shopper] = await Promise.all([
    createOperator(server),
    createPayingShopper(server),
  ]);
  const office = await context.newPage();
  await openBackOffice(office, { server, user: operator });
  await openApp(app, { server, user: shopper });
  await expect(getVisibleText(app, 'No shows are scheduled')).toBeVisible();

  await addProduct(office);
  await addLiveSlot(office, server.getNow());
  await expect(getVisibleText(app, 'ON AIR').first()).toBeVisible();
  await expect(getVisibleText(app, PRODUCT_NAME).first()).toBeVisible();

  await openOfficePage(office, 'On air');
  await buyFromSchedule(app);
  await expect(office.getByRole('group', { name: 'Sales at live price' })).toContainText('₩39,000');
  await expect(office.getByRole('group', { name: 'Stock left' })).toContainText('29');

  await shipOrder(office);
  await expect(app.getByText(TRACKING_NUMBER)).toBeVisible();

  await deliverOrder(office);
  await expect(getVisibleText(app, 'Added to your balance')).toBeVisible();
  expect(await readDocument(server.db.doc(`users/${shopper.id}`))).toMatchObject({
    pointsBalance: 3510,
  });

  await askQuestion(app);
  await answerQuestion(office);
  await expect(getVisibleText(app, ANSWER)).toBeVisible();
});

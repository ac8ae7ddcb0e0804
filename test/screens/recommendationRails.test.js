import { getDayKey, HOUR_MS, toProductSummary } from '@showcart/domain';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { LIVE_SLOT, NOW, RECIPIENT, USER_ID } from './support/documents';
import { updateDocument } from './support/purchase';
import {
  BONSAI,
  buildUpdates,
  CATALOGUE_DOCUMENTS,
  expectRail,
  GENERATED_AT,
  LISTED_SHOPPER_DOCUMENTS,
  NEW_SHOPPER_DOCUMENTS,
  ORCHID,
  SOFA,
  STOOL,
  UPDATES_PATH,
} from './support/recommendationDocuments';
import { renderApp } from './support/renderApp';

const FOR_YOU = 'Recommended for you';
const TODAY_PATH = `scheduleDays/${getDayKey(NOW)}`;
const SOFA_ORDER = {
  userId: USER_ID,
  orderNumber: '280107-K4M9-2XQ7',
  createdAt: NOW,
  items: [{ productId: SOFA.id, product: SOFA, quantity: 1 }],
  total: 44_100,
  pointsEarned: 4410,
  recipient: RECIPIENT,
  card: { issuer: 'shinhan', last4: '4821' },
  status: 'paid',
  statusTimes: { paid: NOW },
};

function renderWithList(documents, route) {
  return renderApp({
    documents: { ...LISTED_SHOPPER_DOCUMENTS, ...documents },
    userId: USER_ID,
    route,
  });
}

function buildUpcomingDay(products) {
  const slots = products.map(({ id }, index) => ({
    ...LIVE_SLOT,
    id,
    productId: id,
    startAt: NOW + (index + 1) * HOUR_MS,
    endAt: NOW + (index + 2) * HOUR_MS,
  }));
  return { slots, products: products.map(toProductSummary) };
}

test('a guest sees Popular and the non-broadcast rail', async () => {
  await renderApp({ documents: NEW_SHOPPER_DOCUMENTS });

  await expectRail('Popular', ['Sofa', 'Orchid']);
  await expectRail('Online only', ['Stool']);
});

test('a shopper with no list sees Popular', async () => {
  await renderApp({ documents: NEW_SHOPPER_DOCUMENTS, userId: USER_ID });

  await expectRail('Popular', ['Sofa', 'Orchid']);
});

test('products appear before the nightly job has ever run', async () => {
  await renderApp({ documents: CATALOGUE_DOCUMENTS });

  await expectRail('Popular', ['Sofa', 'Stool', 'Bonsai', 'Orchid']);
});

test('a product created since the night joins Popular', async () => {
  await renderApp({
    documents: { ...NEW_SHOPPER_DOCUMENTS, [UPDATES_PATH]: buildUpdates(BONSAI) },
  });

  await expectRail('Popular', ['Sofa', 'Orchid', 'Bonsai']);
});

test('each recommendation shows its reason', async () => {
  await renderWithList();

  expect(await screen.findByText('Because you like Garden')).toBeOnTheScreen();
  expect(screen.getByText('Goes with “Armchair”')).toBeOnTheScreen();
});

test('the product on air moves to the front', async () => {
  const day = { slots: [{ ...LIVE_SLOT, productId: SOFA.id }], products: [toProductSummary(SOFA)] };

  await renderWithList({ [TODAY_PATH]: day });

  await expectRail(FOR_YOU, ['Sofa', 'Bonsai']);
});

test.each(['soldOut', 'ended'])('a product that became %s leaves the rail', async (status) => {
  const backend = await renderWithList();
  await expectRail(FOR_YOU, ['Bonsai', 'Sofa']);

  await updateDocument(backend, UPDATES_PATH, buildUpdates({ ...BONSAI, status }));

  await expectRail(FOR_YOU, ['Sofa']);
});

test('a price changed since the night is shown', async () => {
  await renderWithList({ [UPDATES_PATH]: buildUpdates({ ...BONSAI, basePrice: 61_000 }) });

  expect(await screen.findByText('₩61,000')).toBeOnTheScreen();
});

test('a list older than the recorded product changes gives way to Popular', async () => {
  await renderWithList({ [UPDATES_PATH]: { since: GENERATED_AT + 1, products: {} } });

  await expectRail('Popular', ['Sofa', 'Orchid']);
});

test('a product bought since the night leaves the rail', async () => {
  await renderWithList({ 'orders/paid': SOFA_ORDER });

  await expectRail(FOR_YOU, ['Bonsai']);
});

test('View all opens the whole list', async () => {
  await renderWithList();

  fireEvent.press(
    within(await screen.findByLabelText(FOR_YOU)).getByRole('button', { name: 'View all' }),
  );

  expect(await screen.findByRole('button', { name: 'Preferences' })).toBeOnTheScreen();
  expect(screen.getByText('Goes with “Armchair”')).toBeOnTheScreen();
});

test('the "For you" filter of the Schedule keeps the recommended shows', async () => {
  await renderWithList({ [TODAY_PATH]: buildUpcomingDay([ORCHID, BONSAI]) }, ['Schedule']);

  fireEvent.press(await screen.findByRole('radio', { name: 'For you' }));

  expect(await screen.findByText('Bonsai')).toBeOnTheScreen();
  expect(screen.queryByText('Orchid')).toBeNull();
});

test('Order complete offers the next recommended show', async () => {
  const documents = { [TODAY_PATH]: buildUpcomingDay([ORCHID, BONSAI]), 'orders/paid': SOFA_ORDER };

  await renderWithList(documents, ['OrderResult', { orderId: 'paid' }]);

  expect(await screen.findByText('For you · Today 22:37')).toBeOnTheScreen();
});

test('similar products leave out what sold out since the night', async () => {
  const documents = {
    'similarProducts/sofa': {
      products: [ORCHID, STOOL].map(toProductSummary),
      generatedAt: GENERATED_AT,
    },
    [UPDATES_PATH]: buildUpdates({ ...STOOL, status: 'soldOut' }),
  };

  await renderWithList(documents, ['Product', { productId: SOFA.id }]);

  await expectRail('Similar products', ['Orchid']);
});

test('a product with no similar list shows others of its category', async () => {
  await renderWithList({}, ['Product', { productId: SOFA.id }]);

  await expectRail('Similar products', ['Stool']);
});

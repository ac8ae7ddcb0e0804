import { buildSearchTokens, PAGE_SIZE } from '@showcart/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MAX_WISH_COUNT } from '@/services/wishes';
import { NOW, PRODUCT, SHOPPER_DOCUMENTS, USER_ID } from './support/documents';
import { listLoadedIds, scrollToListEnd } from './support/lists';
import { advanceTime, renderApp } from './support/renderApp';

const WISHES_PATH = `users/${USER_ID}/wishes`;

/** Each product is older than the one before it, and all are older than PRODUCT. */
function buildProducts(overridesList) {
  return Object.fromEntries(
    overridesList.map((overrides, index) => {
      const product = {
        ...PRODUCT,
        id: `product-${index}`,
        createdAt: NOW - index - 1,
        ...overrides,
      };
      return [`products/${product.id}`, { ...product, searchTokens: buildSearchTokens(product) }];
    }),
  );
}

const CATALOGUE = buildProducts([
  { id: 'stool', name: 'Bar stool', line: 'online', basePrice: 45_000 },
  { id: 'aloe', name: 'Lace aloe', categoryId: 'garden', basePrice: 15_000, status: 'soldOut' },
  { id: 'ended', name: 'Old stool', status: 'ended' },
]);

function openScreen(route, documents = CATALOGUE) {
  return renderApp({ documents: { ...SHOPPER_DOCUMENTS, ...documents }, userId: USER_ID, route });
}

function openShop(documents, params) {
  return openScreen(['Tabs', { screen: 'Shop', params }], documents);
}

function expectProducts(expectedIds) {
  return waitFor(() => expect(listLoadedIds()).toEqual(expectedIds));
}

async function submitSearch(text) {
  const input = await screen.findByPlaceholderText('Search products');
  fireEvent.changeText(input, text);
  fireEvent(input, 'submitEditing');
}

test('Shop lists the newest first, with sold-out products and without ended ones', async () => {
  await openShop();

  await expectProducts(['lamp', 'stool', 'aloe']);
});

test('Shop filters by line', async () => {
  await openShop();

  fireEvent.press(await screen.findByRole('tab', { name: 'Online only' }));

  await expectProducts(['stool']);
});

test('Shop filters by category', async () => {
  await openShop();

  fireEvent.press(await screen.findByRole('radio', { name: 'Living' }));

  await expectProducts(['lamp', 'stool']);
});

test('Shop sorts an on-air product by its live price', async () => {
  await openShop();

  fireEvent.press(await screen.findByLabelText('Sort by: Newest'));
  fireEvent.press(screen.getByText('Lowest price'));

  await expectProducts(['aloe', 'lamp', 'stool']);
});

test('an empty filter offers all products', async () => {
  await openShop(CATALOGUE, { line: 'online', categoryId: 'garden' });

  fireEvent.press(await screen.findByText('Show all products'));

  await expectProducts(['lamp', 'stool', 'aloe']);
});

test('Shop reads the second page at the end of the first', async () => {
  await openShop(buildProducts(Array(PAGE_SIZE).fill({})));
  await waitFor(() => expect(listLoadedIds()).toHaveLength(PAGE_SIZE));

  await scrollToListEnd();

  await waitFor(() => expect(listLoadedIds()).toHaveLength(PAGE_SIZE + 1));
});

test('search shows results while typing, without ended products', async () => {
  await openScreen(['Search']);

  fireEvent.changeText(await screen.findByPlaceholderText('Search products'), 'STOOL');

  await expectProducts(['stool']);
});

test('search continues past a page of candidates that do not match', async () => {
  const nearMisses = Array(PAGE_SIZE).fill({ name: 'Stoop tool' });
  await openScreen(['Search'], buildProducts([...nearMisses, { id: 'stool', name: 'Bar stool' }]));

  await submitSearch('stool');

  await expectProducts(['stool']);
});

test('search names the text that matched nothing', async () => {
  await openScreen(['Search']);

  await submitSearch('piano');

  expect(await screen.findByText('No products match “piano”')).toBeOnTheScreen();
});

test('a recent search runs again', async () => {
  await openScreen(['Search']);
  await submitSearch('aloe');
  fireEvent.press(screen.getByLabelText('Clear'));

  fireEvent.press(await screen.findByText('aloe'));

  await expectProducts(['aloe']);
});

test('two spellings of a search are one recent search', async () => {
  await openScreen(['Search']);
  await submitSearch('barstool');
  await expectProducts(['stool']);
  await submitSearch('Bar Stool');

  fireEvent.press(screen.getByLabelText('Clear'));

  expect(await screen.findByText('Bar Stool')).toBeOnTheScreen();
  expect(screen.queryByText('barstool')).toBeNull();
});

test('a recent search can be removed', async () => {
  await openScreen(['Search']);
  await submitSearch('aloe');
  fireEvent.press(screen.getByLabelText('Clear'));

  fireEvent.press(await screen.findByLabelText('Remove aloe'));

  await waitFor(() => expect(screen.queryByText('Recent searches')).toBeNull());
});

test('Undo puts a removed wish back in its position', async () => {
  await openScreen(['WishList'], {
    ...CATALOGUE,
    [`${WISHES_PATH}/aloe`]: { addedAt: 2 },
    [`${WISHES_PATH}/stool`]: { addedAt: 1 },
  });
  await expectProducts(['aloe', 'stool']);
  fireEvent.press(screen.getByHintText('Bar stool'));
  await expectProducts(['aloe']);

  fireEvent.press(await screen.findByText('Undo'));

  await expectProducts(['aloe', 'stool']);
});

test('a full wish list refuses another product', async () => {
  const wishes = Array.from({ length: MAX_WISH_COUNT }, (_, index) => [
    `${WISHES_PATH}/other-${index}`,
    { addedAt: index },
  ]);
  const backend = await openShop(Object.fromEntries(wishes));
  await expectProducts(['lamp']);
  await advanceTime(0);

  fireEvent.press(screen.getByLabelText('Add to wish list'));

  expect(await screen.findByText('This list is full. Remove something first.')).toBeOnTheScreen();
  expect(backend.getDocument(`${WISHES_PATH}/lamp`)).toBeNull();
});

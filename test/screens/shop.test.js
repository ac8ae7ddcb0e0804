import { buildSearchTokens, PAGE_SIZE, toProductSummary } from '@showcart/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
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

/** Records a change as the server's publishProduct does. */
function publishProductChange(backend, productId, changes) {
  const summary = toProductSummary({ ...backend.getDocument(`products/${productId}`), ...changes });
  const data = { products: { [productId]: { summary, updatedAt: NOW } } };
  return act(() =>
    backend.commitWrites([{ type: 'set', path: 'storefront/productUpdates', data }]),
  );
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

test("an open Shop shows an operator's new price", async () => {
  const backend = await openShop();
  await screen.findByText('₩45,000');

  await publishProductChange(backend, 'stool', { basePrice: 47_000 });

  expect(await screen.findByText('₩47,000')).toBeOnTheScreen();
});

test('a product whose sale ends leaves an open Shop', async () => {
  const backend = await openShop();
  await expectProducts(['lamp', 'stool', 'aloe']);

  await publishProductChange(backend, 'stool', { status: 'ended' });

  await expectProducts(['lamp', 'aloe']);
});

test('a search result that sells out says so', async () => {
  const backend = await openScreen(['Search']);
  await submitSearch('stool');
  await expectProducts(['stool']);

  await publishProductChange(backend, 'stool', { status: 'soldOut' });

  expect(await screen.findByText('Sold out')).toBeOnTheScreen();
});

test('search lists the closest name first', async () => {
  await openScreen(
    ['Search'],
    buildProducts([
      { id: 'tablet', name: 'Slim tablet' },
      { id: 'table', name: 'Oak table' },
    ]),
  );

  await submitSearch('table');

  await expectProducts(['table', 'tablet']);
});

test('the second page of a search moves no row of the first', async () => {
  const tablets = Array(PAGE_SIZE).fill({ name: 'Slim tablet' });
  await openScreen(['Search'], buildProducts([...tablets, { id: 'table', name: 'Table' }]));
  await submitSearch('table');
  await waitFor(() => expect(listLoadedIds()).toHaveLength(PAGE_SIZE));
  const firstPageIds = listLoadedIds();

  await scrollToListEnd();

  await expectProducts([...firstPageIds, 'table']);
});

test('search finds a Korean name whose last syllable is half typed', async () => {
  await openScreen(
    ['Search'],
    buildProducts([{ id: 'sofa', name: '소파' }, { name: '소형 의자' }]),
  );

  fireEvent.changeText(await screen.findByPlaceholderText('Search products'), '솦');

  await expectProducts(['sofa']);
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

test('with no categories or recent searches, search says what to type', async () => {
  await renderApp({ route: ['Search'] });

  expect(await screen.findByText('What are you looking for?')).toBeOnTheScreen();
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

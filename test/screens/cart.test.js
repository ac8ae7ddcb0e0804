import { screen, waitFor } from '@testing-library/react-native';
import { writeStoredValue } from '@/services/deviceStorage';
import { NOW, PRODUCT, SHOPPER_DOCUMENTS, USER_ID } from './support/documents';
import { pressButton, updateDocument } from './support/purchase';
import { renderApp } from './support/renderApp';

const LAMP_ITEM = { productId: 'lamp', optionId: null, quantity: 1, addedAt: NOW };

function renderCart() {
  return renderApp({
    userId: USER_ID,
    route: ['Tabs', { screen: 'Cart' }],
    documents: {
      ...SHOPPER_DOCUMENTS,
      'products/stool': { ...PRODUCT, id: 'stool', name: 'Stool', basePrice: 10_000 },
      [`users/${USER_ID}/cartItems/lamp`]: LAMP_ITEM,
      [`users/${USER_ID}/cartItems/stool`]: { ...LAMP_ITEM, productId: 'stool', quantity: 10 },
    },
  });
}

test('a deselected line leaves the total', async () => {
  await renderCart();

  await pressButton('Select Stool', 'checkbox');

  expect(await screen.findByText('Check out · ₩35,100')).toBeOnTheScreen();
});

test('a sold-out line is flagged and leaves the total', async () => {
  const backend = await renderCart();

  await updateDocument(backend, 'products/stool', { status: 'soldOut' });

  expect(await screen.findByText('Check out · ₩35,100')).toBeOnTheScreen();
  expect(screen.getByText('Sold out')).toBeOnTheScreen();
});

test('the steppers stop at 1 and at 10', async () => {
  await renderCart();

  const [lampDecrease] = await screen.findAllByLabelText('Decrease quantity');
  const [, stoolIncrease] = screen.getAllByLabelText('Increase quantity');

  expect(lampDecrease).toBeDisabled();
  expect(stoolIncrease).toBeDisabled();
});

test('Undo restores a removed line with its quantity', async () => {
  await renderCart();
  await pressButton('Remove Stool');
  await screen.findByText('Check out · ₩35,100');

  await pressButton('Undo');

  expect(await screen.findByText('Check out · ₩125,100')).toBeOnTheScreen();
});

test("a guest's cart moves into the account at sign-in", async () => {
  await writeStoredValue('guestCart', [{ id: 'lamp', ...LAMP_ITEM }]);

  const backend = await renderApp({ userId: USER_ID, documents: SHOPPER_DOCUMENTS });

  await waitFor(() =>
    expect(backend.getDocument(`users/${USER_ID}/cartItems/lamp`)).toMatchObject(LAMP_ITEM),
  );
});

import { screen } from '@testing-library/react-native';
import { SHOPPER_DOCUMENTS, USER_ID } from './support/documents';
import { pressButton } from './support/purchase';
import { advanceTime, renderApp } from './support/renderApp';

jest.unmock('@/hooks/useIsTapGuardActive');

const DOUBLE_TAP_INTERVAL_MS = 200;
const READING_TIME_MS = 1000;

async function renderScreen(route, readyText) {
  const backend = await renderApp({ userId: USER_ID, documents: SHOPPER_DOCUMENTS, route });
  await screen.findByText(readyText);
  await advanceTime(READING_TIME_MS);
  return backend;
}

const renderProduct = () => renderScreen(['Product', { productId: 'lamp' }], 'Buy now');

async function pressTwoButtons(firstName, intervalMs, secondName) {
  await pressButton(firstName);
  await advanceTime(intervalMs);
  await pressButton(secondName);
}

test.each([
  { intervalMs: DOUBLE_TAP_INTERVAL_MS, quantity: 1 },
  { intervalMs: READING_TIME_MS, quantity: 2 },
])(
  'two taps on Add to cart, $intervalMs ms apart, add $quantity',
  async ({ intervalMs, quantity }) => {
    const backend = await renderProduct();

    await pressTwoButtons('Add to cart', intervalMs, 'Add to cart');

    const items = await backend.readSource({ collection: `users/${USER_ID}/cartItems` });
    expect(items).toMatchObject([{ quantity }]);
  },
);

test('a double tap on Buy now does not press Pay', async () => {
  await renderProduct();

  await pressTwoButtons('Buy now', DOUBLE_TAP_INTERVAL_MS, /^Pay ₩/);

  expect(screen.queryByLabelText('PIN keypad')).toBeNull();
});

test('a double tap on Pay does not press "Forgot PIN?"', async () => {
  await renderScreen(['Checkout', { lines: 'lamp:1' }], /^Pay ₩/);

  await pressTwoButtons(/^Pay ₩/, DOUBLE_TAP_INTERVAL_MS, 'Forgot PIN?');

  expect(screen.getByLabelText('PIN keypad')).toBeOnTheScreen();
});

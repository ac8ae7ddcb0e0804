import { MINUTE_MS, priceOrder, ShopError } from '@showcart/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, within } from '@testing-library/react-native';
import { NOW, SHOPPER_DOCUMENTS, USER, USER_ID } from './support/documents';
import { enterPin, pressButton, updateDocument } from './support/purchase';
import { advanceTime, renderApp } from './support/renderApp';

const PIN = '482913';
const CARDS_PATH = `users/${USER_ID}/paymentMethods`;
const ADDRESSES_PATH = `users/${USER_ID}/addresses`;
const SECOND_CARD_AND_ADDRESS = {
  [`${CARDS_PATH}/second`]: { issuer: 'kb', last4: '7305', isDefault: false, createdAt: NOW + 1 },
  [`${ADDRESSES_PATH}/second`]: {
    ...SHOPPER_DOCUMENTS[`${ADDRESSES_PATH}/home`],
    name: 'Joon Park',
  },
};

async function renderCheckout({ user, documents, mode, refusal = new ShopError('TIMEOUT') } = {}) {
  const verifyPinAndPay = jest.fn().mockRejectedValue(refusal);
  const backend = await renderApp({
    userId: USER_ID,
    documents: { ...SHOPPER_DOCUMENTS, ...documents, [`users/${USER_ID}`]: { ...USER, ...user } },
    callables: { verifyPinAndPay },
    route: ['Checkout', { lines: 'lamp:1', mode }],
  });
  const listRequests = () => verifyPinAndPay.mock.calls.map(([request]) => request);
  return { backend, verifyPinAndPay, listRequests };
}

async function makeSecondCardDefault(backend) {
  await updateDocument(backend, `${CARDS_PATH}/card`, { isDefault: false });
  await updateDocument(backend, `${CARDS_PATH}/second`, { isDefault: true });
  await advanceTime(1000);
}

function readKeypadOrder() {
  return within(screen.getByLabelText('PIN keypad'))
    .getAllByText(/^\d$/)
    .map((key) => key.props.children)
    .join('');
}

test('the sixth digit sends the total that the Pay button showed', async () => {
  const { listRequests } = await renderCheckout();
  await pressButton('Pay ₩35,100');

  await enterPin(PIN);

  expect(listRequests()).toMatchObject([{ pin: PIN, expectedTotal: 35_100 }]);
});

test('the keypad keeps its layout during an entry', async () => {
  await renderCheckout();
  await pressButton('Pay ₩35,100');
  const initialOrder = readKeypadOrder();

  await enterPin('482');
  await advanceTime(2000);

  expect(readKeypadOrder()).toBe(initialOrder);
});

test('the keypad is shuffled anew each time that it opens', async () => {
  await renderCheckout();
  await pressButton('Pay ₩35,100');
  const initialOrder = readKeypadOrder();

  await pressButton('Close');
  await pressButton('Pay ₩35,100');

  expect(readKeypadOrder()).not.toBe(initialOrder);
});

test('a slot that ends under the PIN pad clears the digits and asks for the new total', async () => {
  const { listRequests } = await renderCheckout();
  await pressButton('Pay ₩35,100');
  await enterPin('48291');

  await advanceTime(MINUTE_MS);
  await pressButton('Continue with ₩44,100');

  expect(screen.getByLabelText('0 of 6 digits entered')).toBeOnTheScreen();
  expect(listRequests()).toEqual([]);
});

test("after PRICE_CHANGED, the server's total is sent once the shopper accepts it", async () => {
  const breakdown = priceOrder({
    lines: [{ productId: 'lamp', unitPrice: 49_000, quantity: 1 }],
    now: NOW,
  });
  const { listRequests } = await renderCheckout({
    refusal: new ShopError('PRICE_CHANGED', { breakdown }),
  });
  await pressButton('Pay ₩35,100');
  await enterPin(PIN);

  await pressButton('Continue with ₩44,100');
  await enterPin(PIN);

  expect(listRequests().map((request) => request.expectedTotal)).toEqual([35_100, 44_100]);
});

test('a price drop at a total of 0 reports the change in points', async () => {
  const { backend } = await renderCheckout({ user: { pointsBalance: 50_000 } });
  await advanceTime(MINUTE_MS);
  await pressButton('Use all');
  await pressButton('Pay ₩0');

  await updateDocument(backend, 'products/lamp', { basePrice: 40_000 });

  expect(await screen.findByText(/uses 36,000 points instead of 44,100/)).toBeOnTheScreen();
});

test('the PIN pad names the card that is charged after the default changes elsewhere', async () => {
  const { backend, listRequests } = await renderCheckout({ documents: SECOND_CARD_AND_ADDRESS });
  await pressButton('Pay ₩35,100');

  await makeSecondCardDefault(backend);
  await enterPin(PIN);

  expect(screen.getByText('₩35,100 · Shinhan •••• 4821')).toBeOnTheScreen();
  expect(listRequests()).toMatchObject([{ paymentMethodId: 'card' }]);
});

test('a price change says so if accepting it changes the card', async () => {
  const { backend } = await renderCheckout({ documents: SECOND_CARD_AND_ADDRESS });
  await pressButton('Pay ₩35,100');
  await makeSecondCardDefault(backend);

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('The card for this order has changed too.')).toBeOnTheScreen();
});

test('accepting a price change keeps the recipient that the shopper saw', async () => {
  const { backend, listRequests } = await renderCheckout({ documents: SECOND_CARD_AND_ADDRESS });
  await pressButton('Pay ₩35,100');
  await updateDocument(backend, `users/${USER_ID}`, { defaultAddressId: 'second' });
  await advanceTime(MINUTE_MS);

  await pressButton('Continue with ₩44,100');
  await enterPin(PIN);

  expect(listRequests()).toMatchObject([{ recipient: { name: 'Mina Han' } }]);
});

test('a timeout says that the payment is being checked, not that it failed', async () => {
  await renderCheckout();
  await pressButton('Pay ₩35,100');

  await enterPin(PIN);

  expect(await screen.findByText(/^Checking your payment/)).toBeOnTheScreen();
});

test('a retry after a timeout reuses the idempotency key', async () => {
  const { listRequests } = await renderCheckout();
  await pressButton('Pay ₩35,100');

  await enterPin(PIN);
  await enterPin(PIN);

  const [first, second] = listRequests();
  expect(second.idempotencyKey).toBe(first.idempotencyKey);
});

test('a key that belongs to another purchase is replaced, and the request is sent again', async () => {
  const { verifyPinAndPay, listRequests } = await renderCheckout();
  verifyPinAndPay.mockRejectedValueOnce(new ShopError('IDEMPOTENCY_CONFLICT'));
  await pressButton('Pay ₩35,100');

  await enterPin(PIN);

  const [first, second] = listRequests();
  expect(second.idempotencyKey).not.toBe(first.idempotencyKey);
});

test('Pay names the newest order at the time that the button was pressed', async () => {
  const { backend, listRequests } = await renderCheckout({ user: { lastOrderId: 'seen' } });
  await pressButton('Pay ₩35,100');
  await updateDocument(backend, `users/${USER_ID}`, { lastOrderId: 'unseen' });
  await advanceTime(1000);

  await enterPin(PIN);

  expect(listRequests()).toMatchObject([{ lastOrderId: 'seen' }]);
});

test('ORDER_PENDING offers that order and does not claim that nothing was charged', async () => {
  await renderCheckout({ refusal: new ShopError('ORDER_PENDING', { orderId: 'unseen' }) });
  await pressButton('Pay ₩35,100');

  await enterPin(PIN);

  expect(await screen.findByRole('button', { name: 'See the result' })).toBeOnTheScreen();
  expect(screen.queryByText(/not been charged/)).toBeNull();
});

test('the PIN never reaches device storage', async () => {
  await renderCheckout();
  await pressButton('Pay ₩35,100');

  await enterPin(PIN);
  await advanceTime(2000);

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).not.toContain(PIN);
});

test('too little stock names the product and the quantity left', async () => {
  await renderCheckout({ refusal: new ShopError('SOLD_OUT', { productId: 'lamp', available: 2 }) });
  await pressButton('Pay ₩35,100');

  await enterPin(PIN);

  expect(await screen.findByText('Sold out')).toBeOnTheScreen();
  expect(screen.getByText(/^Dome pendant lamp: only 2 left/)).toBeOnTheScreen();
});

test('a slot that ends while the outcome is unknown does not claim that nothing was charged', async () => {
  await renderCheckout();
  await pressButton('Pay ₩35,100');
  await enterPin(PIN);

  await advanceTime(MINUTE_MS);

  expect(screen.getByText(/^Checking your payment/)).toBeOnTheScreen();
});

test('a product that sells out disables Pay', async () => {
  const { backend } = await renderCheckout();

  await updateDocument(backend, 'products/lamp', { status: 'soldOut' });

  expect(await screen.findByText('Sold out')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay ₩35,100' })).toBeDisabled();
});

test('Pay is enabled again when the PIN lock ends', async () => {
  await renderCheckout({
    user: { pinStatus: { failedAttempts: 5, lockedUntil: NOW + 20_000, requiresReset: false } },
  });
  expect(await screen.findByRole('button', { name: 'Pay ₩35,100' })).toBeDisabled();

  await advanceTime(20_000);

  expect(screen.getByRole('button', { name: 'Pay ₩35,100' })).toBeEnabled();
});

test('points that leave 50 won bring an offer to adjust them', async () => {
  await renderCheckout({ user: { pointsBalance: 35_050 } });
  await pressButton('Use all');
  expect(screen.getByRole('button', { name: 'Pay ₩50' })).toBeDisabled();

  await pressButton('Use 35,000 points instead');

  expect(screen.getByRole('button', { name: 'Pay ₩100' })).toBeEnabled();
});

test('Pay is disabled once another device has bought a line of this cart', async () => {
  const path = `users/${USER_ID}/cartItems/lamp`;
  const { backend } = await renderCheckout({
    mode: 'cart',
    documents: { [path]: { productId: 'lamp', optionId: null, quantity: 1, addedAt: NOW } },
  });
  expect(await screen.findByRole('button', { name: 'Pay ₩35,100' })).toBeEnabled();

  await act(() => backend.commitWrites([{ type: 'delete', path }]));

  expect(await screen.findByText(/Your cart has changed/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Pay ₩35,100' })).toBeDisabled();
});

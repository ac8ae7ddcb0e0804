import { ErrorCode, PAGE_SIZE, ShopError, toProductSummary } from '@showcart/domain';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { navigationRef } from '@/navigation/navigationRef';
import { NOW, PRODUCT, RECIPIENT, SHOPPER_DOCUMENTS, USER, USER_ID } from './support/documents';
import { listLoadedIds, scrollToListEnd } from './support/lists';
import { renderApp } from './support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const ITEM = {
  productId: PRODUCT.id,
  optionId: null,
  quantity: 2,
  unitPrice: 25_000,
  product: toProductSummary(PRODUCT),
  option: null,
};
const ORDER = {
  userId: USER_ID,
  orderNumber: '280107-K4M9-2XQ7',
  createdAt: NOW,
  items: [ITEM],
  subtotal: 50_000,
  appDiscount: 5000,
  couponDiscount: 0,
  cardDiscount: 0,
  pointsUsed: 1000,
  total: 44_000,
  pointsEarned: 4400,
  couponId: null,
  recipient: RECIPIENT,
  card: { issuer: 'shinhan', last4: '4821' },
  instalmentMonths: 0,
  status: 'paid',
  statusTimes: { paid: NOW },
  refundStatus: null,
  shipment: null,
};

function openScreen(route, documents, callables) {
  return renderApp({
    documents: { ...SHOPPER_DOCUMENTS, ...documents },
    userId: USER_ID,
    route,
    callables,
  });
}

/** The orders have the ids "order-0", "order-1" and so on, newest first. */
function openOrders(overridesList) {
  const entries = overridesList.map((overrides, index) => [
    `orders/order-${index}`,
    { ...ORDER, createdAt: NOW - index - 1, ...overrides },
  ]);
  return openScreen(['Orders'], Object.fromEntries(entries));
}

function openOrder(overrides, callables) {
  return openScreen(
    ['OrderDetail', { orderId: 'order' }],
    { 'orders/order': { ...ORDER, ...overrides } },
    callables,
  );
}

function writeOrder(backend, orderId, overrides) {
  const path = `orders/${orderId}`;
  const data = { ...(backend.getDocument(path) ?? ORDER), ...overrides };
  return act(() => backend.commitWrites([{ type: 'set', path, data }]));
}

async function loadSecondPage() {
  await waitFor(() => expect(listLoadedIds()).toHaveLength(PAGE_SIZE));
  await scrollToListEnd();
  await waitFor(() => expect(listLoadedIds().length).toBeGreaterThan(PAGE_SIZE));
}

afterEach(() => act(() => onlineManager.setOnline(true)));

test.each([
  ['In progress', ['order-0', 'order-1']],
  ['Delivered', ['order-2']],
  ['Cancelled', ['order-3', 'order-4']],
])('the %s filter lists its orders', async (filterName, expectedIds) => {
  await openOrders(
    ['paid', 'shipped', 'delivered', 'cancelled', 'failed'].map((status) => ({ status })),
  );

  fireEvent.press(await screen.findByRole('radio', { name: filterName }));

  await waitFor(() => expect(listLoadedIds()).toEqual(expectedIds));
});

test('a new order joins two loaded pages with no gap or duplicate', async () => {
  const backend = await openOrders(Array(PAGE_SIZE + 5).fill({}));
  await loadSecondPage();
  const previousIds = listLoadedIds();

  await writeOrder(backend, 'new');

  await waitFor(() => expect(listLoadedIds()).toEqual(['new', ...previousIds]));
});

test('an order on the second page leaves a filter when its status changes', async () => {
  const backend = await openOrders(Array(PAGE_SIZE + 5).fill({}));
  fireEvent.press(await screen.findByRole('radio', { name: 'In progress' }));
  await loadSecondPage();
  const expectedIds = listLoadedIds().filter((id) => id !== 'order-22');

  await writeOrder(backend, 'order-22', { status: 'cancelled' });

  await waitFor(() => expect(listLoadedIds()).toEqual(expectedIds));
});

test('a listed order opens offline, with Cancel order disabled', async () => {
  await openOrders([{}]);
  const orderTotal = await screen.findByText('₩44,000');
  await act(async () => onlineManager.setOnline(false));

  fireEvent.press(orderTotal);

  expect(await screen.findByLabelText('Cancel order')).toBeDisabled();
});

test('Cancel order disappears when the order ships', async () => {
  const backend = await openOrder();
  await screen.findByText('Cancel order');

  await writeOrder(backend, 'order', { status: 'shipped' });

  await waitFor(() => expect(screen.queryByText('Cancel order')).toBeNull());
});

test('the cancel sheet states the refund and the returned points', async () => {
  await openOrder();

  fireEvent.press(await screen.findByText('Cancel order'));

  expect(screen.getByLabelText('Refund to Shinhan •••• 4821')).toHaveTextContent(/₩44,000/);
  expect(screen.getByLabelText('Points back')).toHaveTextContent(/1,000 points/);
});

test('a cancel that loses to shipping says why', async () => {
  const refusal = new ShopError(ErrorCode.INVALID_TRANSITION, { reason: 'shipped' });
  await openOrder({}, { cancelOrder: () => Promise.reject(refusal) });
  fireEvent.press(await screen.findByText('Cancel order'));

  fireEvent.press(screen.getByText('Cancel and refund'));

  expect(await screen.findByText('This order has already been shipped.')).toBeOnTheScreen();
});

test('a refund in progress becomes Refunded without a refresh', async () => {
  const backend = await openOrder({ status: 'cancelled', refundStatus: 'pending' });
  await screen.findByText('Refund in progress');

  await writeOrder(backend, 'order', { refundStatus: 'refunded' });

  expect(await screen.findByText('Refunded')).toBeOnTheScreen();
});

test('a declined order says that nothing was charged', async () => {
  await openOrder({ status: 'failed', failure: { code: 'CARD_DECLINED' } });

  expect(
    await screen.findByText('Your card was declined. You were not charged.'),
  ).toBeOnTheScreen();
});

test('a failed order that was approved late shows its refund', async () => {
  await openOrder({ status: 'failed', failure: { code: 'TIMEOUT' }, refundStatus: 'pending' });

  expect(await screen.findByText('Refund in progress')).toBeOnTheScreen();
  expect(screen.queryByText(/not charged/)).toBeNull();
});

test('the tracking number is copied with its leading zeros', async () => {
  await openOrder({ status: 'shipped', shipment: { carrier: 'cj', trackingNumber: '0012345678' } });

  fireEvent.press(await screen.findByText('Copy number'));

  await screen.findByText('Tracking number copied');
  expect(setStringAsync).toHaveBeenCalledWith('0012345678');
});

test('Buy again puts the items in the cart', async () => {
  const backend = await openOrder();

  fireEvent.press(await screen.findByText('Buy again'));

  await screen.findByText('View cart');
  expect(backend.getDocument(`users/${USER_ID}/cartItems/lamp`).quantity).toBe(2);
});

test('a return opens an inquiry about the chosen item', async () => {
  const stool = {
    ...ITEM,
    productId: 'stool',
    product: { ...ITEM.product, id: 'stool', name: 'Stool' },
  };
  await openOrder({ status: 'shipped', items: [ITEM, stool] });
  fireEvent.press(await screen.findByText('Return or exchange'));

  await act(async () => fireEvent.press(screen.getAllByText('Stool').at(-1)));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'WriteInquiry',
    params: { productId: 'stool', orderId: 'order' },
  });
});

test('Points shows the balance, the pending points and signed history', async () => {
  const entry = { orderId: 'order', createdAt: NOW };
  await openScreen(['Points'], {
    [`users/${USER_ID}`]: { ...USER, pointsBalance: 3500, pointsPending: 4400 },
    [`users/${USER_ID}/pointsLedger/earned`]: { ...entry, cause: 'earned', amount: 4500 },
    [`users/${USER_ID}/pointsLedger/used`]: { ...entry, cause: 'used', amount: -1000 },
  });

  for (const text of ['3,500', '+4,400 pending', '+4,500', '−1,000']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

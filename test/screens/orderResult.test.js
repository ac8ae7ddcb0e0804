import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/navigationRef';
import { SHOPPER_DOCUMENTS, USER_ID } from './support/documents';
import { PAID_ORDER } from './support/orderDocuments';
import { updateDocument } from './support/purchase';
import { renderApp } from './support/renderApp';

/** Opens `route`, and then the server reports `order` as unseen. */
async function renderUnseenOrder({ order = PAID_ORDER, route } = {}) {
  const acknowledgeOrder = jest.fn();
  const backend = await renderApp({
    userId: USER_ID,
    documents: { ...SHOPPER_DOCUMENTS, 'orders/order': order },
    callables: { acknowledgeOrder },
    route,
  });
  await updateDocument(backend, `users/${USER_ID}`, { openOrderId: 'order' });
  await screen.findByText(order.orderNumber);
  return acknowledgeOrder;
}

function listRouteNames() {
  return navigationRef.getRootState().routes.map((route) => route.name);
}

test('an outcome on screen is acknowledged', async () => {
  const acknowledgeOrder = await renderUnseenOrder();

  await waitFor(() => expect(acknowledgeOrder).toHaveBeenCalledWith({ orderId: 'order' }));
});

test('an outcome that arrives in the background is acknowledged only on return', async () => {
  focusManager.setFocused(false);
  const acknowledgeOrder = await renderUnseenOrder();
  expect(acknowledgeOrder).not.toHaveBeenCalled();

  await act(async () => focusManager.setFocused(true));

  await waitFor(() => expect(acknowledgeOrder).toHaveBeenCalled());
});

test('a paid order closes its checkout', async () => {
  await renderUnseenOrder({ route: ['Checkout', { lines: 'lamp:1' }] });

  await waitFor(() => expect(listRouteNames()).toEqual(['Tabs', 'OrderResult']));
});

test("an earlier order's result leaves another checkout open", async () => {
  await renderUnseenOrder({ route: ['Checkout', { lines: 'lamp:3' }] });

  expect(listRouteNames()).toEqual(['Tabs', 'Checkout', 'OrderResult']);
});

test('a failed order that was charged late says that it is refunded', async () => {
  const failure = { code: 'TIMEOUT', details: {} };
  await renderUnseenOrder({
    order: { ...PAID_ORDER, status: 'failed', statusTimes: {}, failure, refundStatus: 'pending' },
  });

  expect(screen.getByText(/is refunded in full/)).toBeOnTheScreen();
});

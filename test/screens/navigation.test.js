import { getStateFromPath } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/navigationRef';
import { LINKING_CONFIG, STACK_ROUTES, TAB_ROUTES } from '@/navigation/routes';
import { LIVE_SLOT, PRODUCT, SHOPPER_DOCUMENTS, USER_ID } from './support/documents';
import { INQUIRY } from './support/feedbackDocuments';
import { PAID_ORDER } from './support/orderDocuments';
import { advanceTime, renderApp } from './support/renderApp';

const ROUTE_PARAMS = {
  productId: PRODUCT.id,
  slotId: LIVE_SLOT.id,
  orderId: 'order',
  inquiryId: 'inquiry',
  lines: `${PRODUCT.id}:1`,
};
const DOCUMENTS = {
  ...SHOPPER_DOCUMENTS,
  'orders/order': PAID_ORDER,
  'inquiries/inquiry': INQUIRY,
};

const ROUTES = [
  ...TAB_ROUTES.map(({ name }) => [name, ['Tabs', { screen: name }]]),
  ...STACK_ROUTES.map(({ name }) => [name, [name, ROUTE_PARAMS]]),
];

test.each(ROUTES)('%s renders its content without a console error', async (name, route) => {
  const consoleError = jest.spyOn(console, 'error').mockClear();

  await renderApp({ userId: name === 'SignIn' ? null : USER_ID, documents: DOCUMENTS, route });
  await advanceTime(1000);

  expect(navigationRef.getCurrentRoute().name).toBe(name);
  expect(screen.queryAllByLabelText('Loading')).toHaveLength(0);
  expect(consoleError).not.toHaveBeenCalled();
});

test('a product link opens the product above the tabs', () => {
  const { routes } = getStateFromPath('products/lamp', LINKING_CONFIG);

  expect(routes).toMatchObject([
    { name: 'Tabs' },
    { name: 'Product', params: { productId: 'lamp' } },
  ]);
});

import { MINUTE_MS } from '@showcart/domain';
import { screen } from '@testing-library/react-native';
import { SHOPPER_DOCUMENTS, USER_ID } from './support/documents';
import { pressButton } from './support/purchase';
import { advanceTime, renderApp } from './support/renderApp';

jest.unmock('@/hooks/useIsTapGuardActive');

test('a tap at the moment that the price changes does not accept the new total', async () => {
  const route = ['Checkout', { lines: 'lamp:1' }];
  await renderApp({ userId: USER_ID, documents: SHOPPER_DOCUMENTS, route });
  await screen.findByText('Pay ₩35,100');
  await advanceTime(1000);
  await pressButton('Pay ₩35,100');
  await advanceTime(MINUTE_MS - 1000);

  await pressButton('Continue with ₩44,100');

  expect(screen.getByText('The price has changed')).toBeOnTheScreen();
});

import { ShopError } from '@showcart/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { NOW, SHOPPER_DOCUMENTS, USER_ID } from './support/documents';
import { enterPin, pressButton, updateDocument } from './support/purchase';
import { advanceTime, renderApp } from './support/renderApp';

function renderRoute(routeName, callables) {
  return renderApp({
    userId: USER_ID,
    documents: SHOPPER_DOCUMENTS,
    callables,
    route: [routeName],
  });
}

async function renderCardForm(registerCard) {
  const beginCardRegistration = () => ({
    registrationId: 'registration',
    formUrl: 'https://example.com/form',
  });
  await renderRoute('AddCard', { beginCardRegistration, registerCard });
  return screen.findByLabelText('Secure card form');
}

test('changing the PIN sends the current and the new one', async () => {
  const setPin = jest.fn();
  await renderRoute('Pin', { setPin, verifyCurrentPin: jest.fn() });

  for (const pin of ['482913', '051729', '051729']) await enterPin(pin);

  expect(setPin.mock.calls).toEqual([[{ currentPin: '482913', pin: '051729' }]]);
});

test('a wrong current PIN is reported before a new one is asked for', async () => {
  const refusal = new ShopError('PIN_WRONG', { attemptsLeft: 4 });
  await renderRoute('Pin', { verifyCurrentPin: jest.fn().mockRejectedValue(refusal) });

  await enterPin('905172');

  expect(await screen.findByText('Wrong PIN. 4 attempts left.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your current PIN')).toBeOnTheScreen();
});

test('a second entry that differs saves nothing', async () => {
  const setPin = jest.fn();
  await renderRoute('Pin', { setPin, verifyCurrentPin: jest.fn() });

  for (const pin of ['482913', '051729', '051728']) await enterPin(pin);

  expect(screen.getByText(/did not match/)).toBeOnTheScreen();
  expect(setPin).not.toHaveBeenCalled();
});

test("the web view's token message registers the card", async () => {
  const registerCard = jest.fn();
  const webView = await renderCardForm(registerCard);

  await act(async () =>
    fireEvent(webView, 'message', {
      nativeEvent: { data: '{"type":"cardToken","token":"token"}' },
    }),
  );

  expect(registerCard.mock.calls).toEqual([[{ registrationId: 'registration', token: 'token' }]]);
});

test('a card form that fails to load offers Retry', async () => {
  const webView = await renderCardForm(jest.fn());

  await act(async () => fireEvent(webView, 'error'));

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a card that cannot be removed says why', async () => {
  await renderRoute('PaymentMethods', {
    removeCard: jest.fn().mockRejectedValue(new ShopError('CARD_IN_USE')),
  });

  await pressButton('Remove');
  await pressButton('Remove');

  expect(await screen.findByText(/A payment on this card is being checked/)).toBeOnTheScreen();
});

test('the PIN pad stops reporting a lock once it has ended', async () => {
  const lockedUntil = NOW + 20_000;
  const refusal = new ShopError('PIN_LOCKED', { lockedUntil });
  const backend = await renderRoute('Pin', { verifyCurrentPin: () => Promise.reject(refusal) });
  await enterPin('905172');
  await updateDocument(backend, `users/${USER_ID}`, {
    pinStatus: { failedAttempts: 5, lockedUntil, requiresReset: false },
  });

  await advanceTime(21_000);

  expect(screen.getByText('5 attempts left')).toBeOnTheScreen();
});

test('at the card limit, Add a card leads to the saved cards', async () => {
  const beginCardRegistration = () => Promise.reject(new ShopError('LIMIT_EXCEEDED'));
  await renderRoute('AddCard', { beginCardRegistration });

  await pressButton('See my cards');

  expect(await screen.findByRole('button', { name: 'Remove' })).toBeOnTheScreen();
});

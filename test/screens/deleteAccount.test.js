import { ErrorCode, ShopError } from '@showcart/domain';
import { screen } from '@testing-library/react-native';
import { NOW, SHOPPER_DOCUMENTS, USER_ID } from './support/documents';
import { enterPin, pressButton } from './support/purchase';
import { renderApp, sendAndEnterCode } from './support/renderApp';

const DELETED_NOTICE = /^Your account has been deleted/;

function renderDeleteAccount({ requestDeletion, documents } = {}) {
  return renderApp({
    documents: { ...SHOPPER_DOCUMENTS, ...documents },
    userId: USER_ID,
    route: ['DeleteAccount'],
    adapters: { authService: { requestDeletion } },
  });
}

async function renderProofSheet(requestDeletion) {
  await renderDeleteAccount({ requestDeletion });
  await pressButton(/^I understand/, 'checkbox');
  await pressButton('Delete my account');
}

test('the button is disabled until the shopper acknowledges the consequences', async () => {
  await renderDeleteAccount();

  expect(await screen.findByLabelText('Delete my account')).toBeDisabled();
});

test('an active order is explained in place of the confirmation', async () => {
  const order = { userId: USER_ID, status: 'shipped', items: [], createdAt: NOW };

  await renderDeleteAccount({ documents: { 'orders/order': order } });

  await screen.findByText(/^You have an order in progress/);
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('a wrong PIN shows the attempts left', async () => {
  await renderProofSheet(() =>
    Promise.reject(new ShopError(ErrorCode.PIN_WRONG, { attemptsLeft: 4 })),
  );

  await enterPin('730514');

  expect(await screen.findByText('Wrong PIN. 4 attempts left.')).toBeOnTheScreen();
});

test('a re-sign-in deletes the account without the PIN', async () => {
  const requestDeletion = jest.fn();
  await renderProofSheet(requestDeletion);

  await pressButton('Sign in again instead');
  await sendAndEnterCode();

  await screen.findByText(DELETED_NOTICE);
  expect(requestDeletion).toHaveBeenCalledWith({});
});

test('a retry after a lost response ends as a deletion', async () => {
  await renderProofSheet(() => Promise.reject(new ShopError(ErrorCode.ACCOUNT_DELETED)));

  await enterPin('482913');

  expect(await screen.findByText(DELETED_NOTICE)).toBeOnTheScreen();
});

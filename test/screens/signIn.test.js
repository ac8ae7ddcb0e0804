import { ErrorCode, SECOND_MS, ShopError, SIGN_IN_CODE_LIFETIME_MS } from '@showcart/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/navigationRef';
import { NOW, SHOPPER_DOCUMENTS, USER_ID } from './support/documents';
import { advanceTime, renderApp, sendAndEnterCode, signInWithCode } from './support/renderApp';

async function renderSignIn({ destination = 'mina@example.com', ...callables } = {}) {
  await renderApp({ documents: SHOPPER_DOCUMENTS, callables, route: ['SignIn'] });
  await advanceTime(0);
  fireEvent.changeText(screen.getByLabelText(/^E-mail/), destination);
}

function rejectWith(errorCode) {
  return () => Promise.reject(new ShopError(errorCode));
}

test('Sign in closes once the code is accepted', async () => {
  await renderSignIn();

  await signInWithCode();

  expect(navigationRef.getCurrentRoute().name).toBe('Home');
});

test('a phone number is sent in E.164 and shown in national format', async () => {
  const requestSignInCode = jest.fn();
  await renderSignIn({ destination: '+82 010 2345 6789', requestSignInCode });

  fireEvent.press(screen.getByLabelText('Send code'));

  await screen.findByText('We sent a code to 010-2345-6789');
  expect(requestSignInCode).toHaveBeenCalledWith({ destination: '+821023456789', language: 'en' });
});

test('an invalid destination shows its error and sends nothing', async () => {
  const requestSignInCode = jest.fn();
  await renderSignIn({ destination: '010-2345', requestSignInCode });

  fireEvent.press(screen.getByLabelText('Send code'));

  await screen.findByText(/^Enter an address like/);
  expect(requestSignInCode).not.toHaveBeenCalled();
});

test('a shop without an SMS relay asks for an e-mail address only', async () => {
  const getServerStatus = () => ({ now: NOW, isSmsEnabled: false });
  await renderSignIn({ destination: '010-2345-6789', getServerStatus });

  fireEvent.press(screen.getByLabelText('Send code'));

  expect(await screen.findByText(/^Enter an e-mail address/)).toBeOnTheScreen();
});

test('pasting the whole message submits its code', async () => {
  const verifySignInCode = jest.fn(() => ({ customToken: USER_ID }));
  await renderSignIn({ verifySignInCode });

  await sendAndEnterCode('Your Showcart code is 048213. It works for 5 minutes.');

  await waitFor(() =>
    expect(verifySignInCode).toHaveBeenCalledWith({
      destination: 'mina@example.com',
      code: '048213',
    }),
  );
});

test('a wrong code is reported and cleared', async () => {
  await renderSignIn({ verifySignInCode: rejectWith(ErrorCode.CODE_WRONG) });

  await sendAndEnterCode('111111');

  await screen.findByText(/^That code is not right/);
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('a network failure keeps the typed code', async () => {
  await renderSignIn({ verifySignInCode: rejectWith(ErrorCode.TIMEOUT) });

  await sendAndEnterCode('204816');

  await screen.findByText(/^This is taking longer/);
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('204816');
});

test('a new code can be requested after the delay', async () => {
  const requestSignInCode = jest.fn();
  await renderSignIn({ requestSignInCode });
  await sendAndEnterCode('12');
  expect(screen.queryByLabelText('Send a new code')).toBeNull();

  await advanceTime(21 * SECOND_MS);
  fireEvent.press(screen.getByLabelText('Send a new code'));

  await waitFor(() => expect(requestSignInCode).toHaveBeenCalledTimes(2));
});

test('the form says when the code has expired', async () => {
  await renderSignIn();
  await sendAndEnterCode('12');

  await advanceTime(SIGN_IN_CODE_LIFETIME_MS + SECOND_MS);

  expect(screen.getByText(/^That code is no longer valid/)).toBeOnTheScreen();
});

test('Back from the code returns to the typed destination', async () => {
  await renderSignIn();
  fireEvent.press(screen.getByLabelText('Send code'));
  await screen.findByLabelText('Six-digit code');

  fireEvent.press(screen.getByLabelText('Back'));

  expect(screen.getByLabelText(/^E-mail/)).toHaveDisplayValue('mina@example.com');
});

import { fireEvent, screen } from '@testing-library/react-native';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { SHOPPER_DOCUMENTS, USER_ID } from './support/documents';
import { pressButton } from './support/purchase';
import { renderApp } from './support/renderApp';

jest.mock('expo-contacts', () => ({
  Contact: { presentPicker: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

function renderGiftForm() {
  return renderApp({
    userId: USER_ID,
    documents: SHOPPER_DOCUMENTS,
    route: ['Checkout', { lines: 'lamp:1', mode: 'gift' }],
  });
}

async function pickContactWithNumbers(numbers) {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  Contact.presentPicker.mockResolvedValue({
    getFullName: async () => 'Yuna',
    getPhones: async () => numbers.map((number) => ({ number })),
  });
  await renderGiftForm();
  await pressButton('Pick from contacts');
}

test("a contact's international number is shown nationally", async () => {
  await pickContactWithNumbers(['+82 10-2345-6789']);

  expect(screen.getByLabelText("Recipient's phone")).toHaveDisplayValue('010-2345-6789');
});

test('a contact with several numbers offers a choice', async () => {
  await pickContactWithNumbers(['01023456789', '023456789']);

  await pressButton('02-345-6789');

  expect(screen.getByLabelText("Recipient's phone")).toHaveDisplayValue('02-345-6789');
});

test('an incomplete phone number gets its error', async () => {
  await renderGiftForm();
  fireEvent.changeText(await screen.findByLabelText("Recipient's phone"), '010-2345');

  await pressButton('Continue');

  expect(await screen.findByText('Enter a phone number like 010-2345-6789.')).toBeOnTheScreen();
});

test('leaving with typed text asks first', async () => {
  await renderGiftForm();
  fireEvent.changeText(await screen.findByLabelText("Recipient's name"), 'Yuna');

  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

async function reopenRecipient() {
  await pickContactWithNumbers(['01023456789']);
  fireEvent.changeText(screen.getByLabelText('Postal code'), '04001');
  fireEvent.changeText(screen.getByLabelText('Street address'), '34 Sample-gil');
  await pressButton('Continue');
  await pressButton(/Yuna/);
}

test('Back from an unchanged recipient returns to the order', async () => {
  await reopenRecipient();

  await pressButton('Back');

  expect(screen.getByRole('button', { name: /^Pay ₩/ })).toBeOnTheScreen();
});

test('Back from a changed recipient asks first, then returns to the order', async () => {
  await reopenRecipient();
  fireEvent.changeText(screen.getByLabelText("Recipient's name"), 'Sunhee');

  await pressButton('Back');
  await pressButton('Leave');

  expect(screen.getByRole('button', { name: /Yuna/ })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/navigationRef';
import { NOW, PRODUCT, SHOPPER_DOCUMENTS, USER_ID } from './support/documents';
import { pressButton, updateDocument } from './support/purchase';
import { renderApp } from './support/renderApp';

const INBOX_PATH = `users/${USER_ID}/inbox`;
const PIN_MESSAGE = { type: 'pinChanged' };

function renderWithMessages(messages, route) {
  const defaults = { subjectId: 'subject', values: {}, isRead: false, createdAt: NOW };
  const documents = { ...SHOPPER_DOCUMENTS };
  for (const [index, message] of messages.entries()) {
    documents[`${INBOX_PATH}/${index}`] = { ...defaults, ...message };
  }
  return renderApp({ documents, userId: USER_ID, route });
}

test.each([
  [
    /^Dome pendant lamp and 2 more/,
    { type: 'orderStatus', values: { status: 'shipped', product: PRODUCT, otherItemCount: 2 } },
    { name: 'OrderDetail', params: { orderId: 'subject' } },
  ],
  [
    /^Inquiry answered/,
    { type: 'inquiryAnswered', values: { product: PRODUCT } },
    { name: 'Inquiry', params: { inquiryId: 'subject' } },
  ],
  [
    /^4,500 points earned/,
    { type: 'pointsCredited', values: { points: 4500 } },
    { name: 'Points' },
  ],
  [/^Your PIN was changed/, PIN_MESSAGE, { name: 'PaymentMethods' }],
])('the message %s opens its subject and becomes read', async (title, message, expectedRoute) => {
  const backend = await renderWithMessages([message], ['Inbox']);

  await pressButton(title);

  expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
  expect(backend.getDocument(`${INBOX_PATH}/0`).isRead).toBe(true);
});

test("Home's bell is marked until the last message is read", async () => {
  const backend = await renderWithMessages([PIN_MESSAGE]);
  await screen.findByLabelText('Inbox, new messages');

  await updateDocument(backend, `${INBOX_PATH}/0`, { isRead: true });

  expect(await screen.findByLabelText('Inbox')).toBeOnTheScreen();
});

test('Mark all as read reaches messages beyond the loaded page', async () => {
  const backend = await renderWithMessages(Array(250).fill(PIN_MESSAGE), ['Inbox']);

  await pressButton('Mark all as read');

  const where = [['isRead', '==', false]];
  expect(await backend.readSource({ collection: INBOX_PATH, where })).toEqual([]);
});

test('a message of an unknown type does not break the list', async () => {
  await renderWithMessages([{ type: 'priceDropped' }, PIN_MESSAGE], ['Inbox']);

  expect(await screen.findByText('Your PIN was changed')).toBeOnTheScreen();
});

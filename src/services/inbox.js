// The shopper's inbox.

const MARK_BATCH_SIZE = 200;

export const UNREAD_FILTER = ['isRead', '==', false];

export function getInboxSource(userId) {
  return { collection: `users/${userId}/inbox`, orderBy: [['createdAt', 'desc']] };
}

export function markMessagesRead(backend, userId, messages) {
  const { collection } = getInboxSource(userId);
  const data = { isRead: true };
  return backend.commitWrites(
    messages.map(({ id }) => ({ type: 'update', path: `${collection}/${id}`, data })),
  );
}

export async function markAllMessagesRead(backend, userId) {
  const { collection } = getInboxSource(userId);
  const source = { collection, where: [UNREAD_FILTER], limit: MARK_BATCH_SIZE };
  let messages;
  do {
    messages = await backend.readSource(source);
    await markMessagesRead(backend, userId, messages);
  } while (messages.length === MARK_BATCH_SIZE);
}

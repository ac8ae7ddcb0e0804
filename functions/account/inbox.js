// Writes messages to a shopper's inbox, subject to their notification settings.
import { getUserRef } from '../core/users.js';

// "pinChanged" is a security notice, so it has no setting.
const SETTING_BY_MESSAGE_TYPE = {
  orderStatus: 'orders',
  inquiryAnswered: 'answers',
  pointsCredited: 'points',
};

/**
 * Adds the write to `writer` (a transaction or batch). `id` derives from the event, so a repeated
 * event leaves one message. `subjectId` is the order or inquiry that the message opens.
 */
export function addInboxMessage(
  context,
  writer,
  user,
  { id, type, subjectId = null, values = {} },
) {
  if (!user || user.deletionRequestedAt !== null) return;
  if (user.notificationSettings[SETTING_BY_MESSAGE_TYPE[type]] === false) return;
  const messageRef = getUserRef(context.db, user.id).collection('inbox').doc(id);
  writer.set(messageRef, { type, subjectId, values, isRead: false, createdAt: context.getNow() });
}

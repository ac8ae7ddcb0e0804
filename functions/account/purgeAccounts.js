// Erases the data of deleted accounts. Every step is idempotent and the user document goes last,
// so the next run finishes a purge that failed midway.
import { ignoreMissingRecord } from '../auth/accounts.js';
import { readQuery } from '../core/documents.js';
import { getUserRef } from '../core/users.js';
import { DAY_MS, PURGE_DELAY_DAYS } from '../domain/index.js';
import { purgeFeedback } from '../feedback/purgeFeedback.js';
import { revokeAccess } from './requestDeletion.js';

const WRITE_BATCH_SIZE = 400;

// An order stays for the books, with its items, amounts and status.
const ANONYMOUS_ORDER_FIELDS = {
  userId: null,
  recipient: null,
  deliveryNote: '',
  paymentMethodId: null,
  card: null,
  shipment: null,
};

/** `fields` must take a document out of `query`, which is repeated until it is empty. */
async function updateMatchingDocuments(query, fields) {
  const snapshot = await query.select().limit(WRITE_BATCH_SIZE).get();
  if (snapshot.empty) return;
  const batch = query.firestore.batch();
  for (const { ref } of snapshot.docs) batch.update(ref, fields);
  await batch.commit();
  await updateMatchingDocuments(query, fields);
}

async function purgeAccount(context, { id: userId, email }) {
  const { auth, db } = context;
  await purgeFeedback(context, userId);
  const ordersQuery = db.collection('orders').where('userId', '==', userId);
  await updateMatchingDocuments(ordersQuery, ANONYMOUS_ORDER_FIELDS);
  if (email) {
    const activityQuery = db.collection('activity').where('operatorEmail', '==', email);
    await updateMatchingDocuments(activityQuery, { operatorEmail: null });
  }

  const userRef = getUserRef(db, userId);
  for (const collection of await userRef.listCollections()) await db.recursiveDelete(collection);
  await auth.deleteUser(userId).catch(ignoreMissingRecord);
  await userRef.delete();
}

/** One account's failure does not stop the others. The run then fails, so that it is noticed. */
export async function purgeAccounts(context) {
  const latestDueTime = context.getNow() - PURGE_DELAY_DAYS * DAY_MS;
  const deletedUsers = await readQuery(
    context.db.collection('users').where('deletionRequestedAt', '>=', 0),
  );
  const errors = [];
  for (const user of deletedUsers) {
    try {
      await revokeAccess(context, user.id);
      if (user.deletionRequestedAt <= latestDueTime) await purgeAccount(context, user);
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} account purges failed`);
}

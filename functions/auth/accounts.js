// Maps a proved destination to its account: a sign-in record and a user document with one uid.
import { readDocument } from '../core/documents.js';
import { getUserRef } from '../core/users.js';
import { buildUser, getSignInDestination, isEmailDestination } from '../domain/index.js';

/** A rejection handler that turns a missing sign-in record into null. */
export function ignoreMissingRecord(error) {
  if (error.code === 'auth/user-not-found') return null;
  throw error;
}

function findSignInRecord(auth, destination) {
  const lookup = isEmailDestination(destination)
    ? auth.getUserByEmail(destination)
    : auth.getUserByPhoneNumber(destination);
  return lookup.catch(ignoreMissingRecord);
}

// The Admin SDK cannot remove an e-mail address, so it is replaced with one in a reserved domain.
function detachDestination(auth, userId, destination) {
  const changes = isEmailDestination(destination)
    ? { email: `${userId}@unverified.invalid`, emailVerified: false }
    : { phoneNumber: null };
  return auth.updateUser(userId, changes);
}

async function createAccount({ auth, db, getNow }, destination) {
  const record = await auth.createUser(
    isEmailDestination(destination)
      ? { email: destination, emailVerified: true }
      : { phoneNumber: destination },
  );
  const { uid: userId, email, phoneNumber: signInPhone } = record;
  const user = buildUser({ userId, email, signInPhone, now: getNow() });
  await getUserRef(db, userId).create(user);
  return { id: userId, ...user };
}

/** Resolves to the user document of normalised `destination`, which may be a deleted account. */
export async function findOrCreateAccount(context, destination) {
  const { auth, db } = context;
  const record = await findSignInRecord(auth, destination);
  if (record) {
    // A client can put any address on its own sign-in record, so the user document decides.
    const user = await readDocument(getUserRef(db, record.uid));
    if (user && getSignInDestination(user) === destination) return user;
    if (user) await detachDestination(auth, record.uid, destination);
    else await auth.deleteUser(record.uid);
  }
  return createAccount(context, destination);
}

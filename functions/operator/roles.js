// Grants and revokes the operator role. No callable reaches these: they need project credentials.
import { readQuery } from '../core/documents.js';

async function findOrCreateUser(auth, email) {
  try {
    return await auth.getUserByEmail(email);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
    return auth.createUser({ email, emailVerified: true });
  }
}

/** `email` must be normalised. The person need not have signed in before. */
export async function grantOperatorRole({ auth, db, getNow }, email) {
  const { uid, emailVerified } = await findOrCreateUser(auth, email);
  // Anyone can register an unverified account under another person's address.
  if (!emailVerified) throw new Error(`${email} is unverified: sign in with a code first`);
  await db.collection('operators').doc(uid).set({ email, grantedAt: getNow() });
}

export async function revokeOperatorRole({ db }, email) {
  const operators = await readQuery(db.collection('operators').where('email', '==', email));
  if (operators.length === 0) throw new Error(`${email} is not an operator`);
  await Promise.all(operators.map(({ id }) => db.collection('operators').doc(id).delete()));
}

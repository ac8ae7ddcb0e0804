// Grants and revokes the operator role. No callable reaches these: they need project credentials.
import { findOrCreateAccount } from '../auth/accounts.js';
import { readQuery } from '../core/documents.js';

/** `email` must be normalised. The person need not have signed in before. */
export async function grantOperatorRole(context, email) {
  const user = await findOrCreateAccount(context, email);
  if (user.deletionRequestedAt !== null)
    throw new Error(`The account of ${email} is being deleted`);
  await context.db.collection('operators').doc(user.id).set({ email, grantedAt: context.getNow() });
}

export async function revokeOperatorRole({ db }, email) {
  const operators = await readQuery(db.collection('operators').where('email', '==', email));
  if (operators.length === 0) throw new Error(`${email} is not an operator`);
  await Promise.all(operators.map(({ id }) => db.collection('operators').doc(id).delete()));
}

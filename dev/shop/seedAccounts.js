// The demo shop's accounts.
import { createOperator, createShopper } from '../fixtures/accounts.js';
import { TEST_LOGINS } from './testLogins.js';

export async function seedAccounts(context) {
  const [mina, joon, operator] = await Promise.all([
    createShopper(context, {
      email: TEST_LOGINS.mina.email,
      preferredCategories: ['living', 'garden'],
    }),
    createShopper(context, {
      email: TEST_LOGINS.joon.email,
      name: 'Joon Park',
      preferredCategories: ['digital', 'sports'],
    }),
    createOperator(context, { email: TEST_LOGINS.operator.email }),
  ]);
  return { mina, joon, operator };
}

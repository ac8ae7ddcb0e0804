// The starting point of the review, inquiry and media tests.
import { createOperator } from '../../dev/fixtures/accounts.js';
import { callAs } from '../../dev/fixtures/callAs.js';
import { createProduct } from '../../dev/fixtures/catalogue.js';
import { createPayingShopper, placeOrder } from '../../dev/fixtures/payments.js';

/** Creates a shopper with one order, for each option of a new product, in `status`. */
export async function createPurchase(server, { status = 'delivered', options = [] } = {}) {
  const [product, user] = await Promise.all([
    createProduct(server, { options }),
    createPayingShopper(server),
  ]);
  const optionIds = options.length > 0 ? options.map((option) => option.id) : [null];
  const lines = optionIds.map((optionId) => ({ productId: product.id, optionId, quantity: 1 }));
  return { server, product, user, order: await placeOrder(server, user, { lines, status }) };
}

export async function runAsNewOperator(server, action, input) {
  return callAs(server, await createOperator(server), 'runOperatorAction', { action, input });
}

export async function fetchStatus(url, options) {
  const response = await fetch(url, options);
  await response.arrayBuffer();
  return response.status;
}

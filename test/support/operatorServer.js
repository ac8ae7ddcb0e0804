// A test server with an operator, the categories and one product.
import { createOperator } from '../../dev/fixtures/accounts.js';
import { createCategories, createProduct } from '../../dev/fixtures/catalogue.js';
import { readDocument, readQuery } from '../../functions/core/documents.js';
import { createTestServer } from './testServer.js';

export async function createOperatorServer(testContext, options) {
  const server = createTestServer(testContext, options);
  const [operator, product] = await Promise.all([
    createOperator(server),
    createProduct(server, { id: 'chair', code: '00412' }),
    createCategories(server),
  ]);
  return {
    server,
    operator,
    product,
    runAction: (action, input) => server.callAs(operator, 'runOperatorAction', { action, input }),
    readPath: (path) => readDocument(server.db.doc(path)),
    readCollection: (path) => readQuery(server.db.collection(path)),
  };
}

/** Resolves to the sorted outcomes of `requests`: an error code, or "ok". */
export async function listOutcomes(requests) {
  const results = await Promise.allSettled(requests);
  return results.map(({ status, reason }) => (status === 'fulfilled' ? 'ok' : reason.code)).sort();
}

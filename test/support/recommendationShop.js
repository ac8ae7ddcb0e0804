// A four-product shop on a test server, for the recommendation job and callable.
import { addView, buildUser, EMPTY_BROWSING_HISTORY, MINUTE_MS } from '@showcart/domain';
import { createProduct } from '../../dev/fixtures/catalogue.js';
import { publishProduct } from '../../functions/catalogue/publishProduct.js';
import { readDocument } from '../../functions/core/documents.js';
import { jobs } from '../../functions/endpoints.js';
import {
  getBrowsingHistoryRef,
  getRecommendationRef,
} from '../../functions/recommendations/shoppers.js';
import { createTestServer } from './testServer.js';

// Newest first.
const PRODUCTS = [
  { id: 'armchair', name: 'Linen armchair', categoryId: 'living' },
  { id: 'lamp', name: 'Pendant lamp', categoryId: 'living', line: 'online' },
  { id: 'tent', name: 'Two-person tent', categoryId: 'sports' },
  { id: 'bonsai', name: 'Juniper bonsai', categoryId: 'garden' },
];

export async function createRecommendationShop(testContext) {
  const server = createTestServer(testContext);
  const { db, getNow } = server;
  await Promise.all(
    PRODUCTS.map((product, index) =>
      createProduct(server, { ...product, createdAt: getNow() - (index + 1) * MINUTE_MS }),
    ),
  );

  return {
    ...server,
    runJob: () => jobs.computeRecommendations.run(server),
    refreshList: (userId) => server.callAs({ id: userId }, 'refreshRecommendations'),
    readList: (userId) => readDocument(getRecommendationRef(db, userId)),
    setUser: (userId, fields) =>
      db.doc(`users/${userId}`).set({ ...buildUser({ userId, now: getNow() }), ...fields }),
    setView: (userId, productId) =>
      getBrowsingHistoryRef(db, userId).set(addView(EMPTY_BROWSING_HISTORY, productId, getNow())),
    addOrder: (userId, productId, status = 'paid') =>
      db.collection('orders').add({ userId, status, items: [{ productId }], createdAt: getNow() }),
    async readProductIds(path, field = 'products') {
      const list = await readDocument(db.doc(path));
      return list[field].map((product) => product.id);
    },
    async updateProduct(productId, fields) {
      await db.doc(`products/${productId}`).update(fields);
      await publishProduct(server, productId);
    },
  };
}

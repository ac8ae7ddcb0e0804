import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  findStoredKeys,
  postInquiry,
  postReview,
  uploadMedia,
} from '../../dev/fixtures/feedback.js';
import { readQuery } from '../../functions/core/documents.js';
import { purgeFeedback } from '../../functions/feedback/purgeFeedback.js';
import { createPurchase } from '../support/feedbackShop.js';
import { createTestServer } from '../support/testServer.js';

async function createAuthor(server) {
  const { user, order, product } = await createPurchase(server);
  const reviewUrl = await uploadMedia(server, user);
  const inquiryUrl = await uploadMedia(server, user);
  const draftUrl = await uploadMedia(server, user);
  await postReview(server, user, order, { mediaUrls: [reviewUrl] });
  await postInquiry(server, user, { productId: product.id, mediaUrls: [inquiryUrl] });
  return { user, urls: [reviewUrl, inquiryUrl, draftUrl] };
}

function readFeedbackDocuments({ db }) {
  const names = ['reviews', 'reviewRecords', 'inquiries', 'mediaUploads'];
  return Promise.all(names.map((name) => readQuery(db.collection(name))));
}

test("the purge deletes one shopper's documents and keeps another's", async (testContext) => {
  const server = createTestServer(testContext);
  await createAuthor(server);
  const expectedDocuments = await readFeedbackDocuments(server);
  const { user } = await createAuthor(server);

  await purgeFeedback(server, user.id);

  assert.deepEqual(await readFeedbackDocuments(server), expectedDocuments);
});

test('a purge that fails in a store outage deletes all media on its next run', async (testContext) => {
  const server = createTestServer(testContext);
  const { user, urls } = await createAuthor(server);
  const mediaStorage = { deleteObject: () => Promise.reject(new Error('ECONNREFUSED')) };
  await assert.rejects(purgeFeedback({ ...server, mediaStorage }, user.id), /ECONNREFUSED/);

  await purgeFeedback(server, user.id);

  assert.deepEqual(await Promise.all(urls.map(findStoredKeys)), [[], [], []]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createShopper } from '../../dev/fixtures/accounts.js';
import { findStoredKeys, postReview, uploadMedia } from '../../dev/fixtures/feedback.js';
import { readDocument, readQuery } from '../../functions/core/documents.js';
import { jobs } from '../../functions/endpoints.js';
import { createPurchase, fetchStatus, runAsNewOperator } from '../support/feedbackShop.js';
import { createTestServer } from '../support/testServer.js';

const OPTIONS = [
  { id: 'sage', label: 'Sage' },
  { id: 'blush', label: 'Blush' },
];

async function readRatingCounts({ db }, product) {
  return (await readDocument(db.doc(`productRatings/${product.id}`))).countsByRating;
}

const readPublicReviews = ({ db }) => readQuery(db.collection('reviews'));

async function createPhotoReview(testContext) {
  const purchase = await createPurchase(createTestServer(testContext));
  const { server, user, order } = purchase;
  const reviewId = await postReview(server, user, order, {
    mediaUrls: [await uploadMedia(server, user)],
  });
  const [review] = await readPublicReviews(server);
  const setHidden = (isHidden) =>
    runAsNewOperator(server, 'setReviewHidden', { reviewId, isHidden });
  return { ...purchase, review, reviewId, setHidden };
}

test('a public review has a masked name and no user or order id', async (testContext) => {
  const { user, order, review } = await createPhotoReview(testContext);

  assert.equal(review.authorName, 'M**');
  for (const identifier of [user.id, user.name, order.id, order.orderNumber]) {
    assert.equal(JSON.stringify(review).includes(identifier), false, identifier);
  }
});

test("anyone can load a review's photo", async (testContext) => {
  const { review } = await createPhotoReview(testContext);

  assert.equal(await fetchStatus(review.mediaUrls[0]), 200);
});

test('an order that is only shipped cannot be reviewed', async (testContext) => {
  const { server, user, order } = await createPurchase(createTestServer(testContext), {
    status: 'shipped',
  });

  await assert.rejects(postReview(server, user, order), { code: 'REVIEW_NOT_ALLOWED' });
});

test("another shopper's order cannot be reviewed", async (testContext) => {
  const { server, order } = await createPurchase(createTestServer(testContext));

  await assert.rejects(postReview(server, await createShopper(server), order), {
    code: 'REVIEW_NOT_ALLOWED',
  });
});

test('a product outside the order cannot be reviewed', async (testContext) => {
  const { server, user, order } = await createPurchase(createTestServer(testContext));

  await assert.rejects(postReview(server, user, order, { productId: 'other' }), {
    code: 'REVIEW_NOT_ALLOWED',
  });
});

test('each line of an order takes a review of its own', async (testContext) => {
  const { server, user, order, product } = await createPurchase(createTestServer(testContext), {
    options: OPTIONS,
  });

  await postReview(server, user, order, { optionId: 'sage', rating: 5 });
  await postReview(server, user, order, { optionId: 'blush', rating: 3 });

  assert.deepEqual(await readRatingCounts(server, product), { 3: 1, 5: 1 });
});

test('two simultaneous reviews of one line count once', async (testContext) => {
  const { server, user, order, product } = await createPurchase(createTestServer(testContext));

  const results = await Promise.allSettled([
    postReview(server, user, order),
    postReview(server, user, order),
  ]);

  assert.deepEqual(results.map((result) => result.reason?.code).filter(Boolean), [
    'ALREADY_REVIEWED',
  ]);
  assert.deepEqual(await readRatingCounts(server, product), { 5: 1 });
});

test('deleting a review twice removes it and its rating once', async (testContext) => {
  const { server, user, product, reviewId } = await createPhotoReview(testContext);

  await server.callAs(user, 'deleteReview', { reviewId });
  await server.callAs(user, 'deleteReview', { reviewId });

  assert.deepEqual(await readPublicReviews(server), []);
  assert.deepEqual(await readRatingCounts(server, product), { 5: 0 });
});

test('deleting a review deletes its media', async (testContext) => {
  const { server, user, review, reviewId } = await createPhotoReview(testContext);

  await server.callAs(user, 'deleteReview', { reviewId });

  assert.deepEqual(await findStoredKeys(review.mediaUrls[0]), []);
});

test('the job deletes the media of a review deleted during a store outage', async (testContext) => {
  const { server, user, review, reviewId } = await createPhotoReview(testContext);
  testContext.mock.method(
    server.mediaStorage,
    'deleteObject',
    () => Promise.reject(new Error('ECONNREFUSED')),
    { times: 1 },
  );
  await server.callAs(user, 'deleteReview', { reviewId });
  assert.equal((await findStoredKeys(review.mediaUrls[0])).length, 2);

  await jobs.deleteExpiredUploads.run(server);

  assert.deepEqual(await findStoredKeys(review.mediaUrls[0]), []);
});

test('only its author deletes a review', async (testContext) => {
  const { server, reviewId } = await createPhotoReview(testContext);

  await assert.rejects(server.callAs(await createShopper(server), 'deleteReview', { reviewId }), {
    code: 'FORBIDDEN',
  });
});

test('hiding a review withdraws its text, rating and photo', async (testContext) => {
  const { server, product, review, setHidden } = await createPhotoReview(testContext);

  await setHidden(true);

  assert.deepEqual(await readPublicReviews(server), []);
  assert.deepEqual(await readRatingCounts(server, product), { 5: 0 });
  assert.equal(await fetchStatus(review.mediaUrls[0]), 404);
});

test('restoring a review brings back its text, rating and photo', async (testContext) => {
  const { server, product, review, setHidden } = await createPhotoReview(testContext);
  await setHidden(true);

  await setHidden(false);

  assert.deepEqual(await readPublicReviews(server), [review]);
  assert.deepEqual(await readRatingCounts(server, product), { 5: 1 });
  assert.equal(await fetchStatus(review.mediaUrls[0]), 200);
});

test('a review hidden twice and then deleted leaves the totals once', async (testContext) => {
  const { server, user, product, reviewId, setHidden } = await createPhotoReview(testContext);

  await setHidden(true);
  await setHidden(true);
  await server.callAs(user, 'deleteReview', { reviewId });

  assert.deepEqual(await readRatingCounts(server, product), { 5: 0 });
});

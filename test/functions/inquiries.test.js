import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createShopper } from '../../dev/fixtures/accounts.js';
import { createProduct } from '../../dev/fixtures/catalogue.js';
import { postInquiry, uploadMedia } from '../../dev/fixtures/feedback.js';
import { readQuery } from '../../functions/core/documents.js';
import { createPurchase, runAsNewOperator } from '../support/feedbackShop.js';
import { createTestServer } from '../support/testServer.js';

const readInquiries = ({ db }) => readQuery(db.collection('inquiries'));

async function createOpenInquiry(testContext) {
  const server = createTestServer(testContext);
  const [user, product] = await Promise.all([createShopper(server), createProduct(server)]);
  const request = { draftId: 'draft', productId: product.id };
  const inquiryId = await postInquiry(server, user, request);
  const sendAnswer = (answer, revision = 1) =>
    runAsNewOperator(server, 'answerInquiry', { inquiryId, answer, revision });
  return { server, user, request, inquiryId, sendAnswer };
}

test('a draft with a photo that is sent twice makes one inquiry', async (testContext) => {
  const { server, user, request } = await createOpenInquiry(testContext);
  const photoRequest = { ...request, mediaUrls: [await uploadMedia(server, user)] };

  const firstId = await postInquiry(server, user, photoRequest);

  assert.equal(await postInquiry(server, user, photoRequest), firstId);
});

test('a draft edited after a lost response is stored as a new inquiry', async (testContext) => {
  const { server, user, request } = await createOpenInquiry(testContext);

  await postInquiry(server, user, { ...request, text: 'Do you deliver to Ulleungdo?' });

  assert.equal((await readInquiries(server)).length, 2);
});

test('an inquiry about an order carries its order number', async (testContext) => {
  const { server, user, product, order } = await createPurchase(createTestServer(testContext));

  await postInquiry(server, user, { productId: product.id, orderId: order.id });

  const [inquiry] = await readInquiries(server);
  assert.equal(inquiry.orderNumber, order.orderNumber);
});

test("an inquiry cannot name another shopper's order", async (testContext) => {
  const { server, product, order } = await createPurchase(createTestServer(testContext));
  const request = { productId: product.id, orderId: order.id };

  await assert.rejects(postInquiry(server, await createShopper(server), request), {
    code: 'NOT_FOUND',
  });
});

test('a guest cannot send an inquiry', async (testContext) => {
  const server = createTestServer(testContext);

  await assert.rejects(postInquiry(server, null, { productId: 'lamp' }), {
    code: 'UNAUTHENTICATED',
  });
});

test('the 21st inquiry in an hour is refused', async (testContext) => {
  const { server, user, request } = await createOpenInquiry(testContext);
  const { productId } = request;
  for (let count = 1; count < 20; count += 1) await postInquiry(server, user, { productId });

  await assert.rejects(postInquiry(server, user, { productId }), { code: 'RATE_LIMITED' });
});

test('an answer marks the inquiry as answered', async (testContext) => {
  const { server, sendAnswer } = await createOpenInquiry(testContext);

  await sendAnswer('Yes, in three days.');

  const [{ status, answer }] = await readInquiries(server);
  assert.deepEqual({ status, answer }, { status: 'answered', answer: 'Yes, in three days.' });
});

test('an answer and its correction leave one inbox message', async (testContext) => {
  const { server, user, inquiryId, sendAnswer } = await createOpenInquiry(testContext);

  await sendAnswer('Yes, in three days.');
  await sendAnswer('Yes, in two days.', 2);

  const messages = await readQuery(server.db.collection(`users/${user.id}/inbox`));
  assert.deepEqual(
    messages.map(({ type, subjectId }) => [type, subjectId]),
    [['inquiryAnswered', inquiryId]],
  );
});

test("an operator cannot overwrite a colleague's answer unseen", async (testContext) => {
  const { sendAnswer } = await createOpenInquiry(testContext);
  await sendAnswer('Yes, in three days.');

  await assert.rejects(sendAnswer('No, we do not.'), { code: 'STALE_EDIT' });
});

test('the activity log omits the text of an answer', async (testContext) => {
  const { server, sendAnswer } = await createOpenInquiry(testContext);

  await sendAnswer('Dear Mina Han, yes.');

  const [entry] = await readQuery(server.db.collection('activity'));
  assert.equal(entry.action, 'answerInquiry');
  assert.doesNotMatch(JSON.stringify(entry), /Mina/);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@showcart/domain';
import { createOperator } from '../../dev/fixtures/accounts.js';
import { createCoupon, createProduct } from '../../dev/fixtures/catalogue.js';
import {
  findStoredKeys,
  listMediaKeys,
  postInquiry,
  postReview,
  STUB_VIDEO,
  uploadMedia,
} from '../../dev/fixtures/feedback.js';
import { addTestCard, placeOrder, submitCardForm } from '../../dev/fixtures/payments.js';
import { TEST_PIN } from '../../dev/shop/testLogins.js';
import { jobs } from '../../functions/endpoints.js';
import { createPaymentShop } from '../support/paymentShop.js';
import { createUniqueEmail, requestCode, signInWithCode } from '../support/signIn.js';
import { createTestServer } from '../support/testServer.js';

const PURGE_DELAY_MS = 5 * DAY_MS;

const PROFILE = { name: 'Yerin Seok', phone: '+821077123456' };
const ADDRESS = { postalCode: '63001', line1: '77 Unique-gil, Jeju', line2: 'Villa Camellia' };
const GIFT_RECIPIENT = { name: 'Dohyun Pyo', phone: '+821077654321', address: ADDRESS };
const TEXTS = {
  giftMessage: 'Happy birthday, brother',
  deliveryNote: 'Behind the blue gate',
  review: 'My cat sleeps on it all day.',
  inquiry: 'Can it arrive before my wedding?',
};

async function deleteAndPurge(server, shopper, delayMs = PURGE_DELAY_MS) {
  await server.callAs(shopper, 'requestDeletion', { pin: TEST_PIN });
  server.advanceClock(delayMs);
  await jobs.purgeAccounts.run(server);
}

/** The documents that the app writes directly, under the rules. */
async function writeOwnDocuments({ db, getNow }, shopper, productId) {
  const now = getNow();
  const documents = {
    'addresses/home': {
      ...PROFILE,
      address: ADDRESS,
      label: 'Home',
      deliveryNote: '',
      createdAt: now,
    },
    'recipients/brother': { ...GIFT_RECIPIENT, usedAt: now },
    [`cartItems/${productId}`]: { productId, optionId: null, quantity: 1, addedAt: now },
    [`wishes/${productId}`]: { addedAt: now },
    'reminders/slot': { slotId: 'slot', productId, startAt: now, notifyAt: now },
    'browsingHistory/current': {
      viewedProductIds: [productId],
      viewTimes: [now],
      hiddenProductIds: [],
      clearedAt: null,
    },
  };
  await db.doc(`users/${shopper.id}`).update({ ...PROFILE, preferredCategories: ['living'] });
  for (const [path, data] of Object.entries(documents)) {
    await db.doc(`users/${shopper.id}/${path}`).set(data);
  }
}

/** Resolves to the delivered order. */
async function placeEveryKindOfOrder(server, shopper, productId) {
  await addTestCard(server, shopper, 'approves');
  await submitCardForm(server, shopper, 'kb');
  await server.callAs(shopper, 'setPin', { pin: '730514' });
  await server.callAs(shopper, 'setPin', { pin: TEST_PIN });
  const { id: couponId } = await createCoupon(server);
  await server.callAs(shopper, 'downloadCoupon', { couponId });

  const lines = [{ productId, quantity: 1 }];
  const delivery = {
    lines,
    recipient: { ...PROFILE, address: ADDRESS },
    deliveryNote: TEXTS.deliveryNote,
  };
  const gift = {
    lines,
    isGift: true,
    recipient: { ...GIFT_RECIPIENT, message: TEXTS.giftMessage },
  };
  const order = await placeOrder(server, shopper, { ...delivery, couponId, status: 'delivered' });
  await placeOrder(server, shopper, { ...delivery, pointsUsed: 1000, status: 'cancelled' });
  await placeOrder(server, shopper, { ...delivery, status: 'failed' });
  await placeOrder(server, shopper, { ...gift, status: 'delivered' });
  return order;
}

/** The shopper answers their own inquiry as an operator. Resolves to the URLs of their uploads. */
async function postEveryKindOfFeedback(server, shopper, order) {
  const photoUrl = await uploadMedia(server, shopper);
  const videoUrl = await uploadMedia(server, shopper, STUB_VIDEO);
  const unattachedUrl = await uploadMedia(server, shopper);
  await postReview(server, shopper, order, { text: TEXTS.review, mediaUrls: [photoUrl] });
  const inquiryId = await postInquiry(server, shopper, {
    productId: order.items[0].productId,
    orderId: order.id,
    text: TEXTS.inquiry,
    mediaUrls: [videoUrl],
  });
  await server.db.doc(`operators/${shopper.id}`).set({ email: shopper.email, grantedAt: 0 });
  const input = { inquiryId, revision: 1, answer: `Yes, ${PROFILE.name}.` };
  await server.callAs(shopper, 'runOperatorAction', { action: 'answerInquiry', input });
  return [photoUrl, videoUrl, unattachedUrl];
}

async function exerciseEveryFeature(server) {
  const email = createUniqueEmail();
  const shopper = { ...(await signInWithCode(server, email)), ...PROFILE, email };
  const product = await createProduct(server);
  await writeOwnDocuments(server, shopper, product.id);
  const order = await placeEveryKindOfOrder(server, shopper, product.id);
  const mediaUrls = await postEveryKindOfFeedback(server, shopper, order);
  await jobs.computeRecommendations.run(server);
  await server.callAs(shopper, 'refreshRecommendations');
  await requestCode(server, email);
  return { shopper, mediaUrls };
}

/** Lists the path and data of every document below `parent`, also below a missing document. */
async function dumpDocuments(parent) {
  const lines = [];
  for (const collection of await parent.listCollections()) {
    for (const ref of await collection.listDocuments()) {
      const snapshot = await ref.get();
      lines.push(`${ref.path} ${JSON.stringify(snapshot.data())}`, ...(await dumpDocuments(ref)));
    }
  }
  return lines;
}

async function dumpEveryStore({ db, auth }) {
  const { users: records } = await auth.listUsers();
  return [...(await dumpDocuments(db)), JSON.stringify(records), ...(await listMediaKeys())];
}

test('the purge leaves no trace of a shopper who used every feature', async (testContext) => {
  const server = createTestServer(testContext);
  const { shopper, mediaUrls } = await exerciseEveryFeature(server);
  const personalValues = [
    shopper.id,
    shopper.email,
    ADDRESS.line1,
    ADDRESS.line2,
    ...[PROFILE, GIFT_RECIPIENT].flatMap(({ name, phone }) => [name, phone.slice(-8)]),
    ...Object.values(TEXTS),
    ...(await Promise.all(mediaUrls.map(findStoredKeys))).flat(),
  ];
  const textBefore = (await dumpEveryStore(server)).join('\n');
  for (const value of personalValues)
    assert.ok(textBefore.includes(value), `${value} was not stored`);

  await deleteAndPurge(server, shopper);

  const linesAfter = await dumpEveryStore(server);
  const traces = linesAfter.filter((line) => personalValues.some((value) => line.includes(value)));
  assert.deepEqual(traces, []);
});

test('an order stays for the books after the purge', async (testContext) => {
  const { server, shopper, lines, readOrder } = await createPaymentShop(testContext);
  const order = await placeOrder(server, shopper, { lines, status: 'delivered' });

  await deleteAndPurge(server, shopper);

  const { status, total, items } = await readOrder(order.id);
  assert.deepEqual([status, total, items], ['delivered', 45_000, order.items]);
});

test('an account is not purged before five days have passed', async (testContext) => {
  const { server, shopper, readUser } = await createPaymentShop(testContext);

  await deleteAndPurge(server, shopper, PURGE_DELAY_MS - 1);

  assert.equal((await readUser()).email, shopper.email);
});

test('the purge leaves other accounts alone', async (testContext) => {
  const { server, shopper, readPath } = await createPaymentShop(testContext);
  const otherUser = await createOperator(server);

  await deleteAndPurge(server, shopper);

  assert.deepEqual(await readPath(`users/${otherUser.id}`), otherUser);
  assert.equal((await server.auth.getUser(otherUser.id)).disabled, false);
});

test('after the purge the same address starts a new account', async (testContext) => {
  const { server, shopper } = await createPaymentShop(testContext);

  await deleteAndPurge(server, shopper);

  assert.notEqual((await signInWithCode(server, shopper.email)).id, shopper.id);
});

test('the next run finishes a purge that failed midway', async (testContext) => {
  const { server, shopper, readUser } = await createPaymentShop(testContext);
  const rejectOnce = () => Promise.reject(new Error('Unavailable'));
  testContext.mock.method(server.auth, 'deleteUser', rejectOnce, { times: 1 });
  await assert.rejects(deleteAndPurge(server, shopper), AggregateError);

  await jobs.purgeAccounts.run(server);

  assert.equal(await readUser(), null);
  await assert.rejects(server.auth.getUser(shopper.id), { code: 'auth/user-not-found' });
});

// The demo shop's accounts. Their orders go through the real payment path, on a clock set back.
import { DAY_MS, HOUR_MS } from '@showcart/domain';
import { getUserRef } from '../../functions/core/users.js';
import { advanceOrder } from '../../functions/orders/advanceOrder.js';
import { cancelOrder } from '../../functions/orders/cancelOrder.js';
import { createOperator } from '../fixtures/accounts.js';
import { callAs } from '../fixtures/callAs.js';
import {
  addTestCard,
  createPayingShopper,
  placeOrder,
  SAMPLE_SHIPMENT,
} from '../fixtures/payments.js';
import { TEST_LOGINS } from './testLogins.js';

const ACCOUNT_AGE_MS = 30 * DAY_MS;

// Oldest first, so that points are earned before they are spent.
const MINA = {
  profile: { email: TEST_LOGINS.mina.email, preferredCategories: ['living', 'garden'] },
  couponIds: ['welcome', 'weekend', 'prime-time', 'thank-you'],
  wishedIds: ['leather-sofa', 'bonsai', 'console-table', 'hanging-plant', 'shell-chair'],
  orders: [
    { hoursAgo: 290, status: 'delivered', couponId: 'welcome', lines: [{ productId: 'armchair' }] },
    { hoursAgo: 171, status: 'delivered', lines: [{ productId: 'potting-kit' }] },
    { hoursAgo: 122, status: 'cancelled', pointsUsed: 1000, lines: [{ productId: 'bar-stool' }] },
    {
      hoursAgo: 44,
      status: 'shipped',
      pointsUsed: 5000,
      lines: [
        { productId: 'succulents', optionId: 'six' },
        { productId: 'cactus', quantity: 2 },
      ],
    },
    { hoursAgo: 19, status: 'preparing', lines: [{ productId: 'bedside-table' }] },
    { hoursAgo: 2, status: 'paid', lines: [{ productId: 'tulips' }] },
  ],
};

const JOON = {
  profile: {
    email: TEST_LOGINS.joon.email,
    name: 'Joon Park',
    phone: '+821034567890',
    preferredCategories: ['digital', 'sports'],
  },
  couponIds: ['welcome'],
  wishedIds: ['road-bike', 'tablet'],
  orders: [
    { hoursAgo: 220, status: 'delivered', lines: [{ productId: 'keyboard', optionId: 'quiet' }] },
    { hoursAgo: 100, status: 'delivered', lines: [{ productId: 'basketball' }] },
    { hoursAgo: 1, status: 'paid', lines: [{ productId: 'mouse' }] },
  ],
};

const FULFILMENT_STEPS = [
  { status: 'preparing', delayHours: 3.2 },
  { status: 'shipped', delayHours: 21.6, shipment: SAMPLE_SHIPMENT },
  { status: 'delivered', delayHours: 49.3 },
];

function createContextAt(context, time) {
  return { ...context, getNow: () => time };
}

async function seedOrder(context, user, { hoursAgo, status, lines, ...request }) {
  const createdAt = context.getNow() - hoursAgo * HOUR_MS;
  const getContextAfter = (hours) =>
    createContextAt(context, createdAt + Math.round(hours * HOUR_MS));
  const { id: orderId } = await placeOrder(getContextAfter(0), user, {
    ...request,
    lines: lines.map((line) => ({ quantity: 1, ...line })),
  });
  if (status === 'cancelled') await cancelOrder(getContextAfter(0.4), { orderId, userId: user.id });
  const stepCount = FULFILMENT_STEPS.findIndex((step) => step.status === status) + 1;
  for (const { delayHours, ...step } of FULFILMENT_STEPS.slice(0, stepCount)) {
    await advanceOrder(getContextAfter(delayHours), { orderId, ...step });
  }
}

async function markOldMessagesRead({ db, getNow }, user) {
  const inbox = getUserRef(db, user.id).collection('inbox');
  const { docs } = await inbox.where('createdAt', '<', getNow() - DAY_MS).get();
  const batch = db.batch();
  for (const { ref } of docs) batch.update(ref, { isRead: true });
  await batch.commit();
}

async function seedShopper(context, { profile, couponIds, wishedIds, orders }) {
  const signUpContext = createContextAt(context, context.getNow() - ACCOUNT_AGE_MS);
  const user = await createPayingShopper(signUpContext, profile);
  for (const couponId of couponIds) {
    await callAs(signUpContext, user, 'downloadCoupon', { couponId });
  }
  for (const order of orders) await seedOrder(context, user, order);
  await markOldMessagesRead(context, user);

  const wishes = getUserRef(context.db, user.id).collection('wishes');
  await Promise.all(
    wishedIds.map((id, index) =>
      wishes.doc(id).set({ addedAt: context.getNow() - index * DAY_MS }),
    ),
  );
  return user;
}

async function seedMina(context) {
  const mina = await seedShopper(context, MINA);
  await addTestCard(context, mina, 'kb');
  await getUserRef(context.db, mina.id)
    .collection('addresses')
    .doc('office')
    .set({
      label: 'Office',
      name: mina.name,
      phone: mina.phone,
      address: { postalCode: '06100', line1: '88 Sample-daero, Gangnam-gu, Seoul', line2: '9F' },
      deliveryNote: 'Please leave it at reception.',
      createdAt: context.getNow(),
    });
  return mina;
}

export async function seedAccounts(context) {
  const [mina, joon, operator] = await Promise.all([
    seedMina(context),
    seedShopper(context, JOON),
    createOperator(context, { email: TEST_LOGINS.operator.email }),
  ]);
  return { mina, joon, operator };
}

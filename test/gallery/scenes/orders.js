// Orders, Order detail and Points.
import { createShopper } from '../../../dev/fixtures/accounts.js';
import { readQuery } from '../../../functions/core/documents.js';
import { getButton, getVisibleText } from '../../e2e/support/app.js';

const createNewShopper = ({ server }) => createShopper(server);

async function findMinaOrder({ server, shop }, status) {
  const orders = await readQuery(
    server.db.collection('orders').where('userId', '==', shop.accounts.mina.id),
  );
  return orders.find((order) => order.status === status);
}

function buildDetailScene(name, status, prepare) {
  const getPath = async (sceneContext) =>
    `orders/${(await findMinaOrder(sceneContext, status)).id}`;
  return { name, user: 'mina', path: getPath, prepare };
}

/** A state that the demo shop lacks: a copy of its order in `status`, for a new shopper. */
function buildCopiedOrderScene(name, status, getChanges, prepare) {
  async function getPath(sceneContext) {
    const { id, ...order } = await findMinaOrder(sceneContext, status);
    const copy = { ...order, userId: sceneContext.user.id, ...getChanges(order) };
    return (await sceneContext.server.db.collection('orders').add(copy)).path;
  }
  return { name, user: createNewShopper, path: getPath, prepare };
}

export const scenes = [
  ...['All', 'In progress', 'Delivered', 'Cancelled'].map((name) => ({
    name: `list-${name.toLowerCase().replace(' ', '-')}`,
    user: 'mina',
    path: 'orders',
    prepare: ({ page }) => page.getByRole('radio', { name }).click(),
  })),
  ...['paid', 'shipped', 'delivered', 'cancelled'].map((status) =>
    buildDetailScene(`detail-${status}`, status),
  ),
  buildDetailScene('cancel-sheet', 'paid', ({ page }) => getButton(page, 'Cancel order').click()),
  buildDetailScene('inquiry-sheet', 'shipped', ({ page }) =>
    getVisibleText(page, 'Return or exchange').click(),
  ),
  buildCopiedOrderScene('detail-refunding', 'cancelled', () => ({ refundStatus: 'pending' })),
  buildCopiedOrderScene('detail-pending', 'paid', () => ({ status: 'pending', statusTimes: {} })),
  buildCopiedOrderScene('detail-failed', 'paid', ({ createdAt }) => ({
    status: 'failed',
    statusTimes: { failed: createdAt },
    failure: { code: 'CARD_DECLINED', details: {} },
  })),
  buildCopiedOrderScene(
    'detail-gift',
    'paid',
    ({ recipient }) => ({
      isGift: true,
      deliveryNote: 'Please ring the bell.',
      recipient: { ...recipient, name: 'Sunhee Han', message: 'Happy birthday, Mum!' },
    }),
    ({ page }) => getVisibleText(page, 'Ask about this order').scrollIntoViewIfNeeded(),
  ),
  { name: 'points', user: 'mina', path: 'points' },
];

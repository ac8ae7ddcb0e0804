// Orders placed on air during the last day, so the back office has sales and a queue to ship.
import { DAY_MS, HOUR_MS, isPurchasable, MAX_LINE_QUANTITY } from '@showcart/domain';
import { clamp } from 'es-toolkit';
import { createPayingShopper, placeOrder } from '../fixtures/payments.js';

const VIEWERS = [
  { name: 'Sunhee Lee', phone: '+821045678901' },
  { name: 'Daeho Choi', phone: '+821056789012' },
  { name: 'Yuna Jung', phone: '+821067890123' },
  { name: 'Minsu Kang', phone: '+821078901234' },
];

// Each order buys as many units as fit one of these amounts.
const BUDGETS = [240_000, 620_000, 410_000, 830_000, 150_000, 540_000, 330_000];
const SHIPPING_DELAY_MS = 10 * HOUR_MS;

function buildSale(slot, index, products, now) {
  const product = products.find(({ id }) => id === slot.productId);
  if (!isPurchasable(product)) return [];
  const optionId = product.options.find((option) => !option.isSoldOut)?.id ?? null;
  const affordableQuantity = Math.floor(BUDGETS[index % BUDGETS.length] / product.basePrice);
  const quantity = clamp(affordableQuantity, 1, MAX_LINE_QUANTITY);
  return {
    createdAt: Math.floor((slot.startAt + Math.min(slot.endAt, now)) / 2),
    lines: [{ productId: product.id, optionId, quantity }],
    status: now - slot.endAt > SHIPPING_DELAY_MS ? 'shipped' : 'paid',
  };
}

export async function seedSales(context, { products, slots }) {
  const now = context.getNow();
  const sales = slots
    .filter((slot) => slot.startAt <= now && slot.endAt > now - DAY_MS)
    .flatMap((slot, index) => buildSale(slot, index, products, now));
  await Promise.all(
    VIEWERS.map(async (profile, viewerIndex) => {
      const viewer = await createPayingShopper(context, profile);
      const viewerSales = sales.filter((sale, index) => index % VIEWERS.length === viewerIndex);
      for (const { createdAt, ...order } of viewerSales) {
        await placeOrder({ ...context, getNow: () => createdAt }, viewer, order);
      }
    }),
  );
}

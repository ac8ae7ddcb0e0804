// The demo shop's coupons and card benefits.
import { addDaysToKey, getDayKey, getDayStart } from '@showcart/domain';
import { createCardDiscount, createCoupon, createInstalmentOffer } from '../fixtures/catalogue.js';

const COUPONS = [
  {
    id: 'home-week',
    title: 'Home week',
    koreanTitle: '홈 위크 쿠폰',
    value: 10_000,
    minSpend: 100_000,
    validDays: 24,
  },
  {
    id: 'welcome',
    title: 'Welcome to Showcart',
    koreanTitle: '쇼카트 웰컴 쿠폰',
    value: 3000,
    minSpend: 20_000,
    validDays: 60,
  },
  {
    id: 'prime-time',
    title: 'Prime time',
    koreanTitle: '프라임 타임 쿠폰',
    type: 'rate',
    value: 7,
    minSpend: 50_000,
    maxDiscount: 8000,
    validDays: 3,
  },
  {
    id: 'thank-you',
    title: 'Thank you for watching',
    koreanTitle: '시청 감사 쿠폰',
    value: 5000,
    minSpend: 70_000,
    validDays: 14,
  },
  {
    id: 'weekend',
    title: 'Weekend special',
    koreanTitle: '주말 특가 쿠폰',
    value: 2000,
    minSpend: 30_000,
    validDays: -4,
  },
  {
    id: 'first-hundred',
    title: 'First 100 viewers',
    koreanTitle: '선착순 100명 쿠폰',
    value: 30_000,
    minSpend: 200_000,
    totalQuantity: 100,
    issuedCount: 100,
    validDays: 7,
  },
];

const CARD_DISCOUNTS = [
  { issuer: 'shinhan', rate: 5, maxAmount: 30_000, minSpend: 30_000 },
  { issuer: 'kb', rate: 3, maxAmount: 20_000, minSpend: 0 },
  { issuer: 'hyundai', rate: 7, maxAmount: 70_000, minSpend: 300_000 },
  { issuer: 'samsung', rate: 10, maxAmount: 100_000, productIds: ['laptop', 'tablet', 'monitor'] },
];

const INSTALMENT_OFFERS = [
  { issuer: 'shinhan', months: [2, 3, 6] },
  { issuer: 'kb', months: [2, 3] },
  { issuer: 'hyundai', months: [3, 6, 12] },
  { issuer: 'lotte', months: [2, 3, 5] },
];

export async function seedPromotions(context) {
  const todayKey = getDayKey(context.getNow());
  const getValidTo = (dayCount) => getDayStart(addDaysToKey(todayKey, dayCount));
  const validTo = getValidTo(24);
  await Promise.all([
    ...COUPONS.map(({ koreanTitle, validDays, ...coupon }) =>
      createCoupon(context, {
        totalQuantity: 5000,
        translations: { ko: { title: koreanTitle } },
        validTo: getValidTo(validDays),
        ...coupon,
      }),
    ),
    ...CARD_DISCOUNTS.map((discount) => createCardDiscount(context, { ...discount, validTo })),
    ...INSTALMENT_OFFERS.map((offer) => createInstalmentOffer(context, { ...offer, validTo })),
  ]);
}

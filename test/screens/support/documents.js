// A small shop for screen tests: one product on air, and a shopper who is ready to pay.
import { buildUser, getDayKey, MINUTE_MS, toProductSummary } from '@showcart/domain';

export const NOW = Date.parse('2028-01-07T20:37:00+09:00');
export const USER_ID = 'mina';

export const PRODUCT = {
  id: 'lamp',
  code: '00412',
  name: 'Dome pendant lamp',
  description: 'An aluminium shade.',
  translations: {},
  line: 'broadcast',
  basePrice: 49_000,
  images: ['https://example.com/lamp.jpg'],
  options: [],
  categoryId: 'living',
  status: 'onSale',
  createdAt: NOW,
};

export const LIVE_SLOT = {
  id: 'live',
  productId: PRODUCT.id,
  startAt: NOW - 37 * MINUTE_MS,
  endAt: NOW + MINUTE_MS,
  livePrice: 39_000,
  companions: [],
  videoUrl: null,
};

export const SHOP_DOCUMENTS = {
  'storefront/categories': {
    items: [{ id: 'living', name: 'Living', icon: 'bed', translations: {} }],
  },
  [`products/${PRODUCT.id}`]: PRODUCT,
  [`scheduleDays/${getDayKey(NOW)}`]: { slots: [LIVE_SLOT], products: [toProductSummary(PRODUCT)] },
};

export const RECIPIENT = {
  name: 'Mina Han',
  phone: '+821023456789',
  address: { postalCode: '04001', line1: '12 Example-ro, Mapo-gu, Seoul', line2: '' },
};

export const USER = {
  ...buildUser({ userId: USER_ID, email: 'mina@example.com', now: NOW }),
  name: RECIPIENT.name,
  phone: RECIPIENT.phone,
  defaultAddressId: 'home',
  isSurveyOffered: true,
  pinStatus: { failedAttempts: 0, lockedUntil: null, requiresReset: false },
};

export const SHOPPER_DOCUMENTS = {
  ...SHOP_DOCUMENTS,
  [`users/${USER_ID}`]: USER,
  [`users/${USER_ID}/addresses/home`]: {
    ...RECIPIENT,
    label: 'Home',
    deliveryNote: '',
    createdAt: NOW,
  },
  [`users/${USER_ID}/paymentMethods/card`]: {
    issuer: 'shinhan',
    cardBrand: 'visa',
    last4: '4821',
    isDefault: true,
    createdAt: NOW,
  },
};

// Each screen that loads data: on an empty shop, loading, failed, and offline with nothing stored.
import { getAddresses } from '../../../dev/stack/environment.js';
import { getButton, getVisibleText, openApp } from '../../e2e/support/app.js';
import {
  enableAirplaneMode,
  interceptBackend,
  waitForStoredText,
} from '../../e2e/support/network.js';

const PATHS = {
  home: '',
  schedule: 'schedule',
  watch: 'watch/unknown',
  reminders: 'reminders',
  shop: 'shop',
  search: 'search?text=lamp',
  'wish-list': 'wish-list',
  product: 'products/unknown',
  recommendations: 'recommendations',
  preferences: 'preferences',
  cart: 'cart',
  checkout: 'checkout?lines=unknown:1',
  coupons: 'coupons',
  'my-coupons': 'my-coupons',
  'card-benefits': 'card-benefits',
  'my-page': 'my',
  inbox: 'inbox',
  orders: 'orders',
  'order-detail': 'orders/unknown',
  points: 'points',
  'payment-methods': 'payment-methods',
  'add-card': 'payment-methods/new',
  addresses: 'addresses',
  'address-edit': 'addresses/edit/unknown',
  'write-review': 'orders/unknown/review/unknown',
  'write-inquiry': 'products/unknown/inquiry',
  inquiry: 'inquiries/unknown',
  'my-feedback': 'my-feedback',
};

/** Signs in on a screen that loads nothing, applies `changeNetwork` and restarts at `path`. */
function buildRestart(changeNetwork) {
  return async ({ page, server, user, path }) => {
    await openApp(page, { server, user, path: 'profile' });
    await getButton(page, 'Save').waitFor();
    await waitForStoredText(page, user.email);
    await page.addInitScript((userPath) => {
      const isOtherQuery = (key) => key.includes('queryCache') && !key.includes(`"${userPath}"`);
      for (const key of Object.keys(localStorage).filter(isOtherQuery))
        localStorage.removeItem(key);
    }, `users/${user.id}`);
    await changeNetwork(page.context());
    await page.goto(`${getAddresses().urls.app}/${path}`);
  };
}

const STATES = {
  empty: { shop: 'empty' },
  failed: { shop: 'unreadable' },
  loading: {
    shop: 'empty',
    isLoading: true,
    open: buildRestart((context) => interceptBackend(context, () => {})),
  },
  offline: {
    shop: 'empty',
    open: buildRestart(enableAirplaneMode),
    prepare: ({ page }) => getVisibleText(page, 'Offline').waitFor(),
  },
};

export const scenes = Object.entries(STATES).flatMap(([stateName, fields]) =>
  Object.entries(PATHS).map(([screenName, path]) => ({
    name: `${stateName}-${screenName}`,
    user: 'mina',
    path,
    ...fields,
  })),
);

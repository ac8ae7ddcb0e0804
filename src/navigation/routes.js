// Every route of the app, and the deep links that follow from their paths.
import { accountRoutes } from '@/screens/account/routes';
import { addressesRoutes } from '@/screens/addresses/routes';
import { authRoutes } from '@/screens/auth/routes';
import { checkoutRoutes } from '@/screens/checkout/routes';
import { couponsRoutes } from '@/screens/coupons/routes';
import { feedbackRoutes } from '@/screens/feedback/routes';
import { ordersRoutes } from '@/screens/orders/routes';
import { paymentRoutes } from '@/screens/payment/routes';
import { productRoutes } from '@/screens/product/routes';
import { recommendationsRoutes } from '@/screens/recommendations/routes';
import { scheduleRoutes } from '@/screens/schedule/routes';
import { shopRoutes } from '@/screens/shop/routes';
import { MyPageScreen } from '@/screens/account/MyPageScreen';
import { CartScreen } from '@/screens/cart/CartScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { ScheduleScreen } from '@/screens/schedule/ScheduleScreen';
import { ShopScreen } from '@/screens/shop/ShopScreen';

export const TAB_ROUTES = [
  { name: 'Home', path: '', icon: 'home', component: HomeScreen },
  { name: 'Schedule', path: 'schedule/:slotId?', icon: 'tv', component: ScheduleScreen },
  { name: 'Shop', path: 'shop', icon: 'grid', component: ShopScreen },
  { name: 'Cart', path: 'cart', icon: 'cart', component: CartScreen },
  { name: 'MyPage', path: 'my', icon: 'person', component: MyPageScreen },
];

/** `{ name, path, component, requiresSignIn?, options? }`. Route parameters are strings. */
export const STACK_ROUTES = [
  ...accountRoutes,
  ...addressesRoutes,
  ...authRoutes,
  ...checkoutRoutes,
  ...couponsRoutes,
  ...feedbackRoutes,
  ...ordersRoutes,
  ...paymentRoutes,
  ...productRoutes,
  ...recommendationsRoutes,
  ...scheduleRoutes,
  ...shopRoutes,
];

function mapNamesToPaths(routes) {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

export const LINKING_CONFIG = {
  initialRouteName: 'Tabs',
  screens: { Tabs: { screens: mapNamesToPaths(TAB_ROUTES) }, ...mapNamesToPaths(STACK_ROUTES) },
};

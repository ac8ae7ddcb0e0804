import { CheckoutScreen } from './CheckoutScreen';
import { OrderResultScreen } from './OrderResultScreen';

export const checkoutRoutes = [
  { name: 'Checkout', path: 'checkout', component: CheckoutScreen, requiresSignIn: true },
  {
    name: 'OrderResult',
    path: 'orders/:orderId/result',
    component: OrderResultScreen,
    requiresSignIn: true,
    options: { animation: 'fade', gestureEnabled: false },
  },
];

import { AddCardScreen } from './AddCardScreen';
import { PaymentMethodsScreen } from './PaymentMethodsScreen';
import { PinScreen } from './PinScreen';

export const paymentRoutes = [
  {
    name: 'PaymentMethods',
    path: 'payment-methods',
    component: PaymentMethodsScreen,
    requiresSignIn: true,
  },
  { name: 'AddCard', path: 'payment-methods/new', component: AddCardScreen, requiresSignIn: true },
  { name: 'Pin', path: 'pin/:mode?', component: PinScreen, requiresSignIn: true },
];

import { OrderDetailScreen } from './OrderDetailScreen';
import { OrdersScreen } from './OrdersScreen';
import { PointsScreen } from './PointsScreen';

export const ordersRoutes = [
  { name: 'Orders', path: 'orders', component: OrdersScreen, requiresSignIn: true },
  {
    name: 'OrderDetail',
    path: 'orders/:orderId',
    component: OrderDetailScreen,
    requiresSignIn: true,
  },
  { name: 'Points', path: 'points', component: PointsScreen, requiresSignIn: true },
];

import { CardBenefitsScreen } from './CardBenefitsScreen';
import { CouponsScreen } from './CouponsScreen';
import { MyCouponsScreen } from './MyCouponsScreen';

export const couponsRoutes = [
  { name: 'Coupons', path: 'coupons', component: CouponsScreen },
  { name: 'MyCoupons', path: 'my-coupons', component: MyCouponsScreen, requiresSignIn: true },
  { name: 'CardBenefits', path: 'card-benefits', component: CardBenefitsScreen },
];

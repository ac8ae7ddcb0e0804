import { SearchScreen } from './SearchScreen';
import { WishListScreen } from './WishListScreen';

export const shopRoutes = [
  { name: 'Search', path: 'search', component: SearchScreen },
  { name: 'WishList', path: 'wish-list', component: WishListScreen, requiresSignIn: true },
];

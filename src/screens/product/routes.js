import { ProductScreen } from './ProductScreen';

export const productRoutes = [
  { name: 'Product', path: 'products/:productId', component: ProductScreen },
];

import { AddressEditScreen } from './AddressEditScreen';
import { AddressesScreen } from './AddressesScreen';

export const addressesRoutes = [
  { name: 'Addresses', path: 'addresses', component: AddressesScreen, requiresSignIn: true },
  {
    name: 'AddressEdit',
    path: 'addresses/edit/:addressId?',
    component: AddressEditScreen,
    requiresSignIn: true,
  },
];

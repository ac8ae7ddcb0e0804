// Writes to a signed-in shopper's cart.

export const GUEST_CART_KEY = 'guestCart';

export function writeCartChanges(backend, userId, { savedItems = [], removedIds = [] }) {
  const getPath = (id) => `users/${userId}/cartItems/${id}`;
  return backend.commitWrites([
    ...savedItems.map(({ id, ...data }) => ({ type: 'set', path: getPath(id), data })),
    ...removedIds.map((id) => ({ type: 'delete', path: getPath(id) })),
  ]);
}

// The wish list: one document per product, whose id is the product's.

export const MAX_WISH_COUNT = 100;

function getWishPath(userId, productId) {
  return `users/${userId}/wishes/${productId}`;
}

export function saveWish(backend, userId, { id, addedAt }) {
  return backend.commitWrites([{ type: 'set', path: getWishPath(userId, id), data: { addedAt } }]);
}

export function deleteWish(backend, userId, productId) {
  return backend.commitWrites([{ type: 'delete', path: getWishPath(userId, productId) }]);
}

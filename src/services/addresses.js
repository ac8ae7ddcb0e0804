// Writes to the address book and to the recent gift recipients.

function buildDefaultAddressWrite(userId, defaultAddressId) {
  return { type: 'update', path: `users/${userId}`, data: { defaultAddressId } };
}

export function saveAddress(backend, userId, { id, isDefault, ...data }) {
  const writes = [{ type: 'set', path: `users/${userId}/addresses/${id}`, data }];
  if (isDefault) writes.push(buildDefaultAddressWrite(userId, id));
  return backend.commitWrites(writes);
}

export function removeAddress(backend, userId, { addressId, nextDefaultId }) {
  return backend.commitWrites([
    { type: 'delete', path: `users/${userId}/addresses/${addressId}` },
    buildDefaultAddressWrite(userId, nextDefaultId),
  ]);
}

/** Keyed by phone number, so a person appears once. */
export function saveRecentRecipient(backend, userId, { name, phone, address, usedAt }) {
  const path = `users/${userId}/recipients/${phone.replace('+', '')}`;
  return backend.commitWrites([{ type: 'set', path, data: { name, phone, address, usedAt } }]);
}

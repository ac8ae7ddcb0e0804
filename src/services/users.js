// The shopper's own documents.

export function getUserSource(userId) {
  return { document: `users/${userId}` };
}

export function updateUser(backend, userId, fields) {
  return backend.commitWrites([{ type: 'update', path: `users/${userId}`, data: fields }]);
}

// Random ids for documents and idempotency keys.
import { getRandomBytes } from 'expo-crypto';
import { v4 as uuidV4 } from 'uuid';

export function createRandomId() {
  // Hermes has no crypto.getRandomValues, which uuid would use by default.
  return uuidV4({ random: getRandomBytes(16) });
}

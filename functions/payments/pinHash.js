// PIN hashing: an HMAC under a versioned server key, then argon2id.
// Six digits are too few for a hash alone, so a stolen database is useless without the key.
import { createHmac } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// argon2id is the library's default algorithm. memoryCost is in KiB.
const ARGON2_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

function computePinHmac(keys, keyVersion, pin) {
  const key = keys.pin[keyVersion];
  if (!key) throw new Error(`Server configuration has no keys.pin entry for version ${keyVersion}`);
  return createHmac('sha256', key).update(pin).digest('base64');
}

export async function hashPin(keys, pin) {
  const keyVersion = keys.currentPinVersion;
  return { keyVersion, pinHash: await hash(computePinHmac(keys, keyVersion, pin), ARGON2_OPTIONS) };
}

export function matchesPinHash(keys, { pinHash, keyVersion }, pin) {
  return verify(pinHash, computePinHmac(keys, keyVersion, pin));
}

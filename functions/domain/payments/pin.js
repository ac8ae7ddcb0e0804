// The payment PIN's format and lock limits.
import { MINUTE_MS } from '../common/time.js';

export const PIN_LENGTH = 6;
export const MAX_PIN_ATTEMPTS = 5;
export const MAX_CONSECUTIVE_PIN_LOCKS = 3;
export const PIN_LOCK_DURATION_MS = 30 * MINUTE_MS;

export function isRepeatedPin(pin) {
  return new Set(pin).size === 1;
}

export function isSequentialPin(pin) {
  return '0123456789'.includes(pin) || '9876543210'.includes(pin);
}

export function isAcceptablePin(pin) {
  return /^\d{6}$/.test(pin) && !isRepeatedPin(pin) && !isSequentialPin(pin);
}

/** Interprets the `pinStatus` field of a user document at time `now`. */
export function getPinState(pinStatus, now) {
  const { failedAttempts = 0, lockedUntil = null, requiresReset = false } = pinStatus ?? {};
  const hasLockExpired = lockedUntil !== null && now >= lockedUntil && !requiresReset;
  const attemptsLeft = hasLockExpired ? MAX_PIN_ATTEMPTS : MAX_PIN_ATTEMPTS - failedAttempts;
  const isLocked = requiresReset || (lockedUntil !== null && !hasLockExpired);
  return { isSet: Boolean(pinStatus), isLocked, lockedUntil, requiresReset, attemptsLeft };
}

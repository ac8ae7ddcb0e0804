// The payment PIN's format and lock limits.
import { MINUTE_MS } from '../common/time.js';

export const PIN_LENGTH = 6;
const MAX_PIN_ATTEMPTS = 5;
const MAX_CONSECUTIVE_PIN_LOCKS = 3;
const PIN_LOCK_DURATION_MS = 30 * MINUTE_MS;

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

export const CLEARED_PIN_ATTEMPTS = Object.freeze({
  failedAttempts: 0,
  lockedUntil: null,
  lockCount: 0,
  requiresReset: false,
});

/** Returns the attempt fields of an unlocked `credential` after one more failed attempt. */
export function addFailedPinAttempt(credential, now) {
  const failedAttempts = MAX_PIN_ATTEMPTS - getPinState(credential, now).attemptsLeft + 1;
  const isLocking = failedAttempts === MAX_PIN_ATTEMPTS;
  const lockCount = credential.lockCount + (isLocking ? 1 : 0);
  return {
    failedAttempts,
    lockedUntil: isLocking ? now + PIN_LOCK_DURATION_MS : null,
    lockCount,
    requiresReset: lockCount >= MAX_CONSECUTIVE_PIN_LOCKS,
  };
}

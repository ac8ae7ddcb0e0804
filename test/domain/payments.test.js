import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addFailedPinAttempt,
  canTransitionOrder,
  DAY_MS,
  decidePaymentOutcome,
  isAcceptablePin,
  MINUTE_MS,
  ORDER_STATUSES,
} from '@showcart/domain';
import { range } from 'es-toolkit';

const ORDER = { id: 'order-1', total: 45_000, createdAt: 0 };
const APPROVAL = { orderId: 'order-1', amount: 45_000, currency: 'KRW', status: 'approved' };

test('exactly 20 of the million PINs are refused', () => {
  const pins = range(1_000_000).map((value) => String(value).padStart(6, '0'));

  const refusedPins = pins.filter((pin) => !isAcceptablePin(pin));

  const expectedPins = [
    ...range(10).map((digit) => String(digit).repeat(6)),
    ...['012345', '123456', '234567', '345678', '456789'],
    ...['543210', '654321', '765432', '876543', '987654'],
  ];
  assert.deepEqual(refusedPins, expectedPins.sort());
});

test('a failed attempt after a lock has ended is the first of five', () => {
  const credential = { failedAttempts: 5, lockedUntil: 1000, lockCount: 1, requiresReset: false };

  assert.deepEqual(addFailedPinAttempt(credential, 1000), {
    failedAttempts: 1,
    lockedUntil: null,
    lockCount: 1,
    requiresReset: false,
  });
});

test('an approval pays a pending order of any age', () => {
  assert.equal(decidePaymentOutcome(ORDER, APPROVAL, DAY_MS).status, 'paid');
});

test('a payment for another order, amount or currency decides nothing', () => {
  for (const mismatch of [{ orderId: 'order-2' }, { amount: 44_999 }, { currency: 'USD' }]) {
    assert.equal(decidePaymentOutcome(ORDER, { ...APPROVAL, ...mismatch }, 0).status, 'pending');
  }
});

test('an order with no payment times out at 15 minutes', () => {
  assert.equal(decidePaymentOutcome(ORDER, null, 15 * MINUTE_MS - 1).status, 'pending');
  assert.equal(decidePaymentOutcome(ORDER, null, 15 * MINUTE_MS).failure.code, 'TIMEOUT');
});

test('only a paid or preparing order can be cancelled', () => {
  const statuses = ORDER_STATUSES.filter((status) => canTransitionOrder(status, 'cancelled'));

  assert.deepEqual(statuses, ['paid', 'preparing']);
});

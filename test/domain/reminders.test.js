import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildReminder, DAY_MS, HOUR_MS, MINUTE_MS, reconcileReminders } from '@showcart/domain';

const START_AT = Date.parse('2028-01-08T21:00+09:00');
const SLOT = {
  id: 'evening',
  productId: 'tent',
  startAt: START_AT,
  endAt: START_AT + HOUR_MS,
  livePrice: null,
  companions: [],
};
const REMINDER = buildReminder(SLOT, 'tent', START_AT - DAY_MS);
const NO_CHANGES = { movedReminders: [], expiredSlotIds: [] };

function reconcileWithSlot(slot, now) {
  return reconcileReminders([REMINDER], new Map(slot ? [[slot.id, slot]] : []), now);
}

function shiftSlot(offsetMs) {
  return { ...SLOT, startAt: SLOT.startAt + offsetMs, endAt: SLOT.endAt + offsetMs };
}

test('a reminder fires ten minutes before its slot', () => {
  assert.equal(REMINDER.notifyAt, START_AT - 10 * MINUTE_MS);
});

test('a reminder set in the last ten minutes fires at the start', () => {
  assert.equal(buildReminder(SLOT, 'tent', START_AT - 10 * MINUTE_MS).notifyAt, START_AT);
});

test('a reminder that has fired is not rescheduled for the start', () => {
  assert.deepEqual(reconcileWithSlot(SLOT, START_AT - 5 * MINUTE_MS), NO_CHANGES);
});

test('a reminder expires when its slot ends', () => {
  assert.deepEqual(reconcileWithSlot(SLOT, SLOT.endAt).expiredSlotIds, [SLOT.id]);
});

test('a reminder follows a postponed slot, even after its old time has passed', () => {
  const { movedReminders } = reconcileWithSlot(shiftSlot(DAY_MS), SLOT.endAt);

  assert.equal(movedReminders[0].notifyAt, REMINDER.notifyAt + DAY_MS);
});

test('a slot brought forward to five minutes from now is announced at its start', () => {
  const slot = shiftSlot(-HOUR_MS);

  const { movedReminders } = reconcileWithSlot(slot, slot.startAt - 5 * MINUTE_MS);

  assert.equal(movedReminders[0].notifyAt, slot.startAt);
});

test('a reminder outlives a slot that is missing before its start', () => {
  assert.deepEqual(reconcileWithSlot(null, START_AT - 1), NO_CHANGES);
});

test('a reminder whose slot shows another product expires at its start', () => {
  const { expiredSlotIds } = reconcileWithSlot({ ...SLOT, productId: 'lamp' }, START_AT);

  assert.deepEqual(expiredSlotIds, [SLOT.id]);
});

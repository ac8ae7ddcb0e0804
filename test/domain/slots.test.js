import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  doSlotsOverlap,
  findLivePrice,
  findNextAiring,
  findPrecedingGap,
  getSlotState,
  listMatchingAirings,
  listProductSlots,
  listSlotDayKeys,
  listWindowDayKeys,
} from '@showcart/domain';

function buildSlot(start, end, overrides) {
  const [startAt, endAt] = [start, end].map((text) => Date.parse(`2028-01-${text}+09:00`));
  return { productId: 'lamp', startAt, endAt, livePrice: 39_000, companions: [], ...overrides };
}

const MORNING = buildSlot('08T09:00', '08T10:00');
const NOON = buildSlot('08T12:00', '08T13:00', {
  companions: [
    { productId: 'bulb', livePrice: 4000 },
    { productId: 'shade', livePrice: null },
  ],
});
const AFTERNOON = buildSlot('08T13:00', '08T14:00');
const SLOTS = [MORNING, NOON, AFTERNOON];

function listBoundaryTimes({ startAt, endAt }) {
  return [startAt - 1, startAt, endAt - 1, endAt];
}

test('a slot is live from its start up to, and not at, its end', () => {
  const states = listBoundaryTimes(MORNING).map((now) => getSlotState(MORNING, now));

  assert.deepEqual(states, ['upcoming', 'live', 'live', 'past']);
});

test('the live price applies only while the slot is live', () => {
  const prices = listBoundaryTimes(MORNING).map((now) => findLivePrice(SLOTS, 'lamp', now));

  assert.deepEqual(prices, [null, 39_000, 39_000, null]);
});

test("a companion has its own live price or none, never the featured product's", () => {
  const prices = ['bulb', 'shade', 'tent'].map((id) => findLivePrice(SLOTS, id, NOON.startAt));

  assert.deepEqual(prices, [4000, null, null]);
});

test('adjacent slots do not overlap', () => {
  assert.equal(doSlotsOverlap(NOON, AFTERNOON), false);
});

test('slots that share a millisecond overlap', () => {
  assert.equal(doSlotsOverlap({ ...NOON, endAt: NOON.endAt + 1 }, AFTERNOON), true);
});

test('a slot from 22:30 to 01:00 is on both days', () => {
  assert.deepEqual(listSlotDayKeys(buildSlot('08T22:30', '09T01:00')), [
    '2028-01-08',
    '2028-01-09',
  ]);
});

test('a slot that ends at midnight is on one day', () => {
  assert.deepEqual(listSlotDayKeys(buildSlot('08T23:00', '09T00:00')), ['2028-01-08']);
});

test('the window runs from three days ago to seven days ahead', () => {
  const dayKeys = listWindowDayKeys('2028-01-02');

  assert.deepEqual([dayKeys.length, dayKeys[0], dayKeys.at(-1)], [11, '2027-12-30', '2028-01-09']);
});

test('the next airing skips slots that have ended', () => {
  assert.equal(findNextAiring(SLOTS, 'lamp', MORNING.endAt), NOON);
});

test("a product's slots list the live one first and the latest past one next", () => {
  assert.deepEqual(listProductSlots(SLOTS, 'lamp', AFTERNOON.startAt), [AFTERNOON, NOON, MORNING]);
});

test('a slot that matches by two companions is listed once, with the first', () => {
  const airings = listMatchingAirings(SLOTS, (productId) => productId !== 'lamp');

  assert.deepEqual(airings, [{ slot: NOON, productId: 'bulb' }]);
});

test('only a slot that starts after the previous one ended has a gap before it', () => {
  const gaps = SLOTS.map((slot, index) => findPrecedingGap(SLOTS, index));

  assert.deepEqual(gaps, [null, { startAt: MORNING.endAt, endAt: NOON.startAt }, null]);
});

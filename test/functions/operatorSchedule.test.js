import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, getDayStart, HOUR_MS } from '@showcart/domain';
import { createProduct } from '../../dev/fixtures/catalogue.js';
import { jobs } from '../../functions/endpoints.js';
import { createOperatorServer, listOutcomes } from '../support/operatorServer.js';

const DAY_START = getDayStart('2028-01-08');

function getPeriod(startHour, endHour) {
  return { startAt: DAY_START + startHour * HOUR_MS, endAt: DAY_START + endHour * HOUR_MS };
}

function buildSlot(id, startHour, endHour, fields) {
  return { id, revision: 0, productId: 'chair', ...getPeriod(startHour, endHour), ...fields };
}

function buildFileSlot(startHour, endHour, fields) {
  return { productCode: '00412', ...getPeriod(startHour, endHour), ...fields };
}

test('moving a slot republishes its old day and its new day', async (testContext) => {
  const { runAction, readCollection } = await createOperatorServer(testContext);
  await runAction('saveSlot', buildSlot('show', 20, 21));

  await runAction('saveSlot', buildSlot('show', 44, 45, { revision: 1 }));

  const days = await readCollection('scheduleDays');
  assert.deepEqual(
    days.map((day) => [day.id, day.slots.length]),
    [
      ['2028-01-08', 0],
      ['2028-01-09', 1],
    ],
  );
});

test('a slot may be extended up to the start of the next', async (testContext) => {
  const { runAction, readPath } = await createOperatorServer(testContext);
  await runAction('saveSlot', buildSlot('show', 20, 21));
  await runAction('saveSlot', buildSlot('next', 22, 23));

  await runAction('saveSlot', buildSlot('show', 20, 22, { revision: 1 }));

  assert.equal((await readPath('slots/show')).endAt, getPeriod(20, 22).endAt);
});

test('a slot inside one that started days earlier is refused', async (testContext) => {
  const { runAction } = await createOperatorServer(testContext);
  await runAction('saveSlot', buildSlot('marathon', 20, 80));

  await assert.rejects(runAction('saveSlot', buildSlot('show', 75, 76)), {
    code: 'SLOT_OVERLAP',
    details: { period: '2028-01-08 20:00–08:00' },
  });
});

test('of two overlapping slots saved at once, one is refused', async (testContext) => {
  const { runAction, readCollection } = await createOperatorServer(testContext);

  const outcomes = await listOutcomes([
    runAction('saveSlot', buildSlot('first', 20, 22)),
    runAction('saveSlot', buildSlot('second', 21, 23)),
  ]);

  assert.deepEqual(outcomes, ['SLOT_OVERLAP', 'ok']);
  assert.equal((await readCollection('slots')).length, 1);
});

for (const [description, fields, code] of [
  ['no length', getPeriod(20, 20), 'INVALID_INPUT'],
  ['a length over 7 days', getPeriod(0, 169), 'INVALID_INPUT'],
  ['a live price of 0', { livePrice: 0 }, 'INVALID_INPUT'],
  ['its own product as a companion', { companions: [{ productId: 'chair' }] }, 'INVALID_INPUT'],
  ['a video address that is not a web address', { videoUrl: 'live.mp4' }, 'INVALID_INPUT'],
  ['an unknown product', { productId: 'absent' }, 'NOT_FOUND'],
]) {
  test(`a slot with ${description} is refused`, async (testContext) => {
    const { runAction } = await createOperatorServer(testContext);

    await assert.rejects(runAction('saveSlot', buildSlot('show', 20, 21, fields)), { code });
  });
}

test('removing a slot unpublishes it', async (testContext) => {
  const { runAction, readPath } = await createOperatorServer(testContext);
  await runAction('saveSlot', buildSlot('show', 20, 21));

  await runAction('removeSlot', { id: 'show', revision: 1 });

  assert.deepEqual((await readPath('scheduleDays/2028-01-08')).slots, []);
});

test('an edit of a slot that a colleague removed is stale', async (testContext) => {
  const { runAction } = await createOperatorServer(testContext);

  await assert.rejects(runAction('saveSlot', buildSlot('removed', 20, 21, { revision: 1 })), {
    code: 'STALE_EDIT',
  });
});

test('the job publishes a slot whose own publication failed', async (testContext) => {
  const { server, runAction, readPath } = await createOperatorServer(testContext);
  const { mock } = testContext.mock.method(server.db, 'runTransaction');
  mock.mockImplementationOnce(() => Promise.reject(new Error('Unavailable')), 1);
  await assert.rejects(runAction('saveSlot', buildSlot('show', 20, 21)), /Unavailable/);

  await jobs.publishPendingDays.run(server);

  assert.equal((await readPath('scheduleDays/2028-01-08')).slots[0].id, 'show');
});

test('copying a day copies the shows that start on it, without their videos', async (testContext) => {
  const { runAction, readPath } = await createOperatorServer(testContext);
  await runAction('saveSlot', buildSlot('overnight', -1, 1));
  await runAction(
    'saveSlot',
    buildSlot('show', 20, 21, { livePrice: 39_000, videoUrl: 'https://example.com/replay' }),
  );

  await runAction('copyDay', { sourceDay: DAY_START, targetDay: DAY_START + 2 * DAY_MS });

  const { slots } = await readPath('scheduleDays/2028-01-10');
  assert.deepEqual(
    slots.map((slot) => [slot.startAt, slot.livePrice, slot.videoUrl]),
    [[getPeriod(68, 69).startAt, 39_000, null]],
  );
});

test('an import resolves the codes of featured and companion products', async (testContext) => {
  const { server, runAction, readPath } = await createOperatorServer(testContext);
  await createProduct(server, { id: 'lamp', code: 'A-305' });

  await runAction('importSchedule', {
    slots: [buildFileSlot(20, 21, { companions: [{ productCode: 'a-305' }] })],
  });

  assert.deepEqual((await readPath('scheduleDays/2028-01-08')).productIds, ['chair', 'lamp']);
});

test('importing twice adds nothing', async (testContext) => {
  const { runAction, readCollection } = await createOperatorServer(testContext);
  const slots = [buildFileSlot(20, 21, { livePrice: 39_000 }), buildFileSlot(21, 25)];
  await runAction('importSchedule', { slots });

  assert.deepEqual(await runAction('importSchedule', { slots }), { addedCount: 0 });
  assert.equal((await readCollection('slots')).length, 2);
});

for (const [description, faultySlot, code] of [
  ['overlaps a stored slot', buildFileSlot(20.5, 22), 'SLOT_OVERLAP'],
  ['changes the price of a stored slot', buildFileSlot(20, 21, { livePrice: 900 }), 'SLOT_OVERLAP'],
  ['overlaps another in the file', buildFileSlot(8.5, 10), 'SLOT_OVERLAP'],
  ['has an unknown code', buildFileSlot(9, 10, { productCode: '412' }), 'NOT_FOUND'],
]) {
  test(`an import adds nothing if one slot ${description}`, async (testContext) => {
    const { runAction, readCollection } = await createOperatorServer(testContext);
    await runAction('saveSlot', buildSlot('show', 20, 21));

    await assert.rejects(
      runAction('importSchedule', { slots: [buildFileSlot(8, 9), faultySlot] }),
      { code },
    );

    assert.equal((await readCollection('slots')).length, 1);
  });
}

test('a preview tells new, stored and conflicting slots apart', async (testContext) => {
  const { runAction } = await createOperatorServer(testContext);
  await runAction('importSchedule', { slots: [buildFileSlot(20, 21), buildFileSlot(21, 22)] });

  const preview = await runAction('previewScheduleImport', {
    slots: [
      buildFileSlot(8, 9, { productCode: '412' }),
      buildFileSlot(20, 21),
      buildFileSlot(21, 23),
    ],
  });

  assert.deepEqual(
    preview.products.map((product) => product.code),
    ['00412'],
  );
  assert.deepEqual(preview.slots, [
    { isStored: false, conflictingPeriod: null },
    { isStored: true, conflictingPeriod: null },
    { isStored: false, conflictingPeriod: '2028-01-08 21:00–22:00' },
  ]);
});

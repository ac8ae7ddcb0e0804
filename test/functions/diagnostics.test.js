import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MAX_DIAGNOSTIC_BATCH_SIZE } from '@showcart/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { createTestServer } from '../support/testServer.js';

const NOW = Date.parse('2028-01-07T20:37:00+09:00');
const EVENT = {
  deviceModel: 'Galaxy S25',
  osVersion: 'android 16',
  appVersion: '1.0.0',
  screen: 'Checkout',
  errorCode: 'TIMEOUT',
  at: NOW,
};

function reportEvents(server, events) {
  return server.callAs({ id: 'mina' }, 'reportDiagnostics', { events });
}

async function listStoredEvents(server) {
  const snapshot = await server.db.collection('diagnostics').get();
  return snapshot.docs.map((document) => document.data());
}

test('an event is stored with only its six fields and an expiry', async (testContext) => {
  const server = createTestServer(testContext, { now: NOW });

  await reportEvents(server, [{ ...EVENT, userId: 'mina' }]);

  const expireAt = Timestamp.fromMillis(NOW + 30 * DAY_MS);
  assert.deepEqual(await listStoredEvents(server), [{ ...EVENT, expireAt }]);
});

test("a time in the future becomes the server's time", async (testContext) => {
  const server = createTestServer(testContext, { now: NOW });

  await reportEvents(server, [{ ...EVENT, at: NOW + DAY_MS }]);

  assert.equal((await listStoredEvents(server))[0].at, NOW);
});

const INVALID_BATCHES = {
  'an empty batch': [],
  'an oversized batch': Array(MAX_DIAGNOSTIC_BATCH_SIZE + 1).fill(EVENT),
  'an error code with digits': [{ ...EVENT, errorCode: 'PIN_482913' }],
  'a screen with free text': [{ ...EVENT, screen: 'Mina Han' }],
};

for (const [description, events] of Object.entries(INVALID_BATCHES)) {
  test(`${description} is refused`, async (testContext) => {
    const server = createTestServer(testContext);

    await assert.rejects(reportEvents(server, events), { code: 'INVALID_INPUT' });
  });
}

test('a caller sends twenty batches in ten minutes', async (testContext) => {
  const server = createTestServer(testContext);
  for (const event of Array(20).fill(EVENT)) await reportEvents(server, [event]);

  await assert.rejects(reportEvents(server, [EVENT]), { code: 'RATE_LIMITED' });
});

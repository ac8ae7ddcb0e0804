import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { GrpcStatus } from 'firebase-admin/firestore';
import { interceptCommits } from '../../dev/fixtures/interceptCommits.js';
import { commitInGroup } from '../../functions/core/groupCommit.js';
import { countOutcomes, interceptCommit, simulateCrash } from '../support/paymentShop.js';
import { createTestServer } from '../support/testServer.js';

function incrementCounter(db, index) {
  const recordRef = db.doc(`records/${index}`);
  return commitInGroup(db, {
    counterRef: db.doc('counters/first'),
    recordRef,
    applyRequest(transaction, counter) {
      const count = (counter?.count ?? 0) + 1;
      transaction.create(recordRef, { count });
      return { counterChanges: { count }, result: count };
    },
  });
}

test('requests that arrive during a commit are applied in order, 50 to a commit', async (testContext) => {
  const runCommit = testContext.mock.fn((commit) => commit());
  const db = interceptCommits(createTestServer(testContext).db, runCommit);

  const counts = await Promise.all(range(101).map((index) => incrementCounter(db, index)));

  assert.deepEqual(counts, range(1, 102));
  assert.equal(runCommit.mock.callCount(), 3);
});

test('a failed commit rejects its own group and not the next', async (testContext) => {
  const { db } = interceptCommit(createTestServer(testContext), 0, simulateCrash);

  const results = await Promise.allSettled(range(2).map((index) => incrementCounter(db, index)));

  assert.deepEqual(
    results.map((result) => result.status),
    ['rejected', 'fulfilled'],
  );
});

test('a request that conflicts on every attempt is refused as BUSY', async (testContext) => {
  const conflict = Object.assign(new Error('Conflict'), { code: GrpcStatus.FAILED_PRECONDITION });
  const db = interceptCommits(createTestServer(testContext).db, () => Promise.reject(conflict));

  await assert.rejects(incrementCounter(db, 0), { code: 'BUSY' });
});

test('a request behind 2,000 others is refused as BUSY', async (testContext) => {
  const db = interceptCommits(createTestServer(testContext).db, async () => {});

  const outcomes = await countOutcomes(range(2001).map((index) => incrementCounter(db, index)));

  assert.deepEqual(outcomes, { resolved: 2000, BUSY: 1 });
});

// What the server needs of a bucket. It runs on the stand-in, or on the bucket that
// SHOWCART_TEST_MEDIA_CONFIG describes: the `media` object of the server configuration, as JSON.
import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { BYTES_PER_MEGABYTE, MINUTE_MS } from '@showcart/domain';
import { buildDevServerConfig } from '../../dev/stack/devClients.js';
import { createMediaStorageClient } from '../../functions/adapters/mediaStorageClient.js';
import { fetchStatus } from '../support/feedbackShop.js';

const configJson = process.env.SHOWCART_TEST_MEDIA_CONFIG;
const storage = createMediaStorageClient(
  configJson ? JSON.parse(configJson) : buildDevServerConfig().media,
);

const BODY = randomBytes(1000);
const FILE = { contentType: 'image/jpeg', size: BODY.length };

function createKey(testContext, prefix) {
  const key = `${prefix}/${randomUUID()}.jpg`;
  testContext.after(() => storage.deleteObject(key));
  return key;
}

async function signPrivateUpload(testContext) {
  const key = createKey(testContext, 'private');
  const { uploadUrl, headers } = await storage.signUpload(key, FILE);
  const sendUpload = (overrides) =>
    fetchStatus(uploadUrl, { method: 'PUT', headers, body: BODY, ...overrides });
  return { key, sendUpload };
}

test('an upload of the signed size and type is stored', async (testContext) => {
  const { key, sendUpload } = await signPrivateUpload(testContext);

  assert.equal(await sendUpload(), 200);
  assert.deepEqual(await storage.inspectObject(key, 8), {
    ...FILE,
    firstBytes: BODY.subarray(0, 8),
  });
});

for (const [description, overrides] of Object.entries({
  'one byte more than was signed': { body: Buffer.alloc(FILE.size + 1) },
  '11 MB in place of the signed size': { body: Buffer.alloc(11 * BYTES_PER_MEGABYTE) },
  'another content type': { headers: { 'Content-Type': 'text/html' } },
})) {
  test(`an upload of ${description} is refused`, async (testContext) => {
    const { key, sendUpload } = await signPrivateUpload(testContext);

    assert.equal(await sendUpload(overrides), 403);
    assert.equal(await storage.inspectObject(key, 8), null);
  });
}

test('an upload URL expires after 15 minutes', async (testContext) => {
  testContext.mock.timers.enable({ apis: ['Date'], now: Date.now() - 16 * MINUTE_MS });
  const { sendUpload } = await signPrivateUpload(testContext);
  testContext.mock.timers.reset();

  assert.equal(await sendUpload(), 403);
});

test('a private object loads only with a signature', async (testContext) => {
  const { key, sendUpload } = await signPrivateUpload(testContext);
  await sendUpload();

  assert.equal(await fetchStatus(storage.getObjectUrl(key)), 403);
  assert.equal(await fetchStatus(await storage.signDownloadUrl(key)), 200);
});

test('a copy under public/ loads without a signature', async (testContext) => {
  const { key, sendUpload } = await signPrivateUpload(testContext);
  const publicKey = createKey(testContext, 'public');
  await sendUpload();

  await storage.copyObject(key, publicKey);

  const response = await fetch(storage.getObjectUrl(publicKey));
  assert.equal(response.headers.get('content-type'), FILE.contentType);
  assert.deepEqual(Buffer.from(await response.arrayBuffer()), BODY);
});

test('deleting an object twice succeeds', async (testContext) => {
  const { key, sendUpload } = await signPrivateUpload(testContext);
  await sendUpload();

  await storage.deleteObject(key);
  await storage.deleteObject(key);

  assert.equal(await storage.inspectObject(key, 8), null);
});

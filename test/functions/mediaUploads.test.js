import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BYTES_PER_MEGABYTE, DAY_MS } from '@showcart/domain';
import { createOperator, createShopper } from '../../dev/fixtures/accounts.js';
import { createProduct } from '../../dev/fixtures/catalogue.js';
import {
  findStoredKeys,
  postInquiry,
  STUB_PHOTO,
  STUB_VIDEO,
  uploadMedia,
} from '../../dev/fixtures/feedback.js';
import { readDocument } from '../../functions/core/documents.js';
import { jobs } from '../../functions/endpoints.js';
import { fetchStatus, runAsNewOperator } from '../support/feedbackShop.js';
import { createTestServer } from '../support/testServer.js';

async function createUploader(testContext, serverOptions) {
  const server = createTestServer(testContext, serverOptions);
  const [user, product] = await Promise.all([createShopper(server), createProduct(server)]);
  return {
    server,
    user,
    uploadFiles: (files) => Promise.all(files.map((file) => uploadMedia(server, user, file))),
    postMedia: (mediaUrls) => postInquiry(server, user, { productId: product.id, mediaUrls }),
  };
}

async function createPhotoInquiry(testContext) {
  const uploader = await createUploader(testContext);
  const [url] = await uploader.uploadFiles([STUB_PHOTO]);
  return { ...uploader, url, inquiryId: await uploader.postMedia([url]) };
}

function assertMediaRejected(promise, reason) {
  return assert.rejects(promise, { code: 'MEDIA_REJECTED', details: { reason } });
}

async function fetchStatusAs(server, user, url) {
  const { signedUrls } = await server.callAs(user, 'signMediaUrls', { mediaUrls: [url] });
  return fetchStatus(signedUrls[0]);
}

for (const [reason, file] of Object.entries({
  photoSize: { contentType: 'image/jpeg', size: 10 * BYTES_PER_MEGABYTE + 1 },
  videoSize: { contentType: 'video/mp4', size: 100 * BYTES_PER_MEGABYTE + 1, durationMs: 1000 },
  videoDuration: { contentType: 'video/mp4', size: 1, durationMs: 61_000 },
  unsupported: { contentType: 'text/html', size: 1 },
})) {
  test(`no upload URL is signed for a file refused as ${reason}`, async (testContext) => {
    const { server, user } = await createUploader(testContext);

    await assertMediaRejected(server.callAs(user, 'createMediaUpload', file), reason);
  });
}

test('a post takes five photos and a video', async (testContext) => {
  const { server, uploadFiles, postMedia } = await createUploader(testContext);
  const mediaUrls = await uploadFiles([...Array(5).fill(STUB_PHOTO), STUB_VIDEO]);

  const inquiryId = await postMedia(mediaUrls);

  const inquiry = await readDocument(server.db.doc(`inquiries/${inquiryId}`));
  assert.deepEqual(inquiry.mediaUrls, mediaUrls);
});

for (const [description, files, reason] of [
  ['six photos', Array(6).fill(STUB_PHOTO), 'photoCount'],
  ['two videos', [STUB_VIDEO, STUB_VIDEO], 'videoCount'],
  [
    'text declared as a photo',
    [{ ...STUB_PHOTO, body: Buffer.from('plain text') }],
    'contentMismatch',
  ],
]) {
  test(`a post with ${description} is refused`, async (testContext) => {
    const { uploadFiles, postMedia } = await createUploader(testContext);

    await assertMediaRejected(postMedia(await uploadFiles(files)), reason);
  });
}

test("a post cannot attach another shopper's upload", async (testContext) => {
  const { server, postMedia } = await createUploader(testContext);
  const url = await uploadMedia(server, await createShopper(server));

  await assertMediaRejected(postMedia([url]), 'unknownUpload');
});

test('a post cannot attach a URL that is not an upload', async (testContext) => {
  const { server, postMedia } = await createUploader(testContext);

  await assertMediaRejected(
    postMedia([server.mediaStorage.getObjectUrl('photo.jpg')]),
    'unknownUpload',
  );
});

test('a post cannot attach an upload that never finished', async (testContext) => {
  const { server, user, postMedia } = await createUploader(testContext);
  const { url } = await server.callAs(user, 'createMediaUpload', {
    contentType: 'image/jpeg',
    size: 10,
  });

  await assertMediaRejected(postMedia([url]), 'contentMismatch');
});

test('a post cannot attach an upload that is due for deletion', async (testContext) => {
  const { server, uploadFiles, postMedia } = await createUploader(testContext);
  const mediaUrls = await uploadFiles([STUB_PHOTO]);
  server.advanceClock(7 * DAY_MS);

  await assertMediaRejected(postMedia(mediaUrls), 'expired');
});

test('an upload belongs to one post', async (testContext) => {
  const { url, postMedia } = await createPhotoInquiry(testContext);

  await assertMediaRejected(postMedia([url]), 'unknownUpload');
});

test('a post cannot attach one upload twice', async (testContext) => {
  const { uploadFiles, postMedia } = await createUploader(testContext);
  const [url] = await uploadFiles([STUB_PHOTO]);

  await assertMediaRejected(postMedia([url, url]), 'duplicate');
});

test("an inquiry's photo loads for its author and for an operator", async (testContext) => {
  const { server, user, url } = await createPhotoInquiry(testContext);

  assert.equal(await fetchStatusAs(server, user, url), 200);
  assert.equal(await fetchStatusAs(server, await createOperator(server), url), 200);
});

test("an inquiry's photo does not load for another shopper or a guest", async (testContext) => {
  const { server, url } = await createPhotoInquiry(testContext);

  assert.equal(await fetchStatusAs(server, await createShopper(server), url), 403);
  assert.equal(await fetchStatus(url), 403);
});

test("a draft's photo does not load for an operator", async (testContext) => {
  const { server, user } = await createUploader(testContext);
  const url = await uploadMedia(server, user);

  assert.equal(await fetchStatusAs(server, await createOperator(server), url), 403);
});

test('a deleted account gets no signed URLs', async (testContext) => {
  const { server, user, url } = await createPhotoInquiry(testContext);
  await server.db.doc(`users/${user.id}`).update({ deletionRequestedAt: server.getNow() });

  await assert.rejects(fetchStatusAs(server, user, url), { code: 'ACCOUNT_DELETED' });
});

test('the job deletes an abandoned upload after seven days, and not before', async (testContext) => {
  const { server, user } = await createUploader(testContext);
  const url = await uploadMedia(server, user);

  server.advanceClock(7 * DAY_MS - 1);
  await jobs.deleteExpiredUploads.run(server);
  assert.equal((await findStoredKeys(url)).length, 1);

  server.advanceClock(1);
  await jobs.deleteExpiredUploads.run(server);
  assert.deepEqual(await findStoredKeys(url), []);
});

test('the job keeps a posted upload', async (testContext) => {
  const { server, url } = await createPhotoInquiry(testContext);
  server.advanceClock(365 * DAY_MS);

  await jobs.deleteExpiredUploads.run(server);

  assert.equal((await findStoredKeys(url)).length, 1);
});

test('without a media store, posts are text only', async (testContext) => {
  const { server, user, postMedia } = await createUploader(testContext, {
    clients: { mediaStorage: null },
  });

  await assert.rejects(uploadMedia(server, user), { code: 'NOT_CONFIGURED' });
  await assert.doesNotReject(postMedia([]));
});

test("an operator's product image is public once uploaded", async (testContext) => {
  const server = createTestServer(testContext);
  const { contentType, body } = STUB_PHOTO;
  const { uploadUrl, headers, url } = await runAsNewOperator(server, 'createProductImageUpload', {
    contentType,
    size: body.length,
  });

  await fetchStatus(uploadUrl, { method: 'PUT', headers, body });

  assert.equal(await fetchStatus(url), 200);
});

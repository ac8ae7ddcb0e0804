import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  BYTES_PER_MEGABYTE,
  findMediaViolation,
  isVideoUrl,
  maskAuthorName,
  reviewFormSchema,
  summarizeRatings,
} from '@showcart/domain';

const PHOTO = { contentType: 'image/jpeg', size: 10 * BYTES_PER_MEGABYTE, durationMs: null };
const VIDEO = { contentType: 'video/mp4', size: 100 * BYTES_PER_MEGABYTE, durationMs: 60_000 };
const FIVE_PHOTOS = Array(5).fill(PHOTO);

for (const [description, file, attachedFiles, expected] of [
  ['a photo of 10 MB', PHOTO, [], null],
  ['a photo one byte over 10 MB', { ...PHOTO, size: PHOTO.size + 1 }, [], 'photoSize'],
  ['a sixth photo', PHOTO, FIVE_PHOTOS, 'photoCount'],
  ['a video of 60 s and 100 MB beside five photos', VIDEO, FIVE_PHOTOS, null],
  ['a recording a few frames over 60 s', { ...VIDEO, durationMs: 60_120 }, [], null],
  ['a video of 61 s', { ...VIDEO, durationMs: 61_000 }, [], 'videoDuration'],
  ['a video one byte over 100 MB', { ...VIDEO, size: VIDEO.size + 1 }, [], 'videoSize'],
  ['a second video', VIDEO, [VIDEO], 'videoCount'],
  ['a video of unknown duration', { ...VIDEO, durationMs: null }, [], 'unsupported'],
  ['an empty file', { ...PHOTO, size: 0 }, [], 'unsupported'],
  ['an SVG image', { ...PHOTO, contentType: 'image/svg+xml' }, [], 'unsupported'],
]) {
  test(`${description} is ${expected ? `refused as ${expected}` : 'accepted'}`, () => {
    assert.equal(findMediaViolation(file, attachedFiles), expected);
  });
}

for (const [description, values, expected] of [
  ['10 characters', { text: '가'.repeat(10) }, true],
  ['9 characters padded with spaces', { text: `  ${'가'.repeat(9)}  ` }, false],
  ['1,000 emoji', { text: '😀'.repeat(1000) }, true],
  ['1,001 characters', { text: 'a'.repeat(1001) }, false],
  ['no rating', { rating: null }, false],
  ['a rating of 0', { rating: 0 }, false],
  ['a rating of 4.5', { rating: 4.5 }, false],
  ['a rating of 6', { rating: 6 }, false],
]) {
  test(`a review with ${description} is ${expected ? 'valid' : 'invalid'}`, () => {
    const review = { rating: 5, text: 'A fine chair.', ...values };

    assert.equal(reviewFormSchema.isValidSync(review), expected);
  });
}

test('a masked name keeps only its first character', () => {
  const names = ['Mina Han', '김민아'.normalize('NFD'), ' 이준', '😀 Kim', ''];

  assert.deepEqual(names.map(maskAuthorName), ['M**', '김**', '이**', '😀**', '***']);
});

test('the average rating is rounded to one decimal', () => {
  assert.equal(summarizeRatings({ 5: 2, 4: 1 }).average, 4.7);
});

test('the spread lists every rating from 5 to 1', () => {
  const { spread } = summarizeRatings({ 5: 2, 2: 1 });

  assert.deepEqual(
    spread.map(({ count }) => count),
    [2, 0, 0, 1, 0],
  );
});

test('a product whose reviews were all deleted has no summary', () => {
  assert.equal(summarizeRatings({ 5: 0 }), null);
});

test('a video URL is recognised with or without a signature', () => {
  const urls = [
    'https://example.com/a.mp4',
    'https://example.com/a.mov?X-Amz-Date=1',
    'https://example.com/a.jpg',
  ];

  assert.deepEqual(urls.map(isVideoUrl), [true, true, false]);
});

import sharp from 'sharp';
import { createOperator, createShopper } from '../../dev/fixtures/accounts.js';
import { createProduct } from '../../dev/fixtures/catalogue.js';
import { postReview } from '../../dev/fixtures/feedback.js';
import { readQuery } from '../../functions/core/documents.js';
import { createPurchase } from '../support/feedbackShop.js';
import { getButton, getVisibleText, openApp, updateDeviceSettings } from './support/app.js';
import { getField, openBackOffice } from './support/backOffice.js';
import { fillReview, getReviewPath, getVideoPath, pickLibraryFiles } from './support/feedback.js';
import { expect, test } from './support/fixtures.js';

const REVIEW_TEXT = 'A deep, comfortable seat.';

async function createGeotaggedPhoto() {
  const buffer = await sharp({
    create: { width: 3000, height: 2000, channels: 3, background: 'teal' },
  })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 59/1' } })
    .jpeg()
    .toBuffer();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

async function openFilledReview(page, server) {
  const { user, order } = await createPurchase(server);
  await openApp(page, { server, user, path: getReviewPath(order) });
  await fillReview(page, REVIEW_TEXT);
}

async function submitReview(page, server, buttonName = 'Post review') {
  await getButton(page, buttonName).click();
  await expect(page.getByRole('heading', { name: 'My review' })).toBeVisible();
  const [review] = await readQuery(server.db.collection('reviews'));
  return review;
}

function expectLoadedImage(locator) {
  return expect(locator).toHaveJSProperty('naturalWidth', 2048);
}

test('Check 9: with photo permission refused, a text review is posted', async ({
  page,
  server,
}) => {
  const { user, order } = await createPurchase(server);
  await openApp(page, { server, user, path: `orders/${order.id}` });
  await updateDeviceSettings(page, { isPhotosRefused: true });
  await getButton(page, 'Write a review').click();
  await fillReview(page, REVIEW_TEXT);
  await getButton(page, 'Library').click();
  await expect(page.getByText('Photo access is off.')).toBeVisible();

  await submitReview(page, server);

  await getButton(page, 'Linen armchair').click();
  await page.getByRole('tab', { name: 'Reviews' }).click();
  await expect(getVisibleText(page, REVIEW_TEXT)).toBeVisible();
});

test('a posted photo has no location data', async ({ page, server }) => {
  const photo = await createGeotaggedPhoto();
  expect((await sharp(photo.buffer).metadata()).exif).toBeDefined();
  await openFilledReview(page, server);
  await pickLibraryFiles(page, photo);

  const review = await submitReview(page, server);

  const response = await fetch(review.mediaUrls[0]);
  const { width, exif } = await sharp(await response.arrayBuffer()).metadata();
  expect({ width, exif }).toEqual({ width: 2048, exif: undefined });
});

test('a library video of 61 s is refused, and one of 60 s is posted and plays', async ({
  page,
  server,
}) => {
  await openFilledReview(page, server);
  await pickLibraryFiles(page, getVideoPath(61));
  await expect(page.getByText('A video can be up to 60 seconds.')).toBeVisible();

  await pickLibraryFiles(page, getVideoPath(60));
  await submitReview(page, server);
  await getButton(page, 'Play video').click();

  const video = page.getByRole('dialog').locator('video');
  await expect(video).toHaveJSProperty('duration', 60);
  await expect(video).toHaveJSProperty('paused', false);
});

test('a draft with a retried upload outlives a restart', async ({ page, server }) => {
  await openFilledReview(page, server);
  await updateDeviceSettings(page, { isUploadFailing: true });
  await pickLibraryFiles(page, await createGeotaggedPhoto());
  await expect(getButton(page, 'Post text only')).toBeVisible();
  await updateDeviceSettings(page, { isUploadFailing: false });
  await getButton(page, 'Retry').click();
  await expect(getVisibleText(page, 'Attached')).toBeVisible();

  await page.reload();

  await expectLoadedImage(page.locator('img[src*="/private/"]'));
  expect(await submitReview(page, server)).toMatchObject({
    rating: 5,
    text: REVIEW_TEXT,
    hasMedia: true,
  });
});

test("an operator sees an inquiry's photo, and the answer arrives live", async ({
  context,
  page,
  server,
}) => {
  const [user, operator, product] = await Promise.all([
    createShopper(server),
    createOperator(server),
    createProduct(server),
  ]);
  await openApp(page, { server, user, path: `products/${product.id}` });
  await page.getByRole('tab', { name: 'Inquiries' }).click();
  await getButton(page, 'Ask a question').click();
  await page.getByRole('textbox', { name: 'Your question' }).fill('Does it come in this colour?');
  await pickLibraryFiles(page, await createGeotaggedPhoto());
  await getButton(page, 'Send question').click();
  await expect(page.getByRole('heading', { name: 'My inquiry' })).toBeVisible();

  const officePage = await context.newPage();
  await openBackOffice(officePage, { server, user: operator, path: 'inquiries' });
  await getButton(officePage, 'Answer').click();
  await expectLoadedImage(getButton(officePage, 'Photo 1').locator('img'));
  await getField(officePage, 'Your answer').fill('Teal arrives in March.');
  await getButton(officePage, 'Send answer').click();

  await expect(officePage.getByText('Every inquiry is answered')).toBeVisible();
  await expect(getVisibleText(page, 'Teal arrives in March.')).toBeVisible();
});

test('an operator hides a review from the shop', async ({ page, server }) => {
  const { user, order } = await createPurchase(server);
  await postReview(server, user, order);
  await openBackOffice(page, { server, user: await createOperator(server), path: 'reviews' });

  await getButton(page, 'Hide').click();
  await getButton(page, 'Hide review').click();

  await expect(getButton(page, 'Restore')).toBeVisible();
  expect(await readQuery(server.db.collection('reviews'))).toEqual([]);
});

import { readFileSync } from 'node:fs';
import { createShopper } from '../../../dev/fixtures/accounts.js';
import { createProduct } from '../../../dev/fixtures/catalogue.js';
import { postInquiry, postReview, uploadMedia } from '../../../dev/fixtures/feedback.js';
import { createPayingShopper, placeOrder } from '../../../dev/fixtures/payments.js';
import { getButton, getVisibleText, updateDeviceSettings } from '../../e2e/support/app.js';
import {
  fillReview,
  getReviewPath,
  getVideoPath,
  pickLibraryFiles,
} from '../../e2e/support/feedback.js';
import { runAsNewOperator } from '../../support/feedbackShop.js';

const PRODUCT_ID = 'armchair';
const REVIEW_TEXT = 'I read in it every evening. The linen is soft, and the cover washed well.';

const createNewShopper = ({ server }) => createShopper(server);
const createBuyer = ({ server }) => createPayingShopper(server);
const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

function orderProduct({ server, user }, status = 'delivered') {
  return placeOrder(server, user, { lines: [{ productId: PRODUCT_ID, quantity: 1 }], status });
}

async function fetchPhoto(shop) {
  const response = await fetch(shop.products.find(({ id }) => id === PRODUCT_ID).images[1]);
  return Buffer.from(await response.arrayBuffer());
}

async function attachPhotoAndVideo({ page, shop }, videoSeconds = 60) {
  await fillReview(page, REVIEW_TEXT);
  await pickLibraryFiles(page, [
    { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await fetchPhoto(shop) },
    { name: 'video.mp4', mimeType: 'video/mp4', buffer: readFileSync(getVideoPath(videoSeconds)) },
  ]);
}

async function postMediaReview({ server, shop, user }) {
  const order = await orderProduct({ server, user });
  const video = {
    contentType: 'video/mp4',
    durationMs: 60_000,
    body: readFileSync(getVideoPath(60)),
  };
  const photo = { contentType: 'image/jpeg', body: await fetchPhoto(shop) };
  const mediaUrls = [
    await uploadMedia(server, user, photo),
    await uploadMedia(server, user, video),
  ];
  return {
    order,
    reviewId: await postReview(server, user, order, { text: REVIEW_TEXT, mediaUrls }),
  };
}

function buildTabScene(
  name,
  { path = 'products/leather-sofa', tabName, readyText, user, filterNames = [] },
) {
  async function openProductTab({ page }) {
    const tab = page.getByRole('tab', { name: tabName });
    await tab.click();
    await getVisibleText(page, readyText).waitFor();
    for (const filterName of filterNames)
      await page.getByRole('radio', { name: filterName }).click();
    await tab.evaluate((element) => {
      element.style.scrollMarginTop = '72px';
      element.scrollIntoView();
    });
  }
  return { name, user, path, prepare: openProductTab };
}

function buildFormScene(name, prepare) {
  return {
    name,
    user: createBuyer,
    path: async (scene) => getReviewPath(await orderProduct(scene)),
    prepare,
  };
}

function buildPostedScene(name, prepare) {
  const createPath = async (scene) => getReviewPath((await postMediaReview(scene)).order);
  return { name, user: createBuyer, path: createPath, prepare };
}

const waitForText =
  (text) =>
  ({ page }) =>
    getVisibleText(page, text).first().waitFor();

export const scenes = [
  buildTabScene('reviews', { tabName: 'Reviews', readyText: 'Show more' }),
  buildTabScene('reviews-filtered', {
    tabName: 'Reviews',
    readyText: 'Show more',
    filterNames: ['With photos', '5 stars'],
  }),
  buildTabScene('reviews-empty', {
    path: async ({ server }) => `products/${(await createProduct(server)).id}`,
    tabName: 'Reviews',
    readyText: 'No reviews yet',
  }),
  buildTabScene('inquiries', { tabName: 'Inquiries', readyText: 'Answered', user: 'mina' }),
  buildTabScene('inquiries-guest', { tabName: 'Inquiries', readyText: 'Sign in to ask' }),
  buildFormScene('form', waitForText('Library')),
  buildFormScene('form-errors', ({ page }) => getButton(page, 'Post review').click()),
  buildFormScene('form-refused', async ({ page }) => {
    await updateDeviceSettings(page, { isPhotosRefused: true });
    await getButton(page, 'Library').click();
    await scrollToTop(page.getByText('Photo access is off.'));
  }),
  buildFormScene('form-uploading', async ({ page, shop }) => {
    // The route is never continued, so the video stays in progress.
    await page.route(/private\/.*\.mp4/, () => {});
    await attachPhotoAndVideo({ page, shop });
    await scrollToTop(getVisibleText(page, 'Attached'));
  }),
  buildFormScene('form-too-long', async ({ page, shop }) => {
    await attachPhotoAndVideo({ page, shop }, 61);
    await scrollToTop(getVisibleText(page, 'Attached'));
  }),
  buildFormScene('form-upload-failed', async ({ page, shop }) => {
    await updateDeviceSettings(page, { isUploadFailing: true });
    await attachPhotoAndVideo({ page, shop });
    await scrollToTop(getVisibleText(page, 'Upload failed').nth(1));
  }),
  buildFormScene('form-offline', async ({ page }) => {
    await fillReview(page, REVIEW_TEXT);
    await getButton(page, 'Library').waitFor();
    await page.context().setOffline(true);
  }),
  {
    name: 'not-delivered',
    user: createBuyer,
    path: async (scene) => getReviewPath(await orderProduct(scene, 'shipped')),
    prepare: waitForText('View my orders'),
  },
  buildPostedScene('posted', waitForText('Done')),
  buildPostedScene('delete', ({ page }) => getButton(page, 'Delete').click()),
  buildPostedScene('viewer-video', async ({ page }) => {
    await getButton(page, 'Play video').click();
    await getVisibleText(page, '2 / 2').waitFor();
  }),
  buildPostedScene('viewer-photo', async ({ page }) => {
    await getButton(page, 'Play video').click();
    await getButton(page, 'Previous').click();
    await getVisibleText(page, '1 / 2').waitFor();
  }),
  { name: 'ask', user: 'mina', path: 'products/orchid/inquiry', prepare: waitForText('Library') },
  {
    name: 'inquiry-sent',
    user: createNewShopper,
    path: async ({ server, user }) =>
      `inquiries/${await postInquiry(server, user, { productId: PRODUCT_ID })}`,
    prepare: waitForText('Waiting for an answer'),
  },
  {
    name: 'mine-inquiries',
    user: 'mina',
    path: 'my-feedback?tab=inquiries',
    prepare: ({ page }) => getButton(page, 'View photo 1').locator('img').waitFor(),
  },
  {
    name: 'mine-hidden-review',
    user: createBuyer,
    async path(scene) {
      const { reviewId } = await postMediaReview(scene);
      await runAsNewOperator(scene.server, 'setReviewHidden', { reviewId, isHidden: true });
      return 'my-feedback';
    },
    prepare: ({ page }) => getButton(page, 'View photo 1').locator('img').waitFor(),
  },
  {
    name: 'mine-no-inquiries',
    user: createNewShopper,
    path: 'my-feedback?tab=inquiries',
    prepare: waitForText('No inquiries yet'),
  },
];

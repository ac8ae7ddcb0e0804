// Drives the review and inquiry forms.
import { fileURLToPath } from 'node:url';
import { getButton } from './app.js';

/** `seconds` is 60 or 61. */
export function getVideoPath(seconds) {
  return fileURLToPath(new URL(`../files/video-${seconds}s.mp4`, import.meta.url));
}

export function getReviewPath(order) {
  return `orders/${order.id}/review/${order.items[0].productId}`;
}

export async function fillReview(page, text) {
  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByRole('textbox', { name: 'Your review' }).fill(text);
}

/** `files` are what Playwright's `setFiles` takes. */
export async function pickLibraryFiles(page, files) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Library').click(),
  ]);
  await fileChooser.setFiles(files);
}

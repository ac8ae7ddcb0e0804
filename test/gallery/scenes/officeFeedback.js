// The back office's inquiries and reviews.
import { getButton } from '../../e2e/support/app.js';
import { createScene, waitForText } from '../officeScene.js';

const openPhotoInquiry = ({ page }) =>
  getButton(page.getByRole('row', { name: /bonsai/ }), 'Answer').click();
const waitForPhoto = ({ page }) => getButton(page, 'Photo 1').locator('img').waitFor();

export const scenes = [
  createScene('inquiries', 'inquiries', waitForText('bonsai')),
  createScene('answered', 'inquiries', 'Answered'),
  createScene('answer', 'inquiries', openPhotoInquiry, waitForPhoto),
  createScene('photo', 'inquiries', openPhotoInquiry, 'Photo 1'),
  createScene('reviews', 'reviews', waitForText(/^Hide$/)),
  createScene('reviews-low', 'reviews', '1–2 stars'),
  createScene('reviews-none-hidden', 'reviews', 'Hidden'),
  createScene('hide', 'reviews', 'Hide'),
];

import { PAGE_SIZE } from '@showcart/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { NOW, PRODUCT, USER_ID } from './support/documents';
import { BUYER_DOCUMENTS, INQUIRY, REVIEW, REVIEW_ROUTE } from './support/feedbackDocuments';
import { renderApp } from './support/renderApp';

function renderShop(route, documents, options) {
  return renderApp({
    documents: { ...BUYER_DOCUMENTS, ...documents },
    userId: USER_ID,
    route,
    ...options,
  });
}

async function openProductTab(tabText, documents, options) {
  const backend = await renderShop(['Product', { productId: PRODUCT.id }], documents, options);
  fireEvent.press(await screen.findByText(tabText));
  return backend;
}

const TWO_REVIEWS = {
  [`productRatings/${PRODUCT.id}`]: { countsByRating: { 4: 1, 1: 1 } },
  'reviews/first': REVIEW,
  'reviews/second': { ...REVIEW, rating: 1, text: 'The shade came dented.' },
};

test('the Reviews tab shows the average and the spread', async () => {
  await openProductTab(/^Reviews/, TWO_REVIEWS);

  expect(await screen.findByLabelText('2.5 out of 5 stars')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^0 reviews rated 5, 1 review rated 4/)).toBeOnTheScreen();
});

test('a rating filter lists only reviews with that rating', async () => {
  await openProductTab(/^Reviews/, TWO_REVIEWS);

  fireEvent.press(await screen.findByText('1 star'));

  expect(await screen.findByText('The shade came dented.')).toBeOnTheScreen();
  expect(screen.queryByText(REVIEW.text)).not.toBeOnTheScreen();
});

test('"Show more" loads the next page of reviews', async () => {
  const entries = Array.from({ length: PAGE_SIZE + 1 }, (_, index) => [
    `reviews/${index}`,
    { ...REVIEW, text: `Review ${index}`, createdAt: NOW - index },
  ]);
  await openProductTab(/^Reviews/, Object.fromEntries(entries));
  const showMoreButton = await screen.findByLabelText('Show more');
  expect(screen.queryByText(`Review ${PAGE_SIZE}`)).not.toBeOnTheScreen();

  fireEvent.press(showMoreButton);

  expect(await screen.findByText(`Review ${PAGE_SIZE}`)).toBeOnTheScreen();
});

test('the Inquiries tab asks a guest to sign in', async () => {
  await openProductTab('Inquiries', { 'inquiries/first': INQUIRY }, { userId: null });

  expect(screen.getByLabelText('Sign in to ask')).toBeOnTheScreen();
});

test('an answer appears under an open inquiry without a reload', async () => {
  const backend = await openProductTab('Inquiries', { 'inquiries/first': INQUIRY });
  await screen.findByText('Waiting for an answer');
  const data = { status: 'answered', answer: 'Yes, an LED bulb.', answeredAt: NOW };

  await act(() => backend.commitWrites([{ type: 'update', path: 'inquiries/first', data }]));

  expect(await screen.findByText('Yes, an LED bulb.')).toBeOnTheScreen();
});

test('an author sees that their review is hidden', async () => {
  await renderShop(['MyFeedback'], { 'reviewRecords/first': { ...REVIEW, isHidden: true } });

  expect(await screen.findByText(/^Our team has hidden this review/)).toBeOnTheScreen();
});

test('deleting a review reopens the form for its order line', async () => {
  const deleteReview = ({ reviewId }) =>
    backend.commitWrites([{ type: 'delete', path: `reviewRecords/${reviewId}` }]);
  const backend = await renderShop(
    REVIEW_ROUTE,
    { 'reviewRecords/first': REVIEW },
    { callables: { deleteReview } },
  );

  fireEvent.press(await screen.findByLabelText('Delete'));
  fireEvent.press(screen.getByLabelText('Delete review'));

  expect(await screen.findByLabelText('Post review')).toBeOnTheScreen();
});

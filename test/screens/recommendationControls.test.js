import {
  addHiddenProduct,
  addView,
  EMPTY_BROWSING_HISTORY,
  getRecommendationInputKey,
  toProductSummary,
} from '@showcart/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readStoredValue, writeStoredValue } from '@/services/deviceStorage';
import { NOW, USER, USER_ID } from './support/documents';
import { pressButton } from './support/purchase';
import {
  buildList,
  expectRail,
  HISTORY_PATH,
  LIST_PATH,
  LISTED_SHOPPER_DOCUMENTS,
  NEW_SHOPPER_DOCUMENTS,
} from './support/recommendationDocuments';
import { renderApp, signInWithCode } from './support/renderApp';

const FOR_YOU = 'Recommended for you';
const GUEST_HISTORY_KEY = 'personal:guestBrowsingHistory';
const USER_PATH = `users/${USER_ID}`;
const SIGN_UP_DOCUMENTS = {
  ...NEW_SHOPPER_DOCUMENTS,
  [USER_PATH]: { ...USER, isSurveyOffered: false },
};
const ORCHID_ROUTE = ['Product', { productId: 'orchid' }];

/** The refresh callable writes the fixed list, with the shopper's current views and input key. */
async function renderShopper(documents, route) {
  const refreshRecommendations = jest.fn();
  const backend = await renderApp({
    documents,
    route,
    userId: USER_ID,
    callables: { refreshRecommendations },
  });
  refreshRecommendations.mockImplementation(async () => {
    const history = backend.getDocument(HISTORY_PATH) ?? EMPTY_BROWSING_HISTORY;
    const data = buildList({
      inputKey: getRecommendationInputKey({ ...backend.getDocument(USER_PATH), history }),
      viewedProducts: history.viewedProductIds.map((id) =>
        toProductSummary(backend.getDocument(`products/${id}`)),
      ),
    });
    await backend.commitWrites([{ type: 'set', path: LIST_PATH, data }]);
    return { inputKey: data.inputKey };
  });
  return { backend, refreshRecommendations };
}

test('saving the survey stores it and changes Home', async () => {
  const { backend } = await renderShopper(SIGN_UP_DOCUMENTS);

  await pressButton('Choose categories');
  await pressButton('Garden', 'checkbox');
  fireEvent.press(screen.getByLabelText('Save'));

  await expectRail(FOR_YOU, ['Bonsai', 'Sofa']);
  expect(backend.getDocument(USER_PATH)).toMatchObject({
    preferredCategories: ['garden'],
    isSurveyOffered: true,
  });
});

test('a skipped survey is not offered again', async () => {
  const { backend } = await renderShopper(SIGN_UP_DOCUMENTS);

  await pressButton('Skip');

  await waitFor(() => expect(screen.queryAllByText('What do you like?').length).toBe(0));
  expect(backend.getDocument(USER_PATH).isSurveyOffered).toBe(true);
});

test('a shop without categories offers no survey', async () => {
  await renderShopper({ ...SIGN_UP_DOCUMENTS, 'storefront/categories': { items: [] } });

  await screen.findByText('Good evening, Mina');

  expect(screen.queryAllByText('What do you like?').length).toBe(0);
});

test('the survey opens with the saved answers', async () => {
  const user = { ...USER, preferredCategories: ['garden'] };

  await renderShopper({ ...NEW_SHOPPER_DOCUMENTS, [USER_PATH]: user }, ['Preferences']);

  expect(await screen.findByRole('checkbox', { name: 'Garden' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Living' })).not.toBeChecked();
});

test('a failed save is reported and keeps the answers', async () => {
  const { backend } = await renderShopper(NEW_SHOPPER_DOCUMENTS, ['Preferences']);
  jest.spyOn(backend, 'commitWrites').mockRejectedValue({ code: 'unavailable' });

  await pressButton('Garden', 'checkbox');
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/offline|connect/i);
  expect(screen.getByRole('checkbox', { name: 'Garden' })).toBeChecked();
});

test('a current list needs no refresh', async () => {
  const { refreshRecommendations } = await renderShopper(LISTED_SHOPPER_DOCUMENTS);

  await expectRail(FOR_YOU, ['Bonsai', 'Sofa']);

  expect(refreshRecommendations).not.toHaveBeenCalled();
});

test('a view refreshes the list when the shopper returns to Home', async () => {
  const { backend, refreshRecommendations } = await renderShopper(
    NEW_SHOPPER_DOCUMENTS,
    ORCHID_ROUTE,
  );
  await waitFor(() => expect(backend.getDocument(HISTORY_PATH)).not.toBeNull());
  expect(refreshRecommendations).not.toHaveBeenCalled();

  await pressButton('Back');

  await expectRail('Recently viewed', ['Orchid']);
});

test("a guest's view appears under Recently viewed", async () => {
  await renderApp({ documents: NEW_SHOPPER_DOCUMENTS, route: ORCHID_ROUTE });
  await screen.findByText('Similar products');

  await pressButton('Back');

  await expectRail('Recently viewed', ['Orchid']);
});

test("a guest's views join their account at sign-in", async () => {
  const guestHistory = addView(EMPTY_BROWSING_HISTORY, 'sofa', NOW - 1);
  await writeStoredValue(GUEST_HISTORY_KEY, guestHistory);
  const backend = await renderApp({ documents: NEW_SHOPPER_DOCUMENTS, route: ORCHID_ROUTE });

  await pressButton('Add to wish list');
  await signInWithCode();

  await waitFor(async () => expect(await readStoredValue(GUEST_HISTORY_KEY)).toBeNull());
  expect(backend.getDocument(HISTORY_PATH).viewedProductIds).toEqual(['orchid', 'sofa']);
});

test('Not interested removes a product, and Undo restores it', async () => {
  await renderShopper(LISTED_SHOPPER_DOCUMENTS);

  await pressButton('Not interested: Bonsai');
  await expectRail(FOR_YOU, ['Sofa']);
  await pressButton('Undo');

  await expectRail(FOR_YOU, ['Bonsai', 'Sofa']);
});

test('hidden products can be restored from Preferences', async () => {
  const history = addHiddenProduct(EMPTY_BROWSING_HISTORY, 'bonsai');
  const { backend } = await renderShopper({ ...NEW_SHOPPER_DOCUMENTS, [HISTORY_PATH]: history }, [
    'Preferences',
  ]);

  await pressButton(/^Show hidden products again/);

  await screen.findByText('Hidden products can be recommended again');
  expect(backend.getDocument(HISTORY_PATH).hiddenProductIds).toEqual([]);
});

test('Clear my history removes the views after confirmation', async () => {
  const history = addView(EMPTY_BROWSING_HISTORY, 'orchid', NOW);
  const { backend } = await renderShopper({ ...NEW_SHOPPER_DOCUMENTS, [HISTORY_PATH]: history }, [
    'Preferences',
  ]);

  await pressButton(/^Clear my history/);
  await pressButton('Clear history');

  await screen.findByText('History cleared');
  expect(backend.getDocument(HISTORY_PATH)).toMatchObject({
    viewedProductIds: [],
    clearedAt: expect.any(Number),
  });
});

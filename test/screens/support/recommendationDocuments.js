// Stored recommendation lists over four products, for screen tests.
import {
  EMPTY_BROWSING_HISTORY,
  getRecommendationInputKey,
  HOUR_MS,
  toProductSummary,
} from '@showcart/domain';
import { screen, waitFor, within } from '@testing-library/react-native';
import { NOW, PRODUCT, USER, USER_ID } from './documents';

export const LIST_PATH = `users/${USER_ID}/recommendations/current`;
export const HISTORY_PATH = `users/${USER_ID}/browsingHistory/current`;
export const UPDATES_PATH = 'storefront/productUpdates';
export const GENERATED_AT = NOW - 16 * HOUR_MS;

export const SOFA = { ...PRODUCT, id: 'sofa', name: 'Sofa' };
export const STOOL = { ...PRODUCT, id: 'stool', name: 'Stool', line: 'online' };
export const BONSAI = { ...PRODUCT, id: 'bonsai', name: 'Bonsai', categoryId: 'garden' };
export const ORCHID = { ...PRODUCT, id: 'orchid', name: 'Orchid', categoryId: 'garden' };

export function buildList(fields) {
  const source = { name: 'Armchair', translations: {} };
  return {
    entries: [
      {
        product: toProductSummary(BONSAI),
        score: 0.5,
        reason: { type: 'preferred', categoryId: 'garden', source: null },
      },
      {
        product: toProductSummary(SOFA),
        score: 0.4,
        reason: { type: 'goesWith', categoryId: null, source },
      },
    ],
    viewedProducts: [],
    inputKey: getRecommendationInputKey({
      preferredCategories: [],
      history: EMPTY_BROWSING_HISTORY,
    }),
    generatedAt: GENERATED_AT,
    ...fields,
  };
}

export const CATALOGUE_DOCUMENTS = {
  'storefront/categories': {
    items: [
      { id: 'living', name: 'Living', icon: 'bed', translations: {} },
      { id: 'garden', name: 'Garden', icon: 'leaf', translations: {} },
    ],
  },
  ...Object.fromEntries(
    [SOFA, STOOL, BONSAI, ORCHID].map((product) => [`products/${product.id}`, product]),
  ),
};

export const NEW_SHOPPER_DOCUMENTS = {
  ...CATALOGUE_DOCUMENTS,
  'storefront/popular': {
    products: [SOFA, ORCHID].map(toProductSummary),
    onlineProducts: [toProductSummary(STOOL)],
    categoryCovers: [],
    generatedAt: GENERATED_AT,
  },
  [`users/${USER_ID}`]: USER,
};

export const LISTED_SHOPPER_DOCUMENTS = { ...NEW_SHOPPER_DOCUMENTS, [LIST_PATH]: buildList() };

export function buildUpdates(product) {
  return { products: { [product.id]: { summary: toProductSummary(product), updatedAt: NOW } } };
}

export function expectRail(title, expectedNames) {
  return waitFor(() => {
    const names = within(screen.getByLabelText(title)).getAllByText(/^(Sofa|Stool|Bonsai|Orchid)$/);
    expect(names.map((name) => name.props.children)).toEqual(expectedNames);
  });
}

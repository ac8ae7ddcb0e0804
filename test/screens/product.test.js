import { DAY_MS } from '@showcart/domain';
import { screen } from '@testing-library/react-native';
import { NOW, PRODUCT, SHOPPER_DOCUMENTS, USER_ID } from './support/documents';
import { pressButton } from './support/purchase';
import { renderApp } from './support/renderApp';

const OPTIONS = [
  { id: 'white', label: 'White', extraPrice: 0, isSoldOut: false },
  { id: 'brass', label: 'Brass', extraPrice: 1000, isSoldOut: false },
];

function renderProduct(documents) {
  return renderApp({
    userId: USER_ID,
    documents: { ...SHOPPER_DOCUMENTS, ...documents },
    route: ['Product', { productId: 'lamp' }],
  });
}

test('"Your price" equals what Checkout asks', async () => {
  const terms = { minSpend: 0, validFrom: NOW - DAY_MS, validTo: NOW + DAY_MS };
  await renderProduct({
    'cardDiscounts/a': { ...terms, issuer: 'shinhan', rate: 5, maxAmount: 9000, productIds: [] },
    [`users/${USER_ID}/userCoupons/a`]: {
      ...terms,
      title: 'Welcome',
      state: 'owned',
      type: 'amount',
      value: 3100,
      maxDiscount: null,
    },
  });
  expect(await screen.findByLabelText('Your price')).toHaveTextContent(/₩30,400/);

  await pressButton('Buy now');

  expect(await screen.findByText('Pay ₩30,400')).toBeOnTheScreen();
});

test('Buy now asks for an option, and choosing one continues to Checkout', async () => {
  await renderProduct({ 'products/lamp': { ...PRODUCT, options: OPTIONS } });
  await pressButton('Buy now');
  await screen.findByText('Choose an option');

  await pressButton(/Brass/, 'radio');

  expect(await screen.findByText('Pay ₩36,000')).toBeOnTheScreen();
});

test('an ended product cannot be bought', async () => {
  await renderProduct({ 'products/lamp': { ...PRODUCT, status: 'ended' } });

  expect(await screen.findByRole('button', { name: 'Sale ended' })).toBeDisabled();
});

test('a link to an unknown product says so', async () => {
  await renderApp({ route: ['Product', { productId: 'unknown' }] });

  expect(await screen.findByText('We could not find this product')).toBeOnTheScreen();
});

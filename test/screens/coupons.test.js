import { DAY_MS, ErrorCode, SECOND_MS, ShopError } from '@showcart/domain';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { NOW, SHOPPER_DOCUMENTS, USER_ID } from './support/documents';
import { listLoadedIds } from './support/lists';
import { advanceTime, renderApp } from './support/renderApp';

const USER_COUPONS_PATH = `users/${USER_ID}/userCoupons`;
const TERMS = {
  title: 'Home week',
  translations: {},
  type: 'amount',
  value: 10_000,
  minSpend: 100_000,
  maxDiscount: null,
  validTo: Date.parse('2028-02-01T00:00:00+09:00'),
};
const COUPON = { ...TERMS, totalQuantity: 100, issuedCount: 0 };

function openScreen(route, documents, callables) {
  return renderApp({
    documents: { ...SHOPPER_DOCUMENTS, ...documents },
    userId: USER_ID,
    route,
    callables,
  });
}

afterEach(() => act(() => onlineManager.setOnline(true)));

test('a coupon shows its minimum and its last valid day', async () => {
  await openScreen(['Coupons'], { 'coupons/home': COUPON });

  expect(await screen.findByText('Over ₩100,000 · until 31 Jan')).toBeOnTheScreen();
});

test('a failed download shows the reason and can be retried', async () => {
  const downloadCoupon = () => Promise.reject(new ShopError(ErrorCode.BUSY));
  await openScreen(['Coupons'], { 'coupons/home': COUPON }, { downloadCoupon });

  fireEvent.press(await screen.findByLabelText('Download'));

  expect(await screen.findByText(/very busy/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Download')).toBeEnabled();
});

test('Download is disabled offline', async () => {
  await openScreen(['Coupons'], { 'coupons/home': COUPON });
  await screen.findByLabelText('Download');

  await act(async () => onlineManager.setOnline(false));

  expect(screen.getByLabelText('Download')).toBeDisabled();
});

test('a product shows its best coupon, and the others on request', async () => {
  await openScreen(['Product', { productId: 'lamp' }], {
    'coupons/home': COUPON,
    'coupons/welcome': { ...COUPON, value: 3000, minSpend: 0 },
  });
  await screen.findByText('₩3,000 off');
  expect(screen.queryByText('₩10,000 off')).toBeNull();

  fireEvent.press(screen.getByText('1 more coupon'));

  expect(screen.getByText(/Spend ₩61,000 more/)).toBeOnTheScreen();
});

test.each([
  ['Available', 'owned'],
  ['Used', 'used'],
  ['Expired', 'expired'],
])('the %s filter lists only the %s coupon', async (filterName, expectedId) => {
  await openScreen(['MyCoupons'], {
    [`${USER_COUPONS_PATH}/owned`]: { ...TERMS, state: 'owned' },
    [`${USER_COUPONS_PATH}/used`]: { ...TERMS, state: 'used', validTo: NOW - DAY_MS },
    [`${USER_COUPONS_PATH}/expired`]: { ...TERMS, state: 'owned', validTo: NOW - DAY_MS },
  });

  fireEvent.press(await screen.findByRole('radio', { name: filterName }));

  await waitFor(() => expect(listLoadedIds()).toEqual([expectedId]));
});

test('a coupon leaves the available list at validTo', async () => {
  const validTo = NOW + 20 * SECOND_MS;
  await openScreen(['MyCoupons'], {
    [`${USER_COUPONS_PATH}/home`]: { ...TERMS, state: 'owned', validTo },
  });
  await screen.findByText('Ends today');

  await advanceTime(validTo - Date.now());

  expect(await screen.findByText('No coupons to use')).toBeOnTheScreen();
});

test("Card benefits groups an issuer's discount and instalments, and marks the shopper's card", async () => {
  const benefit = { issuer: 'shinhan', validFrom: NOW - DAY_MS, validTo: TERMS.validTo };
  await openScreen(['CardBenefits'], {
    'cardDiscounts/discount': {
      ...benefit,
      rate: 5,
      maxAmount: 3000,
      minSpend: 0,
      productIds: ['lamp'],
    },
    'instalmentOffers/offer': { ...benefit, months: [2, 3] },
  });

  const issuerCard = within(await screen.findByLabelText('Shinhan'));

  for (const text of [
    'Your card',
    '5% instant discount',
    'No minimum · up to ₩3,000 · until 31 Jan',
    'Dome pendant lamp',
    '2 or 3 months interest-free',
  ]) {
    expect(await issuerCard.findByText(text)).toBeOnTheScreen();
  }
});

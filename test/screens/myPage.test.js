import { DAY_MS } from '@showcart/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/navigationRef';
import { readStoredValue, writeStoredValue } from '@/services/deviceStorage';
import { NOW, SHOPPER_DOCUMENTS, USER, USER_ID } from './support/documents';
import { pressButton } from './support/purchase';
import { advanceTime, renderApp } from './support/renderApp';
import { readStoredText } from './support/storedText';

const USER_PATH = `users/${USER_ID}`;
const MY_PAGE = ['Tabs', { screen: 'MyPage' }];

function renderAsShopper(route, documents) {
  return renderApp({ documents: { ...SHOPPER_DOCUMENTS, ...documents }, userId: USER_ID, route });
}

async function renderWithPersonalData() {
  await renderAsShopper(MY_PAGE);
  await screen.findByText('Shinhan •••• 4821');
  await writeStoredValue('personal:recentSearches', ['gift for mina']);
  expect(await readStoredText()).toContain(USER.email);
}

test('the coupon tile counts only usable coupons', async () => {
  await renderAsShopper(MY_PAGE, {
    [`${USER_PATH}/userCoupons/owned`]: { state: 'owned', validTo: NOW + DAY_MS },
    [`${USER_PATH}/userCoupons/used`]: { state: 'used', validTo: NOW + DAY_MS },
    [`${USER_PATH}/userCoupons/expired`]: { state: 'owned', validTo: NOW - 1 },
  });

  expect(await screen.findByLabelText('Coupons, 1')).toBeOnTheScreen();
});

test('a guest reaches Sign in from My page', async () => {
  await renderApp({ route: MY_PAGE });

  await pressButton('Sign in');

  expect(navigationRef.getCurrentRoute().name).toBe('SignIn');
});

test('signing out leaves nothing of the shopper on screen or on disk', async () => {
  await renderWithPersonalData();

  await pressButton('Sign out');
  await pressButton('Sign out');
  await screen.findByText('Shop the show in seconds');

  expect(screen.queryByText(/mina/i, { includeHiddenElements: true })).toBeNull();
  expect(await readStoredText()).not.toMatch(/mina|Example-ro/i);
});

test('a session that ended while the app was closed is cleared at the next start', async () => {
  await renderWithPersonalData();
  screen.unmount();

  await renderApp();

  await screen.findByText(/^You were signed out/);
  expect(await readStoredText()).not.toMatch(/mina|Example-ro/i);
});

test('a refused session closes every screen and returns to Sign in', async () => {
  const { authService } = await renderAsShopper(['Addresses']);

  await act(() => authService.signOut());

  await screen.findByText(/^You were signed out/);
  expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs', 'SignIn']);
});

test('the profile is saved with a trimmed name and a normalised number', async () => {
  const backend = await renderAsShopper(['Profile']);
  fireEvent.changeText(await screen.findByLabelText('Name'), ' 한민아 ');
  fireEvent.changeText(screen.getByLabelText('Phone number'), '010 9876 5432');

  fireEvent.press(screen.getByLabelText('Save'));

  await screen.findByText('Profile saved');
  expect(backend.getDocument(USER_PATH)).toMatchObject({ name: '한민아', phone: '+821098765432' });
  expect(navigationRef.getCurrentRoute().name).toBe('Home');
});

test('an invalid profile number shows its error and is not saved', async () => {
  const backend = await renderAsShopper(['Profile']);
  fireEvent.changeText(await screen.findByLabelText('Phone number'), '010-2345');

  await pressButton('Save');

  expect(screen.getByText(/^Enter a phone number/)).toBeOnTheScreen();
  expect(backend.getDocument(USER_PATH).phone).toBe(USER.phone);
});

test('a notification switch changes only its own setting', async () => {
  const backend = await renderAsShopper(['NotificationSettings']);
  const orderSwitch = await screen.findByLabelText('Order updates');

  await act(async () => fireEvent(orderSwitch, 'valueChange', false));

  const expectedSettings = { ...USER.notificationSettings, orders: false };
  expect(backend.getDocument(USER_PATH).notificationSettings).toEqual(expectedSettings);
});

test('the language applies at once and is stored', async () => {
  await renderApp({ route: ['Settings'] });

  await pressButton('한국어', 'radio');

  expect(await screen.findByText('글자 크기')).toBeOnTheScreen();
  expect(await readStoredValue('displaySettings')).toMatchObject({ language: 'ko' });
});

test("About shows the seller's configured details", async () => {
  const config = { seller: { name: 'Hanbit Shopping', registrationNumber: '123-45-67890' } };

  await renderApp({ route: ['About'], adapters: { config } });

  expect(screen.getByText('Hanbit Shopping')).toBeOnTheScreen();
  expect(screen.getByText('123-45-67890')).toBeOnTheScreen();
});

test('the permissions notice appears on the first run only', async () => {
  await renderApp({ isFirstRun: true });
  await pressButton('Continue');
  screen.unmount();

  await renderApp({ isFirstRun: true });
  await advanceTime(0);

  expect(screen.queryByText('App permissions')).toBeNull();
});

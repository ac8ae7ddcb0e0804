// Cold starts without a network, through the real network adapter.
import NetInfo from '@react-native-community/netinfo';
import { SECOND_MS } from '@showcart/domain';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { USER_ID } from './support/documents';
import { advanceTime, renderApp } from './support/renderApp';
import {
  buildScheduleDocuments,
  buildSlot,
  findShow,
  LIVE_SHOW,
  NEXT_SHOW,
  parseTime,
  skipToTime,
} from './support/schedule';

const SCHEDULE_ROUTE = ['Tabs', { screen: 'Schedule' }];
const PRODUCT_ROUTE = ['Product', { productId: 'lamp' }];
const SLOTS = [
  buildSlot('first-day', 'rope', '04 09:00', '04 10:00'),
  LIVE_SHOW,
  NEXT_SHOW,
  buildSlot('sunday', 'rope', '09 12:00', '09 13:00', { livePrice: 15_000 }),
  buildSlot('last-day', 'tent', '14 23:00', '15 00:00'),
];

function setConnected(isConnected) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  return act(async () => listener({ isConnected }));
}

function renderOffline(options) {
  NetInfo.addEventListener.mockImplementation((listener) => {
    listener({ isConnected: false });
    return () => {};
  });
  return renderApp(options);
}

/** Uses the app online, closes it, and starts it again with no network. */
async function restartOffline({ slotsOnServer = [], ...options }) {
  await renderApp({
    documents: buildScheduleDocuments(SLOTS),
    userId: USER_ID,
    route: PRODUCT_ROUTE,
  });
  await screen.findByText('Your price');
  await advanceTime(SECOND_MS);
  screen.unmount();

  await renderOffline({
    documents: buildScheduleDocuments(slotsOnServer),
    userId: USER_ID,
    ...options,
  });
}

beforeEach(() => {
  NetInfo.addEventListener.mockImplementation(() => () => {});
});

test("the window's first and last days open from storage", async () => {
  await restartOffline({ route: SCHEDULE_ROUTE });

  fireEvent.press(screen.getByLabelText('Tue 4 Jan'));
  expect(await screen.findByLabelText('09:00–10:00 Skipping rope')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Fri 14 Jan'));
  expect(await screen.findByLabelText('23:00–00:00 Two-person tent')).toBeOnTheScreen();
});

test('two days later, the Offline bar says when the schedule was updated', async () => {
  await restartOffline({ now: parseTime('09 12:30') });

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Updated: Fri 7 Jan 20:37')).toBeOnTheScreen();
});

test("two days later, Home shows that day's live show", async () => {
  await restartOffline({ now: parseTime('09 12:30') });

  expect(await screen.findByLabelText('Skipping rope')).toHaveTextContent(/ON AIR.*₩15,000/);
});

test('two days later, a viewed product opens at its regular price', async () => {
  await restartOffline({ now: parseTime('09 12:30'), route: PRODUCT_ROUTE });

  expect(await screen.findByText('₩44,100')).toBeOnTheScreen();
});

test('a day that was never stored says that there is no connection', async () => {
  await restartOffline({ now: parseTime('09 12:30'), route: SCHEDULE_ROUTE });

  fireEvent.press(screen.getByLabelText('Sun 16 Jan'));

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test('slot states keep changing offline', async () => {
  await restartOffline({ route: SCHEDULE_ROUTE });

  await skipToTime('07 21:00');

  expect((await findShow(/^21:00/)).getByText('ON AIR')).toBeOnTheScreen();
});

test('when the network returns, the bar goes and changes arrive', async () => {
  await restartOffline({
    route: SCHEDULE_ROUTE,
    slotsOnServer: [{ ...LIVE_SHOW, livePrice: 35_000 }],
  });
  await screen.findByText('₩39,000');

  await setConnected(true);

  expect(await screen.findByText('₩35,000')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Offline')).toBeNull());
});

test('a product viewed just before going offline is under Recently viewed', async () => {
  await restartOffline({});

  expect(await screen.findByLabelText('Recently viewed')).toHaveTextContent(/Dome pendant lamp/);
});

test('on a first start offline, Home says once that there is no connection', async () => {
  await renderOffline();

  expect(await screen.findAllByText('No connection')).toHaveLength(1);
});

test('a photo that failed offline is requested again when the network returns', async () => {
  await restartOffline({ slotsOnServer: SLOTS });
  const getPhoto = () => within(screen.getByLabelText('Recently viewed')).UNSAFE_getByType(Image);
  await screen.findByLabelText('Recently viewed');
  fireEvent(getPhoto(), 'error', { error: 'The network is unreachable' });
  const failedPhoto = getPhoto();

  await setConnected(true);

  expect(getPhoto() === failedPhoto).toBe(false);
});

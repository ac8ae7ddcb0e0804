// Cold starts without a network, through the real network adapter.
import NetInfo from '@react-native-community/netinfo';
import { SECOND_MS } from '@showcart/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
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

  NetInfo.addEventListener.mockImplementation((listener) => {
    listener({ isConnected: false });
    return () => {};
  });
  await renderApp({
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

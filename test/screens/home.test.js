import { HOUR_MS, SECOND_MS } from '@showcart/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/navigationRef';
import { USER_ID } from './support/documents';
import { advanceTime, renderApp } from './support/renderApp';
import {
  buildScheduleDocuments,
  buildSlot,
  findShow,
  LIVE_SHOW,
  NEXT_SHOW,
  publishSlots,
  skipToTime,
} from './support/schedule';

const documents = buildScheduleDocuments();

test('the banner shows the live price, the regular price and the time left', async () => {
  await renderApp({ documents });

  const banner = await findShow('Dome pendant lamp');

  for (const text of ['ON AIR', '₩39,000', '₩49,000', /\ds left$/]) {
    expect(banner.getByText(text)).toBeOnTheScreen();
  }
});

test('Buy on the banner opens the product', async () => {
  await renderApp({ documents });

  fireEvent.press((await findShow('Dome pendant lamp')).getByLabelText('Buy'));

  expect(await screen.findByLabelText('Buy now')).toBeOnTheScreen();
  expect(navigationRef.getCurrentRoute().params).toEqual({ productId: 'lamp' });
});

test('the banner turns to the next show within a second of the boundary', async () => {
  const followingShow = buildSlot('next', 'tent', '07 20:38', '07 22:00', { livePrice: 129_000 });
  await renderApp({ documents: buildScheduleDocuments([LIVE_SHOW, followingShow]) });
  await advanceTime(LIVE_SHOW.endAt - Date.now() - 1);
  expect((await findShow('Dome pendant lamp')).getByText('ON AIR')).toBeOnTheScreen();

  await advanceTime(SECOND_MS);

  expect(screen.getByLabelText('Two-person tent')).toHaveTextContent(/ON AIR.*₩129,000₩159,000/);
});

test("in a gap the banner shows the next show at today's price", async () => {
  await renderApp({ documents: buildScheduleDocuments([NEXT_SHOW]) });

  const banner = await findShow('Two-person tent');

  for (const text of ['Up next', '₩159,000', '₩129,000 on air', /^Starts in 2\dm/]) {
    expect(banner.getByText(text)).toBeOnTheScreen();
  }
});

test('after the app slept, the banner shows what is on air by then', async () => {
  await renderApp({ documents });
  await findShow('Dome pendant lamp');

  await skipToTime('07 21:30');

  expect(screen.getByLabelText('Two-person tent')).toHaveTextContent(/ON AIR/);
});

test("the server's clock decides what is on air", async () => {
  const getServerStatus = () => ({ now: Date.now() + HOUR_MS });
  await renderApp({ documents, callables: { getServerStatus } });

  expect((await findShow('Two-person tent')).getByText('ON AIR')).toBeOnTheScreen();
});

test("an operator's price change appears without a refresh", async () => {
  const backend = await renderApp({ documents });
  const banner = await findShow('Dome pendant lamp');

  await publishSlots(backend, [{ ...LIVE_SHOW, livePrice: 35_000 }, NEXT_SHOW]);

  expect(await banner.findByText('₩35,000')).toBeOnTheScreen();
});

test('an empty schedule points to the shop', async () => {
  await renderApp({ documents: buildScheduleDocuments([]) });

  expect(await screen.findByText('No shows are scheduled')).toBeOnTheScreen();
});

test('the greeting follows Korean time and names the shopper', async () => {
  await renderApp({ documents, userId: USER_ID });

  expect(await screen.findByText('Good evening, Mina')).toBeOnTheScreen();
});

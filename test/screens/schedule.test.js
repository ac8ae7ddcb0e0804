import { SECOND_MS } from '@showcart/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import * as themeContext from '@/context/ThemeContext';
import { advanceTime, renderApp } from './support/renderApp';
import {
  buildScheduleDocuments,
  buildSlot,
  findShow,
  LIVE_SHOW,
  NEXT_SHOW,
  PAST_SHOW,
  skipToTime,
} from './support/schedule';

const VIDEO_URL = 'https://example.com/live.m3u8';
const SHOW_WITH_COMPANION = {
  ...LIVE_SHOW,
  companions: [{ productId: 'rope', livePrice: 15_000 }],
};
const TUESDAY_SHOW = buildSlot('tuesday', 'tent', '04 10:00', '04 11:00');

function renderSchedule(slots, params) {
  const route = ['Tabs', { screen: 'Schedule', params }];
  return renderApp({ documents: buildScheduleDocuments(slots), route });
}

async function searchSchedule(slots, queryText) {
  await renderApp({ documents: buildScheduleDocuments(slots), route: ['ScheduleSearch'] });
  fireEvent.changeText(await screen.findByPlaceholderText('Search the schedule'), queryText);
}

async function watchLiveShow() {
  await renderSchedule([{ ...LIVE_SHOW, videoUrl: VIDEO_URL }]);
  fireEvent.press((await findShow(/^20:00/)).getByLabelText('Watch'));
  return (await screen.findByTestId('video')).props.player;
}

test('eleven day tabs open on today', async () => {
  await renderSchedule();

  expect(screen.getAllByRole('tab', { name: /Jan$/ })).toHaveLength(11);
  expect(screen.getByLabelText('Today, Fri 7 Jan')).toBeSelected();
});

test('slots are marked past, live and upcoming', async () => {
  await renderSchedule();

  expect((await findShow(/^19:00/)).getByText('Aired')).toBeOnTheScreen();
  expect((await findShow(/^20:00/)).getByText('ON AIR')).toBeOnTheScreen();
  expect((await findShow(/^21:00/)).getByText('Up next')).toBeOnTheScreen();
});

test("an upcoming slot shows today's price and its on-air price", async () => {
  await renderSchedule();

  expect(await screen.findByLabelText(/^21:00/)).toHaveTextContent(/₩159,000₩129,000 on air/);
});

test('a past slot of the product now on air shows the current live price', async () => {
  await renderSchedule([{ ...PAST_SHOW, productId: 'lamp', livePrice: 29_000 }, LIVE_SHOW]);

  expect(await screen.findByLabelText(/^19:00/)).toHaveTextContent(/lamp₩39,000₩49,000Buy/);
});

test('a sold-out product says so, and Buy stays enabled', async () => {
  await renderSchedule();

  const show = await findShow(/^19:00/);

  expect(show.getByText('Sold out')).toBeOnTheScreen();
  expect(show.getByLabelText('Buy')).toBeEnabled();
});

test('companions fold out with their own live price', async () => {
  await renderSchedule([SHOW_WITH_COMPANION]);

  fireEvent.press(await screen.findByText('1 more product in this show'));

  expect((await findShow('Skipping rope')).getByText('₩15,000')).toBeOnTheScreen();
});

test('a category lists its shows, led by the matching product', async () => {
  await renderSchedule([PAST_SHOW, SHOW_WITH_COMPANION, NEXT_SHOW]);

  fireEvent.press(await screen.findByRole('radio', { name: 'Sports' }));

  await findShow('20:00–20:38 Skipping rope');
  expect(screen.getByLabelText('21:00–22:00 Two-person tent')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Bar stool/)).toBeNull();
});

test('a gap between two shows is named', async () => {
  await renderSchedule();

  expect(await screen.findByText('No broadcast 20:38–21:00')).toBeOnTheScreen();
});

test('"On air" returns from another day to the live show', async () => {
  await renderSchedule();
  fireEvent.press(screen.getByLabelText('Sun 9 Jan'));
  await screen.findByText('No shows on this day');

  fireEvent.press(screen.getByLabelText('On air'));

  expect((await findShow(/^20:00/)).getByText('ON AIR')).toBeOnTheScreen();
});

test('at midnight the window and the selected day move on', async () => {
  await renderSchedule();

  await skipToTime('08 00:00');

  expect(screen.getByLabelText('Today, Sat 8 Jan')).toBeSelected();
  expect(screen.getByLabelText('Sat 15 Jan')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Tue 4 Jan')).toBeNull();
});

test('a tick renders only the countdowns', async () => {
  const longShow = buildSlot('live', 'lamp', '07 12:00', '07 23:00');
  await renderSchedule([longShow, buildSlot('next', 'tent', '07 23:00', '07 23:30')]);
  await findShow(/^23:00/);
  await advanceTime(3 * SECOND_MS);
  await advanceTime(SECOND_MS);
  // Every component that draws anything reads the theme as it renders, and a text does so twice.
  const useThemeSpy = jest.spyOn(themeContext, 'useTheme');

  await advanceTime(SECOND_MS);

  const countdowns = screen.getAllByText(/ left$/, { includeHiddenElements: true });
  expect(useThemeSpy).toHaveBeenCalledTimes(2 * countdowns.length);
  useThemeSpy.mockRestore();
});

test("a slot's link opens its day", async () => {
  await renderSchedule([TUESDAY_SHOW, LIVE_SHOW], { slotId: 'tuesday' });

  await findShow('10:00–11:00 Two-person tent');

  expect(screen.getByLabelText('Tue 4 Jan')).toBeSelected();
});

test("a removed slot's link says so", async () => {
  await renderSchedule([LIVE_SHOW], { slotId: 'removed' });

  expect(
    await screen.findByText('The show in that link is no longer in the schedule.'),
  ).toBeOnTheScreen();
});

test("Share sends the show's name, time and link", async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await renderSchedule();

  fireEvent.press((await findShow(/^20:00/)).getByLabelText('Share this show'));

  expect(shareSpy.mock.calls[0][0].message).toBe(
    'Dome pendant lamp on Showcart, Fri 7 Jan at 20:00\nshowcart://schedule/live',
  );
});

test('search finds a show of another day by its name in either language', async () => {
  await searchSchedule([TUESDAY_SHOW, LIVE_SHOW], '텐트');

  await findShow('10:00–11:00 Two-person tent');

  expect(screen.getByText('Tue 4 Jan')).toBeOnTheScreen();
  expect(screen.getByText('1 show')).toBeOnTheScreen();
});

test('search finds a show while its last syllable is half typed', async () => {
  await searchSchedule([LIVE_SHOW, NEXT_SHOW], '테');

  expect(await screen.findByText('1 show')).toBeOnTheScreen();
});

test('a search without a match continues in the shop with the same text', async () => {
  await searchSchedule([LIVE_SHOW], 'kayak');

  fireEvent.press(await screen.findByLabelText('Search the shop'));

  expect(await screen.findByText('No products match “kayak”')).toBeOnTheScreen();
});

test("Watch plays the slot's video muted", async () => {
  const player = await watchLiveShow();

  expect(player).toMatchObject({ uri: VIDEO_URL, playing: true, muted: true });
});

test('the sound button unmutes the video', async () => {
  const player = await watchLiveShow();

  fireEvent.press(screen.getByLabelText('Turn sound on'));

  expect(player.muted).toBe(false);
});

test('the video pauses under the product screen', async () => {
  const player = await watchLiveShow();

  fireEvent.press(screen.getByLabelText('Buy'));

  await waitFor(() => expect(player.playing).toBe(false));
});

test('Retry after a failed video starts a new player', async () => {
  const failedPlayer = await watchLiveShow();
  act(() => failedPlayer.emit('statusChange', { status: 'error' }));

  fireEvent.press(screen.getByLabelText('Retry'));

  expect(screen.getByTestId('video').props.player).not.toBe(failedPlayer);
});

test('a product lists its airings, the upcoming one with Remind me', async () => {
  const documents = buildScheduleDocuments([TUESDAY_SHOW, NEXT_SHOW]);
  await renderApp({ documents, route: ['Product', { productId: 'tent' }] });

  expect((await findShow('Today 21:00–22:00')).getByLabelText('Remind me')).toBeOnTheScreen();
  expect((await findShow('Tue 4 Jan 10:00–11:00')).queryByLabelText('Remind me')).toBeNull();
});

test("a sold-out product's airings promise no on-air price", async () => {
  const documents = buildScheduleDocuments([{ ...NEXT_SHOW, productId: 'stool' }]);
  await renderApp({ documents, route: ['Product', { productId: 'stool' }] });

  expect(await screen.findByLabelText('Today 21:00–22:00')).not.toHaveTextContent(/₩/);
});

// Reminders through the real adapter, with only expo-notifications mocked.
import { buildReminder, HOUR_MS, MINUTE_MS } from '@showcart/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';
import { navigationRef } from '@/navigation/navigationRef';
import { createReminderService } from '../../adapters/reminderService';
import { NOW, USER, USER_ID } from './support/documents';
import {
  listPendingRequests,
  notificationCenter,
  tapNotification,
} from './support/notificationsMock';
import { advanceTime, renderApp } from './support/renderApp';
import {
  buildScheduleDocuments,
  buildSlot,
  findShow,
  NEXT_SHOW,
  parseTime,
  publishSlots,
  skipToTime,
} from './support/schedule';

const REMINDER_PATH = `users/${USER_ID}/reminders/${NEXT_SHOW.id}`;
const REFUSED_PERMISSION = { granted: false, canAskAgain: false };

/** Signs in a shopper who has a reminder for each of `remindedSlots`. */
function renderWithReminders({ slots = [NEXT_SHOW], remindedSlots = slots, ...options } = {}) {
  const documents = buildScheduleDocuments(slots);
  for (const slot of remindedSlots) {
    documents[`users/${USER_ID}/reminders/${slot.id}`] = buildReminder(slot, slot.productId, NOW);
  }
  return renderApp({ documents, userId: USER_ID, ...options });
}

async function pressRemindMe() {
  await screen.findByText('Good evening, Mina');
  const button = (await findShow('Two-person tent')).getByLabelText('Remind me');
  await act(async () => fireEvent.press(button));
}

function waitForNotifyTimes(expectedTimes) {
  const listNotifyTimes = () => listPendingRequests().map(({ trigger }) => trigger.date);
  return waitFor(() => expect(listNotifyTimes()).toEqual(expectedTimes));
}

function createAndroid14ReminderService() {
  const osProperty = jest.replaceProperty(Platform, 'OS', 'android');
  const versionSpy = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  const reminderService = createReminderService();
  osProperty.restore();
  versionSpy.mockRestore();
  return reminderService;
}

function buildHourlySlots(slotCount) {
  return Array.from({ length: slotCount }, (_, index) => ({
    ...NEXT_SHOW,
    id: `slot-${index}`,
    startAt: NEXT_SHOW.startAt + index * HOUR_MS,
    endAt: NEXT_SHOW.endAt + index * HOUR_MS,
  }));
}

test('Remind me schedules a notification ten minutes before the show', async () => {
  await renderWithReminders({ remindedSlots: [] });

  await pressRemindMe();

  await waitForNotifyTimes([parseTime('07 20:50')]);
  expect(listPendingRequests()[0].content).toMatchObject({
    title: 'Two-person tent',
    body: 'On air at 21:00 for ₩129,000.',
  });
});

test('a show less than ten minutes away is announced at its start', async () => {
  const slots = [buildSlot('soon', 'tent', '07 20:45', '07 21:00')];
  await renderWithReminders({ slots, remindedSlots: [] });

  await pressRemindMe();

  await waitForNotifyTimes([parseTime('07 20:45')]);
});

test('Remind me asks a guest to sign in', async () => {
  await renderWithReminders({ remindedSlots: [], userId: null });

  fireEvent.press((await findShow('Two-person tent')).getByLabelText('Remind me'));

  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('SignIn'));
});

test('the notification channel exists on Android only', async () => {
  await renderWithReminders();

  await waitForNotifyTimes([parseTime('07 20:50')]);

  const { channelId } = listPendingRequests()[0].trigger;
  expect(notificationCenter.channelsById.has(channelId)).toBe(Platform.OS === 'android');
});

test("returning from Android's exact alarm setting schedules the notifications again", async () => {
  const adapters = { reminderService: createAndroid14ReminderService() };
  await renderWithReminders({ adapters, route: ['Reminders'] });
  await waitForNotifyTimes([parseTime('07 20:50')]);
  const [inexactRequest] = listPendingRequests();
  const button = await screen.findByLabelText('Open Alarms & reminders');

  fireEvent.press(button);
  await advanceTime(0);
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  await act(async () => handleAppStateChange('active'));

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  await waitFor(() => expect(listPendingRequests()[0]).not.toBe(inexactRequest));
  expect(listPendingRequests()).toEqual([inexactRequest]);
});

test('a new phone schedules the stored reminders once it is allowed to', async () => {
  notificationCenter.permission = { granted: false, canAskAgain: true };
  await renderWithReminders({ route: ['Reminders'] });

  fireEvent.press(await screen.findByLabelText('Allow notifications'));

  await waitForNotifyTimes([parseTime('07 20:50')]);
});

test('on a phone that runs an hour fast, the trigger is an hour later', async () => {
  const getServerStatus = () => ({ now: Date.now() - HOUR_MS });
  await renderWithReminders({ now: NOW + HOUR_MS, callables: { getServerStatus } });

  await waitForNotifyTimes([parseTime('07 21:50')]);
});

test('cancelling from the list removes the reminder and its notification', async () => {
  const backend = await renderWithReminders({ route: ['Reminders'] });
  await waitForNotifyTimes([parseTime('07 20:50')]);

  fireEvent.press(await screen.findByLabelText('Cancel reminder'));

  await waitForNotifyTimes([]);
  expect(backend.getDocument(REMINDER_PATH)).toBeNull();
});

test('a reminder follows a slot that moves', async () => {
  const backend = await renderWithReminders();
  await waitForNotifyTimes([parseTime('07 20:50')]);

  await publishSlots(backend, [buildSlot(NEXT_SHOW.id, 'tent', '09 08:00', '09 09:00')]);

  await waitForNotifyTimes([parseTime('09 07:50')]);
});

test('a removed slot loses its notification, and the list says why', async () => {
  const backend = await renderWithReminders({ route: ['Reminders'] });
  await waitForNotifyTimes([parseTime('07 20:50')]);

  await publishSlots(backend, []);

  await waitForNotifyTimes([]);
  expect(await screen.findByText('This show is no longer in the schedule.')).toBeOnTheScreen();
});

test('a reminder is deleted once its show has ended', async () => {
  const backend = await renderWithReminders();
  await waitForNotifyTimes([parseTime('07 20:50')]);

  await skipToTime('07 22:00');

  await waitFor(() => expect(backend.getDocument(REMINDER_PATH)).toBeNull());
});

test('of 70 reminders the soonest 64 are scheduled, and refilled later', async () => {
  const slots = buildHourlySlots(70);
  const notifyTimes = slots.map((slot) => slot.startAt - 10 * MINUTE_MS);
  await renderWithReminders({ slots });
  await waitForNotifyTimes(notifyTimes.slice(0, 64));

  await skipToTime('07 22:55');

  await waitForNotifyTimes(notifyTimes.slice(3, 67));
});

test('the 101st reminder is refused', async () => {
  const slots = buildHourlySlots(101);
  await renderWithReminders({ slots, remindedSlots: slots.slice(1) });
  await waitFor(() => expect(listPendingRequests()).toHaveLength(64));

  await pressRemindMe();

  expect(await screen.findByText('This list is full. Remove something first.')).toBeOnTheScreen();
});

test('tapping a notification opens its product', async () => {
  await renderWithReminders();
  await waitForNotifyTimes([parseTime('07 20:50')]);

  await act(async () => tapNotification(listPendingRequests()[0]));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Product',
    params: { productId: 'tent' },
  });
});

test('a notification that launched the app opens its product', async () => {
  tapNotification({ content: { data: { productId: 'tent' } } });

  await renderWithReminders();

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute().params).toEqual({ productId: 'tent' }),
  );
});

test('with the permission refused, the reminder is kept and the screen says so', async () => {
  notificationCenter.permission = { granted: false, canAskAgain: true };
  notificationCenter.isPromptAccepted = false;
  const backend = await renderWithReminders({ remindedSlots: [] });

  await pressRemindMe();

  expect(await screen.findByText(/it will show only inside the app/)).toBeOnTheScreen();
  expect(backend.getDocument(REMINDER_PATH).notifyAt).toBe(parseTime('07 20:50'));
});

test('with the permission refused, a due reminder shows inside the app', async () => {
  notificationCenter.permission = REFUSED_PERMISSION;
  await renderWithReminders();
  await (await findShow('Two-person tent')).findByLabelText('Cancel reminder');

  await skipToTime('07 20:50');

  expect(await screen.findByText('Two-person tent is on air at 21:00.')).toBeOnTheScreen();
  expect(screen.getByText(/^Your show starts in/)).toBeOnTheScreen();
});

test('turning reminder notifications off cancels them', async () => {
  const backend = await renderWithReminders();
  await waitForNotifyTimes([parseTime('07 20:50')]);

  const data = { notificationSettings: { ...USER.notificationSettings, reminders: false } };
  await act(() => backend.commitWrites([{ type: 'update', path: `users/${USER_ID}`, data }]));

  await waitForNotifyTimes([]);
});

test('signing out cancels the notifications', async () => {
  const { authService } = await renderWithReminders();
  await waitForNotifyTimes([parseTime('07 20:50')]);

  await act(async () => authService.signOut());

  await waitForNotifyTimes([]);
});

test('a start without a session cancels the notifications of the last one', async () => {
  await renderWithReminders();
  await waitForNotifyTimes([parseTime('07 20:50')]);
  screen.unmount();

  await renderWithReminders({ userId: null });

  await waitForNotifyTimes([]);
});

test('closing the app leaves the notifications scheduled', async () => {
  await renderWithReminders();
  await waitForNotifyTimes([parseTime('07 20:50')]);

  screen.unmount();
  await advanceTime(MINUTE_MS);

  expect(listPendingRequests()).toHaveLength(1);
});

test("a sold-out product's notification promises no price", async () => {
  await renderWithReminders({ slots: [{ ...NEXT_SHOW, productId: 'stool' }] });

  await waitFor(() => expect(listPendingRequests()[0].content.body).toBe('On air at 21:00.'));
});

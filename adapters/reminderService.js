// ReminderService (see src/services/reminderService.js) on the device's local notifications.
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import { i18n } from '@/locales';

const CHANNEL_ID = 'reminders';
const ANDROID_12_API_LEVEL = 31;

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

function toPermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function registerAndroidChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('schedule:reminders.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function schedule(slotId, notifyAt, { title, body, productId }) {
  await registerAndroidChannel();
  return Notifications.scheduleNotificationAsync({
    identifier: slotId,
    // iOS lists a date trigger as an interval, so the time is also kept in `data`.
    content: { title, body, sound: true, data: { slotId, notifyAt, productId } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: notifyAt,
      channelId: CHANNEL_ID,
    },
  });
}

async function listScheduled() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content: { title, body, data } }) => ({
    id: identifier,
    slotId: data.slotId,
    notifyAt: data.notifyAt,
    content: { title, body, productId: data.productId },
  }));
}

function waitForForeground() {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

async function openExactAlarmSettings() {
  await Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  await waitForForeground();
  // An alarm is exact only if it was set while the permission was held.
  for (const { slotId, notifyAt, content } of await listScheduled()) {
    if (notifyAt > Date.now()) await schedule(slotId, notifyAt, content);
  }
}

export function createReminderService() {
  const needsExactAlarmPermission =
    Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    schedule,
    listScheduled,
    openExactAlarmSettings: needsExactAlarmPermission ? openExactAlarmSettings : null,
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),

    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13 and later show the prompt only once a channel exists.
      await registerAndroidChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    watchOpened(onOpen) {
      function handleResponse(response) {
        Notifications.clearLastNotificationResponse();
        onOpen(response.notification.request.content.data.productId);
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}

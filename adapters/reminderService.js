// ReminderService (see src/services/reminderService.js) on the device's local notifications.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/locales';

const CHANNEL_ID = 'reminders';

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

export function createReminderService() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    async schedule(slotId, notifyAt, { title, body, productId }) {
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
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content: { title, body, data } }) => ({
        id: identifier,
        slotId: data.slotId,
        notifyAt: data.notifyAt,
        content: { title, body, productId: data.productId },
      }));
    },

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

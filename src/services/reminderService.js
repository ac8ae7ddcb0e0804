// The ReminderService interface, and the scheduler that keeps a device in step with a list.
import { SECOND_MS } from '@showcart/domain';

/**
 * @typedef {object} ReminderService Local notifications. Times are on the device's clock.
 * @property {(slotId: string, notifyAt: number, content: Content) => Promise<string>} schedule
 *   Resolves to the notification's id.
 * @property {(id: string) => Promise<void>} cancel
 * @property {() => Promise<{ id, slotId, notifyAt, content }[]>} listScheduled
 * @property {() => Promise<void>} dismissDelivered
 * @property {() => Promise<Permission>} getPermission
 * @property {() => Promise<Permission>} requestPermission
 * @property {(() => Promise<void>) | null} openExactAlarmSettings Null where delivery on time needs
 *   no further permission. Resolves once the shopper is back and everything is rescheduled.
 * @property {(onOpen: (productId: string) => void) => () => void} watchOpened Reports each tap on
 *   a notification, including one that launched the app. Returns an unsubscribe function.
 *
 * @typedef {{ title: string, body: string, productId: string }} Content
 * @typedef {'granted' | 'undetermined' | 'denied'} Permission "denied" cannot be asked again.
 */

// iOS keeps no more than this.
const MAX_SCHEDULED_NOTIFICATIONS = 64;
// The measured clock offset varies a little between starts.
const TIME_TOLERANCE_MS = 2 * SECOND_MS;

function isSameNotification(first, second) {
  return (
    first.slotId === second.slotId &&
    Math.abs(first.notifyAt - second.notifyAt) <= TIME_TOLERANCE_MS &&
    Object.keys(first.content).every((field) => first.content[field] === second.content[field])
  );
}

function includesNotification(notifications, notification) {
  return notifications.some((candidate) => isSameNotification(candidate, notification));
}

async function replaceNotifications(reminderService, notifications) {
  const scheduledNotifications = await reminderService.listScheduled();
  // iOS truncates a trigger to whole seconds, and throws unless it is then in the future.
  const earliestTime = Date.now() + SECOND_MS;
  // Android may deliver late, so a notification that is due and still scheduled is left alone.
  const dueNotifications = notifications.filter(({ notifyAt }) => notifyAt <= earliestTime);
  const nextNotifications = notifications
    .filter(({ notifyAt }) => notifyAt > earliestTime)
    .sort((first, second) => first.notifyAt - second.notifyAt)
    .slice(0, MAX_SCHEDULED_NOTIFICATIONS);

  for (const notification of scheduledNotifications) {
    if (includesNotification([...dueNotifications, ...nextNotifications], notification)) continue;
    await reminderService.cancel(notification.id);
  }
  for (const notification of nextNotifications) {
    if (includesNotification(scheduledNotifications, notification)) continue;
    const { slotId, notifyAt, content } = notification;
    await reminderService.schedule(slotId, notifyAt, content);
  }
}

/** Runs one change at a time, because each reads the device's list before it writes. */
export function createNotificationScheduler(reminderService) {
  let queue = Promise.resolve();

  function enqueueChange(applyChange) {
    queue = queue.then(applyChange, applyChange);
    return queue;
  }

  return {
    /** `notifications` is `[{ slotId, notifyAt, content }]`. */
    replaceAll: (notifications) =>
      enqueueChange(() => replaceNotifications(reminderService, notifications)),
    clearAll: () =>
      enqueueChange(async () => {
        await replaceNotifications(reminderService, []);
        await reminderService.dismissDelivered();
      }),
  };
}

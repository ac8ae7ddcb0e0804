// Keeps the reminder documents in step with the schedule, and the device in step with both.
// A step that fails runs again at the next slot boundary or change to the schedule.
import {
  findSlotOffer,
  formatClockTime,
  isPurchasable,
  reconcileReminders,
} from '@showcart/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/context/AdaptersContext';
import { useClock, useClockValue } from '@/context/ClockContext';
import { useSchedule, useScheduleWindow } from '@/context/ScheduleContext';
import { useSession } from '@/context/SessionContext';
import { recordBackgroundError } from '@/services/diagnostics';
import { hasServerData } from '@/services/queryCache';
import { deleteReminders, saveReminders } from '@/services/reminders';
import { createNotificationScheduler } from '@/services/reminderService';
import { useFormat } from './useFormat';
import { useIsOnline } from './useIsOnline';
import { useActiveReminders, useNotificationPermission, useReminders } from './useReminders';
import { useServerStatus } from './useServerStatus';

/** True once the server has confirmed the time and every day. A stale copy must cause no write. */
function useIsScheduleCurrent() {
  const { isCurrent: areDaysCurrent } = useScheduleWindow();
  const isOnline = useIsOnline();
  const serverStatusQuery = useServerStatus();
  const clock = useClock();
  const clockOffsetMs = useClockValue(clock.getOffset);
  const isClockCurrent =
    hasServerData(serverStatusQuery) && serverStatusQuery.data.clockOffsetMs === clockOffsetMs;
  return isOnline && isClockCurrent && areDaysCurrent;
}

export function useReminderDocumentSync() {
  const { backend } = useAdapters();
  const { userId } = useSession();
  const clock = useClock();
  const { slotsById, slotTime } = useSchedule();
  const remindersQuery = useReminders();
  const reminders = remindersQuery.data;
  const canWrite = useIsScheduleCurrent() && userId !== null && hasServerData(remindersQuery);

  useEffect(() => {
    if (!canWrite) return;
    const changes = reconcileReminders(reminders, slotsById, clock.getNow());
    saveReminders(backend, userId, changes.movedReminders).catch(recordBackgroundError);
    deleteReminders(backend, userId, changes.expiredSlotIds).catch(recordBackgroundError);
  }, [backend, canWrite, clock, reminders, slotsById, slotTime, userId]);
}

function buildNotificationContent({ slot, product }, t, { localizeField, formatWon }) {
  const { livePrice } = findSlotOffer(slot, product.id);
  const time = formatClockTime(slot.startAt);
  return {
    title: localizeField(product, 'name'),
    body:
      livePrice !== null && isPurchasable(product)
        ? t('notification.bodyWithPrice', { time, price: formatWon(livePrice) })
        : t('notification.body', { time }),
    productId: product.id,
  };
}

export function useDeviceNotificationSync() {
  const { t } = useTranslation('schedule');
  const formatters = useFormat();
  const { reminderService } = useAdapters();
  const [scheduler] = useState(() => createNotificationScheduler(reminderService));
  const { userId, user, isLocked } = useSession();
  const clockOffsetMs = useClockValue(useClock().getOffset);
  const permission = useNotificationPermission();
  const activeReminders = useActiveReminders();
  // A session that awaits its biometric check is not signed out, and keeps its notifications.
  const isSignedOut = userId === null && !isLocked;
  const isLoaded = user !== null && permission !== undefined && activeReminders !== undefined;
  const canNotify = permission === 'granted' && user?.notificationSettings.reminders;

  useEffect(() => {
    if (isSignedOut) scheduler.clearAll().catch(recordBackgroundError);
  }, [isSignedOut, scheduler]);

  useEffect(() => {
    if (!isLoaded) return;
    const notifications = (canNotify ? activeReminders : []).map((activeReminder) => ({
      slotId: activeReminder.slot.id,
      notifyAt: activeReminder.reminder.notifyAt - clockOffsetMs,
      content: buildNotificationContent(activeReminder, t, formatters),
    }));
    scheduler.replaceAll(notifications).catch(recordBackgroundError);
  }, [activeReminders, canNotify, clockOffsetMs, formatters, isLoaded, scheduler, t]);
}

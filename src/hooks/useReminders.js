// The shopper's reminders, and the permission that their notifications need.
import { findReminderSlot } from '@showcart/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAdapters } from '@/context/AdaptersContext';
import { useSchedule } from '@/context/ScheduleContext';
import { REMINDER_CONSTRAINTS } from '@/services/reminders';
import { useOwnCollection } from './useOwnCollection';
import { useBoundaryTime } from './useTime';

const PERMISSION_QUERY_KEY = ['public', 'notificationPermission'];

export function useReminders() {
  return useOwnCollection('reminders', REMINDER_CONSTRAINTS);
}

/**
 * Returns `{ reminder, slot, product, isDue }` for each reminder whose show has not ended, or
 * undefined while they load.
 */
export function useActiveReminders() {
  const { data: reminders } = useReminders();
  const { slotsById, productsById, slotTime } = useSchedule();
  const lastNotifyTime = useBoundaryTime(reminders?.map((reminder) => reminder.notifyAt) ?? []);
  return useMemo(
    () =>
      reminders
        ?.map((reminder) => ({
          reminder,
          slot: findReminderSlot(reminder, slotsById),
          product: productsById.get(reminder.productId),
          isDue: reminder.notifyAt <= lastNotifyTime,
        }))
        .filter(({ slot }) => slot !== null && slotTime < slot.endAt),
    [reminders, slotsById, productsById, slotTime, lastNotifyTime],
  );
}

/** Read again at each return to the app, since the device's settings can change it. */
export function useNotificationPermission() {
  const { reminderService } = useAdapters();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => reminderService.getPermission(),
    staleTime: 0,
    networkMode: 'always',
  }).data;
}

export function useRequestNotificationPermission() {
  const { reminderService } = useAdapters();
  const queryClient = useQueryClient();
  return async () => {
    const permission = await reminderService.requestPermission();
    queryClient.setQueryData(PERMISSION_QUERY_KEY, permission);
    return permission;
  };
}

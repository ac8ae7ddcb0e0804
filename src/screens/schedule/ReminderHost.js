// Mounted once: runs the reminders whichever screen is open.
import { StackActions } from '@react-navigation/native';
import { formatClockTime, getSlotState } from '@showcart/domain';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/context/AdaptersContext';
import { useSchedule } from '@/context/ScheduleContext';
import { useSession } from '@/context/SessionContext';
import { useFormat } from '@/hooks/useFormat';
import { useActiveReminders, useNotificationPermission } from '@/hooks/useReminders';
import { useDeviceNotificationSync, useReminderDocumentSync } from '@/hooks/useReminderSync';
import { navigationRef } from '@/navigation/navigationRef';
import { showToast } from '@/services/toast';

function openProduct(productId) {
  navigationRef.dispatch(StackActions.push('Product', { productId }));
}

/** Without the notification permission, each reminder shows once as a toast when it is due. */
function useInAppReminders() {
  const { t } = useTranslation('schedule');
  const { localizeField } = useFormat();
  const { user } = useSession();
  const { slotTime } = useSchedule();
  const permission = useNotificationPermission();
  const activeReminders = useActiveReminders();
  const shownKeysRef = useRef(new Set());
  const isEnabled =
    permission !== undefined && permission !== 'granted' && user?.notificationSettings.reminders;

  useEffect(() => {
    if (!isEnabled || !activeReminders) return;
    for (const { reminder, slot, product, isDue } of activeReminders) {
      const key = `${reminder.slotId}:${reminder.notifyAt}`;
      if (!isDue || shownKeysRef.current.has(key)) continue;
      shownKeysRef.current.add(key);
      const message = t(`due.${getSlotState(slot, slotTime)}`, {
        name: localizeField(product, 'name'),
        time: formatClockTime(slot.startAt),
      });
      showToast(message, {
        action: { label: t('due.open'), onPress: () => openProduct(product.id) },
      });
    }
  }, [activeReminders, isEnabled, localizeField, slotTime, t]);
}

export function ReminderHost() {
  const { reminderService } = useAdapters();
  useReminderDocumentSync();
  useDeviceNotificationSync();
  useInAppReminders();
  useEffect(() => reminderService.watchOpened(openProduct), [reminderService]);
  return null;
}

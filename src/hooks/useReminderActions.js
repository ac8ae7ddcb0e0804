// Sets and cancels reminders, and tells the shopper what will happen.
import {
  buildReminder,
  ErrorCode,
  MAX_REMINDERS,
  REMINDER_LEAD_MINUTES,
  ShopError,
} from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/context/AdaptersContext';
import { useClock } from '@/context/ClockContext';
import { useSession } from '@/context/SessionContext';
import { deleteReminders, saveReminders } from '@/services/reminders';
import { showToast } from '@/services/toast';
import { useAction } from './useAction';
import { useReminders, useRequestNotificationPermission } from './useReminders';
import { useSignedInAction } from './useSignedInAction';

function getConfirmationKey(reminder, canNotify) {
  if (!canNotify) return 'remind.savedInAppOnly';
  return reminder.notifyAt < reminder.startAt ? 'remind.saved' : 'remind.savedForStart';
}

export function useReminderActions() {
  const { t } = useTranslation('schedule');
  const { backend } = useAdapters();
  const { userId, user } = useSession();
  const clock = useClock();
  const { data: reminders = [] } = useReminders();
  const requestPermission = useRequestNotificationPermission();

  const addAction = useAction(async (slot, productId) => {
    if (reminders.length >= MAX_REMINDERS) throw new ShopError(ErrorCode.LIMIT_EXCEEDED);
    const reminder = buildReminder(slot, productId, clock.getNow());
    await saveReminders(backend, userId, [reminder]);
    const canNotify =
      user.notificationSettings.reminders && (await requestPermission()) === 'granted';
    showToast(t(getConfirmationKey(reminder, canNotify), { minutes: REMINDER_LEAD_MINUTES }));
  });

  const cancelAction = useAction(async (slotId) => {
    await deleteReminders(backend, userId, [slotId]);
    showToast(t('remind.cancelled'));
  });

  return { addReminder: useSignedInAction(addAction.run), cancelReminder: cancelAction.run };
}

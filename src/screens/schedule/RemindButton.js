import { findSlotOffer, getSlotState } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components';
import { useSchedule } from '@/context/ScheduleContext';
import { useReminderActions } from '@/hooks/useReminderActions';
import { useReminders } from '@/hooks/useReminders';
import { SquareButton } from './SquareButton';

/** Toggles the reminder of an upcoming slot. Tapping the reminder opens `productId`. */
export function RemindButton({ slot, productId = slot.productId, hasLabel, tabIndex }) {
  const { t } = useTranslation('schedule');
  const { slotTime } = useSchedule();
  const { data: reminders = [] } = useReminders();
  const { addReminder, cancelReminder } = useReminderActions();
  if (getSlotState(slot, slotTime) !== 'upcoming') return null;

  const isSet = reminders.some(
    (reminder) => reminder.slotId === slot.id && findSlotOffer(slot, reminder.productId),
  );
  const { icon, ...buttonProps } = isSet
    ? { icon: 'notifications', label: t('remind.cancel'), onPress: () => cancelReminder(slot.id) }
    : {
        icon: 'notifications-outline',
        label: t('remind.add'),
        onPress: () => addReminder(slot, productId),
      };
  return hasLabel ? (
    <Button variant={isSet ? 'neutral' : 'tinted'} isCompact {...buttonProps} />
  ) : (
    <SquareButton icon={icon} isFilled={isSet} tabIndex={tabIndex} {...buttonProps} />
  );
}

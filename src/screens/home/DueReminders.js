// Reminders that are due, from their notification time until their show ends.
import { useNavigation } from '@react-navigation/native';
import { getSlotState } from '@showcart/domain';
import { Card, Countdown, ItemRow, Touchable } from '@/components';
import { useSchedule } from '@/context/ScheduleContext';
import { useActiveReminders } from '@/hooks/useReminders';

export function DueReminders() {
  const navigation = useNavigation();
  const { slotTime } = useSchedule();
  const dueReminders = useActiveReminders()?.filter(({ isDue }) => isDue) ?? [];
  return dueReminders.map(({ slot, product }) => {
    const countdownProps =
      getSlotState(slot, slotTime) === 'live'
        ? { endAt: slot.endAt, textKey: 'home:reminder.live', color: 'onAir' }
        : { endAt: slot.startAt, textKey: 'home:reminder.upcoming', color: 'primary' };
    return (
      <Touchable
        key={slot.id}
        onPress={() => navigation.navigate('Product', { productId: product.id })}
      >
        <Card>
          <ItemRow product={product} imageSize={48} hasChevron>
            <Countdown variant="captionStrong" {...countdownProps} />
          </ItemRow>
        </Card>
      </Touchable>
    );
  });
}

import { getSlotState } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { Badge, OnAirBadge } from '@/components';
import { useSchedule } from '@/context/ScheduleContext';

/** Marks a slot as past, live or upcoming. */
export function SlotBadge({ slot, isRecommended }) {
  const { t } = useTranslation('schedule');
  const { slots, slotTime } = useSchedule();
  const slotState = getSlotState(slot, slotTime);
  if (slotState === 'live') return <OnAirBadge />;
  if (slotState === 'past') return <Badge label={t('state.past')} />;

  const nextSlot = slots.find((candidate) => candidate.startAt > slotTime);
  if (slot.id === nextSlot?.id) return <Badge tone="primary" label={t('state.next')} />;
  if (isRecommended) return <Badge tone="primary" icon="sparkles" label={t('forYou')} />;
  return <Badge tone="primary" label={t('state.upcoming')} />;
}

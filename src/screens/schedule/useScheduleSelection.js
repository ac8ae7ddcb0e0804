// The Schedule's selected day and filter. A slot in the route overrides both until either changes.
import { useNavigation, useRoute } from '@react-navigation/native';
import { listSlotDayKeys } from '@showcart/domain';
import { useCallback, useState } from 'react';
import { useSchedule } from '@/context/ScheduleContext';
import { useSlot } from '@/hooks/useScheduleQueries';

export function useScheduleSelection() {
  const navigation = useNavigation();
  const linkedSlotId = useRoute().params?.slotId;
  const { dayKeys, todayKey } = useSchedule();
  const { data: linkedSlot } = useSlot(linkedSlotId);
  // Null stands for today, so that the screen follows the date at midnight.
  const [chosenDayKey, setChosenDayKey] = useState(null);
  const [chosenFilter, setChosenFilter] = useState(null);

  const candidateDayKeys = linkedSlot ? listSlotDayKeys(linkedSlot) : [chosenDayKey];
  const dayKey = candidateDayKeys.find((candidate) => dayKeys.includes(candidate)) ?? todayKey;

  const selectDay = useCallback(
    (nextDayKey) => {
      setChosenDayKey(nextDayKey === todayKey ? null : nextDayKey);
      if (linkedSlotId === undefined) return;
      setChosenFilter(null);
      navigation.setParams({ slotId: undefined });
    },
    [linkedSlotId, navigation, todayKey],
  );

  function selectDayAndFilter(nextDayKey, nextFilter) {
    selectDay(nextDayKey);
    setChosenFilter(nextFilter);
  }

  return {
    dayKey,
    filter: linkedSlot ? null : chosenFilter,
    linkedSlot,
    isLinkedSlotMissing: linkedSlotId !== undefined && linkedSlot === null,
    selectDay,
    selectFilter: (nextFilter) => selectDayAndFilter(dayKey, nextFilter),
    resetSelection: () => selectDayAndFilter(todayKey, null),
  };
}

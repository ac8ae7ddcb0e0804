// The published schedule and its sales.
import { MAX_SALES_SLOTS, MINUTE_MS, SECOND_MS } from '@showcart/domain';
import { useQuery } from '@tanstack/react-query';
import { chunk, keyBy, partition, sortBy, uniqBy } from 'es-toolkit';
import { getScheduleDaySource } from '../appModules.js';
import { useServices } from './useServices.js';
import { combineQueries, useLiveQueries } from './useSourceQuery.js';

const LIVE_SALES_INTERVAL_MS = 5 * SECOND_MS;
// A past slot's sales change only through a cancellation or a late approval.
const PAST_SALES_INTERVAL_MS = 5 * MINUTE_MS;

/** `data` is `{ slots, productsById }`, with `slots` sorted by start. */
export function useSchedule(dayKeys) {
  const query = useLiveQueries(dayKeys.map(getScheduleDaySource));
  if (!query.data) return query;
  const days = query.data.filter(Boolean);
  const slots = uniqBy(
    days.flatMap((day) => day.slots),
    (slot) => slot.id,
  );
  const productsById = keyBy(
    days.flatMap((day) => day.products),
    (product) => product.id,
  );
  return { ...query, data: { slots: sortBy(slots, ['startAt']), productsById } };
}

function useSalesQuery(slots, refetchInterval) {
  const { runOperatorAction } = useServices();
  const slotIds = slots.map((slot) => slot.id);
  async function fetchSales() {
    const results = await Promise.all(
      chunk(slotIds, MAX_SALES_SLOTS).map((ids) =>
        runOperatorAction('getSlotSales', { slotIds: ids }),
      ),
    );
    return Object.assign({}, ...results.map((result) => result.salesBySlotId));
  }
  return useQuery({
    queryKey: ['slotSales', slotIds],
    queryFn: fetchSales,
    staleTime: 0,
    refetchOnWindowFocus: false,
    refetchInterval,
  });
}

/** `data` maps the id of each started slot to `{ quantity, amount }`. */
export function useSlotSales(slots, now) {
  const startedSlots = slots.filter((slot) => slot.startAt <= now);
  const [liveSlots, pastSlots] = partition(startedSlots, (slot) => now < slot.endAt);
  const query = combineQueries([
    useSalesQuery(liveSlots, LIVE_SALES_INTERVAL_MS),
    useSalesQuery(pastSlots, PAST_SALES_INTERVAL_MS),
  ]);
  return { ...query, data: query.data && Object.assign({}, ...query.data) };
}

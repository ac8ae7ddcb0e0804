// The stored lists, brought up to date with product changes, orders, hidden products and airings.
import {
  boostAiringEntries,
  EMPTY_BROWSING_HISTORY,
  getCurrentSummary,
  getRankScore,
  HOUR_MS,
  isCoveredByUpdates,
  isPurchasable,
  listJustBoughtIds,
  mergeProductUpdates,
  orderEntries,
} from '@showcart/domain';
import { useMemo } from 'react';
import { useClockValue } from '@/context/ClockContext';
import { useSchedule } from '@/context/ScheduleContext';
import { useSession } from '@/context/SessionContext';
import {
  getBrowsingHistorySource,
  getLatestOrdersSource,
  getRecommendationSource,
  NEWEST_PRODUCTS_SOURCE,
  POPULAR_SOURCE,
  PRODUCT_UPDATES_SOURCE,
} from '@/services/recommendations';
import { useRecommendationRefresh } from './useRecommendationRefresh';
import { useLiveQueries, useLiveQuery } from './useSourceQuery';

function listSources(userId, hasNoPopularList) {
  const sharedSources = [
    hasNoPopularList ? NEWEST_PRODUCTS_SOURCE : POPULAR_SOURCE,
    PRODUCT_UPDATES_SOURCE,
  ];
  if (!userId) return sharedSources;
  return [
    ...sharedSources,
    getRecommendationSource(userId),
    getBrowsingHistorySource(userId),
    getLatestOrdersSource(userId),
  ];
}

/** Names the results of listSources. */
function toStoredState([popular, updates, list, history, orders = []]) {
  return {
    popular: Array.isArray(popular) ? { products: popular, onlineProducts: popular } : popular,
    updates,
    list: list && isCoveredByUpdates(list, updates) ? list : null,
    history: history ?? EMPTY_BROWSING_HISTORY,
    orders,
  };
}

function buildLists({ popular, updates, list, history, orders }, slots, now) {
  const excludedIds = new Set([...history.hiddenProductIds, ...listJustBoughtIds(orders, now)]);
  const isOffered = (product) =>
    product !== null && isPurchasable(product) && !excludedIds.has(product.id);

  const personalEntries = (list?.entries ?? [])
    .map((entry) => ({ ...entry, product: getCurrentSummary(entry.product, updates) }))
    .filter(({ product }) => isOffered(product));
  const popularEntries = mergeProductUpdates(popular.products, updates)
    .filter(isOffered)
    .map((product, index) => ({ product, score: getRankScore(index), reason: null }));
  const isPersonal = personalEntries.length > 0;

  return {
    isPersonal,
    entries: orderEntries(
      boostAiringEntries(isPersonal ? personalEntries : popularEntries, slots, now),
    ),
    onlineProducts: mergeProductUpdates(popular.onlineProducts, updates).filter(
      (product) => product.line === 'online' && isOffered(product),
    ),
    viewedProducts: (list?.viewedProducts ?? [])
      .map((product) => getCurrentSummary(product, updates))
      .filter(Boolean),
    isOffered,
  };
}

/**
 * `data` is `{ isPersonal, entries, onlineProducts, viewedProducts, isOffered(product) }`.
 * `entries` is the shopper's own list where `isPersonal`, and Popular otherwise.
 */
export function useRecommendations({ isEnabled = true } = {}) {
  const { userId, user } = useSession();
  const { slots, slotTime } = useSchedule();
  const hourStart = useClockValue((time) => time - (time % HOUR_MS));
  const now = Math.max(slotTime, hourStart);

  const hasNoPopularList = useLiveQuery(isEnabled ? POPULAR_SOURCE : null).data === null;
  const sources = isEnabled ? listSources(userId, hasNoPopularList) : [];
  const { data: results, error, refetch } = useLiveQueries(sources);
  const state = useMemo(
    () => (results?.length > 0 ? toStoredState(results) : undefined),
    [results],
  );
  const data = useMemo(() => state && buildLists(state, slots, now), [state, slots, now]);

  const shopper =
    state && user
      ? {
          preferredCategories: user.preferredCategories,
          history: state.history,
          orders: state.orders,
        }
      : null;
  useRecommendationRefresh(state?.list, shopper);
  return { data, error, refetch };
}

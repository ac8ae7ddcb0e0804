// Live prices for a set of order lines.
import { buildQuoteLine, quoteOrder } from '@showcart/domain';
import { useSchedule } from '@/context/ScheduleContext';
import { useSession } from '@/context/SessionContext';
import { useProducts } from './useCatalogue';
import { useIsOnline } from './useIsOnline';
import { usePaymentMethods } from './usePaymentMethods';
import { useCardDiscounts, useInstalmentOffers, useUnexpiredUserCoupons } from './usePromotions';
import { useScheduleDay } from './useScheduleQueries';
import { combineQueries } from './useSourceQuery';
import { useBoundaryTime } from './useTime';

/** A query of `lines` with their products and unit prices. A missing product's line is omitted. */
export function useQuoteLines(lines) {
  const { slots, slotTime, todayKey } = useSchedule();
  const productsQuery = useProducts([...new Set(lines.map((line) => line.productId))]);
  const todayQuery = useScheduleDay(todayKey);
  // Today's schedule decides the live price, so an online price waits for it.
  const query = combineQueries(useIsOnline() ? [productsQuery, todayQuery] : [productsQuery]);
  if (!query.data) return query;

  const data = lines.flatMap((line) => {
    const product = productsQuery.data.find((candidate) => candidate?.id === line.productId);
    return product ? [buildQuoteLine({ line, product, slots, now: slotTime })] : [];
  });
  return { ...query, data };
}

/**
 * A query of everything but the lines that quoteOrder needs. `now` changes when a benefit starts
 * or ends. Offline, a list that was never stored counts as empty, since Pay is disabled anyway.
 */
export function useBenefits() {
  const { user } = useSession();
  const isOnline = useIsOnline();
  const query = combineQueries([
    useUnexpiredUserCoupons(),
    usePaymentMethods(),
    useCardDiscounts(),
    useInstalmentOffers(),
  ]);
  const [userCoupons = [], paymentMethods = [], cardDiscounts = [], instalmentOffers = []] =
    query.values;
  const now = useBoundaryTime([
    ...userCoupons.map((coupon) => coupon.validTo),
    ...[...cardDiscounts, ...instalmentOffers].flatMap((benefit) => [
      benefit.validFrom,
      benefit.validTo,
    ]),
  ]);
  if (!query.data && isOnline) return query;

  const pointsBalance = user?.pointsBalance ?? 0;
  return {
    ...query,
    data: { userCoupons, paymentMethods, cardDiscounts, instalmentOffers, pointsBalance, now },
  };
}

/** A query of what Checkout would ask for `lines` before the shopper changes anything. */
export function useDefaultQuote(lines) {
  const query = useBenefits();
  return { ...query, data: query.data && quoteOrder({ ...query.data, lines }) };
}

import { groupCardBenefits } from '@showcart/domain';
import { usePaymentMethods } from './usePaymentMethods';
import { useCardDiscounts, useInstalmentOffers } from './usePromotions';
import { combineQueries } from './useSourceQuery';
import { useBoundaryTime } from './useTime';

/** `data` is the result of groupCardBenefits. */
export function useCardBenefits() {
  const { data, error, refetch } = combineQueries([useCardDiscounts(), useInstalmentOffers()]);
  const { data: paymentMethods = [] } = usePaymentMethods();
  const [cardDiscounts, instalmentOffers] = data ?? [[], []];
  const now = useBoundaryTime(
    [...cardDiscounts, ...instalmentOffers].flatMap(({ validFrom, validTo }) => [
      validFrom,
      validTo,
    ]),
  );
  const ownIssuers = paymentMethods.map(({ issuer }) => issuer);
  const groups = groupCardBenefits({ cardDiscounts, instalmentOffers, ownIssuers, now });
  return { data: data && groups, error, refetch };
}

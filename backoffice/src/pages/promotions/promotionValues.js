import { DAY_MS, getDayKey, getDayStart } from '@showcart/domain';
import { toMerged } from 'es-toolkit';
import { v4 as createId } from 'uuid';

const DEFAULT_DURATION_MS = 30 * DAY_MS;

/** The form values of `promotion`, which is empty for a new one. That runs from today. */
export function createPromotionValues(defaults, promotion, now) {
  const validFrom = getDayStart(getDayKey(now));
  const period = { validFrom, validTo: validFrom + DEFAULT_DURATION_MS };
  return toMerged({ id: createId(), revision: 0, ...period, ...defaults }, promotion);
}

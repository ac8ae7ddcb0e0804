// Previews and imports the slots of a schedule file, which name products by code.
import { chunk, uniq } from 'es-toolkit';
import { readQuery } from '../core/documents.js';
import { ErrorCode, getDayKey, MAX_IN_FILTER_VALUES, ShopError } from '../domain/index.js';
import { addSlots, compareWithSchedule, getCoveringPeriod } from './addSlots.js';
import { describePeriod } from './slotPeriods.js';

const PREVIEW_FIELDS = ['code', 'name', 'translations.ko.name', 'basePrice', 'status', 'line'];

async function resolveProductCodes(db, fileSlots) {
  const offers = fileSlots.flatMap((slot) => [slot, ...slot.companions]);
  const codes = uniq(offers.map((offer) => offer.productCode));
  const pages = await Promise.all(
    chunk(codes, MAX_IN_FILTER_VALUES).map((pageCodes) =>
      readQuery(
        db
          .collection('products')
          .where('code', 'in', pageCodes)
          .select(...PREVIEW_FIELDS),
      ),
    ),
  );
  const products = pages.flat();
  const idsByCode = new Map(products.map(({ code, id }) => [code, id]));
  const toOffer = ({ productCode, livePrice }) => ({
    productId: idsByCode.get(productCode),
    livePrice,
  });
  return {
    products,
    unknownCodes: codes.filter((code) => !idsByCode.has(code)),
    slots: fileSlots.map((slot) => ({
      ...slot,
      ...toOffer(slot),
      companions: slot.companions.map(toOffer),
    })),
  };
}

export async function previewScheduleImport({ db }, caller, input) {
  const { slots, products } = await resolveProductCodes(db, input.slots);
  const comparisons = await compareWithSchedule(db, slots);
  return {
    products,
    slots: comparisons.map(({ isStored, conflictingSlot }) => ({
      isStored,
      conflictingPeriod: conflictingSlot && describePeriod(conflictingSlot),
    })),
    activity: null,
  };
}

export async function importSchedule(context, caller, input) {
  const { slots, unknownCodes } = await resolveProductCodes(context.db, input.slots);
  if (unknownCodes.length > 0) {
    throw new ShopError(ErrorCode.NOT_FOUND, { reason: 'productCode', code: unknownCodes[0] });
  }
  const { startAt, endAt } = getCoveringPeriod(slots);
  return addSlots(context, slots, `${getDayKey(startAt)} – ${getDayKey(endAt - 1)}`);
}

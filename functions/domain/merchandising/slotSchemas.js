// Inputs of the schedule actions.
import { object } from 'yup';
import { idField, timeField } from '../common/fields.js';
import { DAY_MS } from '../common/time.js';
import { productCodeField } from './catalogueSchemas.js';
import {
  createListField,
  createPeriodEndField,
  hasDistinctValues,
  priceField,
  revisionField,
  urlField,
} from './fields.js';

export const MAX_SLOT_COMPANIONS = 10;
export const MAX_SLOT_DURATION_MS = 7 * DAY_MS;
// An import is one transaction, which Firestore limits to 10 MiB including index entries.
export const MAX_IMPORT_SLOTS = 2500;
export const MAX_SALES_SLOTS = 200;

const livePriceField = priceField.notRequired().default(null);

/** `productKey` names the field that identifies a product: "productId" or "productCode". */
function createSlotSchema(productKey, productField) {
  const offerFields = { [productKey]: productField, livePrice: livePriceField };
  return object({
    ...offerFields,
    startAt: timeField,
    endAt: createPeriodEndField('startAt').test(
      'maxDuration',
      'schedule:validation.maxDuration',
      (endAt, { parent }) => !parent.startAt || endAt - parent.startAt <= MAX_SLOT_DURATION_MS,
    ),
    companions: createListField(object(offerFields), MAX_SLOT_COMPANIONS).test(
      'distinct',
      'validation:duplicate',
      (companions, { parent }) =>
        hasDistinctValues(
          [parent, ...companions].map((offer) => offer?.[productKey]).filter(Boolean),
        ),
    ),
    videoUrl: urlField
      .transform((text) => text || null)
      .nullable()
      .default(null),
  });
}

export const slotEditSchema = createSlotSchema('productId', idField).shape({
  id: idField,
  revision: revisionField,
});

export const slotRemovalSchema = object({ id: idField, revision: revisionField.min(1) });

export const scheduleImportSchema = object({
  slots: createListField(createSlotSchema('productCode', productCodeField), MAX_IMPORT_SLOTS).min(
    1,
  ),
});

/** Each field is any time within its Korean day. */
export const dayCopySchema = object({ sourceDay: timeField, targetDay: timeField });

export const slotSalesRequestSchema = object({
  slotIds: createListField(idField, MAX_SALES_SLOTS),
});

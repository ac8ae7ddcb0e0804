// Inputs of the coupon and card benefit actions.
import { object } from 'yup';
import {
  createIntegerField,
  createTextField,
  idField,
  timeField,
  wonField,
} from '../common/fields.js';
import { MAX_ORDER_SUBTOTAL } from '../common/limits.js';
import { ISSUERS } from '../pricing/cardDiscounts.js';
import {
  createChoiceField,
  createListField,
  createPeriodEndField,
  createTranslationsField,
  rateField,
  revisionField,
} from './fields.js';

export const MIN_OFFER_MONTHS = 2;
export const MAX_OFFER_MONTHS = 36;
const MAX_COUPON_QUANTITY = 10_000_000;
const MAX_COVERED_PRODUCTS = 100;

const discountField = createIntegerField(1, MAX_ORDER_SUBTOTAL);

export const couponEditSchema = object({
  id: idField,
  revision: revisionField,
  title: createTextField(1, 40),
  translations: createTranslationsField({ title: createTextField(0, 40) }),
  type: createChoiceField(['amount', 'rate']),
  value: discountField.when('type', ([type]) => (type === 'rate' ? rateField : discountField)),
  minSpend: wonField,
  maxDiscount: discountField.notRequired().default(null),
  validTo: timeField,
  totalQuantity: createIntegerField(1, MAX_COUPON_QUANTITY),
});

const cardBenefitSchema = object({
  id: idField,
  revision: revisionField,
  issuer: createChoiceField(ISSUERS),
  validFrom: timeField,
  validTo: createPeriodEndField('validFrom'),
});

export const cardDiscountEditSchema = cardBenefitSchema.shape({
  rate: rateField,
  maxAmount: discountField,
  minSpend: wonField,
  productIds: createListField(idField, MAX_COVERED_PRODUCTS),
});

export const instalmentOfferEditSchema = cardBenefitSchema.shape({
  months: createListField(
    createIntegerField(MIN_OFFER_MONTHS, MAX_OFFER_MONTHS),
    MAX_OFFER_MONTHS,
  ).min(1, 'validation:required'),
});

export const promotionEndSchema = object({
  collection: createChoiceField(['coupons', 'cardDiscounts', 'instalmentOffers']),
  id: idField,
});

// Inputs of the product, stock and category actions.
import { boolean, object, string } from 'yup';
import { PRODUCT_LINES } from '../catalogue/products.js';
import {
  createIntegerField,
  createTextField,
  idField,
  optionalIdField,
  wonField,
} from '../common/fields.js';
import {
  createChoiceField,
  createListField,
  createTranslationsField,
  hasDistinctValues,
  priceField,
  revisionField,
  urlField,
} from './fields.js';

export const MAX_PRODUCT_IMAGES = 10;
export const MAX_PRODUCT_OPTIONS = 30;
export const MAX_CATEGORIES = 30;
const MAX_STOCK_CHANGE = 1_000_000;

export function normalizeProductCode(text) {
  return text.normalize('NFKC').trim().toUpperCase();
}

export const productCodeField = string()
  .transform((text) => (typeof text === 'string' ? normalizeProductCode(text) : text))
  .required('validation:required')
  .matches(/^[A-Z0-9][A-Z0-9_-]{0,19}$/, 'products:validation.code');

// Applies only to a new product or option. Later changes are deltas.
const initialStockField = createIntegerField(0, MAX_STOCK_CHANGE).default(0);

function createEntityListField(itemSchema, max) {
  return createListField(itemSchema, max).test('distinct', 'validation:duplicate', (items) =>
    hasDistinctValues(items.map((item) => item?.id)),
  );
}

const optionSchema = object({
  id: idField,
  label: createTextField(1, 40),
  translations: createTranslationsField({ label: createTextField(0, 40) }),
  extraPrice: wonField,
  initialStock: initialStockField,
});

export const productEditSchema = object({
  id: idField,
  revision: revisionField,
  code: productCodeField,
  name: createTextField(1, 80),
  description: createTextField(0, 2000),
  translations: createTranslationsField({
    name: createTextField(0, 80),
    description: createTextField(0, 2000),
  }),
  line: createChoiceField(PRODUCT_LINES),
  categoryId: idField,
  basePrice: priceField,
  images: createListField(urlField.required('validation:required'), MAX_PRODUCT_IMAGES).min(
    1,
    'products:validation.images',
  ),
  options: createEntityListField(optionSchema, MAX_PRODUCT_OPTIONS),
  initialStock: initialStockField,
  isEnded: boolean().default(false),
});

export const stockAdjustmentSchema = object({
  adjustmentId: idField,
  productId: idField,
  optionId: optionalIdField,
  delta: createIntegerField(-MAX_STOCK_CHANGE, MAX_STOCK_CHANGE).notOneOf(
    [0],
    'validation:invalid',
  ),
});

const categorySchema = object({
  id: idField,
  name: createTextField(1, 24),
  translations: createTranslationsField({ name: createTextField(0, 24) }),
  icon: idField,
});

export const categoriesEditSchema = object({
  revision: revisionField,
  items: createEntityListField(categorySchema, MAX_CATEGORIES),
});

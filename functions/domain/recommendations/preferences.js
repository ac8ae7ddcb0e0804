// The preference survey's input.
import { array, object } from 'yup';
import { idField } from '../common/fields.js';

// firestore.rules repeats this limit.
const MAX_PREFERRED_CATEGORIES = 30;

export const preferencesSchema = object({
  preferredCategories: array(idField)
    .required()
    .max(MAX_PREFERRED_CATEGORIES, {
      key: 'recommendations:survey.tooMany',
      values: { max: MAX_PREFERRED_CATEGORIES },
    }),
});

/** The most values that Firestore accepts in an "in" or "array-contains-any" filter. */
export const MAX_IN_FILTER_VALUES = 30;

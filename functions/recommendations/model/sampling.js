import { range } from 'es-toolkit';

/** At most `maxCount` of `values`, at equal intervals, so that a rerun gives the same model. */
export function sampleEvenly(values, maxCount) {
  if (values.length <= maxCount) return values;
  return range(maxCount).map((index) => values[Math.floor((index * values.length) / maxCount)]);
}

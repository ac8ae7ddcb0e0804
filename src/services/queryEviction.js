// Bounds the live queries that stay cached, and so stored, after their last screen has closed.
import { hashKey } from '@tanstack/react-query';

const MAX_IDLE_PRODUCT_QUERIES = 50;
const MAX_IDLE_OTHER_QUERIES = 150;

export function isLiveQuery({ queryKey: [, kind, source] }) {
  return kind === 'live' && source !== null;
}

function isDocumentOf(collection, { queryKey: [, , source] }) {
  return source.document?.split('/').slice(0, -1).join('/') === collection;
}

export function isScheduleDayQuery(query) {
  return isDocumentOf('scheduleDays', query);
}

function isExpiryFilter([field, operator]) {
  return field === 'validTo' && operator === '>';
}

/** Equal for sources that differ only in the day of their expiry filter. Null without one. */
function getExpirySeriesKey(source) {
  if (!source?.where?.some(isExpiryFilter)) return null;
  return hashKey([{ ...source, where: source.where.filter((filter) => !isExpiryFilter(filter)) }]);
}

/** Equal for queries that replace one another as the days pass. Null for any other query. */
function getSeriesKey(query) {
  return isScheduleDayQuery(query) ? 'scheduleDays' : getExpirySeriesKey(query.queryKey[2]);
}

/** Sorted with the most recently updated first. Opening a screen updates its queries. */
function listLiveQueries(queryClient) {
  return queryClient
    .getQueryCache()
    .findAll({ predicate: isLiveQuery })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
}

/** Returns the state of an earlier day's query for an "unexpired" `source`, if one is cached. */
export function findEarlierDayState(queryClient, source) {
  const seriesKey = getExpirySeriesKey(source);
  if (seriesKey === null) return undefined;
  return listLiveQueries(queryClient).find((query) => getSeriesKey(query) === seriesKey)?.state;
}

export function evictIdleQueries(queryClient) {
  const queries = listLiveQueries(queryClient);
  const observedQueries = queries.filter((query) => query.getObserversCount() > 0);
  const observedSeriesKeys = new Set(observedQueries.map(getSeriesKey).filter(Boolean));
  const supersededQueries = [];
  const productQueries = [];
  const otherQueries = [];

  for (const query of queries) {
    if (query.getObserversCount() > 0) continue;
    if (observedSeriesKeys.has(getSeriesKey(query))) supersededQueries.push(query);
    else if (isDocumentOf('products', query)) productQueries.push(query);
    else otherQueries.push(query);
  }

  const evictedQueries = [
    ...supersededQueries,
    ...productQueries.slice(MAX_IDLE_PRODUCT_QUERIES),
    ...otherQueries.slice(MAX_IDLE_OTHER_QUERIES),
  ];
  for (const query of evictedQueries) queryClient.getQueryCache().remove(query);
}

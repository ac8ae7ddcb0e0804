// The live query cache and its stored copy, without any screen.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@showcart/domain';
import { QueryObserver } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { getProductSource, getScheduleDaySource, getUnexpiredSource } from '@/services/catalogue';
import { createQueryCache, getSourceQueryKey } from '@/services/queryCache';
import { createPersistOptions, removePersonalQueries } from '@/services/queryPersistence';
import { createQueryPersister } from '@/services/queryPersister';
import { NOW, PRODUCT, SHOPPER_DOCUMENTS, USER_ID } from './support/documents';
import { createMemoryBackend } from './support/memoryBackend';

const PRODUCT_SOURCE = getProductSource(PRODUCT.id);

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.clearAllTimers());

/** Starts a cache from the stored copy, as a start of the app does. */
async function startCache(documents = SHOPPER_DOCUMENTS, persistOverrides = {}) {
  const backend = createMemoryBackend({ documents });
  const watchSpy = jest.spyOn(backend, 'watchSource');
  const { queryClient, buildLiveQueryOptions } = createQueryCache(backend);
  const [, restorePromise] = persistQueryClient({
    queryClient,
    ...createPersistOptions(),
    ...persistOverrides,
  });
  await restorePromise;

  /** Resolves to the unsubscribe function. */
  async function observeSource(source) {
    const observer = new QueryObserver(queryClient, buildLiveQueryOptions(source));
    const unsubscribe = observer.subscribe(() => {});
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    return unsubscribe;
  }

  async function viewSource(source) {
    const unsubscribe = await observeSource(source);
    unsubscribe();
    await jest.advanceTimersByTimeAsync(SECOND_MS);
  }

  const getData = (source) => queryClient.getQueryData(getSourceQueryKey('live', source));
  return { queryClient, buildLiveQueryOptions, watchSpy, observeSource, viewSource, getData };
}

async function listRestoredSources(sources) {
  const { getData } = await startCache({});
  return sources.filter((source) => getData(source) !== undefined);
}

/** Views `productCount` products in turn, and resolves to their sources. */
async function viewProducts(productCount, fields) {
  const sources = Array.from({ length: productCount }, (_, index) => getProductSource(`p${index}`));
  const documents = Object.fromEntries(sources.map((source) => [source.document, fields]));
  const { viewSource } = await startCache(documents);
  for (const source of sources) await viewSource(source);
  return sources;
}

test('returning to a screen within a minute reuses its listener', async () => {
  const { viewSource, watchSpy } = await startCache();

  await viewSource(PRODUCT_SOURCE);
  await viewSource(PRODUCT_SOURCE);

  expect(watchSpy).toHaveBeenCalledTimes(1);
});

test('returning after a minute opens a new listener', async () => {
  const { viewSource, watchSpy } = await startCache();
  await viewSource(PRODUCT_SOURCE);

  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  await viewSource(PRODUCT_SOURCE);

  expect(watchSpy).toHaveBeenCalledTimes(2);
});

test('a copy stored before the clock was set back is still refreshed', async () => {
  const [source] = await viewProducts(1, { name: 'Lamp' });
  jest.setSystemTime(NOW - DAY_MS);
  const { viewSource, getData } = await startCache({ [source.document]: { name: 'New lamp' } });

  await viewSource(source);

  expect(getData(source).name).toBe('New lamp');
});

test('of 60 products viewed, the last 50 are stored', async () => {
  const sources = await viewProducts(60, { name: 'Lamp' });

  expect(await listRestoredSources(sources)).toEqual(sources.slice(10));
});

test('search tokens are not stored', async () => {
  const [source] = await viewProducts(1, { name: 'Lamp', searchTokens: ['l', 'la'] });

  expect((await startCache({})).getData(source)).toEqual({ id: 'p0', name: 'Lamp' });
});

test('a document too large in bytes for an Android row is not stored', async () => {
  const sources = await viewProducts(1, { description: '한'.repeat(700_000) });

  expect(await listRestoredSources(sources)).toEqual([]);
});

test('past the total size, the oldest rows are dropped', async () => {
  const sources = await viewProducts(6, { description: 'x'.repeat(900_000) });

  expect(await listRestoredSources(sources)).toEqual(sources.slice(2));
});

test('a day that left the window is dropped', async () => {
  const sources = ['2028-01-03', '2028-01-07'].map(getScheduleDaySource);
  const { viewSource, observeSource } = await startCache();

  await viewSource(sources[0]);
  await observeSource(sources[1]);

  expect(await listRestoredSources(sources)).toEqual([sources[1]]);
});

test("today's promotions start from yesterday's stored copy", async () => {
  const { viewSource } = await startCache({ 'cardDiscounts/kb': { validTo: NOW + 9 * DAY_MS } });
  await viewSource(getUnexpiredSource('cardDiscounts', NOW));
  const { queryClient, buildLiveQueryOptions } = await startCache({});

  const options = buildLiveQueryOptions(getUnexpiredSource('cardDiscounts', NOW + DAY_MS));

  expect(new QueryObserver(queryClient, options).getCurrentResult().data).toMatchObject([
    { id: 'kb' },
  ]);
});

test("today's promotions replace yesterday's", async () => {
  const sources = [NOW, NOW + DAY_MS].map((since) => getUnexpiredSource('cardDiscounts', since));
  const { viewSource, observeSource } = await startCache();

  await viewSource(sources[0]);
  await observeSource(sources[1]);

  expect(await listRestoredSources(sources)).toEqual([sources[1]]);
});

test('a cache of another format version is deleted', async () => {
  await viewProducts(1, { name: 'Lamp' });

  await startCache({}, { persister: createQueryPersister(0) });

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a corrupt cache is deleted', async () => {
  await viewProducts(1, { name: 'Lamp' });
  const [key] = await AsyncStorage.getAllKeys();
  await AsyncStorage.setItem(key, '{"queryKey":');
  const logSpies = ['error', 'warn'].map((level) =>
    jest.spyOn(console, level).mockImplementation(),
  );

  await expect(startCache({})).rejects.toThrow(SyntaxError);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  logSpies.forEach((spy) => spy.mockRestore());
});

test("sign-out leaves the schedule stored, and nothing of the shopper's", async () => {
  const sources = [
    getScheduleDaySource('2028-01-07'),
    { document: `users/${USER_ID}` },
    PRODUCT_SOURCE,
  ];
  const { queryClient, viewSource } = await startCache();
  for (const source of sources) await viewSource(source);

  removePersonalQueries(queryClient);
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  expect(await listRestoredSources(sources)).toEqual([sources[0]]);
});

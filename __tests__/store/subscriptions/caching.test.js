import { readCache, writeCache } from '../../../services/cacheStorage';
import { createSubscriptionStore, SUBSCRIPTION_KEY } from '../../support/subscriptionStore';

const CACHED_ROSTER = ['Maya'];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openCachedSubscription() {
  const store = createSubscriptionStore();
  await writeCache(store.userStorage, SUBSCRIPTION_KEY, CACHED_ROSTER);
  await store.retain();
  return store;
}

async function readCachedRoster(store) {
  await jest.advanceTimersByTimeAsync(0);
  return readCache(store.userStorage, SUBSCRIPTION_KEY);
}

test('restores cached data before the server answers', async () => {
  const store = await openCachedSubscription();

  expect(store.getEntry()).toMatchObject({ data: CACHED_ROSTER, status: 'loading' });
});

test("replaces the cache with the server's data", async () => {
  const store = await openCachedSubscription();

  store.getObserver().onData(['Maya', 'Lena']);

  expect(store.getEntry()).toMatchObject({ data: ['Maya', 'Lena'], status: 'live' });
  expect(await readCachedRoster(store)).toEqual(['Maya', 'Lena']);
});

test('stores nothing for a subscription that is not cached', async () => {
  const store = createSubscriptionStore({ isCached: false });
  await store.retain();

  store.getObserver().onData(['Maya']);

  expect(await readCachedRoster(store)).toBeUndefined();
});

test('keeps a current cache when storage is full', async () => {
  const store = await openCachedSubscription();
  jest.spyOn(store.storage, 'setItem').mockRejectedValue(new Error('database or disk is full'));

  store.getObserver().onData([...CACHED_ROSTER]);

  expect(await readCachedRoster(store)).toEqual(CACHED_ROSTER);
});

test('drops the data and the cache on permission-denied', async () => {
  const store = await openCachedSubscription();

  store.getObserver().onError({ code: 'permission-denied' });

  expect(store.getEntry().data).toBeUndefined();
  expect(await readCachedRoster(store)).toBeUndefined();
});

test('caches the same data again when access returns', async () => {
  const store = await openCachedSubscription();
  store.getObserver().onError({ code: 'permission-denied' });
  await jest.advanceTimersByTimeAsync(1000);

  store.getObserver().onData([...CACHED_ROSTER]);

  expect(await readCachedRoster(store)).toEqual(CACHED_ROSTER);
});

test('keeps the data and the cache on any other error', async () => {
  const store = await openCachedSubscription();

  store.getObserver().onError({ code: 'resource-exhausted' });

  expect(store.getEntry()).toMatchObject({ data: CACHED_ROSTER, status: 'error' });
  expect(await readCachedRoster(store)).toEqual(CACHED_ROSTER);
});

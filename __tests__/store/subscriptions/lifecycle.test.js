import {
  closeAllSubscriptions,
  retainSubscription,
  retrySubscription,
} from '../../../store/subscriptions/subscriptionThunks';
import { createSubscriptionStore, SUBSCRIPTION_KEY } from '../../support/subscriptionStore';

jest.mock('../../../services/sessions/syncConnection');

const LISTENER_ERROR = { code: 'resource-exhausted' };

let store;

beforeEach(() => {
  jest.useFakeTimers();
  store = createSubscriptionStore();
});
afterEach(() => jest.useRealTimers());

/** Fails the listener, and returns the time until it subscribes again. */
function measureRetryDelay() {
  const failedAt = Date.now();
  store.getObserver().onError(LISTENER_ERROR);
  store.subscribe.mockClear();
  jest.advanceTimersToNextTimer();
  expect(store.subscribe).toHaveBeenCalledTimes(1);
  return Date.now() - failedAt;
}

describe('backoff', () => {
  test('doubles the delay after each error, up to a minute', async () => {
    await store.retain();

    const delays = Array.from({ length: 8 }, measureRetryDelay);

    expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
  });

  test('resets the delay when data arrives', async () => {
    await store.retain();
    measureRetryDelay();
    measureRetryDelay();

    store.getObserver().onData([]);

    expect(measureRetryDelay()).toBe(1000);
  });

  test('Retry starts loading without waiting for the delay', async () => {
    await store.retain();
    store.getObserver().onError(LISTENER_ERROR);

    store.dispatch(retrySubscription(SUBSCRIPTION_KEY));

    expect(store.subscribe).toHaveBeenCalledTimes(2);
    expect(store.getEntry().status).toBe('loading');
  });
});

describe('connection status', () => {
  test('is offline when the listener never answers', async () => {
    await store.retain();

    jest.advanceTimersByTime(12_000);

    expect(store.getEntry().status).toBe('offline');
  });

  test('keeps loading while another listener receives data', async () => {
    await store.retain();
    const subscribe = (context, observer) => observer.onData([]);
    store.dispatch(retainSubscription({ key: 'events', isCached: false, subscribe }));

    jest.advanceTimersByTime(12_000);

    expect(store.getEntry().status).toBe('loading');
  });

  test('stays live through a brief stale snapshot', async () => {
    await store.retain();
    store.getObserver().onData([]);

    store.getObserver().onStale();
    jest.advanceTimersByTime(1999);

    expect(store.getEntry().status).toBe('live');
  });

  test('stays live while no data changes', async () => {
    await store.retain();
    store.getObserver().onData([]);

    jest.runAllTimers();

    expect(store.getEntry().status).toBe('live');
  });
});

describe('sharing', () => {
  test('opens one listener for two subscribers', async () => {
    await store.retain();
    await store.retain();

    expect(store.subscribe).toHaveBeenCalledTimes(1);
  });

  test('stays open while one subscriber remains', async () => {
    const release = await store.retain();
    await store.retain();

    release();
    jest.runAllTimers();

    expect(store.unsubscribe).not.toHaveBeenCalled();
  });

  test('closes 5 seconds after the last release', async () => {
    const release = await store.retain();

    release();
    jest.advanceTimersByTime(5000);

    expect(store.unsubscribe).toHaveBeenCalledTimes(1);
    expect(store.getEntry()).toBeUndefined();
  });

  test('reuses the listener for a subscriber that arrives within 5 seconds', async () => {
    const release = await store.retain();
    release();
    jest.advanceTimersByTime(4999);

    await store.retain();
    jest.runAllTimers();

    expect(store.subscribe).toHaveBeenCalledTimes(1);
    expect(store.unsubscribe).not.toHaveBeenCalled();
  });
});

describe('closing', () => {
  test('cancels a scheduled retry', async () => {
    await store.retain();
    store.getObserver().onError(LISTENER_ERROR);

    store.dispatch(closeAllSubscriptions());
    jest.runAllTimers();

    expect(store.subscribe).toHaveBeenCalledTimes(1);
  });

  test('starts no listener when the cache is still being read', async () => {
    const opening = store.retain();

    store.dispatch(closeAllSubscriptions());
    await opening;

    expect(store.subscribe).not.toHaveBeenCalled();
  });
});

import { createUserStorage } from '../../services/userStorage';
import { createUserStore } from '../../store/createUserStore';
import { retainSubscription } from '../../store/subscriptions/subscriptionThunks';
import { createMemoryStorage } from './fakes/storage';
import { createFakeClock } from './fakes/system';

const USER_ID = 'user-1';
export const SUBSCRIPTION_KEY = 'roster';

/** The real store with one subscription, whose observer the test calls. It needs Jest's fake timers. */
export function createSubscriptionStore({ isCached = true, isBatched } = {}) {
  const storage = createMemoryStorage();
  const store = createUserStore({ storage, clock: createFakeClock(), firebase: {} }, USER_ID);
  const unsubscribe = jest.fn();
  const subscribe = jest.fn(() => unsubscribe);

  return {
    storage,
    userStorage: createUserStorage(storage, USER_ID),
    dispatch: store.dispatch,
    subscribeToStore: store.subscribe,
    subscribe,
    unsubscribe,
    getObserver: () => subscribe.mock.lastCall[1],
    getEntry: () => store.getState().subscriptions[SUBSCRIPTION_KEY],

    /** Resolves to the release function, once the cache has been read. */
    async retain() {
      const subscription = { key: SUBSCRIPTION_KEY, isCached, isBatched, subscribe };
      const release = store.dispatch(retainSubscription(subscription));
      await jest.advanceTimersByTimeAsync(0);
      return release;
    },
  };
}

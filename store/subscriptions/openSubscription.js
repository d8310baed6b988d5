import { readCache, removeCache, writeCache } from '../../services/cacheStorage';
import { calculateBackoffDelay } from '../../utils/backoff';
import {
  subscriptionClosed,
  subscriptionDisconnected,
  subscriptionFailed,
  subscriptionOpened,
  subscriptionUpdated,
} from './subscriptionsSlice';

// A connected listener also reports stale snapshots briefly, while it catches up with the server.
const STALE_TIMEOUT_MS = 2000;

/**
 * Mirrors one Firestore listener into the store, and re-subscribes with backoff after an error.
 * The thunk returns `{ retry, close }`.
 *
 * subscription has these fields:
 * - key: identifies the query and its arguments, such as `roster:${teamId}`
 * - isCached: whether the data is stored on the device for offline launches
 * - subscribe({ firestore, userId }, observer): starts the listener, returns an unsubscribe function
 */
export function openSubscription({ key, isCached, subscribe }) {
  return (dispatch, getState, { firebase, userId, userStorage }) => {
    let unsubscribe = null;
    let timeoutId = null;
    let failureCount = 0;
    let isClosed = false;

    function scheduleTimeout(callback, delayMs) {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(callback, delayMs);
    }

    const observer = {
      onData(data) {
        clearTimeout(timeoutId);
        failureCount = 0;
        dispatch(subscriptionUpdated({ key, data }));
        if (isCached) writeCache(userStorage, key, data);
      },
      onStale() {
        scheduleTimeout(() => dispatch(subscriptionDisconnected({ key })), STALE_TIMEOUT_MS);
      },
      onError(error) {
        failureCount += 1;
        scheduleTimeout(startListener, calculateBackoffDelay(failureCount));
        dispatch(subscriptionFailed({ key, errorCode: error.code }));
        if (isCached && error.code === 'permission-denied') removeCache(userStorage, key);
      },
    };

    function stopListener() {
      clearTimeout(timeoutId);
      unsubscribe?.();
    }

    function startListener() {
      stopListener();
      unsubscribe = subscribe({ firestore: firebase.firestore, userId }, observer);
    }

    async function restoreAndListen() {
      const cachedData = isCached ? await readCache(userStorage, key) : undefined;
      if (isClosed) return;
      dispatch(subscriptionOpened({ key, cachedData }));
      startListener();
    }

    restoreAndListen();

    return {
      retry() {
        if (failureCount > 0) startListener();
      },
      close() {
        isClosed = true;
        stopListener();
        dispatch(subscriptionClosed({ key }));
      },
    };
  };
}

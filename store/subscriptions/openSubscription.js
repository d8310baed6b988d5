import { SHOULD_AUTOBATCH } from '@reduxjs/toolkit';

import { readCache, removeCache, writeCache } from '../../services/cacheStorage';
import { calculateBackoffDelay } from '../../utils/backoff';
import { reconnectIfOnline, STALL_TIMEOUT_MS } from '../stalledRequests';
import {
  subscriptionClosed,
  subscriptionDisconnected,
  subscriptionFailed,
  subscriptionOpened,
  subscriptionRetried,
  subscriptionUpdated,
  subscriptionWriteConfirmed,
} from './subscriptionsSlice';

// A connected listener also reports stale snapshots briefly, while it catches up with the server.
const STALE_TIMEOUT_MS = 2000;
// Firestore reports nothing until Firebase Auth has started, which takes 60 s on a silent network.
const FIRST_SNAPSHOT_TIMEOUT_MS = 12_000;

/**
 * Mirrors one Firestore listener into the store, and re-subscribes with backoff after an error.
 * The thunk returns `{ applyConfirmedWrite, retry, close }`.
 *
 * subscription has these fields:
 * - key: identifies the query and its arguments, such as `roster:${teamId}`
 * - isCached: whether the data is stored on the device for offline launches
 * - keepsStaleCache: whether the stored data stays when newer data cannot be stored
 * - isBatched: whether its changes may wait for the next frame, for a screen that opens many
 * - subscribe({ firestore, userId }, observer): starts the listener, returns an unsubscribe function
 */
export function openSubscription({ key, isCached, keepsStaleCache, isBatched = false, subscribe }) {
  return (dispatch, getState, { firebase, userId, userStorage, subscriptionActivity }) => {
    let unsubscribe = null;
    let timeoutId = null;
    let failureCount = 0;
    let isClosed = false;
    let cachedJson;

    function dispatchChange(action) {
      dispatch({ ...action, meta: { [SHOULD_AUTOBATCH]: isBatched } });
    }

    function scheduleTimeout(callback, delayMs) {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(callback, delayMs);
    }

    // Unchanged data is not written again: on full storage, that would discard a valid cache.
    function updateCache(data) {
      if (!isCached) return;
      const json = JSON.stringify(data);
      if (json === cachedJson) return;
      cachedJson = json;
      writeCache(userStorage, key, data, { keepsStaleCache });
    }

    function discardCache() {
      cachedJson = undefined;
      if (isCached) removeCache(userStorage, key);
    }

    function reportDisconnection() {
      dispatchChange(subscriptionDisconnected({ key }));
    }

    function handleStall() {
      reportDisconnection();
      scheduleTimeout(() => dispatch(reconnectIfOnline()), STALL_TIMEOUT_MS);
    }

    // While other listeners receive snapshots, this one is only waiting for its turn.
    function waitForFirstSnapshot() {
      const { snapshotCount } = subscriptionActivity;
      scheduleTimeout(() => {
        if (subscriptionActivity.snapshotCount > snapshotCount) waitForFirstSnapshot();
        else handleStall();
      }, FIRST_SNAPSHOT_TIMEOUT_MS);
    }

    const observer = {
      onData(data) {
        clearTimeout(timeoutId);
        failureCount = 0;
        subscriptionActivity.snapshotCount += 1;
        dispatchChange(subscriptionUpdated({ key, data }));
        updateCache(data);
      },
      onStale() {
        scheduleTimeout(reportDisconnection, STALE_TIMEOUT_MS);
      },
      onError(error) {
        failureCount += 1;
        scheduleTimeout(startListener, calculateBackoffDelay(failureCount));
        dispatchChange(subscriptionFailed({ key, errorCode: error.code }));
        if (error.code === 'permission-denied') discardCache();
      },
    };

    function stopListener() {
      clearTimeout(timeoutId);
      unsubscribe?.();
    }

    function startListener() {
      stopListener();
      waitForFirstSnapshot();
      unsubscribe = subscribe({ firestore: firebase.firestore, userId }, observer);
    }

    async function restoreAndListen() {
      const cachedData = isCached ? await readCache(userStorage, key) : undefined;
      if (isClosed) return;
      cachedJson = JSON.stringify(cachedData);
      dispatchChange(subscriptionOpened({ key, cachedData }));
      startListener();
    }

    restoreAndListen();

    return {
      applyConfirmedWrite(data) {
        dispatchChange(subscriptionWriteConfirmed({ key, data }));
        updateCache(data);
      },
      retry() {
        if (failureCount === 0) return;
        dispatchChange(subscriptionRetried({ key }));
        startListener();
      },
      close() {
        isClosed = true;
        stopListener();
        dispatchChange(subscriptionClosed({ key }));
      },
    };
  };
}

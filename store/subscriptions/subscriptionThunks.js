import { openSubscription } from './openSubscription';

// A subscription outlives its last user briefly, so that moving between screens does not read
// its documents again.
const IDLE_TIMEOUT_MS = 5000;

/** Opens subscription, or shares the open one with the same key. The thunk returns a release function. */
export function retainSubscription(subscription) {
  return (dispatch, getState, { openSubscriptions }) => {
    const { key } = subscription;
    if (!openSubscriptions.has(key)) {
      const handle = dispatch(openSubscription(subscription));
      openSubscriptions.set(key, { handle, referenceCount: 0, idleTimeoutId: null });
    }

    const entry = openSubscriptions.get(key);
    entry.referenceCount += 1;
    clearTimeout(entry.idleTimeoutId);

    return () => {
      entry.referenceCount -= 1;
      if (entry.referenceCount === 0 && openSubscriptions.get(key) === entry) {
        entry.idleTimeoutId = setTimeout(() => dispatch(closeSubscription(key)), IDLE_TIMEOUT_MS);
      }
    };
  };
}

/** Shows data that the server has accepted, without waiting for a listener that may be reconnecting. */
export function applyConfirmedWrite({ key }, data) {
  return (dispatch, getState, { openSubscriptions }) =>
    openSubscriptions.get(key)?.handle.applyConfirmedWrite(data);
}

export function retrySubscription(key) {
  return (dispatch, getState, { openSubscriptions }) => openSubscriptions.get(key)?.handle.retry();
}

function closeSubscription(key) {
  return (dispatch, getState, { openSubscriptions }) => {
    const { handle, idleTimeoutId } = openSubscriptions.get(key);
    openSubscriptions.delete(key);
    clearTimeout(idleTimeoutId);
    handle.close();
  };
}

export function closeAllSubscriptions() {
  return (dispatch, getState, { openSubscriptions }) => {
    for (const key of [...openSubscriptions.keys()]) dispatch(closeSubscription(key));
  };
}

/** Follows real time until set() stops it at a given time. advance() works in both states. */
export function createFakeClock() {
  let fixedTime = null;
  let offsetMs = 0;

  return {
    now: () => (fixedTime ?? Date.now()) + offsetMs,
    set(time) {
      fixedTime = new Date(time).getTime();
      offsetMs = 0;
    },
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
}

export function createFakeNetwork() {
  const listeners = new Set();
  const network = {
    isConnected: true,
    subscribe(listener) {
      listeners.add(listener);
      listener(network.isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(isConnected) {
      network.isConnected = isConnected;
      [...listeners].forEach((listener) => listener(isConnected));
    },
  };
  return network;
}

export function createFakeAppState() {
  const subscriptions = new Set();
  const appState = {
    currentState: 'active',
    addEventListener(eventName, listener) {
      const subscription = { listener, remove: () => subscriptions.delete(subscription) };
      if (eventName === 'change') subscriptions.add(subscription);
      return subscription;
    },
    setState(state) {
      appState.currentState = state;
      [...subscriptions].forEach(({ listener }) => listener(state));
    },
  };
  return appState;
}

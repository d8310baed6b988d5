import { useSyncExternalStore } from 'react';

/**
 * Lets a stand-in show a sheet from an async function, as a native module does.
 * open(request) resolves to the result that the sheet passes to close. useRequest returns the
 * request while the prompt is open, otherwise null.
 */
export function createPrompt() {
  const listeners = new Set();
  let pending = null;

  function setPending(value) {
    pending = value;
    listeners.forEach((listener) => listener());
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    open: (request = {}) => new Promise((resolve) => setPending({ request, resolve })),
    close(result) {
      pending?.resolve(result);
      setPending(null);
    },
    useRequest: () => useSyncExternalStore(subscribe, () => pending?.request ?? null),
  };
}

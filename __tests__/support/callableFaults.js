import { testTeardown } from './teardown';

/**
 * Passes the next request for the callable functionName to handleRequest(sendRequest), whose
 * result becomes the response. The Functions SDK calls the global fetch for each request.
 */
function interceptNextCall(functionName, handleRequest) {
  const originalFetch = globalThis.fetch;
  function restoreFetch() {
    globalThis.fetch = originalFetch;
  }
  testTeardown.addCallback(restoreFetch);

  globalThis.fetch = (url, options) => {
    const sendRequest = () => originalFetch(url, options);
    if (!String(url).endsWith(`/${functionName}`)) return sendRequest();
    restoreFetch();
    return handleRequest(sendRequest);
  };
}

/** The next call of functionName fails before it reaches the server. */
export function dropNextRequest(functionName) {
  interceptNextCall(functionName, () => Promise.reject(new TypeError('Network request failed')));
}

/** The server handles the next call of functionName, but the app sees a network failure. */
export function dropNextResponse(functionName) {
  interceptNextCall(functionName, async (sendRequest) => {
    await sendRequest();
    throw new TypeError('Network request failed');
  });
}

/** Resolves, once the server has answered the next call, to a function that delivers the response. */
export function delayNextResponse(functionName) {
  return new Promise((resolveDelivery) => {
    interceptNextCall(functionName, async (sendRequest) => {
      const response = await sendRequest();
      return new Promise((resolveResponse) => resolveDelivery(() => resolveResponse(response)));
    });
  });
}

import { testTeardown } from './teardown';

/**
 * Lets skipCount requests for the callable functionName through, then passes one to
 * handleRequest(sendRequest), whose result becomes the response. The Functions SDK calls the global
 * fetch for each request.
 */
function interceptNextCall(functionName, handleRequest, { skipCount = 0 } = {}) {
  let callCount = 0;
  const originalFetch = globalThis.fetch;
  function restoreFetch() {
    globalThis.fetch = originalFetch;
  }
  testTeardown.addCallback(restoreFetch);

  globalThis.fetch = (url, options) => {
    const sendRequest = () => originalFetch(url, options);
    if (!String(url).endsWith(`/${functionName}`)) return sendRequest();
    callCount += 1;
    if (callCount <= skipCount) return sendRequest();
    restoreFetch();
    return handleRequest(sendRequest);
  };
}

function rejectWithNetworkError() {
  return Promise.reject(new TypeError('Network request failed'));
}

/** The next call of functionName, after options.skipCount, fails before it reaches the server. */
export function dropNextRequest(functionName, options) {
  interceptNextCall(functionName, rejectWithNetworkError, options);
}

/** Like dropNextRequest, but the server handles the call before the app sees the failure. */
export function dropNextResponse(functionName, options) {
  const dropResponse = (sendRequest) => sendRequest().then(rejectWithNetworkError);
  interceptNextCall(functionName, dropResponse, options);
}

/** The next call of functionName fails in the app. Returns a function that delivers it to the server. */
export function delayNextRequest(functionName) {
  let sendDelayedRequest;
  interceptNextCall(functionName, (sendRequest) => {
    sendDelayedRequest = sendRequest;
    return rejectWithNetworkError();
  });
  return async function deliverRequest() {
    const { ok, status } = await sendDelayedRequest();
    if (!ok) throw new Error(`The delayed ${functionName} request returned HTTP ${status}`);
  };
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

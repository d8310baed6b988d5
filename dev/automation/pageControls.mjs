// Playwright serializes these functions and runs them in the page, so they cannot use imports.

/** Defines window.controls through the hook in dev/browser/dependencies.js. */
export function installPageControls() {
  const readFaults = () => JSON.parse(sessionStorage.getItem('deviceFaults')) ?? {};

  window.onDependenciesCreated = ({ dependencies, signIn }) => {
    const { clock, network, storage } = dependencies;
    window.controls = { signIn };

    clock.now = () => Date.now() + (readFaults().clockOffsetMs ?? 0);

    const subscribeToNetwork = network.subscribe;
    network.subscribe = (listener) =>
      subscribeToNetwork((isConnected) => {
        listener(isConnected);
        window.isAppOnline = isConnected;
      });

    for (const methodName of ['setItem', 'multiSet']) {
      const write = storage[methodName];
      storage[methodName] = async (...writeArguments) => {
        if (readFaults().isStorageFull) throw new Error('database or disk is full');
        return write(...writeArguments);
      };
    }

    // Components read these dependencies while they render.
    for (const name of ['clock', 'haptics']) {
      const dependency = dependencies[name];
      Object.defineProperty(dependencies, name, {
        get() {
          if (readFaults().isRenderFailing) throw new Error('Injected render error');
          return dependency;
        },
      });
    }
  };

  // requestFaults.mjs makes the rules deny a read. This reports the denial (gRPC status 7) as
  // resource-exhausted (8), because the app treats permission-denied as a loss of access.
  const fetchFromNetwork = window.fetch;
  window.fetch = async (...fetchArguments) => {
    const response = await fetchFromNetwork(...fetchArguments);
    if (!response.url.includes('/Listen/channel')) return response;

    const replaceStatusCode = new TransformStream({
      transform: (text, controller) =>
        controller.enqueue(
          readFaults().areReadsFailing ? text.replaceAll(/(?<="code":\s*)7/g, '8') : text,
        ),
    });
    const body = response.body
      .pipeThrough(new TextDecoderStream())
      .pipeThrough(replaceStatusCode)
      .pipeThrough(new TextEncoderStream());
    return new Response(body, response);
  };
}

export function storeDeviceFaults(deviceFaults) {
  sessionStorage.setItem('deviceFaults', JSON.stringify(deviceFaults));
}

/** react-native-web derives AppState from the document's visibility. */
export function setVisibilityState(value) {
  Object.defineProperty(document, 'visibilityState', { value, configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Resolves once the DOM has not changed for idleMs, or after timeoutMs if it keeps changing. */
export function waitForIdleDom({ idleMs, timeoutMs }) {
  return new Promise((resolve) => {
    let idleTimeoutId = setTimeout(finish, idleMs);
    const observer = new MutationObserver(() => {
      clearTimeout(idleTimeoutId);
      idleTimeoutId = setTimeout(finish, idleMs);
    });
    function finish() {
      observer.disconnect();
      resolve();
    }
    setTimeout(finish, timeoutMs);
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
  });
}

function createTeardown() {
  const callbacks = [];
  return {
    addCallback: (callback) => callbacks.push(callback),
    async runCallbacks() {
      await Promise.all(callbacks.splice(0).map((callback) => callback()));
    },
  };
}

/** Its callbacks run after the current test. */
export const testTeardown = createTeardown();

/** Its callbacks run after the last test of the current file. */
export const fileTeardown = createTeardown();

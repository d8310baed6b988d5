import { setTimeout as sleep } from 'node:timers/promises';

export const WAIT_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 50;

/**
 * Polls check until it neither throws nor returns false or null, and resolves to its result.
 * check can be async, and can be a predicate, a lookup or a block of assertions.
 */
export async function waitUntil(check, { timeoutMs = WAIT_TIMEOUT_MS } = {}) {
  const deadline = Date.now() + timeoutMs;
  let lastError = new Error(`check still returned false or null after ${timeoutMs} ms`);

  do {
    try {
      const result = await check();
      if (result !== false && result !== null) return result;
    } catch (error) {
      lastError = error;
    }
    await sleep(POLL_INTERVAL_MS);
  } while (Date.now() < deadline);

  throw lastError;
}

const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Returns the delay before the next retry, which doubles with each consecutive failure. */
export function calculateBackoffDelay(failureCount) {
  return Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}

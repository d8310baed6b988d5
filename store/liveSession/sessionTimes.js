import { MINUTE_MS } from '../../utils/dates';

const IDLE_TIMEOUT_MS = 30 * MINUTE_MS;

export function isIdle(lastActivityTime, now) {
  return now - lastActivityTime > IDLE_TIMEOUT_MS;
}

/** A session that stayed empty past the idle timeout starts at its first entry. */
export function calculateStartTime(openedAt, firstLoggedAt) {
  return isIdle(openedAt, firstLoggedAt) ? firstLoggedAt : Math.min(openedAt, firstLoggedAt);
}

/** Entry times never decrease, even when the clock is set back. */
export function calculateEntryTime(lastEntry, now) {
  return Math.max(lastEntry?.loggedAt ?? now, now);
}

export function calculateEndTime(lastLoggedAt, now) {
  return isIdle(lastLoggedAt, now) ? lastLoggedAt : Math.max(lastLoggedAt, now);
}

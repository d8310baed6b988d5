import { calculateFieldGoalPercentage } from '../functions/domain/totals.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from './dates';

export const NO_VALUE = '—';

const countFormatter = new Intl.NumberFormat('en-US');

export function formatCount(count) {
  return countFormatter.format(count);
}

/** Formats a count with a regular noun: "1 drill", "1,500 shots". */
export function formatQuantity(count, noun) {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats the FG% of totals as "66.7%", or as a dash when attempts is 0. */
export function formatPercentage(totals) {
  const percentage = calculateFieldGoalPercentage(totals);
  return percentage === null ? NO_VALUE : `${percentage.toFixed(1)}%`;
}

export function formatTotals({ makes, attempts }) {
  return `${makes}/${attempts}`;
}

/** Formats totals for a screen reader: "7 of 14, 50.0%". */
export function describeTotals(totals) {
  if (totals.attempts === 0) return 'no shots';
  return `${totals.makes} of ${totals.attempts}, ${formatPercentage(totals)}`;
}

/** Formats durationMs as "24 min" or "1 h 5 min". */
export function formatDuration(durationMs) {
  const minuteCount = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (durationMs < MINUTE_MS) return '<1 min';
  if (durationMs < HOUR_MS) return `${minuteCount} min`;
  return `${Math.floor(durationMs / HOUR_MS)} h ${minuteCount} min`;
}

/** Formats durationMs as "08:42" or "1:08:42". A negative duration is shown as zero. */
export function formatElapsedTime(durationMs) {
  const secondCount = Math.max(0, Math.floor(durationMs / SECOND_MS));
  const hourCount = Math.floor(secondCount / 3600);
  const minutesAndSeconds = [Math.floor(secondCount / 60) % 60, secondCount % 60]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
  return hourCount > 0 ? `${hourCount}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** Returns the first code point of each of name's first two words, in upper case. */
export function getInitials(name) {
  return name
    .split(' ', 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function getSessionTitle(session) {
  return session.workout?.name ?? 'Free session';
}

export const compareNames = new Intl.Collator('en-US').compare;

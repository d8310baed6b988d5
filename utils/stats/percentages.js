import { calculateFieldGoalPercentage } from '../../functions/domain/totals.js';

/** Returns first - second in percentage points, rounded to 1 decimal. */
export function subtractPercentages(first, second) {
  return Math.round((first - second) * 10) / 10;
}

/** Returns the FG% of toTotals minus that of fromTotals. Both must have attempts. */
export function calculatePercentageChange(fromTotals, toTotals) {
  return subtractPercentages(
    calculateFieldGoalPercentage(toTotals),
    calculateFieldGoalPercentage(fromTotals),
  );
}

/** Formats a difference in percentage points as "+2.4", "−0.3" or "0.0". */
export function formatDifference(difference) {
  if (difference === 0) return '0.0';
  return `${difference > 0 ? '+' : '−'}${Math.abs(difference).toFixed(1)}`;
}

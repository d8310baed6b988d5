import { HEAT_COLORS } from '../constants/theme';
import { calculateFieldGoalPercentage } from '../functions/domain/totals.js';

export const MIN_SAMPLE_ATTEMPTS = 5;

const HEAT_BAND_THRESHOLDS = [30, 40, 50, 60];
export const HEAT_BAND_LABELS = ['under 30', '30–40', '40–50', '50–60', '60+'];

/** Returns the item of HEAT_COLORS for value. thresholds are the lower bounds of the four upper bands. */
export function getBandColor(value, thresholds) {
  return HEAT_COLORS[thresholds.filter((threshold) => value >= threshold).length];
}

export function getHeatColor(totals) {
  return getBandColor(calculateFieldGoalPercentage(totals), HEAT_BAND_THRESHOLDS);
}

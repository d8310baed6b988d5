import { calculateFieldGoalPercentage } from '../../functions/domain/totals.js';
import { getBandColor } from '../heatScale';
import { subtractPercentages } from './percentages';

// NBA 2024-25 in-game FG%, computed from stats.nba.com shot logs. Free throws are approximate.
const PRO_AVERAGES = [
  { zoneIds: [1], percentage: 66.4 },
  { zoneIds: [2], percentage: 44.4 },
  { zoneIds: [3, 4, 5, 6, 7], percentage: 41.7 },
  { zoneIds: [8], percentage: 78 },
  { zoneIds: [9, 13], percentage: 38.8 },
  { zoneIds: [10, 11, 12], percentage: 35.3 },
  { zoneIds: [14], percentage: 32.2 },
];

export const PRO_AVERAGES_CREDIT =
  'NBA 2024–25 in-game averages, from stats.nba.com shot logs. Free throws use an approximate 78%.';

const PRO_BAND_THRESHOLDS = [-10, -3, 3, 10];
export const PRO_BAND_LABELS = ['under −10', '−10 to −3', 'even', '+3 to +10', '+10 up'];

export function getProPercentage(zoneId) {
  return PRO_AVERAGES.find(({ zoneIds }) => zoneIds.includes(zoneId)).percentage;
}

/** Returns the FG% of totals minus the NBA average of zoneId. totals.attempts must not be 0. */
export function calculateProDifference(zoneId, totals) {
  return subtractPercentages(calculateFieldGoalPercentage(totals), getProPercentage(zoneId));
}

export function getProDifferenceColor(difference) {
  return getBandColor(difference, PRO_BAND_THRESHOLDS);
}

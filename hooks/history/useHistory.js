import { useSelector } from 'react-redux';

import { selectDailyAttempts, selectSessionsByMonth } from '../../store/stats/statsSelectors';

/** Returns every session grouped by month, and this week's attempts by day. */
export function useHistory() {
  return { months: useSelector(selectSessionsByMonth), days: useSelector(selectDailyAttempts) };
}

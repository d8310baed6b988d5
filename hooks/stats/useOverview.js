import { useSelector } from 'react-redux';

import {
  selectFilteredTotals,
  selectRecentSessions,
  selectWeekChange,
} from '../../store/stats/statsSelectors';
import { ALL_TIME_FILTER } from '../../utils/stats/filters';

/** Returns Home's figures: `{ totals, zoneTotals, weekChange, recentSessions }`. */
export function useOverview() {
  return {
    ...useSelector((state) => selectFilteredTotals(state, ALL_TIME_FILTER)),
    weekChange: useSelector(selectWeekChange),
    recentSessions: useSelector(selectRecentSessions),
  };
}

import { useSelector } from 'react-redux';

import {
  selectFilteredTotals,
  selectHasFinishedSessions,
  selectWeeklyTotals,
} from '../../store/stats/statsSelectors';

/**
 * Returns `{ totals, zoneTotals, weeks, hasFinishedSessions }` under filter. With zoneId, weeks
 * counts that zone only. hasFinishedSessions ignores filter.
 */
export function useFilteredStats(filter, zoneId) {
  return {
    ...useSelector((state) => selectFilteredTotals(state, filter)),
    weeks: useSelector((state) => selectWeeklyTotals(state, filter, zoneId)),
    hasFinishedSessions: useSelector(selectHasFinishedSessions),
  };
}

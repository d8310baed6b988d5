import { useMemo } from 'react';

import { sumZoneTotals } from '../../functions/domain/totals.js';
import { filterSessionsByPeriod, getPeriodRange } from '../../utils/stats/periods';
import { useToday } from '../useToday';
import { useReadableSessions } from './useReadableSessions';

/** Returns `{ zoneTotals, status, retry }` for player in period. zoneTotals is undefined until known. */
export function usePlayerZoneTotals(player, period) {
  const today = useToday();
  const { sessions, status, retry } = useReadableSessions(player, getPeriodRange(period, today));

  const zoneTotals = useMemo(() => {
    if (!sessions) return undefined;
    const periodSessions = filterSessionsByPeriod(sessions, period, today);
    return sumZoneTotals(periodSessions);
  }, [period, sessions, today]);
  return { zoneTotals, status, retry };
}

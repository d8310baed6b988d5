import { useMemo } from 'react';

import { createPlayerSessionSubscriptions } from '../../store/teams/teamSubscriptions';
import { getPeriodStartTime } from '../../utils/dates';
import { filterSessionsByPeriod } from '../../utils/stats/periods';
import { useSubscriptions } from '../useSubscription';
import { useToday } from '../useToday';

/**
 * Returns `{ sessions, status, retry }` with the finished sessions of players (memberships) in period
 * that their coach may read. sessions is undefined until players and all their sessions are known.
 */
export function useReadableSessions(players, period) {
  const today = useToday();
  const startTime = period.dayCount === null ? 0 : getPeriodStartTime(today, period.dayCount);
  const { dataList, status, retry } = useSubscriptions(
    (players ?? []).flatMap((player) => createPlayerSessionSubscriptions(player, startTime)),
  );
  const isLoaded = players !== undefined && !dataList.includes(undefined);

  const sessions = useMemo(
    () => (isLoaded ? filterSessionsByPeriod(dataList.flat(), period, today) : undefined),
    [dataList, isLoaded, period, today],
  );
  return { sessions, status, retry };
}

import { useMemo } from 'react';

import { createPlayerSessionSubscriptions } from '../../store/teams/teamSubscriptions';
import { useSubscriptions } from '../useSubscription';

/**
 * Returns `{ sessions, status, retry }` with the finished sessions of player (a membership) in range
 * that their coach may read, newest first. sessions is undefined until known, and without player.
 */
export function useReadableSessions(player, range) {
  const { dataList, status, retry } = useSubscriptions(
    player ? createPlayerSessionSubscriptions(player, range) : [],
  );

  const sessions = useMemo(() => {
    if (dataList.length === 0 || dataList.includes(undefined)) return undefined;
    return dataList.flat().sort((first, second) => second.startedAt - first.startedAt);
  }, [dataList]);
  return { sessions, status, retry };
}

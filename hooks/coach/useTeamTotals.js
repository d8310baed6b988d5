import { EMPTY_TOTALS, sumTotalsByKey } from '../../functions/domain/totals.js';
import { createPlayerSessionSubscriptions } from '../../store/teams/teamSubscriptions';
import { filterSessionsByPeriod, getPeriodRange } from '../../utils/stats/periods';
import { useRoster } from '../teams/useRoster';
import { combineResults, useSubscriptions } from '../useSubscription';
import { useToday } from '../useToday';

function sumTotalsByPlayer(players, sessions) {
  const sums = sumTotalsByKey(sessions.map((session) => ({ [session.userId]: session })));
  return Object.fromEntries(players.map(({ userId }) => [userId, sums[userId] ?? EMPTY_TOTALS]));
}

/**
 * Returns `{ players, sessions, totalsByPlayerId, status, retry }` for a coached team over period.
 * Only the sessions of the first maxPlayerCount players are read.
 * totalsByPlayerId has each player whose sessions are known. sessions is undefined until all are.
 */
export function useTeamTotals(teamId, period, maxPlayerCount = Infinity) {
  const today = useToday();
  const { players, ...roster } = useRoster(teamId);
  const watchedPlayers = players?.slice(0, maxPlayerCount) ?? [];
  const range = getPeriodRange(period, today);
  const subscriptions = watchedPlayers.flatMap((player) =>
    createPlayerSessionSubscriptions(player, range),
  );
  const { dataList, ...readable } = useSubscriptions(subscriptions);

  const sessions = filterSessionsByPeriod(dataList.filter(Boolean).flat(), period, today);
  const pendingPlayerIds = new Set(
    subscriptions.filter((_, index) => !dataList[index]).map(({ playerId }) => playerId),
  );
  const knownPlayers = watchedPlayers.filter(({ userId }) => !pendingPlayerIds.has(userId));

  return {
    players,
    sessions: knownPlayers.length === players?.length ? sessions : undefined,
    totalsByPlayerId: sumTotalsByPlayer(knownPlayers, sessions),
    ...combineResults([roster, readable]),
  };
}

import { useMemo } from 'react';

import { sumTotalsByKey } from '../../functions/domain/totals.js';
import { useRoster } from '../useRoster';
import { combineResults } from '../useSubscription';
import { useReadableSessions } from './useReadableSessions';

/**
 * Returns `{ players, sessions, totalsByPlayerId, status, retry }` for a coached team over period.
 * Each of the first three is undefined until known. A player with no shots has no totals.
 */
export function useTeamTotals(teamId, period) {
  const roster = useRoster(teamId);
  const readable = useReadableSessions(roster.players, period);
  const { sessions } = readable;

  const totalsByPlayerId = useMemo(
    () => sessions && sumTotalsByKey(sessions.map((session) => ({ [session.userId]: session }))),
    [sessions],
  );
  return {
    players: roster.players,
    sessions,
    totalsByPlayerId,
    ...combineResults([roster, readable]),
  };
}

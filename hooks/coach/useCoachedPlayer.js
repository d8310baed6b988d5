import { useRoster } from '../teams/useRoster';
import { combineResults } from '../useSubscription';
import { useCoachedTeam } from './useCoachedTeam';
import { useReadableSessions } from './useReadableSessions';

// More than Player Detail lists, because unfinished sessions count toward maxCount too.
const RECENT_RANGE = { maxCount: 15 };

/**
 * Returns `{ player, recentSessions, missingSubject, status, retry }`. player is a membership.
 * missingSubject is 'team' or 'player' once that has disappeared, otherwise null.
 */
export function useCoachedPlayer(teamId, playerId) {
  const { isTeamDeleted } = useCoachedTeam(teamId);
  const roster = useRoster(teamId);
  const player = roster.players?.find(({ userId }) => userId === playerId);
  const recent = useReadableSessions(player, RECENT_RANGE);

  let missingSubject = null;
  if (isTeamDeleted) missingSubject = 'team';
  else if (roster.players && !player) missingSubject = 'player';

  return {
    player,
    recentSessions: recent.sessions,
    missingSubject,
    ...combineResults([roster, recent]),
  };
}

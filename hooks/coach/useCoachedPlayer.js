import { useMemo } from 'react';

import { PERIODS } from '../../utils/stats/periods';
import { useRoster } from '../useRoster';
import { combineResults } from '../useSubscription';
import { useCoachedTeam } from './useCoachedTeam';
import { useReadableSessions } from './useReadableSessions';

/**
 * Returns `{ player, sessions, missingSubject, status, retry }`. player is a membership, and sessions
 * are newest first. missingSubject is 'team' or 'player' once that has disappeared, otherwise null.
 */
export function useCoachedPlayer(teamId, playerId) {
  const { isTeamGone } = useCoachedTeam(teamId);
  const roster = useRoster(teamId);
  const player = roster.players?.find(({ userId }) => userId === playerId);
  const readable = useReadableSessions(player && [player], PERIODS.allTime);

  const sessions = useMemo(
    () =>
      readable.sessions &&
      [...readable.sessions].sort((first, second) => second.startedAt - first.startedAt),
    [readable.sessions],
  );

  let missingSubject = null;
  if (isTeamGone) missingSubject = 'team';
  else if (roster.players && !player) missingSubject = 'player';

  return { player, sessions, missingSubject, ...combineResults([roster, readable]) };
}

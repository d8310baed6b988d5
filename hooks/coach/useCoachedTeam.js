import { createTeamSubscription } from '../../store/teams/teamSubscriptions';
import { useMemberships } from '../teams/useMemberships';
import { useSubscription } from '../useSubscription';

/**
 * Returns `{ team, teamName, isTeamDeleted, status, retry }`. team and teamName are undefined until
 * known. The team document decides isTeamDeleted, since memberships can lag behind a new team.
 */
export function useCoachedTeam(teamId) {
  const { data: team, status, retry } = useSubscription(createTeamSubscription(teamId));
  const { memberships } = useMemberships();
  const membership = memberships?.find((candidate) => candidate.teamId === teamId);

  return {
    team,
    teamName: team?.name ?? membership?.teamName,
    isTeamDeleted: team === null,
    status,
    retry,
  };
}

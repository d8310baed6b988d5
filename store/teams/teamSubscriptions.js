import { subscribeToTeam } from '../../services/teamService';

export function createTeamSubscription(teamId) {
  return {
    key: `team:${teamId}`,
    isCached: true,
    subscribe: (context, observer) => subscribeToTeam(context, teamId, observer),
  };
}

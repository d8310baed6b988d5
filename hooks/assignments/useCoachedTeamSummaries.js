import { createTodayProgressSubscriptions } from '../../store/assignments/coachSubscriptions';
import { countCompletion } from '../../utils/assignments/teamAssignments';
import { useMemberships } from '../teams/useMemberships';
import { useSubscriptions } from '../useSubscription';
import { useToday } from '../useToday';

/**
 * Returns `{ teamId, teamName, completion, status }` for each team that the user coaches.
 * completion counts today's work (see countCompletion), and is undefined until known.
 */
export function useCoachedTeamSummaries() {
  const today = useToday();
  const { memberships = [] } = useMemberships();
  const teams = memberships
    .filter((membership) => membership.role === 'coach')
    .map(({ teamId, teamName }) => ({
      teamId,
      teamName,
      subscriptions: createTodayProgressSubscriptions(teamId, today),
    }));
  const allSubscriptions = teams.flatMap((team) => team.subscriptions);
  const { dataList, status } = useSubscriptions(allSubscriptions);

  return teams.map(({ teamId, teamName, subscriptions }) => {
    const recordLists = subscriptions.map(
      (subscription) => dataList[allSubscriptions.indexOf(subscription)],
    );
    const completion = recordLists.includes(undefined)
      ? undefined
      : countCompletion(recordLists.flat());
    return { teamId, teamName, completion, status };
  });
}

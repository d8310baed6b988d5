import { useState } from 'react';

import { ALL_TIME_FILTER } from '../../utils/stats/filters';
import { useMemberships } from '../teams/useMemberships';

/**
 * Returns `{ filter, setFilter, teams }`, where teams are the user's memberships as a player.
 * The filter of a team that the user is no longer on falls back to all time.
 */
export function useStatsFilter() {
  const [chosenFilter, setFilter] = useState(ALL_TIME_FILTER);
  const { memberships = [] } = useMemberships();
  const teams = memberships.filter((membership) => membership.role === 'player');
  const isAvailable =
    chosenFilter.teamId === null || teams.some((team) => team.teamId === chosenFilter.teamId);

  return { filter: isAvailable ? chosenFilter : ALL_TIME_FILTER, setFilter, teams };
}

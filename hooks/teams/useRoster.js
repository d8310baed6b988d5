import { useMemo } from 'react';

import { createRosterSubscription } from '../../store/teams/membershipSubscriptions';
import { compareNames } from '../../utils/format';
import { useSubscription } from '../useSubscription';

/** Returns the memberships of a coached team's active players, by name. players is undefined until known. */
export function useRoster(teamId) {
  const { data, status, retry } = useSubscription(createRosterSubscription(teamId));
  const players = useMemo(
    () =>
      data &&
      [...data].sort((first, second) => compareNames(first.displayName, second.displayName)),
    [data],
  );
  return { players, status, retry };
}

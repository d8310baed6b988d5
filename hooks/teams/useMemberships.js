import { useMemo } from 'react';

import { MEMBERSHIPS_SUBSCRIPTION } from '../../store/teams/membershipSubscriptions';
import { compareNames } from '../../utils/format';
import { useSubscription } from '../useSubscription';

/** Returns the user's active memberships, ordered by team name. memberships is undefined until known. */
export function useMemberships() {
  const { data, status, retry } = useSubscription(MEMBERSHIPS_SUBSCRIPTION);
  const memberships = useMemo(
    () => data && [...data].sort((first, second) => compareNames(first.teamName, second.teamName)),
    [data],
  );
  return { memberships, status, retry };
}

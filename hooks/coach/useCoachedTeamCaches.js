import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';

import { createRosterSubscription } from '../../store/teams/membershipSubscriptions';
import { clearTeamCache, createEventsSubscription } from '../../store/teams/teamSubscriptions';
import { useMemberships } from '../teams/useMemberships';
import { useRetainedSubscriptions } from '../useSubscription';

function listCoachedTeamIds(memberships) {
  return memberships.filter(({ role }) => role === 'coach').map(({ teamId }) => teamId);
}

/**
 * Keeps each coached team's cached feed and roster current on every screen, so that the device drops
 * an event or a player as soon as the server does. It also clears the caches of a deleted team.
 */
export function useCoachedTeamCaches() {
  const dispatch = useDispatch();
  const { memberships } = useMemberships();
  const previousTeamIdsRef = useRef([]);

  useRetainedSubscriptions(
    listCoachedTeamIds(memberships ?? []).flatMap((teamId) => [
      createEventsSubscription(teamId),
      createRosterSubscription(teamId),
    ]),
  );

  useEffect(() => {
    if (!memberships) return;
    const teamIds = listCoachedTeamIds(memberships);
    for (const teamId of previousTeamIdsRef.current) {
      if (!teamIds.includes(teamId)) dispatch(clearTeamCache(teamId));
    }
    previousTeamIdsRef.current = teamIds;
  }, [dispatch, memberships]);
}

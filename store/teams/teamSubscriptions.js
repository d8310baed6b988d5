import { clearCache } from '../../services/cacheStorage';
import { subscribeToPlayerSessions } from '../../services/playerSessionService';
import { subscribeToTeam, subscribeToTeamEvents } from '../../services/teamService';

export function createTeamSubscription(teamId) {
  return {
    key: `team:${teamId}`,
    isCached: true,
    subscribe: (context, observer) => subscribeToTeam(context, teamId, observer),
  };
}

export function createEventsSubscription(teamId) {
  return {
    key: `events:${teamId}`,
    isCached: true,
    subscribe: (context, observer) => subscribeToTeamEvents(context, teamId, observer),
  };
}

/**
 * Returns the subscriptions to the sessions in range that a coach may read, for a player's membership.
 * They are never stored on the coach's device, because the player can withdraw access at any time.
 */
export function createPlayerSessionSubscriptions(membership, range) {
  const playerId = membership.userId;
  const teamIds = membership.shareFreeSessions ? [membership.teamId, null] : [membership.teamId];
  return teamIds.map((teamId) => ({
    key: `playerSessions:${playerId}:${teamId}:${JSON.stringify(range)}`,
    playerId,
    isCached: false,
    isBatched: true,
    subscribe: (context, observer) =>
      subscribeToPlayerSessions(context, { playerId, teamId, range }, observer),
  }));
}

/** Removes everything cached for teamId. The key of a team's cached subscription contains its id. */
export function clearTeamCache(teamId) {
  return (dispatch, getState, { userStorage }) =>
    clearCache(userStorage, (key) => key.includes(teamId));
}

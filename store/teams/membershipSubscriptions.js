import { subscribeToOwnMemberships, subscribeToRoster } from '../../services/membershipService';

export const MEMBERSHIPS_SUBSCRIPTION = {
  key: 'memberships',
  isCached: true,
  subscribe: subscribeToOwnMemberships,
};

export function createRosterSubscription(teamId) {
  return {
    key: `roster:${teamId}`,
    isCached: true,
    subscribe: (context, observer) => subscribeToRoster(context, teamId, observer),
  };
}

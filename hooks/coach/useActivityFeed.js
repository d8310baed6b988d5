import { createEventsSubscription } from '../../store/teams/teamSubscriptions';
import { createFeedSections } from '../../utils/coach/feed';
import { useRoster } from '../teams/useRoster';
import { combineResults, useSubscription } from '../useSubscription';

/** Returns `{ sections, status, retry }`. sections is undefined until events and names are known. */
export function useActivityFeed(teamId) {
  const events = useSubscription(createEventsSubscription(teamId));
  const roster = useRoster(teamId);
  const sections = events.data && roster.players && createFeedSections(events.data, roster.players);
  return { sections, ...combineResults([events, roster]) };
}

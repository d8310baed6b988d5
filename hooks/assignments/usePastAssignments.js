import { useEffect } from 'react';

import { createLatestAssignmentsSubscription } from '../../store/assignments/coachSubscriptions';
import { pickPastAssignments } from '../../utils/assignments/teamAssignments';
import { usePagedSubscription } from '../usePagedSubscription';
import { combineResults } from '../useSubscription';
import { useToday } from '../useToday';
import { useActiveAssignments } from './useActiveAssignments';

const PAGE_SIZE = 20;

/** Returns a coached team's inactive assignments, newest first. assignments is undefined until known. */
export function usePastAssignments(teamId) {
  const today = useToday();
  const active = useActiveAssignments(teamId);
  const page = usePagedSubscription(
    (pageOptions) => createLatestAssignmentsSubscription(teamId, pageOptions),
    PAGE_SIZE,
  );
  const { records, hasMore, isLoadingMore, loadMore } = page;

  const assignments =
    records && active.assignments && pickPastAssignments(records, active.assignments, today);
  const isPageAllActive = assignments?.length === 0 && hasMore;
  useEffect(() => {
    if (isPageAllActive && !isLoadingMore) loadMore();
  }, [isLoadingMore, isPageAllActive, loadMore]);

  return {
    assignments: isPageAllActive ? undefined : assignments,
    page,
    ...combineResults([active, page]),
  };
}

import { useMemo } from 'react';

import {
  createOwnCompletedSubscription,
  createOwnExpiredSubscription,
} from '../../store/assignments/playerSubscriptions';
import { groupAssignments } from '../../utils/assignments/playerAssignments';
import { usePagedSubscription } from '../usePagedSubscription';
import { combineResults } from '../useSubscription';
import { useToday } from '../useToday';
import { usePlayerAssignments } from './usePlayerAssignments';

const EXPIRED_PAGE_SIZE = 5;
const COMPLETED_PAGE_SIZE = 15;

/**
 * Returns the user's assignments as groupAssignments groups them, only those of teamId if it is
 * given. groups is undefined until known. pages has the paging state of `expired` and `completed`.
 */
export function useAssignmentGroups(teamId) {
  const today = useToday();
  const expired = usePagedSubscription(
    (page) => createOwnExpiredSubscription(today, { ...page, teamId }),
    EXPIRED_PAGE_SIZE,
  );
  const completed = usePagedSubscription(
    (page) => createOwnCompletedSubscription({ ...page, teamId }),
    COMPLETED_PAGE_SIZE,
  );
  const pastRecords = useMemo(
    () => [...(expired.records ?? []), ...(completed.records ?? [])],
    [completed.records, expired.records],
  );
  const active = usePlayerAssignments(pastRecords);

  const assignments = active.assignments?.filter(
    (assignment) => !teamId || assignment.teamId === teamId,
  );
  // Cached assignments show at once, but "none" needs the answer of every query.
  const isKnown = assignments && (assignments.length > 0 || (expired.records && completed.records));

  return {
    groups: isKnown ? groupAssignments(assignments, today) : undefined,
    pages: { expired, completed },
    isPlayer: active.isPlayer,
    ...combineResults([active, expired, completed]),
  };
}

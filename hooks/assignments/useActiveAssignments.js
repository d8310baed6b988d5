import { useMemo } from 'react';

import {
  createAssignmentSubscription,
  createPendingPlayerSubscriptions,
  createRecentAssignmentSubscriptions,
} from '../../store/assignments/coachSubscriptions';
import { summarizeAssignments } from '../../utils/assignments/teamAssignments';
import { combineResults, useSubscriptions } from '../useSubscription';
import { useToday } from '../useToday';

const UNKNOWN_SUMMARY = { assignments: undefined, countsByPlayerId: new Map() };

/**
 * Returns `{ assignments, countsByPlayerId, status, retry }` for a coached team, as
 * summarizeAssignments describes them. assignments is undefined until known.
 */
export function useActiveAssignments(teamId) {
  const today = useToday();
  const recent = useSubscriptions(createRecentAssignmentSubscriptions(teamId, today));
  const pending = useSubscriptions(createPendingPlayerSubscriptions(teamId, today));
  const [datedAssignments, undatedAssignments] = recent.dataList;
  const [datedPendingIds, undatedPendingIds] = pending.dataList;
  const isLoaded = ![...recent.dataList, ...pending.dataList].includes(undefined);

  // An undated assignment stays active at any age, so the older ones are found by their pending players.
  const olderAssignmentIds = isLoaded
    ? Object.keys(undatedPendingIds).filter(
        (assignmentId) => !undatedAssignments.some(({ id }) => id === assignmentId),
      )
    : [];
  const older = useSubscriptions(olderAssignmentIds.map(createAssignmentSubscription));

  const summary = useMemo(() => {
    if (!isLoaded) return UNKNOWN_SUMMARY;
    return summarizeAssignments(
      [...datedAssignments, ...undatedAssignments, ...older.dataList.filter(Boolean)],
      { ...datedPendingIds, ...undatedPendingIds },
      today,
    );
  }, [
    datedAssignments,
    datedPendingIds,
    isLoaded,
    older.dataList,
    today,
    undatedAssignments,
    undatedPendingIds,
  ]);

  return { ...summary, ...combineResults([recent, pending, older]) };
}

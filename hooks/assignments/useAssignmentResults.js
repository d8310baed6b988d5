import {
  createAssignmentProgressSubscription,
  createAssignmentSubscription,
} from '../../store/assignments/coachSubscriptions';
import { createAssigneeResults } from '../../utils/assignments/assigneeResults';
import { MINUTE_MS } from '../../utils/dates';
import { useRoster } from '../teams/useRoster';
import { useNow } from '../useNow';
import { combineResults, useSubscriptions } from '../useSubscription';

/**
 * Returns an assignment and the live result of each assignee. Both are undefined until known, and
 * assignment is null when it has been deleted.
 */
export function useAssignmentResults(teamId, assignmentId) {
  const now = useNow(MINUTE_MS);
  const roster = useRoster(teamId);
  const { dataList, ...assignmentResult } = useSubscriptions([
    createAssignmentSubscription(assignmentId),
    createAssignmentProgressSubscription(teamId, assignmentId),
  ]);
  const [assignment, progressRecords] = dataList;

  return {
    assignment,
    results:
      progressRecords &&
      roster.players &&
      createAssigneeResults(progressRecords, roster.players, now),
    ...combineResults([assignmentResult, roster]),
  };
}

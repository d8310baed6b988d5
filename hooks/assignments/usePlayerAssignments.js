import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { createOwnActiveSubscriptions } from '../../store/assignments/playerSubscriptions';
import { selectLastEntry } from '../../store/liveSession/liveSessionSelectors';
import { selectSessionsByAssignmentId } from '../../store/sessions/sessionSelectors';
import { selectHistoryStatus } from '../../store/stats/historyStatus';
import { createPlayerAssignments } from '../../utils/assignments/playerAssignments';
import { useMemberships } from '../teams/useMemberships';
import { combineResults, useSubscriptions } from '../useSubscription';
import { useToday } from '../useToday';

const NO_RECORDS = [];

// Each checkpoint changes the server's progress, while Live Session hides every screen that shows it.
const selectIsLogging = (state) => selectLastEntry(state) !== null;

/**
 * Returns the user's assignments that are active on the server, and those of pastRecords, with the
 * progress that the device computes. assignments is undefined until known.
 */
export function usePlayerAssignments(pastRecords = NO_RECORDS) {
  const today = useToday();
  const { memberships, ...membershipsResult } = useMemberships();
  const isPlayer = memberships?.some((membership) => membership.role === 'player') ?? false;
  const { dataList, ...activeResult } = useSubscriptions(
    isPlayer ? createOwnActiveSubscriptions(today) : [],
    selectIsLogging,
  );
  const sessionsByAssignmentId = useSelector(selectSessionsByAssignmentId);
  const hasWholeHistory = useSelector((state) => selectHistoryStatus(state) === 'complete');

  const assignments = useMemo(() => {
    if (!memberships || dataList.includes(undefined)) return undefined;
    const records = [...pastRecords, ...dataList.flat()];
    return createPlayerAssignments({
      records,
      memberships,
      sessionsByAssignmentId,
      hasWholeHistory,
    });
  }, [dataList, hasWholeHistory, memberships, pastRecords, sessionsByAssignmentId]);

  return {
    assignments,
    isPlayer,
    today,
    ...combineResults([membershipsResult, activeResult]),
  };
}

import { getEarliestActiveDueDate } from '../../functions/domain/assignments.js';
import {
  subscribeToAssignment,
  subscribeToAssignmentProgress,
  subscribeToDatedAssignments,
  subscribeToDatedPendingPlayers,
  subscribeToLatestAssignments,
  subscribeToProgressDueOn,
  subscribeToUndatedAssignments,
  subscribeToUndatedPendingPlayers,
  subscribeToUndatedProgress,
} from '../../services/assignments/teamAssignmentService';
import { getDayStartTime } from '../../utils/dates';

// Cached keys omit `today`, so that an offline launch on a later day finds the cache.

export function createAssignmentSubscription(assignmentId) {
  return {
    key: `assignment:${assignmentId}`,
    isCached: false,
    subscribe: (context, observer) => subscribeToAssignment(context, assignmentId, observer),
  };
}

export function createAssignmentProgressSubscription(teamId, assignmentId) {
  return {
    key: `assignmentProgress:${assignmentId}`,
    isCached: false,
    subscribe: ({ firestore }, observer) =>
      subscribeToAssignmentProgress({ firestore, teamId }, assignmentId, observer),
  };
}

/** Covers assignments that have not expired, and undated ones created in the same period. */
export function createRecentAssignmentSubscriptions(teamId, today) {
  const earliestDate = getEarliestActiveDueDate(today);
  const earliestTime = getDayStartTime(earliestDate);
  return [
    {
      key: `recentAssignments:${teamId}:dated`,
      isCached: true,
      subscribe: ({ firestore }, observer) =>
        subscribeToDatedAssignments({ firestore, teamId }, earliestDate, observer),
    },
    {
      key: `recentAssignments:${teamId}:undated`,
      isCached: true,
      subscribe: ({ firestore }, observer) =>
        subscribeToUndatedAssignments({ firestore, teamId }, earliestTime, observer),
    },
  ];
}

export function createPendingPlayerSubscriptions(teamId, today) {
  const earliestDate = getEarliestActiveDueDate(today);
  return [
    {
      key: `pendingPlayers:${teamId}:dated`,
      isCached: true,
      subscribe: ({ firestore }, observer) =>
        subscribeToDatedPendingPlayers({ firestore, teamId }, earliestDate, observer),
    },
    {
      key: `pendingPlayers:${teamId}:undated`,
      isCached: true,
      subscribe: ({ firestore }, observer) =>
        subscribeToUndatedPendingPlayers({ firestore, teamId }, observer),
    },
  ];
}

/** Covers the progress on work that is due today, or was assigned today without a due date. */
export function createTodayProgressSubscriptions(teamId, today) {
  return [
    {
      key: `todayProgress:${teamId}:${today}:dated`,
      isCached: false,
      subscribe: ({ firestore }, observer) =>
        subscribeToProgressDueOn({ firestore, teamId }, today, observer),
    },
    {
      key: `todayProgress:${teamId}:${today}:undated`,
      isCached: false,
      subscribe: ({ firestore }, observer) =>
        subscribeToUndatedProgress({ firestore, teamId }, getDayStartTime(today), observer),
    },
  ];
}

export function createLatestAssignmentsSubscription(teamId, { maxCount, isFirstPage }) {
  return {
    key: `latestAssignments:${teamId}:${maxCount}`,
    isCached: isFirstPage,
    subscribe: ({ firestore }, observer) =>
      subscribeToLatestAssignments({ firestore, teamId }, maxCount, observer),
  };
}

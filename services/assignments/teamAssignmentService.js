import {
  collection,
  doc,
  getCountFromServer,
  limit,
  orderBy,
  query,
  Timestamp,
  where,
} from 'firebase/firestore';

import { subscribeToDocument, subscribeToQuery } from '../firestoreListeners';
import { COMPLETED_FILTER, PENDING_FILTER, UNDATED_FILTER } from './queryFilters';
import { subscribeWithDetails } from './subscribeWithDetails';

// Each function takes a scope of `{ firestore, teamId }`: rules allow a coach's query only with teamId.
function queryByTeam({ firestore, teamId }, collectionName, ...constraints) {
  return query(
    collection(firestore, collectionName),
    where('teamId', '==', teamId),
    ...constraints,
  );
}

export function subscribeToAssignment({ firestore }, assignmentId, observer) {
  return subscribeToDocument(doc(firestore, 'assignments', assignmentId), observer);
}

export function subscribeToDatedAssignments(scope, earliestDueDate, observer) {
  const dateFilter = where('dueDate', '>=', earliestDueDate);
  return subscribeToQuery(queryByTeam(scope, 'assignments', dateFilter), observer);
}

export function subscribeToUndatedAssignments(scope, earliestCreatedAt, observer) {
  const timeFilter = where('createdAt', '>=', Timestamp.fromMillis(earliestCreatedAt));
  return subscribeToQuery(queryByTeam(scope, 'assignments', UNDATED_FILTER, timeFilter), observer);
}

/** Watches the newest maxCount assignments. Each has the completedCount of when it was first read. */
export function subscribeToLatestAssignments(scope, maxCount, observer) {
  async function fetchCompletedCount({ id }) {
    const snapshot = await getCountFromServer(
      queryByTeam(scope, 'progress', where('assignmentId', '==', id), COMPLETED_FILTER),
    );
    return { completedCount: snapshot.data().count };
  }

  return subscribeWithDetails(
    queryByTeam(scope, 'assignments', orderBy('createdAt', 'desc'), limit(maxCount)),
    fetchCompletedCount,
    observer,
  );
}

export function subscribeToAssignmentProgress(scope, assignmentId, observer) {
  const assignmentFilter = where('assignmentId', '==', assignmentId);
  return subscribeToQuery(queryByTeam(scope, 'progress', assignmentFilter), observer);
}

export function subscribeToProgressDueOn(scope, dueDate, observer) {
  const dateFilter = where('dueDate', '==', dueDate);
  return subscribeToQuery(queryByTeam(scope, 'progress', dateFilter), observer);
}

export function subscribeToUndatedProgress(scope, earliestAssignedAt, observer) {
  const timeFilter = where('assignedAt', '>=', Timestamp.fromMillis(earliestAssignedAt));
  return subscribeToQuery(queryByTeam(scope, 'progress', UNDATED_FILTER, timeFilter), observer);
}

function groupUserIdsByAssignmentId(progressRecords) {
  const groups = {};
  for (const { assignmentId, userId } of progressRecords) {
    groups[assignmentId] ??= [];
    groups[assignmentId].push(userId);
  }
  return groups;
}

/** Passes the ids of the players who have not completed, by assignment id, to observer.onData. */
function subscribeToPendingPlayers(scope, dateFilter, observer) {
  return subscribeToQuery(queryByTeam(scope, 'progress', PENDING_FILTER, dateFilter), {
    ...observer,
    onData: (records) => observer.onData(groupUserIdsByAssignmentId(records)),
  });
}

export function subscribeToDatedPendingPlayers(scope, earliestDueDate, observer) {
  return subscribeToPendingPlayers(scope, where('dueDate', '>=', earliestDueDate), observer);
}

export function subscribeToUndatedPendingPlayers(scope, observer) {
  return subscribeToPendingPlayers(scope, UNDATED_FILTER, observer);
}

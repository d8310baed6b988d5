import {
  collection,
  doc,
  getDocFromServer,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import { COMPLETED_FILTER, PENDING_FILTER, UNDATED_FILTER } from './queryFilters';
import { subscribeWithDetails } from './subscribeWithDetails';

/**
 * Passes the user's progress records, each with its assignment's workout, to observer.onData.
 * A workout never changes, and progress is deleted with its assignment, so only progress is watched.
 */
function subscribeToOwnProgress({ firestore, userId }, constraints, observer) {
  async function fetchWorkout({ assignmentId }) {
    const assignment = await getDocFromServer(doc(firestore, 'assignments', assignmentId));
    return { workout: assignment.get('workout') };
  }

  return subscribeWithDetails(
    query(collection(firestore, 'progress'), where('userId', '==', userId), ...constraints),
    fetchWorkout,
    {
      ...observer,
      // workout is undefined when the assignment was deleted between the two reads.
      onData: (records) => observer.onData(records.filter((record) => record.workout)),
    },
  );
}

function createPageConstraints({ teamId, maxCount }) {
  return teamId ? [where('teamId', '==', teamId), limit(maxCount)] : [limit(maxCount)];
}

export function subscribeToOwnDatedProgress(context, earliestDueDate, observer) {
  const constraints = [PENDING_FILTER, where('dueDate', '>=', earliestDueDate)];
  return subscribeToOwnProgress(context, constraints, observer);
}

export function subscribeToOwnUndatedProgress(context, observer) {
  return subscribeToOwnProgress(context, [PENDING_FILTER, UNDATED_FILTER], observer);
}

/** Watches pending work that was due before earliestDueDate. page is `{ teamId?, maxCount }`. */
export function subscribeToOwnExpiredProgress(context, earliestDueDate, page, observer) {
  const constraints = [
    PENDING_FILTER,
    where('dueDate', '<', earliestDueDate),
    orderBy('dueDate', 'desc'),
    ...createPageConstraints(page),
  ];
  return subscribeToOwnProgress(context, constraints, observer);
}

export function subscribeToOwnCompletedProgress(context, page, observer) {
  const constraints = [
    COMPLETED_FILTER,
    orderBy('completedAt', 'desc'),
    ...createPageConstraints(page),
  ];
  return subscribeToOwnProgress(context, constraints, observer);
}

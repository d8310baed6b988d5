import { getEarliestActiveDueDate } from '../../functions/domain/assignments.js';
import {
  subscribeToOwnCompletedProgress,
  subscribeToOwnDatedProgress,
  subscribeToOwnExpiredProgress,
  subscribeToOwnUndatedProgress,
} from '../../services/assignments/playerAssignmentService';

// The keys omit `today`, so that an offline launch on a later day finds the cache. The data can
// therefore include assignments that have expired since, and readers check each dueDate.

/** Returns the subscriptions to the user's pending assignments that have not expired. */
export function createOwnActiveSubscriptions(today) {
  return [
    {
      key: 'ownAssignments:dated',
      isCached: true,
      subscribe: (context, observer) =>
        subscribeToOwnDatedProgress(context, getEarliestActiveDueDate(today), observer),
    },
    { key: 'ownAssignments:undated', isCached: true, subscribe: subscribeToOwnUndatedProgress },
  ];
}

/** page is `{ teamId?, maxCount }`. Every page is cached, since its assignments can be started offline. */
export function createOwnExpiredSubscription(today, page) {
  return {
    key: `ownAssignments:expired:${page.teamId ?? 'all'}:${page.maxCount}`,
    isCached: true,
    subscribe: (context, observer) =>
      subscribeToOwnExpiredProgress(context, getEarliestActiveDueDate(today), page, observer),
  };
}

/** page is `{ teamId?, maxCount, isFirstPage }`. */
export function createOwnCompletedSubscription(page) {
  return {
    key: `ownAssignments:completed:${page.teamId ?? 'all'}:${page.maxCount}`,
    isCached: page.isFirstPage,
    subscribe: (context, observer) => subscribeToOwnCompletedProgress(context, page, observer),
  };
}

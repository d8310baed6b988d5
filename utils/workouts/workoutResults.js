import { groupItems } from '../../functions/domain/collections.js';
import { calculateProgress } from '../../functions/domain/progress.js';
import { calculateFieldGoalPercentage, sumTotals } from '../../functions/domain/totals.js';

function createResult(sessions) {
  const { state, drillTotals, latestSession } = calculateProgress(
    sessions[0].workout.drills,
    sessions,
  );
  return {
    ...sumTotals(Object.values(drillTotals)),
    startedAt: latestSession.startedAt,
    isComplete: state === 'completed',
  };
}

function isBetterResult(result, otherResult) {
  return calculateFieldGoalPercentage(result) > calculateFieldGoalPercentage(otherResult);
}

/**
 * Returns `{ attempts, makes, startedAt, isComplete }` for each run of workoutId, newest first. The
 * sessions of one assignment are one run, and shots outside the drills do not count.
 */
export function listWorkoutResults(sessions, workoutId) {
  const sessionsByRunId = groupItems(
    sessions.filter((session) => session.workout?.id === workoutId),
    (session) => session.assignmentId ?? session.id,
  );
  return [...sessionsByRunId.values()]
    .map(createResult)
    .filter((result) => result.attempts > 0)
    .sort((first, second) => second.startedAt - first.startedAt);
}

/** Returns the complete result with the highest FG%, or null. */
export function findBestResult(results) {
  return results
    .filter((result) => result.isComplete)
    .reduce((best, result) => (!best || isBetterResult(result, best) ? result : best), null);
}

/** Returns the sessions of the same assignment that started before session. */
export function listResumedSessions(sessions, session) {
  if (session.assignmentId === null) return [];
  return sessions.filter(
    (other) => other.assignmentId === session.assignmentId && other.startedAt < session.startedAt,
  );
}

/** Returns the result of session's run of its workout, up to and including session. */
export function calculateSessionResult(sessions, session) {
  return createResult([session, ...listResumedSessions(sessions, session)]);
}

/** Returns the earlier best result of session's workout if session beat it, and otherwise null. */
export function findExceededBest(sessions, session) {
  const result = calculateSessionResult(sessions, session);
  const resumedSessions = listResumedSessions(sessions, session);
  const earlierSessions = sessions.filter(
    (other) => other.startedAt < session.startedAt && !resumedSessions.includes(other),
  );
  const previousBest = findBestResult(listWorkoutResults(earlierSessions, session.workout.id));
  return previousBest && result.isComplete && isBetterResult(result, previousBest)
    ? previousBest
    : null;
}

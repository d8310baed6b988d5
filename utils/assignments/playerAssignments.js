import { isDueToday, isExpired, isOverdue } from '../../functions/domain/assignments.js';
import { calculateProgress, countCompletedReps } from '../../functions/domain/progress.js';
import { sortByPriority } from './priority';

const MAX_OTHER_TODAY_ASSIGNMENTS = 3;

/**
 * The device's sessions decide the progress. Until it has the whole history, the server's record is
 * used where it is further along. The two are never added, which would count a checkpoint twice.
 */
function resolveProgress(record, sessions, hasWholeHistory) {
  const { drills } = record.workout;
  const { state, drillTotals, completingSession, latestSession } = calculateProgress(
    drills,
    sessions,
  );
  const isServerAhead =
    state === 'notStarted' ||
    countCompletedReps(drills, record.drillTotals) > countCompletedReps(drills, drillTotals);
  const latestSessionId = latestSession?.id ?? null;

  if (!hasWholeHistory && isServerAhead) {
    return {
      state: record.state,
      drillTotals: record.drillTotals,
      completedAt: record.completedAt,
      latestSessionId,
    };
  }
  const completedAt =
    completingSession && (completingSession.endedAt ?? completingSession.startedAt);
  return { state, drillTotals, completedAt, latestSessionId };
}

/**
 * Converts the user's progress records to assignments, each once. Records of a team that is not in
 * memberships come from an outdated cache, and are omitted.
 */
export function createPlayerAssignments({
  records,
  memberships,
  sessionsByAssignmentId,
  hasWholeHistory,
}) {
  const teamNames = new Map(memberships.map(({ teamId, teamName }) => [teamId, teamName]));
  const recordsById = new Map(records.map((record) => [record.assignmentId, record]));

  return [...recordsById.values()]
    .filter((record) => teamNames.has(record.teamId))
    .map((record) => {
      const { assignmentId, teamId, workout, dueDate, assignedAt } = record;
      const sessions = sessionsByAssignmentId.get(assignmentId) ?? [];
      return {
        id: assignmentId,
        teamId,
        teamName: teamNames.get(teamId),
        workout,
        dueDate,
        createdAt: assignedAt,
        ...resolveProgress(record, sessions, hasWholeHistory),
      };
    });
}

/** Returns Home's list: everything due today, then up to 3 of the overdue, undated and next due. */
export function pickTodayAssignments(activeAssignments, today) {
  const dueTodayCount = activeAssignments.filter(({ dueDate }) =>
    isDueToday(dueDate, today),
  ).length;
  return sortByPriority(activeAssignments, today).slice(
    0,
    dueTodayCount + MAX_OTHER_TODAY_ASSIGNMENTS,
  );
}

/** Returns `{ overdue, pending, expired, completed }`, each in display order. */
export function groupAssignments(assignments, today) {
  const incomplete = sortByPriority(
    assignments.filter(({ state }) => state !== 'completed'),
    today,
  );
  return {
    overdue: incomplete.filter(
      ({ dueDate }) => isOverdue(dueDate, today) && !isExpired(dueDate, today),
    ),
    pending: incomplete.filter(({ dueDate }) => !isOverdue(dueDate, today)),
    expired: incomplete.filter(({ dueDate }) => isExpired(dueDate, today)),
    completed: assignments
      .filter(({ state }) => state === 'completed')
      .sort((first, second) => second.completedAt - first.completedAt),
  };
}

/** Returns the argument of startSession for a session linked to assignment. */
export function getSessionOptions({ id, teamId, workout }) {
  return { assignmentId: id, teamId, workout };
}

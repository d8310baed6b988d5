import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { getEarliestEnrollmentTime, getUtcDate } from '../domain/assignments.js';
import { writeProgress } from './progress.js';
import { getAssignmentReference, queryByTeam } from './references.js';
import { queryTeamSessions, readSessions } from './sessions.js';

async function readOpenAssignments({ firestore, transaction, now }, teamId) {
  const teamAssignments = queryByTeam(firestore, 'assignments', teamId);
  const earliestCreatedAt = Timestamp.fromMillis(getEarliestEnrollmentTime(now));
  const [dated, undated] = await Promise.all([
    transaction.get(teamAssignments.where('dueDate', '>=', getUtcDate(now))),
    transaction.get(
      teamAssignments.where('dueDate', '==', null).where('createdAt', '>=', earliestCreatedAt),
    ),
  ]);
  return [...dated.docs, ...undated.docs].filter((snapshot) => snapshot.get('includesAllPlayers'));
}

async function readAssignments({ firestore, transaction }, teamId, assignmentIds) {
  if (assignmentIds.length === 0) return [];
  const references = assignmentIds.map((id) => getAssignmentReference(firestore, id));
  const snapshots = await transaction.getAll(...references);
  return snapshots.filter((snapshot) => snapshot.get('teamId') === teamId);
}

function groupSessionsByAssignmentId(sessions) {
  const groups = new Map();
  for (const session of sessions) {
    if (!groups.has(session.assignmentId)) groups.set(session.assignmentId, []);
    groups.get(session.assignmentId).push(session);
  }
  return groups;
}

/**
 * Returns `{ assignment, sessions }` for each assignment that the caller receives by joining teamId:
 * those still open to all players, and those that the caller worked on during an earlier membership.
 */
export async function readEnrollments(scope, teamId) {
  const sessionsQuery = queryTeamSessions(scope.firestore, teamId, scope.userId);
  const sessionGroups = groupSessionsByAssignmentId(await readSessions(scope, sessionsQuery));
  const snapshotLists = await Promise.all([
    readOpenAssignments(scope, teamId),
    readAssignments(scope, teamId, [...sessionGroups.keys()]),
  ]);

  const snapshotsById = new Map(snapshotLists.flat().map((snapshot) => [snapshot.id, snapshot]));
  return [...snapshotsById].map(([id, snapshot]) => ({
    assignment: { id, ...snapshot.data() },
    sessions: sessionGroups.get(id) ?? [],
  }));
}

export function writeEnrollment(scope, { assignment, sessions }) {
  const { firestore, transaction, userId } = scope;
  transaction.update(getAssignmentReference(firestore, assignment.id), {
    assigneeIds: FieldValue.arrayUnion(userId),
  });
  writeProgress(scope, { assignment, userId, sessions });
}

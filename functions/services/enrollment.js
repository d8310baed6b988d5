import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { getEarliestEnrollmentTime, getUtcDate } from '../domain/assignments.js';
import { groupItems } from '../domain/collections.js';
import { readDocuments } from './locks.js';
import { writeProgress } from './progress.js';
import { getAssignmentReference, queryByTeam } from './references.js';
import { parseSessions, queryTeamSessions } from './sessions.js';

async function findOpenAssignmentIds({ firestore, now }, teamId) {
  const assignments = queryByTeam(firestore, 'assignments', teamId).select('includesAllPlayers');
  const earliestCreatedAt = Timestamp.fromMillis(getEarliestEnrollmentTime(now));
  const [dated, undated] = await Promise.all([
    assignments.where('dueDate', '>=', getUtcDate(now)).get(),
    assignments.where('dueDate', '==', null).where('createdAt', '>=', earliestCreatedAt).get(),
  ]);
  return [...dated.docs, ...undated.docs]
    .filter((assignment) => assignment.get('includesAllPlayers'))
    .map((assignment) => assignment.id);
}

/** A session can name any assignment, so it counts only if the caller was an assignee. */
async function readFormerSessions({ firestore, transaction, userId }, teamId, formerAssignmentIds) {
  if (formerAssignmentIds.length === 0) return [];
  const assignmentIds = new Set(formerAssignmentIds);
  const snapshot = await transaction.get(queryTeamSessions(firestore, teamId, userId));
  return parseSessions(snapshot).filter((session) => assignmentIds.has(session.assignmentId));
}

/**
 * Returns `{ assignment, sessions }` for each assignment that the caller receives by joining teamId:
 * those still open to all players, and those of formerAssignmentIds that the caller has sessions for.
 */
export async function readEnrollments(scope, { teamId, formerAssignmentIds }) {
  const sessions = await readFormerSessions(scope, teamId, formerAssignmentIds);
  const sessionGroups = groupItems(sessions, (session) => session.assignmentId);
  const openAssignmentIds = await findOpenAssignmentIds(scope, teamId);
  const assignmentIds = new Set([...openAssignmentIds, ...sessionGroups.keys()]);

  const references = [...assignmentIds].map((id) => getAssignmentReference(scope.firestore, id));
  const snapshots = await readDocuments(scope, references);
  return snapshots
    .filter((snapshot) => snapshot.get('teamId') === teamId)
    .map((snapshot) => ({
      assignment: { id: snapshot.id, ...snapshot.data() },
      sessions: sessionGroups.get(snapshot.id) ?? [],
    }));
}

export function writeEnrollment(scope, { assignment, sessions }) {
  const { firestore, transaction, userId } = scope;
  transaction.update(getAssignmentReference(firestore, assignment.id), {
    assigneeIds: FieldValue.arrayUnion(userId),
  });
  writeProgress(scope, { assignment, userId, sessions });
}

import { isDeepStrictEqual } from 'node:util';

import { z } from 'zod';

import { idSchema } from '../domain/schemas.js';
import { sumTotals } from '../domain/totals.js';
import { isAccountDeleted } from '../services/accounts.js';
import { readEvents, reconcileEvent } from '../services/events.js';
import { readActiveMemberships } from '../services/memberships.js';
import { writeProgress } from '../services/progress.js';
import {
  getAssignmentReference,
  getMembershipReference,
  getSessionOwnerReference,
  getSessionReference,
  getUserReference,
  queryActiveMemberships,
} from '../services/references.js';
import {
  deleteShots,
  parseSession,
  parseSessions,
  queryTeamSessions,
} from '../services/sessions.js';
import { deleteDocuments } from '../services/writes.js';

const assignmentLinkSchema = z.object({ teamId: idSchema, assignmentId: idSchema });

function createSavedPayload(session, workoutFields = {}) {
  if (!session || session.endedAt === null || session.attempts === 0) return null;
  const { id: sessionId, attempts, makes } = session;
  return { ...workoutFields, sessionId, attempts, makes };
}

function createCompletedPayload({ completingSession, drillTotals }, workoutFields) {
  if (!completingSession) return null;
  const totals = sumTotals(Object.values(drillTotals));
  return { ...workoutFields, sessionId: completingSession.id, ...totals };
}

async function reconcileFreeSession(scope, { sessionId, userId }, session) {
  const { firestore, transaction } = scope;
  const memberships = await readActiveMemberships(
    scope,
    queryActiveMemberships(firestore, userId).where('role', '==', 'player'),
  );
  if (memberships.length === 0) return;

  // The membership's copy of shareFreeSessions can lag behind the profile.
  const profile = await transaction.get(getUserReference(firestore, userId));
  const key = { userId, type: 'sessionSaved', subjectId: sessionId };
  const keys = memberships.map((membership) => ({ ...key, teamId: membership.get('teamId') }));
  const events = await readEvents(scope, keys);

  const payload = profile.get('shareFreeSessions') ? createSavedPayload(session) : null;
  events.forEach((event) => reconcileEvent(scope, event, payload));
}

/** Returns the assignment that link names, or null unless link.userId is its active assignee. */
async function readLinkedAssignment({ firestore, transaction }, link) {
  if (!assignmentLinkSchema.safeParse(link).success) return null;
  const [assignment, membership] = await transaction.getAll(
    getAssignmentReference(firestore, link.assignmentId),
    getMembershipReference(firestore, link.teamId, link.userId),
  );
  const isAssignee =
    membership.get('status') === 'active' &&
    assignment.get('teamId') === link.teamId &&
    assignment.get('assigneeIds').includes(link.userId);
  return isAssignee ? { id: assignment.id, ...assignment.data() } : null;
}

// Outside the transaction, whose range lock would make uploads wait.
async function readLinkedSessions(firestore, { teamId, userId, assignmentId }) {
  const teamSessions = queryTeamSessions(firestore, teamId, userId);
  return parseSessions(await teamSessions.where('assignmentId', '==', assignmentId).get());
}

/** Returns the sessions that it counted, or null if the session produces no progress. */
async function reconcileAssignedSession(scope, link, session) {
  const assignment = await readLinkedAssignment(scope, link);
  if (!assignment) return null;

  const { sessionId, userId, teamId, assignmentId } = link;
  const [startedEvent, completedEvent, savedEvent] = await readEvents(scope, [
    { teamId, userId, type: 'started', subjectId: assignmentId },
    { teamId, userId, type: 'completed', subjectId: assignmentId },
    { teamId, userId, type: 'sessionSaved', subjectId: sessionId },
  ]);
  // After the events are locked, so that sessions are never older than the events.
  const sessions = await readLinkedSessions(scope.firestore, link);

  const progress = writeProgress(scope, { assignment, userId, sessions });
  const workoutFields = { assignmentId, workoutName: assignment.workout.name };
  reconcileEvent(scope, startedEvent, progress.state === 'notStarted' ? null : workoutFields);
  reconcileEvent(scope, completedEvent, createCompletedPayload(progress, workoutFields));
  reconcileEvent(scope, savedEvent, createSavedPayload(session, workoutFields));
  return sessions;
}

async function reconcileSession(scope, link) {
  const { firestore, transaction } = scope;
  const { sessionId, userId } = link;
  const snapshot = await transaction.get(getSessionReference(firestore, sessionId));
  const sessionExists = snapshot.get('userId') === userId;
  if (await isAccountDeleted(scope, userId)) return { sessionExists, countedSessions: null };

  // A session that was recreated under the same id with another link is a different session.
  const hasSameLink = sessionExists && snapshot.get('assignmentId') === link.assignmentId;
  const session = hasSameLink ? parseSession(snapshot) : null;
  let countedSessions = null;
  if (link.teamId === null) await reconcileFreeSession(scope, link, session);
  else countedSessions = await reconcileAssignedSession(scope, link, session);
  return { sessionExists, countedSessions };
}

/**
 * Recomputes the progress and events that depend on a session, and deletes a deleted session's shots.
 * Deliveries repeat and arrive in any order, so change.before and change.after (the document's data,
 * if any) supply only the fields that the rules keep constant. Everything else is read again.
 */
export async function handleSessionWrite({ firestore, now }, change) {
  const { sessionId, before, after } = change;
  // The repeated deletion of a session can be delivered with neither.
  if (!before && !after) return;

  const { userId, teamId, assignmentId } = after ?? before;
  const link = { sessionId, userId, teamId, assignmentId };
  const { sessionExists, countedSessions } = await firestore.runTransaction((transaction) =>
    reconcileSession({ firestore, transaction, now }, link),
  );

  if (!sessionExists) {
    await deleteShots(getSessionReference(firestore, sessionId));
    await deleteDocuments(firestore, [getSessionOwnerReference(firestore, sessionId)]);
  }

  // If another linked session changed meanwhile, this commit may have replaced a newer result.
  if (
    countedSessions &&
    !isDeepStrictEqual(countedSessions, await readLinkedSessions(firestore, link))
  ) {
    await handleSessionWrite({ firestore, now }, change);
  }
}

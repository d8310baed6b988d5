import { Timestamp } from 'firebase-admin/firestore';

import { calculateProgress } from '../domain/progress.js';
import { getProgressReference } from './references.js';

// updatedAt is server time. It stands in for endedAt in an open session, and caps a fast device clock.
function getCompletedAt(completingSession) {
  if (!completingSession) return null;
  const { endedAt, updatedAt } = completingSession;
  return Timestamp.fromMillis(Math.min(endedAt ?? updatedAt, updatedAt));
}

function getLastCheckpointAt(sessions) {
  const checkpointTimes = sessions
    .filter((session) => session.endedAt === null)
    .map((session) => session.updatedAt);
  return checkpointTimes.length > 0 ? Timestamp.fromMillis(Math.max(...checkpointTimes)) : null;
}

function pickDrillTotals(drills, drillTotals) {
  const drillIds = new Set(drills.map((drill) => drill.id));
  return Object.fromEntries(Object.entries(drillTotals).filter(([id]) => drillIds.has(id)));
}

/** Recomputes and writes userId's progress. sessions are all of userId's sessions for assignment. */
export function writeProgress({ firestore, transaction }, { assignment, userId, sessions }) {
  const { drills } = assignment.workout;
  const progress = calculateProgress(drills, sessions);
  const drillTotals = pickDrillTotals(drills, progress.drillTotals);

  transaction.set(getProgressReference(firestore, assignment.id, userId), {
    assignmentId: assignment.id,
    teamId: assignment.teamId,
    userId,
    state: progress.state,
    sessionId: progress.latestSession?.id ?? null,
    completedAt: getCompletedAt(progress.completingSession),
    drillTotals,
    dueDate: assignment.dueDate,
    assignedAt: assignment.createdAt,
    lastCheckpointAt: getLastCheckpointAt(sessions),
  });
  return { ...progress, drillTotals };
}

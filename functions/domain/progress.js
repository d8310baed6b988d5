import { EMPTY_TOTALS, sumTotalsByKey } from './totals.js';

export function getDrillTotals(drill, drillTotals) {
  return drillTotals[drill.id] ?? EMPTY_TOTALS;
}

export function isDrillComplete(drill, drillTotals) {
  return getDrillTotals(drill, drillTotals).attempts >= drill.repTarget;
}

export function isWorkoutComplete(drills, drillTotals) {
  return drills.every((drill) => isDrillComplete(drill, drillTotals));
}

export function sumRepTargets(drills) {
  return drills.reduce((sum, drill) => sum + drill.repTarget, 0);
}

/** Counts the attempts that advance the workout. Attempts above a drill's repTarget are excluded. */
export function countCompletedReps(drills, drillTotals) {
  return drills.reduce(
    (sum, drill) => sum + Math.min(getDrillTotals(drill, drillTotals).attempts, drill.repTarget),
    0,
  );
}

/**
 * Computes one player's progress from all sessions linked to an assignment.
 * Each session needs id, startedAt (epoch milliseconds), attempts and drillTotals.
 */
export function calculateProgress(drills, sessions) {
  const orderedSessions = sessions
    .filter((session) => session.attempts > 0)
    .sort((first, second) => first.startedAt - second.startedAt || (first.id < second.id ? -1 : 1));

  let drillTotals = {};
  let completingSession = null;
  for (const session of orderedSessions) {
    drillTotals = sumTotalsByKey([drillTotals, session.drillTotals]);
    if (!completingSession && isWorkoutComplete(drills, drillTotals)) completingSession = session;
  }

  const latestSession = orderedSessions.at(-1) ?? null;
  let state = 'notStarted';
  if (latestSession) state = 'inProgress';
  if (completingSession) state = 'completed';
  return { state, drillTotals, completingSession, latestSession };
}

import { collection, limit, orderBy, query, Timestamp, where } from 'firebase/firestore';
import { z } from 'zod';

import { drillsSchema } from '../functions/domain/schemas.js';
import { subscribeToQuery } from './firestoreListeners';

const drillTotalsSchema = z.record(z.string(), z.object({ attempts: z.int(), makes: z.int() }));

// The rules cannot validate these two fields, and another user wrote them.
function parseDrillFields(session) {
  if (!session.workout) return { ...session, drillTotals: {} };
  return {
    ...session,
    workout: {
      ...session.workout,
      drills: drillsSchema.safeParse(session.workout.drills).data ?? [],
    },
    drillTotals: drillTotalsSchema.safeParse(session.drillTotals).data ?? {},
  };
}

function pickTotalsFields({ userId, startedAt, attempts, makes, zoneTotals }) {
  return { userId, startedAt, attempts, makes, zoneTotals };
}

function createRangeConstraints({ assignmentId, maxCount, startTime }) {
  if (assignmentId) return [where('assignmentId', '==', assignmentId)];
  return [
    orderBy('startedAt', 'desc'),
    maxCount ? limit(maxCount) : where('startedAt', '>=', Timestamp.fromMillis(startTime)),
  ];
}

/**
 * Reports playerId's finished sessions in range: `{ startTime }`, the newest `{ maxCount }`, or
 * `{ assignmentId }`. teamId selects that team's assigned sessions, or free sessions when null: the
 * rules allow a coach only these two queries. A startTime can match thousands of sessions, so those
 * have only the fields that totals need.
 */
export function subscribeToPlayerSessions({ firestore }, { playerId, teamId, range }, observer) {
  const sessionsQuery = query(
    collection(firestore, 'sessions'),
    where('userId', '==', playerId),
    where('teamId', '==', teamId),
    ...createRangeConstraints(range),
  );
  const convertSession = 'startTime' in range ? pickTotalsFields : parseDrillFields;
  return subscribeToQuery(sessionsQuery, {
    ...observer,
    onData: (sessions) =>
      observer.onData(sessions.filter((session) => session.endedAt !== null).map(convertSession)),
  });
}

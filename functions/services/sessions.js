import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { idSchema } from '../domain/schemas.js';
import { sumTotals } from '../domain/totals.js';
import { deleteMatchingDocuments } from './pagination.js';
import { queryByUser } from './references.js';

const timeSchema = z.instanceof(Timestamp).transform((timestamp) => timestamp.toMillis());

const totalsSchema = z
  .object({ attempts: z.int().min(0), makes: z.int().min(0) })
  .refine(({ attempts, makes }) => makes <= attempts);

const sessionSchema = z.object({
  assignmentId: idSchema.nullable(),
  startedAt: timeSchema,
  endedAt: timeSchema.nullable(),
  updatedAt: timeSchema,
  ...totalsSchema.shape,
  drillTotals: z.record(z.string(), totalsSchema).catch({}),
});

/**
 * Returns the session in snapshot with times in epoch milliseconds, or null if it is missing or malformed.
 * The rules cannot validate drillTotals, so impossible values count as no drill work.
 */
export function parseSession(snapshot) {
  const { success, data: session } = sessionSchema.safeParse(snapshot.data());
  if (!success) return null;

  const drillSum = sumTotals(Object.values(session.drillTotals));
  const isConsistent = drillSum.attempts <= session.attempts && drillSum.makes <= session.makes;
  return { ...session, id: snapshot.id, drillTotals: isConsistent ? session.drillTotals : {} };
}

export function queryTeamSessions(firestore, teamId, userId) {
  return queryByUser(firestore, 'sessions', userId)
    .where('teamId', '==', teamId)
    .select(...Object.keys(sessionSchema.shape));
}

export function parseSessions(querySnapshot) {
  return querySnapshot.docs.map(parseSession).filter((session) => session !== null);
}

export function deleteShots(sessionReference) {
  return deleteMatchingDocuments(sessionReference.collection('shots'));
}

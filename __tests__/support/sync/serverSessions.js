import { sumTotals } from '../../../functions/domain/totals';
import { readCollection, updateDocument } from '../admin';
import { createStoredSession } from '../fixtures';

/** Resolves to an object that gives the totals of each of account's sessions and of its shots, by id. */
export async function readServerTotals(account) {
  const sessions = await readCollection('sessions', { userId: account.id });
  const pairs = sessions.map(async ({ id, attempts, makes }) => {
    const shots = await readCollection(`sessions/${id}/shots`);
    return [id, { session: { attempts, makes }, shots: sumTotals(shots) }];
  });
  return Object.fromEntries(await Promise.all(pairs));
}

/** Asserts that account has exactly the sessions in totalsById, and that their shots add up. */
export async function expectServerSessions(account, totalsById) {
  const pairs = Object.entries(totalsById).map(([id, totals]) => [
    id,
    { session: totals, shots: totals },
  ]);
  expect(await readServerTotals(account)).toEqual(Object.fromEntries(pairs));
}

/**
 * Makes the rules deny the upload of the free session sessionId, since a session's team is constant.
 * Resolves to a function that allows it again.
 */
export async function denyUpload(account, sessionId) {
  await createStoredSession(account, { id: sessionId, teamId: 'other', assignmentId: 'other' });
  return () => updateDocument(`sessions/${sessionId}`, { teamId: null, assignmentId: null });
}

import {
  getEventsReference,
  getSessionOwnerReference,
  getSessionReference,
} from '../../functions/services/references.js';
import { waitUntil } from '../scripts/processes.mjs';

const TRIGGER_TIMEOUT_MS = 180_000;

/** Stores the results of simulateSession, and waits until the session trigger has processed each. */
export async function writeSessions(firestore, simulations) {
  const batch = firestore.batch();
  for (const { id, session, entries } of simulations) {
    const reference = getSessionReference(firestore, id);
    batch.create(reference, session);
    entries.forEach((entry) => batch.create(reference.collection('shots').doc(), entry));
  }
  await batch.commit();

  // The trigger records a session's owner in the transaction that writes its progress and events.
  const ownerReferences = simulations.map(({ id }) => getSessionOwnerReference(firestore, id));
  await waitUntil(
    async () => (await firestore.getAll(...ownerReferences)).every((owner) => owner.exists),
    `the session trigger to process ${simulations.length} sessions`,
    TRIGGER_TIMEOUT_MS,
  );
}

function findEventTime({ type, userId, payload }, simulations) {
  if (type === 'started') {
    const startTimes = simulations
      .map(({ session }) => session)
      .filter(
        (session) => session.userId === userId && session.assignmentId === payload.assignmentId,
      )
      .map((session) => session.startedAt.getTime());
    return startTimes.length > 0 ? Math.min(...startTimes) : null;
  }

  const simulation = simulations.find(({ id }) => id === payload.sessionId);
  if (!simulation) return null;
  // As on the server, a session's "sessionSaved" event follows its "completed" event.
  return simulation.session.updatedAt.getTime() + (type === 'sessionSaved' ? 1 : 0);
}

/** The trigger stamps events with the current time. This moves them to when their sessions took place. */
export async function backdateEvents(firestore, teamId, simulations) {
  const events = await getEventsReference(firestore, teamId).get();
  const batch = firestore.batch();
  for (const event of events.docs) {
    const time = findEventTime(event.data(), simulations);
    if (time !== null) batch.update(event.ref, { createdAt: new Date(time) });
  }
  await batch.commit();
}

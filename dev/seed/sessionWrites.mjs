import { getEventReference } from '../../functions/services/events.js';
import {
  getEventsReference,
  getSessionOwnerReference,
  getSessionReference,
  queryActiveMemberships,
} from '../../functions/services/references.js';
import { waitUntil } from '../scripts/processes.mjs';

const TRIGGER_TIMEOUT_MS = 180_000;

/** Stores the results of simulateSession. */
export async function writeSessions(firestore, simulations) {
  const batch = firestore.batch();
  for (const { id, session, entries } of simulations) {
    const reference = getSessionReference(firestore, id);
    batch.create(reference, session);
    batch.create(getSessionOwnerReference(firestore, id), { userId: session.userId });
    entries.forEach((entry) => batch.create(reference.collection('shots').doc(), entry));
  }
  await batch.commit();
}

/** Resolves to the ids of the teams whose feed lists session. */
async function findFeedTeamIds(firestore, { userId, teamId, shared }) {
  if (teamId !== null) return [teamId];
  if (!shared) return [];
  const query = queryActiveMemberships(firestore, userId).where('role', '==', 'player');
  return (await query.get()).docs.map((membership) => membership.get('teamId'));
}

/** Waits for each session's events, which the trigger writes together with its progress. */
export async function waitForEvents(firestore, simulations) {
  for (const { id, session } of simulations) {
    const { userId, assignmentId, endedAt } = session;
    const eventKey =
      endedAt === null
        ? { userId, type: 'started', subjectId: assignmentId }
        : { userId, type: 'sessionSaved', subjectId: id };

    for (const teamId of await findFeedTeamIds(firestore, session)) {
      const reference = getEventReference(firestore, { ...eventKey, teamId });
      await waitUntil(
        async () => (await reference.get()).exists,
        `the session trigger to write ${reference.path}`,
        TRIGGER_TIMEOUT_MS,
      );
    }
  }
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
